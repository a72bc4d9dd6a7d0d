import { analyzePlateMethod } from '@triada/domain/plates/analyze-plate-method';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@triada/domain/api/api-error';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { AiCallStatus } from '../ai/ai-call-status';
import { photoStrings } from '../photos/strings';
import { PlatePhoto } from './plate-photo';
import { plateStrings } from './strings';
import type { PlateAnalysis } from './use-plate-analysis';

function AnalysisStatus({ analysis, photoId }: { analysis: PlateAnalysis; photoId: string }): ReactNode {
  const t = useStrings(plateStrings);
  const tCommon = useStrings(commonStrings);
  const tPhotos = useStrings(photoStrings);
  const startAnalysis = (): void => void analysis.analyzePhoto(photoId);

  if (analysis.isEmpty)
    return (
      <EmptyState icon={SearchX} tone="body" title={t('notIdentified')} message={t('notIdentifiedDetail')} />
    );
  // The call was cancelled, or the photo comes from a draft.
  if (!analysis.isPending && analysis.error === null)
    return <Button variant="secondary" label={t('analyze')} onPress={startAnalysis} />;
  if (hasErrorCode(analysis.error, 'model_loading')) {
    const action = { label: tCommon('retry'), onPress: startAnalysis };
    return <Notice icon={Hourglass} message={t('error.modelLoading')} action={action} />;
  }

  return (
    <AiCallStatus
      call={analysis}
      pendingMessage={t('analyzing')}
      onRetry={startAnalysis}
      messagesByCode={{
        invalid_image: tPhotos('error.invalidImage'),
        too_many_pixels: tCommon('error.too_large'),
        queue_full: t('error.queueFull'),
        rate_limited: t('error.dailyLimit', { max: analyzePlateMethod.maxCallsPerDay }),
        unavailable: t('error.unavailable'),
      }}
    />
  );
}

interface AnalysisStepProps {
  header: ReactNode;
  photoId: string;
  analysis: PlateAnalysis;
  onEnterManually: () => void;
  onChangePhoto: () => void;
}

export function AnalysisStep({
  header,
  photoId,
  analysis,
  onEnterManually,
  onChangePhoto,
}: AnalysisStepProps): ReactNode {
  const t = useStrings(plateStrings);
  const footer = !analysis.isPending && (
    <>
      <Button icon={Pencil} label={t('enterManually')} onPress={onEnterManually} />
      <Button variant="text" label={t('changePhoto')} onPress={onChangePhoto} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PlatePhoto photoId={photoId} />
      <AnalysisStatus analysis={analysis} photoId={photoId} />
    </Screen>
  );
}
