import { DIET_ID, PROFILE_ID, type Diet } from '@triada/domain/profile/records';
import { buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import { Fragment, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { DiscardGuard } from '../../forms/discard-guard';
import { useValidatedForm } from '../../forms/use-validated-form';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useRecord } from '../../sync/record-queries';
import { useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { showToast } from '../../ui/toast-store';
import { AboutFields } from './fields/about-fields';
import { BodyFields } from './fields/body-fields';
import { DietFields } from './fields/diet-fields';
import { MoneyGoalFields } from './fields/money-goal-fields';
import { RoutineFields } from './fields/routine-fields';
import { useProfile } from './profile-context';
import { profileFormSchema } from './profile-form';
import { profileStrings } from './strings';

const SECTIONS = [
  { section: 'about', Fields: AboutFields },
  { section: 'body', Fields: BodyFields },
  { section: 'routine', Fields: RoutineFields },
  { section: 'diet', Fields: DietFields },
  { section: 'money', Fields: MoneyGoalFields },
] as const;

function ProfileForm({ storedDiet }: { storedDiet: Diet }): ReactNode {
  const t = useStrings(profileStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const profile = useProfile();
  const [initialDiet] = useState(() => pickKnownFields(profileFormSchema.shape.diet, storedDiet));
  const [initialProfile] = useState(() => pickKnownFields(profileFormSchema, profile));
  const form = useValidatedForm(profileFormSchema, { ...initialProfile, diet: initialDiet });

  const saveProfile = form.handleSubmit(
    async ({ diet, ...editedProfile }) => {
      await store.saveChanges([
        buildEdit('profile', PROFILE_ID, initialProfile, editedProfile),
        buildEdit('diet', DIET_ID, initialDiet, diet),
      ]);
      showToast({ message: t('profileSaved') });
      navigateBack();
    },
    () => showToast({ message: t('checkFields') }),
  );

  return (
    <Screen
      header={<Header title={t('profileTitle')} />}
      footer={<Button label={tCommon('save')} onPress={saveProfile} />}
    >
      <FormProvider {...form}>
        {SECTIONS.map(({ section, Fields }) => (
          <Fragment key={section}>
            <SectionHeader title={t(`section.${section}`)} />
            <Fields />
          </Fragment>
        ))}
      </FormProvider>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  const diet = useRecord('diet', DIET_ID);
  return diet === undefined ? null : <ProfileForm storedDiet={diet ?? {}} />;
}
