import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePorts } from '../../ports/ports';
import { PERMISSION_QUERY_KEY } from './use-notification-permission';

/** Opens a tapped notification's route, and rereads the permission when the app returns to the foreground. */
export function NotificationEffects(): null {
  const { notifications } = usePorts();
  const queryClient = useQueryClient();

  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    });
    return () => subscription.remove();
  }, [queryClient]);

  return null;
}
