import type { ServerFeature } from '../../feature';
import { updatePhotoReferences } from './photo-references';
import { deleteReleasedPhotos, sweepReleasedPhotos } from './released-photos';
import { registerPhotoRoutes } from './routes';

export const photosFeature: ServerFeature = {
  registerRoutes: registerPhotoRoutes,
  createRecordListeners: (context) => [
    async (syncContext, records) => {
      const releasedCount = await updatePhotoReferences(syncContext, records);
      if (releasedCount === 0) return;

      // Not awaited: it waits for this transaction to end, and a failing volume must not fail the sync.
      deleteReleasedPhotos(context, syncContext.actor.id).catch((error: unknown) => {
        context.logger.warn(error, 'Deleting released photos failed. The sweep will retry');
      });
    },
  ],
  sweep: sweepReleasedPhotos,
};
