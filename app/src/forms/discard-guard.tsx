import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

/** Asks before the user leaves an edited form that keeps no draft. */
export function DiscardGuard<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const t = useStrings(commonStrings);
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    setBlockedAction(data.action),
  );
  if (!blockedAction) return null;

  const closeSheet = (): void => setBlockedAction(undefined);
  return (
    <Sheet title={t('discardTitle')} onClose={closeSheet}>
      <Button label={t('keepEditing')} onPress={closeSheet} />
      <Button
        variant="text"
        color="danger"
        label={t('discard')}
        onPress={() => navigation.dispatch(blockedAction)}
      />
    </Sheet>
  );
}
