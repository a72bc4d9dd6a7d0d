import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePorts } from '../../ports/ports';
import { PERMISSION_QUERY_KEY } from './use-notification-permission';

function openPath(path: string): void {
  // Today is at the bottom of every stack, and `navigate` would push a second copy of it.
  if (path === '/' && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens a tapped notification's route, and rereads the permission when the app returns to the foreground. */
export function NotificationEffects(): null {
  const { notifications } = usePorts();
  const queryClient = useQueryClient();

  useEffect(() => notifications.subscribeToTaps(openPath), [notifications]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    });
    return () => subscription.remove();
  }, [queryClient]);

  return null;
}
