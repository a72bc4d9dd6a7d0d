import type { Mailer } from './mailer';
import type { Stores } from './store';

/** Everything outside the process that the server uses, apart from PostgreSQL. Entry points provide it. */
export interface Ports {
  getNow: () => Date;
  mailer: Mailer;
  stores: Stores;
}
