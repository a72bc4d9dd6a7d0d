import { createCommonError } from '@triada/domain/api/api-error';
import { countrySchema, COUNTRY_CURRENCIES } from '@triada/domain/profile/country';
import { planSchema } from '@triada/domain/subscriptions/plans';
import { storeNameSchema } from '@triada/domain/subscriptions/subscription';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { STORE_EVENTS, type StoreAccount } from './catalog';
import type { PretendStore } from './pretend-store';

const paramsSchema = z.object({ accountId: z.uuid() });
const orderSchema = z.object({ plan: planSchema, store: storeNameSchema, isTrial: z.boolean() });
const eventSchema = z.object({ event: z.enum(STORE_EVENTS) });

/** Serves the pretend store to the browser's stand-in and the development panel. */
export function registerPretendStoreRoutes(fastify: FastifyInstance, store: PretendStore): void {
  fastify.get('/dev/store/:accountId', async (request): Promise<StoreAccount> => {
    const { accountId } = paramsSchema.parse(request.params);
    const profile = await fastify.context.runAsSystem('pretend-store', (tx) =>
      tx
        .selectFrom('records')
        .select('data')
        .where('user_id', '=', accountId)
        .where('type', '=', 'profile')
        .executeTakeFirst(),
    );
    return {
      currency: COUNTRY_CURRENCIES[countrySchema.catch('MX').parse(profile?.data?.country)],
      isTrialEligible: !store.findLatestPurchase(accountId),
      activePurchase: store.findActivePurchase(accountId),
    };
  });

  fastify.post('/dev/store/:accountId/orders', (request) =>
    store.placeOrder({ ...paramsSchema.parse(request.params), ...orderSchema.parse(request.body) }),
  );

  fastify.post('/dev/store/:accountId/events', async (request, reply) => {
    const { accountId } = paramsSchema.parse(request.params);
    if (!store.findLatestPurchase(accountId)) throw createCommonError('not_found');

    const purchase = store.applyEvent(accountId, eventSchema.parse(request.body).event);
    const url = `/v1/stores/${purchase.store}/notifications`;
    const { statusCode } = await fastify.inject({ method: 'POST', url, body: { id: purchase.id } });
    return reply.status(statusCode).send(purchase);
  });
}
