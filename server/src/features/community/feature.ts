import type { ServerFeature } from '../../feature';
import { BLOCKS_LEDGER } from './blocks';
import { DELETED_POSTS_LEDGER } from './delete-post';
import { registerMembershipRoutes } from './membership';
import { registerPostPhotoRoutes } from './photo-routes';
import { sweepPostPhotos } from './post-photos';
import { registerPostRoutes } from './post-routes';
import { registerSafetyRoutes } from './safety-routes';

export const communityFeature: ServerFeature = {
  registerRoutes(router, context) {
    registerMembershipRoutes(router);
    registerPostRoutes(router, context);
    registerPostPhotoRoutes(router, context);
    registerSafetyRoutes(router, context);
  },
  ledgers: [DELETED_POSTS_LEDGER, BLOCKS_LEDGER],
  sweep: sweepPostPhotos,
};
