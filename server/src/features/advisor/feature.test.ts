import { adviseSales } from '@triada/dev/ai/advisor/advise-sales';
import { startPlan } from '@triada/dev/store/plans';
import { startTestServer } from '@triada/dev/testing/test-server';
import { adviseSalesEndpoint } from '@triada/domain/advisor/contract';
import { expect, test, vi } from 'vitest';

const adviseSalesSpy = vi.fn(async (request) => adviseSales(request));
const server = await startTestServer({ ports: { aiService: { adviseSales: adviseSalesSpy } } });
const ambassador = await server.createUser();
await startPlan(server, ambassador, 'amb_basic');

function requestAdvice(user, customers = []) {
  const input = { locale: 'es', stats: { isSetUp: true, productCount: 1, customers } };
  return server.callEndpoint(adviseSalesEndpoint, { user, input });
}

test('a member gets no advice', async () => {
  await expect(requestAdvice(await server.createUser())).rejects.toMatchObject({ status: 403 });
});

test('fields outside the contract never reach the AI service', async () => {
  await requestAdvice(ambassador, [{ id: 0, name: 'Rosa Medina' }]);
  expect(adviseSalesSpy.mock.lastCall[0].stats.customers).toEqual([{ id: 0 }]);
});

test('advice about an unknown customer is discarded and requested again', async () => {
  adviseSalesSpy.mockResolvedValueOnce({ actions: Array(3).fill({ kind: 'checkIn', customerId: 7 }) });
  expect((await requestAdvice(ambassador)).actions[0]).toEqual({ kind: 'addCustomers' });
});
