import { MAX_MONEY_GOAL_LENGTH } from '@triada/domain/profile/records';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../../../forms/text-field';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import type { ProfileFormValues } from '../profile-form';
import { profileStrings } from '../strings';

export function MoneyGoalFields(): ReactNode {
  const t = useStrings(profileStrings);
  const { control, setValue } = useFormContext<ProfileFormValues>();
  const moneyGoal = useWatch({ control, name: 'moneyGoal' });
  const suggestions = [t('moneyIdea.emergency'), t('moneyIdea.debt'), t('moneyIdea.tracking')];

  return (
    <>
      <TextField
        control={control}
        name="moneyGoal"
        label={t('moneyGoal')}
        hint={`${moneyGoal.length} / ${MAX_MONEY_GOAL_LENGTH}`}
        placeholder={t('moneyGoalPlaceholder')}
        maxLength={MAX_MONEY_GOAL_LENGTH}
        multiline
      />
      {moneyGoal === '' && (
        <Row wrap gap={8}>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => setValue('moneyGoal', suggestion)} />
          ))}
        </Row>
      )}
    </>
  );
}
