import {
  ALLERGIES,
  DIET_STYLES,
  INTOLERANCES,
  MATERNAL_STATES,
  type DietFlag,
} from '@triada/domain/profile/records';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { ProfileFormValues } from '../profile-form';
import { profileStrings } from '../strings';

function FlagGroup({ label, flags }: { label: string; flags: readonly DietFlag[] }): ReactNode {
  const t = useStrings(profileStrings);
  const { value: diet, onChange } = useController<ProfileFormValues, 'diet'>({ name: 'diet' }).field;
  return (
    <Field label={label}>
      <Row wrap gap={8} role="group" aria-label={label}>
        {flags.map((flag) => (
          <Chip
            key={flag}
            role="checkbox"
            label={t(`diet.${flag}`)}
            isSelected={diet[flag] ?? false}
            onPress={() => onChange({ ...diet, [flag]: !diet[flag] })}
          />
        ))}
      </Row>
    </Field>
  );
}

export function DietFields(): ReactNode {
  const t = useStrings(profileStrings);
  const { control } = useFormContext<ProfileFormValues>();
  const [sex, diet] = useWatch({ control, name: ['sex', 'diet'] });
  const hasMaternalState = MATERNAL_STATES.some((flag) => diet[flag]);

  return (
    <>
      <Text color="muted">{t('dietIntro')}</Text>
      {(sex === 'female' || hasMaternalState) && (
        <FlagGroup label={t('maternalStates')} flags={MATERNAL_STATES} />
      )}
      <FlagGroup label={t('allergies')} flags={ALLERGIES} />
      <FlagGroup label={t('intolerances')} flags={INTOLERANCES} />
      <FlagGroup label={t('dietStyles')} flags={DIET_STYLES} />
    </>
  );
}
