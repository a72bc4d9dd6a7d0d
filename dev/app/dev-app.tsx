import { expoDatabases } from '@triada/app/adapters/expo-databases';
import type { Ports } from '@triada/app/ports/ports';
import { Root } from '@triada/app/root';
import type { ReactNode } from 'react';
import { API_URL } from './api-url';
import { DevPanel } from './panel/dev-panel';
import { browserDateTimePicker } from './stand-ins/date-time-picker';
import { browserSecrets } from './stand-ins/secrets';

const ports: Ports = {
  apiConnection: { apiUrl: API_URL, fetch },
  databases: expoDatabases,
  dateTimePicker: browserDateTimePicker,
  secrets: browserSecrets,
};

export function DevApp(): ReactNode {
  return (
    <>
      <Root ports={ports} />
      <DevPanel />
    </>
  );
}
