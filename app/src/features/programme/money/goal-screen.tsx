import { MAX_MONEY_GOAL_LENGTH, PROFILE_ID, profileSchema } from '@triada/domain/profile/records';
import { savingsTargetSchema } from '@triada/domain/programme/records';
import { buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateTimeField } from '../../../forms/date-time-field';
import { DiscardGuard } from '../../../forms/discard-guard';
import { MoneyField } from '../../../forms/number-field';
import { TextField } from '../../../forms/text-field';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useRecord } from '../../../sync/record-queries';
import { useSession } from '../../../sync/session-context';
import { useToday } from '../../../time/clock';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { CheckRow } from '../../../ui/check-row';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useProfile } from '../../profile/profile-context';
import { moneyStrings } from './strings';
import { useHomeCurrency } from './use-currency';

const targetFieldsSchema = savingsTargetSchema.omit({ currency: true });
const goalFormSchema = targetFieldsSchema.extend({
  moneyGoal: profileSchema.shape.moneyGoal,
  hasStartDate: z.boolean(),
});

function GoalForm({ storedTarget }: { storedTarget: Partial<RecordOf<'savingsTarget'>> }): ReactNode {
  const t = useStrings(moneyStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const today = useToday();
  const currency = useHomeCurrency();
  const [initialGoal] = useState({ moneyGoal: useProfile().moneyGoal });
  const [initialTarget] = useState(() => pickKnownFields(targetFieldsSchema, storedTarget));
  const { control, handleSubmit, setValue } = useValidatedForm(goalFormSchema, {
    startDate: today,
    ...initialGoal,
    ...initialTarget,
    hasStartDate: initialTarget.startDate !== undefined,
  });
  const hasStartDate = useWatch({ control, name: 'hasStartDate' });

  const saveGoal = handleSubmit(async ({ moneyGoal, amountCents, startDate }) => {
    const target = { currency, amountCents, startDate: hasStartDate ? startDate : undefined };
    await store.saveChanges([
      buildEdit('profile', PROFILE_ID, initialGoal, { moneyGoal }),
      buildEdit('savingsTarget', currency, initialTarget, target),
    ]);
    navigateBack();
  });

  return (
    <Screen
      header={<Header title={t('goal')} />}
      footer={<Button label={tCommon('save')} onPress={saveGoal} />}
    >
      <TextField
        control={control}
        name="moneyGoal"
        label={t('goalPrompt')}
        maxLength={MAX_MONEY_GOAL_LENGTH}
        multiline
      />
      <MoneyField
        control={control}
        name="amountCents"
        label={t('targetAmount')}
        trailing={<Text color="muted">{currency}</Text>}
      />
      <ListCard>
        <CheckRow
          role="checkbox"
          label={t('hasStartDate')}
          description={t('hasStartDateDetail')}
          isChecked={hasStartDate}
          onPress={() => setValue('hasStartDate', !hasStartDate, { shouldDirty: true })}
        />
      </ListCard>
      {hasStartDate && (
        <DateTimeField
          control={control}
          name="startDate"
          mode="date"
          label={t('startDate')}
          maxDate={today}
        />
      )}
      <DiscardGuard control={control} />
    </Screen>
  );
}

export function GoalScreen(): ReactNode {
  const target = useRecord('savingsTarget', useHomeCurrency());
  return target === undefined ? null : <GoalForm storedTarget={target ?? {}} />;
}
