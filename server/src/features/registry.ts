import type { ServerFeature } from '../feature';
import { accountsFeature } from './accounts/feature';
import { photosFeature } from './photos/feature';

// prettier-ignore
export const SERVER_FEATURES: ServerFeature[] = [
  accountsFeature,
  photosFeature,
];
