import { sortBy } from 'es-toolkit/array';
import type { ClientStatus } from '../invites/client-status';
import { buildCreate } from '../sync/changes';
import type { Change } from '../sync/protocol';
import { addDays, getEpochDay } from '../time/calendar';
import type { Customer } from './customers';
import type { AlertState } from './records';
import type { Supply } from './supplies';

export const REPURCHASE_NOTICE_DAYS = 5;
export const SNOOZE_DAYS = 3;
const ACTIVE_WINDOW_DAYS = 7;

interface AlertBase {
  /** The same for every occurrence that concerns the same customer and product. */
  id: string;
  customer: Customer;
  /** Identifies the occurrence: the date of the last sale, or of the client's last open. */
  sinceDate: string;
}

export interface RepurchaseAlert extends AlertBase {
  kind: 'repurchase';
  supply: Supply;
  /** Negative if overdue. */
  daysLeft: number;
}

export interface InactivityAlert extends AlertBase {
  kind: 'inactivity';
  daysInactive: number;
}

export type Alert = RepurchaseAlert | InactivityAlert;

interface AlertSources {
  customers: readonly Customer[];
  states: readonly AlertState[];
  today: string;
  /** The date on which the clients' status was fetched. */
  statusDate: string;
}

export function isClientInactive(client: ClientStatus): boolean {
  return client.daysSinceLastOpen > ACTIVE_WINDOW_DAYS;
}

export function getDaysLeft(supply: Supply, today: string): number {
  return getEpochDay(supply.runOutDate) - getEpochDay(today);
}

export function isSameOccurrence(alert: Alert, sinceDate: string): boolean {
  // Days inactive are counted in the client's time zone, so the date derived from them can vary by one day.
  const toleranceDays = alert.kind === 'inactivity' ? 1 : 0;
  return Math.abs(getEpochDay(alert.sinceDate) - getEpochDay(sinceDate)) <= toleranceDays;
}

function listRepurchaseAlerts(customer: Customer, today: string): RepurchaseAlert[] {
  if (customer.isArchived) return [];
  return customer.supplies.flatMap((supply) => {
    const daysLeft = getDaysLeft(supply, today);
    if (daysLeft > REPURCHASE_NOTICE_DAYS) return [];
    const id = `repurchase:${customer.id}:${supply.lastLine.productId}`;
    return { kind: 'repurchase', id, customer, sinceDate: supply.soldOn, supply, daysLeft };
  });
}

function listInactivityAlerts(customer: Customer, statusDate: string): InactivityAlert[] {
  if (!customer.client || !isClientInactive(customer.client)) return [];
  const daysInactive = customer.client.daysSinceLastOpen;
  const sinceDate = addDays(statusDate, -daysInactive);
  return [{ kind: 'inactivity', id: `inactivity:${customer.id}`, customer, sinceDate, daysInactive }];
}

function isSuppressed(alert: Alert, suppression: AlertState['suppression'], today: string): boolean {
  if (!suppression || !isSameOccurrence(alert, suppression.sinceDate)) return false;
  return suppression.untilDate === undefined || today < suppression.untilDate;
}

/** Lists the alerts that aren't snoozed or dismissed: repurchases nearest to today, then inactive clients. */
export function listAlerts({ customers, states, today, statusDate }: AlertSources): Alert[] {
  const suppressionsById = new Map(states.map((state) => [state.alertId, state.suppression]));
  const repurchases = customers.flatMap((customer) => listRepurchaseAlerts(customer, today));
  const inactivities = customers.flatMap((customer) => listInactivityAlerts(customer, statusDate));

  return [
    ...sortBy(repurchases, [(alert) => Math.abs(alert.daysLeft), 'daysLeft']),
    ...sortBy(inactivities, ['daysInactive']),
  ].filter((alert) => !isSuppressed(alert, suppressionsById.get(alert.id), today));
}

/** Hides this occurrence of `alert` until `untilDate`, or permanently if that is omitted. */
export function buildSuppression({ id, sinceDate }: Alert, untilDate?: string): Change {
  return buildCreate('alertState', id, { alertId: id, suppression: { sinceDate, untilDate } });
}
