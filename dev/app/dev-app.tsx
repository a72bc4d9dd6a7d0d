import { expoDatabases } from '@triada/app/adapters/expo-databases';
import type { Ports } from '@triada/app/ports/ports';
import { Root } from '@triada/app/root';
import type { ReactNode } from 'react';
import { EXAMPLE_OPERATOR } from '../example-operator';
import { API_URL } from './api-url';
import { DevPanel } from './panel/dev-panel';
import { browserDateTimePicker } from './stand-ins/date-time-picker';
import { browserHealth } from './stand-ins/health';
import { browserNotifications } from './stand-ins/notifications';
import { browserPhotoFiles } from './stand-ins/photo-files';
import { browserPhotoPicker } from './stand-ins/photo-picker';
import { browserPurchases } from './stand-ins/purchases';
import { browserSecrets } from './stand-ins/secrets';
import { browserShare } from './stand-ins/share';

const ports: Ports = {
  apiConnection: { apiUrl: API_URL, fetch },
  databases: expoDatabases,
  dateTimePicker: browserDateTimePicker,
  health: browserHealth.platform,
  notifications: browserNotifications,
  operator: EXAMPLE_OPERATOR,
  photoFiles: browserPhotoFiles,
  photoPicker: browserPhotoPicker,
  purchases: browserPurchases,
  secrets: browserSecrets,
  share: browserShare,
};

export function DevApp(): ReactNode {
  return (
    <>
      <Root ports={ports} />
      <DevPanel />
    </>
  );
}
