import { DIET_ID, PROFILE_ID } from '@triada/domain/profile/records';
import { getDefaultUnits } from '@triada/domain/profile/units';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { FormProvider, type DefaultValues } from 'react-hook-form';
import { useDraftForm } from '../../forms/use-validated-form';
import { commonStrings } from '../../i18n/common-strings';
import { getLocale, useStrings } from '../../i18n/strings';
import { useRecords } from '../../sync/record-queries';
import { useAccount, useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { TabHeader } from '../../ui/header';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { dismissToast, showToast } from '../../ui/toast-store';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { SignOutButton } from '../accounts/sign-out-button';
import { DeleteAccountButton } from '../deletion/delete-account-screen';
import { ConsentStep } from './consent-step';
import { ONBOARDING_STEPS } from './onboarding-steps';
import { onboardingFormSchema, type OnboardingFormValues } from './profile-form';
import { profileStrings } from './strings';

function getDefaultValues(name: string): DefaultValues<OnboardingFormValues> {
  const country = getLocales()[0].regionCode === 'US' ? 'US' : 'MX';
  const units = getDefaultUnits(country);
  return {
    name,
    country,
    units,
    wakeTime: '07:00',
    activityLevel: 2,
    routineText: '',
    moneyGoal: '',
    diet: {},
  };
}

function ProfileSteps(): ReactNode {
  const t = useStrings(profileStrings);
  const tCommon = useStrings(commonStrings);
  const { store, keyValues } = useSession();
  const { form, draft } = useDraftForm(
    'onboarding',
    onboardingFormSchema,
    getDefaultValues(useAccount().name),
  );
  const storedStepIndex = keyValues.getEntry<number>('onboardingStepIndex');
  const [stepIndex, setStepIndex] = useState(storedStepIndex.get() ?? 0);
  const step = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;

  async function openStep(index: number): Promise<void> {
    dismissToast();
    // Clears the errors and the submitted state, so that the next step starts with neither.
    form.reset(undefined, { keepValues: true });
    await storedStepIndex.set(index);
    setStepIndex(index);
  }

  async function saveProfile({ weightKg, diet, ...answers }: OnboardingFormValues): Promise<void> {
    const { date, instant, timeZone } = getDeviceTime();
    await store.saveChanges([
      buildCreate('profile', PROFILE_ID, { ...answers, locale: getLocale(), timeZone }),
      buildCreate('diet', DIET_ID, diet),
      buildCreate('bodyEntry', randomUUID(), { date, measuredAt: instant, weightKg }),
    ]);
    await draft.clear();
  }

  const submitStep = form.handleSubmit(
    (values) => (isLastStep ? saveProfile(values) : openStep(stepIndex + 1)),
    async (errors) => {
      const invalidIndex = ONBOARDING_STEPS.findIndex(({ fieldNames }) =>
        fieldNames.some((name) => name in errors),
      );
      if (invalidIndex === stepIndex) showToast({ message: t('checkFields') });
      else await openStep(Math.min(invalidIndex, stepIndex + 1));
    },
  );

  const openPreviousStep = stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined;
  useHardwareBack(openPreviousStep);

  const stepCount = t('stepCount', { step: stepIndex + 1, total: ONBOARDING_STEPS.length });
  return (
    <Screen
      key={step.section}
      header={
        <TabHeader
          overline={stepCount}
          title={t(`section.${step.section}`)}
          trailing={<IconTile icon={step.icon} tone={step.tone} size={48} />}
        >
          <Column style={{ marginBottom: 8 }}>
            <ProgressBar
              label={stepCount}
              color={step.tone}
              fraction={(stepIndex + 1) / ONBOARDING_STEPS.length}
            />
          </Column>
        </TabHeader>
      }
      footer={
        <Row gap={8} align="stretch">
          {openPreviousStep && (
            <Button
              variant="secondary"
              icon={ChevronLeft}
              label={tCommon('back')}
              onPress={openPreviousStep}
            />
          )}
          <Column fill>
            <Button label={isLastStep ? t('finish') : tCommon('continue')} onPress={submitStep} />
          </Column>
        </Row>
      }
    >
      <FormProvider {...form}>
        <step.Fields />
      </FormProvider>
      {stepIndex === 0 && (
        <Column gap={0} justify="flex-end" style={{ flexGrow: 1 }}>
          <SignOutButton />
          <DeleteAccountButton />
        </Column>
      )}
    </Screen>
  );
}

/** Records the consents before it asks for any body data. */
export function OnboardingScreen(): ReactNode {
  const consents = useRecords('consent');
  if (!consents) return null;
  return consents.length === 0 ? <ConsentStep /> : <ProfileSteps />;
}
