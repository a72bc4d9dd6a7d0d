import type { ServerFeature } from '../feature';
import { accountsFeature } from './accounts/feature';
import { invitesFeature } from './invites/feature';
import { mealPlansFeature } from './meal-plans/feature';
import { photosFeature } from './photos/feature';
import { teamFeature } from './team/feature';
import { subscriptionsFeature } from './subscriptions/feature';

// prettier-ignore
export const SERVER_FEATURES: ServerFeature[] = [
  accountsFeature,
  invitesFeature,
  mealPlansFeature,
  photosFeature,
  teamFeature,
  subscriptionsFeature,
];
