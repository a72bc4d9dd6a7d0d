import { analyzePlateEndpoint } from '@triada/domain/plates/endpoints';
import { resolvePlateItems } from '@triada/domain/plates/plate-items';
import type { ServerFeature } from '../../feature';
import { callAi } from '../ai/call-ai';
import { encodePhoto } from '../photos/encode-photo';
import { requireCapability } from '../subscriptions/access';

export const platesFeature: ServerFeature = {
  registerRoutes(router, context) {
    router.addUserRoute(analyzePlateEndpoint, async ({ input, userId, now, runAsUser }) => {
      await runAsUser((tx) => requireCapability(tx, userId, 'platePhoto', now));
      // Encoding removes the location and other metadata before the image leaves the server.
      const jpeg = await encodePhoto(Buffer.from(input.imageBase64, 'base64'), 'full');

      return callAi(context, {
        userId,
        methodName: 'analyzePlate',
        input: { locale: input.locale, imageBase64: jpeg.toString('base64') },
        checkOutput: ({ items }) => ({ items: resolvePlateItems(items) }),
      });
    });
  },
};
