import type { ServerFeature } from '../feature';
import { accountsFeature } from './accounts/feature';

// prettier-ignore
export const SERVER_FEATURES: ServerFeature[] = [
  accountsFeature,
];
