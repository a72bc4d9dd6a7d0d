import { describe, expect, test } from 'vitest';
import { buildLine, buildSale } from '../testing/business-fixtures';
import { buildSuppression, listAlerts } from './alerts';
import { listSupplies } from './supplies';

function listAlertsOn(today, { sales = [], daysSinceLastOpen = 0, states = [], isArchived = false }) {
  const customers = [{ id: 'ana', isArchived, supplies: listSupplies(sales), client: { daysSinceLastOpen } }];
  return listAlerts({ customers, states, today, statusDate: today });
}

describe('repurchase alerts', () => {
  const sales = [buildSale({ date: '2027-01-31', lines: [buildLine({ qty: 2 })] })];
  const [alert] = listAlertsOn('2027-03-27', { sales });

  test('2 × 30 days sold on 01-31 is due on 03-27, and runs out on 04-01', () => {
    expect(alert).toMatchObject({ daysLeft: 5, supply: { runOutDate: '2027-04-01' } });
  });

  test('there is no alert six days before the run-out date', () => {
    expect(listAlertsOn('2027-03-26', { sales })).toEqual([]);
  });

  test('an archived customer raises no alert', () => {
    expect(listAlertsOn('2027-03-27', { sales, isArchived: true })).toEqual([]);
  });

  test('the alert is overdue after the run-out date', () => {
    expect(listAlertsOn('2027-04-03', { sales })).toMatchObject([{ daysLeft: -2 }]);
  });

  test('same-day sales of one product add up', () => {
    expect(listSupplies([buildSale(), buildSale()])).toMatchObject([{ runOutDate: '2027-04-01' }]);
  });

  test('a later sale of the product clears the alert', () => {
    expect(listAlertsOn('2027-03-28', { sales: [...sales, buildSale({ date: '2027-03-28' })] })).toEqual([]);
  });

  test('a later sale of another product keeps the alert', () => {
    const teaSale = buildSale({ date: '2027-03-28', lines: [buildLine({ productId: 'tea' })] });
    expect(listAlertsOn('2027-03-28', { sales: [...sales, teaSale] })).toHaveLength(1);
  });

  test('a snoozed alert returns on its date', () => {
    const states = [buildSuppression(alert, '2027-03-30').fields];
    expect(listAlertsOn('2027-03-29', { sales, states })).toEqual([]);
    expect(listAlertsOn('2027-03-30', { sales, states })).toHaveLength(1);
  });

  test('a dismissal lasts until the next purchase runs out', () => {
    const states = [buildSuppression(alert).fields];
    expect(listAlertsOn('2027-06-01', { sales, states })).toEqual([]);
    expect(
      listAlertsOn('2027-06-01', { sales: [...sales, buildSale({ date: '2027-04-20' })], states }),
    ).toHaveLength(1);
  });
});

describe('inactivity alerts', () => {
  const [alert] = listAlertsOn('2027-03-10', { daysSinceLastOpen: 8 });
  const states = [buildSuppression(alert).fields];

  test('a client who opened the app within 7 days raises none', () => {
    expect(listAlertsOn('2027-03-10', { daysSinceLastOpen: 7 })).toEqual([]);
  });

  test("a dismissal holds while the client's date lags the seller's", () => {
    expect(listAlertsOn('2027-03-11', { daysSinceLastOpen: 8, states })).toEqual([]);
  });

  test('a client who returned and left again raises a new alert', () => {
    expect(listAlertsOn('2027-03-25', { daysSinceLastOpen: 9, states })).toMatchObject([{ daysInactive: 9 }]);
  });
});
