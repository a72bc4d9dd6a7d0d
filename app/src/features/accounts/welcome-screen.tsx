import { HABIT_MODULES } from '@triada/domain/habits/records';
import { APP_NAME } from '@triada/domain/i18n/locale';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { setLocale, useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Ring } from '../../ui/ring';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { deletionStrings } from '../deletion/strings';
import { MODULE_STYLES } from '../habits/module-styles';
import { habitStrings } from '../habits/strings';
import { LegalLinks } from '../legal/legal-links';
import { LanguageControl } from '../profile/language-control';
import { usePasswordResetEmail, usePendingSignUp } from './account-drafts';
import { useAuthState } from './auth-context';
import { accountStrings } from './strings';

export function WelcomeScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const tHabits = useStrings(habitStrings);
  const tDeletion = useStrings(deletionStrings);
  const { expiredEmail, wasAccountDeleted } = useAuthState();
  const pendingSignUp = usePendingSignUp();
  const passwordResetEmail = usePasswordResetEmail();

  // Android may end the app while the user reads the code in their mail app.
  useEffect(() => {
    if (passwordResetEmail.get() !== undefined) router.navigate('/reset-password');
    else if (pendingSignUp.get()?.isCodeSent) router.navigate('/sign-up');
  }, [passwordResetEmail, pendingSignUp]);

  return (
    <Screen
      footer={
        <>
          <Button label={t('createAccount')} onPress={() => router.navigate('/sign-up')} />
          <Button variant="text" label={t('haveAccount')} onPress={() => router.navigate('/sign-in')} />
        </>
      }
    >
      <Column style={{ marginTop: 8 }}>
        <LanguageControl onChange={setLocale} />
      </Column>
      {expiredEmail !== undefined && (
        <Notice
          message={t('sessionExpired')}
          action={{ label: t('signIn'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
      {wasAccountDeleted && <Notice tone="neutral" message={tDeletion('deleted')} />}
      <Column gap={24} align="center" justify="center" style={{ flexGrow: 1 }}>
        <Ring size={200}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
            {APP_NAME}
          </Text>
        </Ring>
        <Text variant="heading" align="center">
          {t('tagline')}
        </Text>
        <Row wrap gap={8} justify="center">
          {HABIT_MODULES.map((module) => (
            <Badge key={module} label={tHabits(`module.${module}`)} {...MODULE_STYLES[module]} />
          ))}
        </Row>
      </Column>
      <LegalLinks />
    </Screen>
  );
}
