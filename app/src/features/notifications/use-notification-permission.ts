import { useQuery } from '@tanstack/react-query';
import type { NotificationChannel, NotificationPermission } from '../../ports/notifications';
import { usePorts } from '../../ports/ports';

export const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface PermissionControl {
  /** Undefined during the first read. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, if it can still be shown. Call it only in response to a tap. */
  requestPermission: (channel: NotificationChannel) => Promise<NotificationPermission>;
}

export function useNotificationPermission(): PermissionControl {
  const { notifications } = usePorts();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  return {
    permission,
    async requestPermission(channel) {
      const newPermission = await notifications.requestPermission(channel);
      await refetch();
      return newPermission;
    },
  };
}
