import { CONSENT_KINDS, CONSENT_TEXT_VERSION, getConsentId } from '@triada/domain/profile/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { useState, type ReactNode } from 'react';
import { useLocale, useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { CheckRow } from '../../ui/check-row';
import { FieldError } from '../../ui/field';
import { TabHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SignOutButton } from '../accounts/sign-out-button';
import { DeleteAccountButton } from '../deletion/delete-account-screen';
import { LegalLinks } from '../legal/legal-links';
import { profileStrings } from './strings';

export function ConsentStep(): ReactNode {
  const t = useStrings(profileStrings);
  const locale = useLocale();
  const { store } = useSession();
  const [checkedKinds, setCheckedKinds] = useState<Partial<Record<string, boolean>>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const areAllChecked = CONSENT_KINDS.every((kind) => checkedKinds[kind]);

  async function saveConsents(): Promise<void> {
    setWasSubmitted(true);
    if (!areAllChecked) return;

    const acceptedAt = getDeviceTime().instant;
    const consents = CONSENT_KINDS.map((kind) => ({
      kind,
      textVersion: CONSENT_TEXT_VERSION,
      locale,
      acceptedAt,
    }));
    await store.saveChanges(
      consents.map((consent) => buildCreate('consent', getConsentId(consent), consent)),
    );
  }

  return (
    <Screen
      header={<TabHeader title={t('consentTitle')} />}
      footer={
        <>
          {wasSubmitted && !areAllChecked && <FieldError message={t('consentError')} />}
          <Button label={t('accept')} onPress={saveConsents} />
        </>
      }
    >
      <Text color="muted">{t('consentIntro')}</Text>
      <ListCard>
        {CONSENT_KINDS.map((kind) => (
          <CheckRow
            key={kind}
            role="checkbox"
            label={t(`consent.${kind}`)}
            description={t(`consent.${kind}.detail`)}
            isChecked={checkedKinds[kind] ?? false}
            onPress={() => setCheckedKinds({ ...checkedKinds, [kind]: !checkedKinds[kind] })}
          />
        ))}
      </ListCard>
      <LegalLinks />
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
}
