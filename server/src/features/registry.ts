import type { ServerFeature } from '../feature';
import { accountsFeature } from './accounts/feature';
import { advisorFeature } from './advisor/feature';
import { communityFeature } from './community/feature';
import { deletionFeature } from './deletion/feature';
import { exportFeature } from './export/feature';
import { invitesFeature } from './invites/feature';
import { legalFeature } from './legal/feature';
import { mealPlansFeature } from './meal-plans/feature';
import { moderationFeature } from './moderation/feature';
import { photosFeature } from './photos/feature';
import { platesFeature } from './plates/feature';
import { teamFeature } from './team/feature';
import { subscriptionsFeature } from './subscriptions/feature';

// prettier-ignore
export const SERVER_FEATURES: ServerFeature[] = [
  accountsFeature,
  advisorFeature,
  communityFeature,
  invitesFeature,
  // After invites, so that a replay releases only the clients who were still linked.
  deletionFeature,
  exportFeature,
  legalFeature,
  mealPlansFeature,
  moderationFeature,
  photosFeature,
  platesFeature,
  teamFeature,
  subscriptionsFeature,
];

export const LEDGERS = SERVER_FEATURES.flatMap((feature) => feature.ledgers ?? []);
