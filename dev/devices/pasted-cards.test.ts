import { hash } from 'node:crypto';
import { savePastedCards } from '@triada/app/features/business/customers/save-pasted-cards';
import { buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { expect, test } from 'vitest';
import { openTwoDevices, syncInOrder } from '../testing/devices';
import { startTestServer } from '../testing/test-server';

const server = await startTestServer();
const ROSA = {
  name: 'Rosa Peña',
  openingBalance: { date: '2027-03-10', amountCents: 35_000, currency: 'MXN' },
};

function pasteCard(device, card) {
  return savePastedCards(device.store, [card], async (text) => hash('sha256', text));
}

function listCards(device) {
  return device.store.listRecords('customer');
}

test('a customer pasted on two offline devices has one card', async () => {
  const [deviceA, deviceB] = await openTwoDevices(server);
  await pasteCard(deviceA, ROSA);
  await pasteCard(deviceB, {
    name: 'ROSA PENA',
    openingBalance: { ...ROSA.openingBalance, date: '2027-03-11' },
  });
  await syncInOrder(deviceA, deviceB);
  expect(await listCards(deviceB)).toMatchObject([ROSA]);
});

test('namesakes with different debts keep a card each', async () => {
  const [deviceA, deviceB] = await openTwoDevices(server);
  await pasteCard(deviceA, ROSA);
  await pasteCard(deviceB, { ...ROSA, openingBalance: { ...ROSA.openingBalance, amountCents: 100 } });
  await syncInOrder(deviceA, deviceB);
  expect(await listCards(deviceB)).toHaveLength(2);
});

test("a second device's paste doesn't revert an edit of the card", async () => {
  const [deviceA, deviceB] = await openTwoDevices(server);
  await pasteCard(deviceA, ROSA);
  await pasteCard(deviceB, ROSA);
  const [{ id }] = await listCards(deviceA);
  await deviceA.store.saveChanges([buildPatch('customer', id, { openingBalance: null })]);
  await syncInOrder(deviceA, deviceB);
  expect((await listCards(deviceB)).map((card) => card.openingBalance)).toEqual([undefined]);
});

test.each([
  ['synced', true],
  ['unsent', false],
])('a customer can be pasted again after a deletion that is %s', async (_description, isSynced) => {
  const [deviceA, deviceB] = await openTwoDevices(server);
  await pasteCard(deviceA, ROSA);
  const [{ id }] = await listCards(deviceA);
  await deviceA.store.saveChanges([buildDelete('customer', id)]);
  if (isSynced) await deviceA.synchronize();
  await pasteCard(deviceA, ROSA);
  await syncInOrder(deviceA, deviceB);
  expect(await listCards(deviceB)).toMatchObject([ROSA]);
});

test("a renamed card's former name can be pasted as another customer", async () => {
  const [device] = await openTwoDevices(server);
  await pasteCard(device, ROSA);
  const [{ id }] = await listCards(device);
  await device.store.saveChanges([buildPatch('customer', id, { name: 'Rosa Medina' })]);
  await pasteCard(device, ROSA);
  expect(await listCards(device)).toHaveLength(2);
});
