import type { PlanFault } from '@triada/domain/meal-plans/plan-rules';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCancellableCall } from '../../api/use-cancellable-call';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { Notice } from '../../ui/notice';
import { AiCallStatus } from '../ai/ai-call-status';
import { createPlan } from './create-plan';
import { mealPlanStrings } from './strings';

/** Says why the stored plan is no longer safe, and replaces it in one tap. */
export function PlanFaultNotice({ fault }: { fault: PlanFault }): ReactNode {
  const t = useStrings(mealPlanStrings);
  const session = useSession();
  const call = useCancellableCall();
  const replacePlan = (): void => void call.runCall((signal) => createPlan(session, signal));

  return (
    <>
      <Notice
        tone="danger"
        icon={TriangleAlert}
        message={t(`fault.${fault}`)}
        action={
          call.isPending || call.error !== null
            ? undefined
            : { label: t('replacePlan'), onPress: replacePlan }
        }
      />
      <AiCallStatus call={call} pendingMessage={t('creating')} onRetry={replacePlan} />
    </>
  );
}

export function WeightNeededNotice(): ReactNode {
  const t = useStrings(mealPlanStrings);
  return (
    <Notice
      message={t('weightNeeded')}
      action={{ label: t('addWeight'), onPress: () => router.navigate('/progress/new') }}
    />
  );
}
