import { buildFoodRestrictions } from '@triada/domain/meal-plans/food-restrictions';
import { DIET_ID, MAX_ROUTINE_LENGTH, PROFILE_ID, profileSchema } from '@triada/domain/profile/records';
import { buildEdit } from '@triada/domain/sync/changes';
import { router } from 'expo-router';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useCancellableCall } from '../../api/use-cancellable-call';
import { DiscardGuard } from '../../forms/discard-guard';
import { TextField } from '../../forms/text-field';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { useRecord } from '../../sync/record-queries';
import { useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast-store';
import { AiCallStatus } from '../ai/ai-call-status';
import { useProfile } from '../profile/profile-context';
import { profileStrings } from '../profile/strings';
import { LockedFeature } from '../subscriptions/locked-feature';
import { useAccess } from '../subscriptions/use-access';
import { createPlan } from './create-plan';
import { RoutineSummary } from './routine-summary';
import { mealPlanStrings } from './strings';
import { useMealPlan } from './use-meal-plan';

const routineFormSchema = profileSchema.pick({ routineText: true });

const RoutinePreview = memo(function RoutinePreview({ routineText }: { routineText: string }): ReactNode {
  const { locale } = useProfile();
  const diet = useRecord('diet', DIET_ID);
  if (diet === undefined) return null;
  return (
    <RoutineSummary
      routineText={routineText}
      restrictions={buildFoodRestrictions({ routineText, locale }, diet ?? {})}
    />
  );
});

function RoutineForm({ submitLabel }: { submitLabel: string }): ReactNode {
  const t = useStrings(mealPlanStrings);
  const tProfile = useStrings(profileStrings);
  const session = useSession();
  const { routineText } = useProfile();
  const form = useValidatedForm(routineFormSchema, { routineText });
  const typedText = useDeferredValue(useWatch({ control: form.control, name: 'routineText' }));
  const call = useCancellableCall();

  const submitRoutine = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    await session.store.saveChanges([buildEdit('profile', PROFILE_ID, { routineText }, values)]);
    form.reset(values);
    if (!(await call.runCall((signal) => createPlan(session, signal)))) return;
    showToast({ message: t('planReady') });
    router.dismissTo('/meal-plan');
  });

  return (
    <Screen
      header={<Header title={t('routineTitle')} />}
      footer={
        call.isPending || call.error !== null ? (
          <AiCallStatus
            call={call}
            pendingMessage={t('creating')}
            onRetry={submitRoutine}
            messagesByCode={{ profile_incomplete: t('weightNeeded') }}
          />
        ) : (
          <Button label={submitLabel} onPress={submitRoutine} />
        )
      }
    >
      <TextField
        control={form.control}
        name="routineText"
        label={t('routineLabel')}
        hint={t('routineHint')}
        placeholder={tProfile('routinePlaceholder')}
        maxLength={MAX_ROUTINE_LENGTH}
        readOnly={call.isPending}
        multiline
      />
      <RoutinePreview routineText={typedText} />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

function RoutineGate(props: { hasPlan: boolean; isFree: boolean }): ReactNode {
  const t = useStrings(mealPlanStrings);
  const { capabilities } = useAccess();
  // The form stays as it opened when the free plan that it requested arrives.
  const [{ hasPlan, isFree }] = useState(props);
  if (isFree || capabilities.newMealPlan)
    return <RoutineForm submitLabel={t(hasPlan ? 'regenerate' : 'createPlan')} />;

  return (
    <Screen header={<Header title={t('routineTitle')} />}>
      <LockedFeature capability="newMealPlan" />
      <Button
        variant="text"
        color="body"
        label={t('editProfile')}
        onPress={() => router.replace('/profile')}
      />
    </Screen>
  );
}

export function RoutineScreen(): ReactNode {
  const state = useMealPlan();
  if (state.status === 'loading') return null;
  return (
    <RoutineGate
      hasPlan={state.status === 'ready'}
      isFree={state.status !== 'ready' || state.fault !== null}
    />
  );
}
