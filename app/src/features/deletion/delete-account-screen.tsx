import { DELETION_CONSEQUENCES } from '@triada/domain/deletion/consequences';
import { deleteAccountEndpoint } from '@triada/domain/deletion/endpoints';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../api/describe-error';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useLocale, useStrings } from '../../i18n/strings';
import { useAccount, useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/field';
import { Header } from '../../ui/header';
import { ModalScreen } from '../../ui/modal-screen';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAuth } from '../accounts/auth-context';
import { PasswordField } from '../accounts/credential-fields';
import { accountStrings } from '../accounts/strings';
import { BillingWarning } from './billing-warning';
import { deletionStrings } from './strings';

function DeletionForm({ onBack, onExport }: { onBack?: () => void; onExport?: () => void }): ReactNode {
  const t = useStrings(deletionStrings);
  const tAccounts = useStrings(accountStrings);
  const consequences = DELETION_CONSEQUENCES[useLocale()];
  const { email, role } = useAccount();
  const { api } = useSession();
  const { clearDeletedAccount } = useAuth();
  const form = useValidatedForm(deleteAccountEndpoint.input, { password: '' });
  const [errorMessage, setErrorMessage] = useState<string>();

  const deleteAccount = form.handleSubmit(async (input) => {
    setErrorMessage(undefined);
    try {
      await api.callEndpoint(deleteAccountEndpoint, { input });
    } catch (error) {
      setErrorMessage(describeError(error, { invalid_credentials: t('wrongPassword') }));
      return;
    }
    await clearDeletedAccount();
  });

  return (
    <Screen
      header={<Header title={t('title')} onBack={onBack} />}
      footer={
        <>
          <PasswordField
            control={form.control}
            name="password"
            label={tAccounts('password')}
            hint={t('passwordHint', { email })}
            errorText={tAccounts('passwordError')}
            autoComplete="current-password"
          />
          {errorMessage !== undefined && <FieldError message={errorMessage} />}
          <Button
            variant="secondary"
            color="danger"
            icon={Trash}
            label={t('submit')}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <BillingWarning />
      <Card>
        <Text variant="strong">{consequences.data}</Text>
        {role === 'ambassador' && <Text color="muted">{consequences.clients}</Text>}
        <Text color="muted">{consequences.devices}</Text>
        {onExport && (
          <Button variant="secondary" icon={Download} label={t('exportFirst')} onPress={onExport} />
        )}
      </Card>
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  return <DeletionForm onExport={() => router.navigate('/export')} />;
}

/** For a user who has not finished onboarding, and so can't open any signed-in route. */
export function DeleteAccountButton(): ReactNode {
  const t = useStrings(deletionStrings);
  const [isOpen, setIsOpen] = useState(false);
  const closeForm = (): void => setIsOpen(false);
  return (
    <>
      <Button variant="text" color="muted" label={t('title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalScreen label={t('title')} onClose={closeForm}>
          <DeletionForm onBack={closeForm} />
        </ModalScreen>
      )}
    </>
  );
}
