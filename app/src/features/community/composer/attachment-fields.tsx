import { listEarnedCodes, type MedalCode } from '@triada/domain/medals/medals';
import Columns2 from 'lucide-react-native/icons/columns-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Row } from '../../../ui/layout';
import { medalStrings } from '../../medals/strings';
import { useMedals } from '../../medals/use-medals';
import { Photo } from '../../photos/photo';
import { PhotoSourceButtons } from '../../photos/photo-source-buttons';
import { PostMedal } from '../post-body';
import { PhotoLayout } from '../post-photos';
import { PairPicker } from './pair-picker';
import { composerStrings } from './strings';

interface AttachmentFieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function PhotosField({ value: photoIds, onChange }: AttachmentFieldProps<string[]>): ReactNode {
  const t = useStrings(composerStrings);
  const [isPickingPair, setIsPickingPair] = useState(false);

  if (photoIds.length > 0) {
    // Uncropped, so that the author sees everything that the photo would publish.
    return (
      <Field>
        <PhotoLayout photoIds={photoIds} renderPhoto={(slot) => <Photo {...slot} contentFit="contain" />} />
        <Button
          variant="text"
          icon={X}
          label={t('removePhotos', { count: photoIds.length })}
          onPress={() => onChange([])}
        />
      </Field>
    );
  }
  return (
    <Field label={t('photos')}>
      <PhotoSourceButtons onPicked={(photoId) => onChange([photoId])} />
      <Button variant="secondary" icon={Columns2} label={t('pair')} onPress={() => setIsPickingPair(true)} />
      {isPickingPair && <PairPicker onPicked={onChange} onClose={() => setIsPickingPair(false)} />}
    </Field>
  );
}

export function MedalField({ value, onChange }: AttachmentFieldProps<MedalCode | null>): ReactNode {
  const t = useStrings(composerStrings);
  const tMedal = useStrings(medalStrings);
  const earnedCodes = listEarnedCodes(useMedals() ?? []);

  if (value) {
    return (
      <Field>
        <PostMedal code={value} />
        <Button variant="text" icon={X} label={t('removeMedal')} onPress={() => onChange(null)} />
      </Field>
    );
  }
  if (earnedCodes.length === 0) return null;
  return (
    <Field label={t('medal')}>
      <Row wrap gap={8}>
        {earnedCodes.map((code) => (
          <Chip key={code} label={tMedal(`name.${code}`)} onPress={() => onChange(code)} />
        ))}
      </Row>
    </Field>
  );
}
