import type { ServerFeature } from '../feature';
import { accountsFeature } from './accounts/feature';
import { invitesFeature } from './invites/feature';
import { photosFeature } from './photos/feature';
import { teamFeature } from './team/feature';
import { subscriptionsFeature } from './subscriptions/feature';

// prettier-ignore
export const SERVER_FEATURES: ServerFeature[] = [
  accountsFeature,
  invitesFeature,
  photosFeature,
  teamFeature,
  subscriptionsFeature,
];
