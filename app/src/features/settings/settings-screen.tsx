import type { Locale } from '@triada/domain/i18n/locale';
import { PROFILE_ID } from '@triada/domain/profile/records';
import { unitSystemSchema } from '@triada/domain/profile/units';
import { buildPatch } from '@triada/domain/sync/changes';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { setLocale, useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { Card, ListCard } from '../../ui/card';
import { Field } from '../../ui/field';
import { Header } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SignOutButton } from '../accounts/sign-out-button';
import { deletionStrings } from '../deletion/strings';
import { exportStrings } from '../export/strings';
import { HealthSettings } from '../health/health-settings';
import { LegalList } from '../legal/legal-links';
import { LanguageControl } from '../profile/language-control';
import { useOptionalProfile } from '../profile/profile-context';
import { profileStrings } from '../profile/strings';
import { ReminderSettingsCard } from '../reminders/reminder-settings-card';
import { settingsStrings } from './strings';

export function SettingsScreen(): ReactNode {
  const t = useStrings(settingsStrings);
  const tProfile = useStrings(profileStrings);
  const tExport = useStrings(exportStrings);
  const tDeletion = useStrings(deletionStrings);
  const { store } = useSession();
  const profile = useOptionalProfile();

  async function changeLocale(locale: Locale): Promise<void> {
    if (profile) await store.saveChanges([buildPatch('profile', PROFILE_ID, { locale })]);
    else setLocale(locale);
  }

  return (
    <Screen header={<Header title={t('settings')} />}>
      <Field label={tProfile('language')}>
        <LanguageControl onChange={changeLocale} />
      </Field>
      {profile && (
        <Field label={tProfile('units')}>
          <SegmentedControl
            label={tProfile('units')}
            options={unitSystemSchema.options.map((value) => ({ value, label: tProfile(`units.${value}`) }))}
            value={profile.units}
            onChange={(units) => store.saveChanges([buildPatch('profile', PROFILE_ID, { units })])}
          />
        </Field>
      )}
      {profile && <ReminderSettingsCard />}
      {profile && <HealthSettings />}
      <SectionHeader title={t('yourData')} />
      <ListCard>
        <ListRow
          leading={<Icon icon={Download} />}
          title={tExport('title')}
          onPress={() => router.navigate('/export')}
        />
        <ListRow
          leading={<Icon icon={Trash} color="danger" />}
          title={tDeletion('title')}
          onPress={() => router.navigate('/delete-account')}
        />
      </ListCard>
      <SectionHeader title={t('about')} />
      <LegalList />
      <Card>
        <Text variant="strong">{t('disclaimer')}</Text>
        <Text color="muted">{tProfile('consent.disclaimer.detail')}</Text>
      </Card>
      <SignOutButton />
    </Screen>
  );
}
