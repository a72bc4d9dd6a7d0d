import { isSameOccurrence, listAlerts, type Alert } from '@triada/domain/business/alerts';
import { listCustomers } from '@triada/domain/business/customers';
import type { ClientStatus } from '@triada/domain/invites/client-status';
import { getTranslator } from '../../../i18n/strings';
import type { NotificationChannel, Notifications } from '../../../ports/notifications';
import type { Session } from '../../../sync/session';
import { loadCustomerSummaries } from '../summary-store';
import { alertStrings } from './strings';

const ALERT_KINDS = ['repurchase', 'inactivity'] as const;

export function getAlertChannel(): NotificationChannel {
  return { id: 'business', name: getTranslator(alertStrings)('channel') };
}

/** Counts only, because the text appears on the lock screen. */
function describeAlerts(alerts: Alert[]): string {
  const t = getTranslator(alertStrings);
  return ALERT_KINDS.flatMap((kind) => {
    const count = alerts.filter((alert) => alert.kind === kind).length;
    return count > 0 ? t(`notification.${kind}`, { count }) : [];
  }).join(' ');
}

/** Shows one notification for the alerts that this device has not announced yet. `clients` must be current. */
export async function notifyNewAlerts(
  { database, store, keyValues }: Pick<Session, 'database' | 'store' | 'keyValues'>,
  notifications: Notifications,
  { clients, today }: { clients: ClientStatus[]; today: string },
): Promise<void> {
  if ((await notifications.getPermission()) !== 'granted') return;

  const summariesById = await loadCustomerSummaries(database);
  const cards = await store.listRecords('customer');
  const states = await store.listRecords('alertState');
  const customers = listCustomers({ cards, clients, summariesById, fallbackName: '' });
  const sources = { customers, today, statusDate: today };

  const announcedEntry = keyValues.getEntry<Record<string, string>>('announcedAlerts');
  const sinceDatesById = announcedEntry.get() ?? {};
  function isAnnounced(alert: Alert): boolean {
    const sinceDate = sinceDatesById[alert.id];
    return sinceDate !== undefined && isSameOccurrence(alert, sinceDate);
  }

  const newAlerts = listAlerts({ ...sources, states }).filter((alert) => !isAnnounced(alert));
  // Includes snoozed alerts, so that they are not announced again when they return.
  const announcedAlerts = listAlerts({ ...sources, states: [] }).filter(isAnnounced);
  await announcedEntry.set(
    Object.fromEntries([...announcedAlerts, ...newAlerts].map(({ id, sinceDate }) => [id, sinceDate])),
  );
  if (newAlerts.length === 0) return;

  await notifications.showNotification({
    id: 'business-alerts',
    channel: getAlertChannel(),
    title: getTranslator(alertStrings)('notificationTitle'),
    body: describeAlerts(newAlerts),
    path: '/business/alerts',
  });
}
