import type { Operator } from '@triada/domain/legal/document';
import { createContext, use } from 'react';
import type { ApiConnection } from '../api/send-request';
import type { DateTimePicker } from './date-time-picker';
import type { HealthPlatform } from './health';
import type { Notifications } from './notifications';
import type { PhotoFiles } from './photo-files';
import type { PhotoPicker } from './photo-picker';
import type { Purchases } from './purchases';
import type { Secrets } from './secrets';
import type { Share } from './share';
import type { SqlDatabases } from './sql-databases';

/** What the app needs from outside that differs between a phone and development. Entry points provide it. */
export interface Ports {
  apiConnection: ApiConnection;
  databases: SqlDatabases;
  dateTimePicker: DateTimePicker;
  health: HealthPlatform;
  notifications: Notifications;
  operator: Operator;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  purchases: Purchases;
  secrets: Secrets;
  share: Share;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (!ports) throw new Error('usePorts was called outside PortsContext');
  return ports;
}
