import { expect } from '@playwright/test';
import { openPath } from '@triada/dev/preview/browser';
import { insertClients } from '@triada/dev/server/bulk-users';
import { sendStoreEvent } from '@triada/dev/store/plans';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildPayment, buildProduct, buildSale } from '@triada/domain/testing/business-fixtures';
import {
  blockApi,
  clickButton,
  expectText,
  getButton,
  getDate,
  getField,
  selectOption,
  waitForSync,
} from './support/app';
import { openBusiness, test } from './support/business';
import { listNotifications } from './support/notifications';
import { getLastShare } from './support/share';
import { restartApp } from './support/restart';

/** A Mexican seller with one product and one customer. */
function buildBusiness(productOverrides) {
  return [
    buildCreate('businessSettings', 'business', { country: 'MX', discountPct: 35, taxPct: 16 }),
    buildCreate('product', 'shake', buildProduct(productOverrides)),
    buildCreate('customer', 'ana', { name: 'Ana López', phone: '+525501000001', locale: 'es' }),
  ];
}

/** Adds a sale of 30 days' supply, made 26 days ago. */
function buildBusinessWithSale(saleOverrides) {
  return [
    ...buildBusiness(),
    buildCreate('sale', 'first', buildSale({ date: getDate(-26), ...saleOverrides })),
  ];
}

async function expectFigures(page, { tax, cost, profit }) {
  await expectText(page, new RegExp(`^(IVA|Sales tax) [\\d.]+%−\\$${tax}$`));
  await expectText(page, new RegExp(`^Your cost, \\d+% off−\\$${cost}$`));
  await expectText(page, `Profit$${profit}`);
}

test('check 4: a Mexican sale shows its figures, and takes five actions offline', async ({
  page,
  createSeller,
}) => {
  await openBusiness(page, await createSeller({ changes: buildBusiness() }));
  await blockApi(page);

  await selectOption(page, 'Sales');
  await expectText(page, 'Add your first sale');
  await clickButton(page, 'New sale');
  await clickButton(page, /^Ana López/);
  await clickButton(page, /^Vanilla shake/);
  await expect(getField(page, 'Price charged, with IVA')).toHaveValue('1,160.00');
  await expectFigures(page, { tax: '160.00', cost: '650.00', profit: '350.00' });
  await clickButton(page, 'Save sale');

  await expectText(page, '1 sale$1,160.00');
});

test('check 5: a new US seller sets up, and her first sale adds tax on top', async ({
  page,
  createSeller,
}) => {
  await openBusiness(page, await createSeller({ profile: { country: 'US', usState: 'TX' } }));
  await selectOption(page, 'Sales');
  await clickButton(page, /Set up my business/);
  await selectOption(page, '50%');
  await getField(page, 'Sales tax rate').fill('8.25');
  await clickButton(page, 'Continue');
  await getField(page, 'Product name').fill('Herbal tea');
  await getField(page, 'List price').fill('40');
  await clickButton(page, 'Save');

  await clickButton(page, 'New sale');
  await getField(page, 'Search by name or phone').fill('Dana Lee');
  await clickButton(page, 'Add a customer');
  await clickButton(page, 'Continue');
  await clickButton(page, /^Herbal tea/);

  await expectFigures(page, { tax: '3.30', cost: '20.00', profit: '20.00' });
});

test('check 6: a product sold 26 days ago shows a badge, and sells again in three actions', async ({
  page,
  createSeller,
}) => {
  await openBusiness(page, await createSeller({ changes: buildBusinessWithSale() }));
  await selectOption(page, 'Clients');
  await expect(getButton(page, /^Ana López/)).toContainText('Runs out in 4 days');

  await clickButton(page, 'Alerts: 1');
  await clickButton(page, 'Sell again');
  await clickButton(page, 'Save sale');

  await expectText(page, "You're all caught up");
});

test('on a small phone the profit and the credit option show without scrolling', async ({
  page,
  createSeller,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openBusiness(page, await createSeller({ changes: buildBusiness() }));
  await clickButton(page, 'New sale');
  await clickButton(page, /^Ana López/);
  await clickButton(page, /^Vanilla shake/);

  await expect(page.getByRole('radio', { name: 'On credit' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('$350.00', { exact: true })).toBeInViewport({ ratio: 0.9 });
});

test('a sync announces an alert without a name, and the alert can be snoozed', async ({
  page,
  createSeller,
}) => {
  await openBusiness(page, await createSeller({ changes: buildBusinessWithSale() }));
  await clickButton(page, 'Alerts: 1');
  page.once('dialog', (dialog) => dialog.accept());
  await clickButton(page, /Turn on notifications/);
  await restartApp(page);
  await expect.poll(() => listNotifications(page, 'shown')).toMatchObject([{ body: '1 repurchase is due.' }]);

  await clickButton(page, 'Snooze the alert for Ana López');
  await expectText(page, "You're all caught up");
});

test('a balance follows an edit of its sale, a later payment and a deletion', async ({
  page,
  createSeller,
}) => {
  await openBusiness(page, await createSeller({ changes: buildBusinessWithSale() }));
  await selectOption(page, 'Clients');
  await clickButton(page, /^Ana López/);
  await clickButton(page, /^Vanilla shake/);
  await clickButton(page, 'Edit sale');
  await clickButton(page, 'Increase Vanilla shake');
  await selectOption(page, 'Part paid');
  await getField(page, 'Paid now').fill('$320');
  await clickButton(page, 'Save sale');
  await expectText(page, 'Still owed$2,000.00');

  await clickButton(page, 'Record a payment');
  await getField(page, 'Amount paid').fill('500');
  await clickButton(page, 'Save');
  await expectText(page, 'Still owed$1,500.00');

  await clickButton(page, 'Delete this sale');
  await expectText(page, 'Paid in advance$500.00');
});

test('a credit sale edited to Paid counts its later payment once', async ({ page, createSeller }) => {
  const payment = buildCreate('payment', 'first', buildPayment({ date: getDate(-1) }));
  const changes = [...buildBusinessWithSale({ downPaymentCents: 0 }), payment];
  await openBusiness(page, await createSeller({ changes }));
  await selectOption(page, 'Clients');
  await clickButton(page, /^Ana López/);
  await clickButton(page, /^Vanilla shake/);
  await clickButton(page, 'Edit sale');
  await selectOption(page, 'Paid');
  await clickButton(page, 'Save sale');

  await expectText(page, 'Paid at the sale$660.00');
  await expectText(page, 'Paid later$500.00');
  await expectText(page, 'Still owed$0.00');
});

test('a pasted list saves its valid lines and keeps the others to correct', async ({
  page,
  createSeller,
}) => {
  await openBusiness(page, await createSeller());
  await selectOption(page, 'Clients');
  await clickButton(page, 'Paste a list');
  await getField(page, 'Your customers').fill(
    'Mis clientas\n1. Rosa Peña 55 0100 0002 debe $350\nLuis 1.160\nBety',
  );
  await clickButton(page, 'Check the list');
  await expectText(page, "The amount isn't clear");
  await clickButton(page, 'Save 2 customers');
  await expect(getField(page, 'Your customers')).toHaveValue('Luis 1.160');

  await clickButton(page, 'Back');
  await expect(getButton(page, /^Rosa Peña/)).toContainText('Owes $350.00');
  await waitForSync(page);
});

test('an archived customer leaves the list until her next sale', async ({ page, createSeller }) => {
  await openBusiness(page, await createSeller({ changes: buildBusinessWithSale() }));
  await clickButton(page, /^Ana López/);
  await clickButton(page, /^Archive/);
  await clickButton(page, 'Back');
  await expectText(page, 'Nobody matches');

  await clickButton(page, 'New sale');
  await getField(page, 'Search by name or phone').fill('ana');
  await clickButton(page, /^Ana López/);
  await clickButton(page, /^Vanilla shake/);
  await clickButton(page, 'Save sale');
  await expect(getButton(page, /^Ana López/)).toContainText('No app');
});

test.describe('with a linked client', () => {
  test.beforeEach(async ({ page, stack, createSeller }) => {
    const seller = await createSeller({ changes: buildBusinessWithSale({ downPaymentCents: 0 }) });
    await insertClients(stack.server, [
      { name: 'anita_l', coachId: seller.account.id, daysSinceLastOpen: 9, streak: 0 },
    ]);
    await openBusiness(page, seller);
    await selectOption(page, 'Clients');
  });

  test('the first message confirms her card, and is drafted in her language', async ({ page }) => {
    await clickButton(page, 'Message anita_l');
    await getField(page, 'Name').fill('Anita');
    await getField(page, 'Phone (optional)').fill('55 0100 0003');
    await selectOption(page, 'Español');
    await clickButton(page, 'Continue');

    await expect
      .poll(() => getLastShare(page))
      .toEqual({ phone: '+525501000003', text: expect.stringContaining('¡Hola, Anita! Me acordé de ti.') });
  });

  test('joining a typed customer to her merges their rows', async ({ page }) => {
    await clickButton(page, /^Ana López/);
    await clickButton(page, /^Uses the app now/);
    await clickButton(page, 'anita_l');
    await expectText(page, 'Joined entry');
    await clickButton(page, 'Back');

    await expect(getButton(page, /^(Ana López|anita_l)/)).toHaveText([
      /Ana López.*Opened 9 days ago.*Owes \$1,160\.00/,
    ]);
  });
});

test('a product saved untouched in the other language keeps its price', async ({ page, createSeller }) => {
  const changes = buildBusiness({ listPriceCents: 1_116_050 });
  await openBusiness(page, await createSeller({ profile: { locale: 'es' }, changes }));
  await clickButton(page, 'Productos y configuración');
  await clickButton(page, /^Vanilla shake/);
  await clickButton(page, 'Guardar');

  await expectText(page, 'Lista $11,160.50');
});

test('deleting a product with unsaved edits returns to the list', async ({ page, createSeller }) => {
  await openBusiness(page, await createSeller({ changes: buildBusiness() }));
  await clickButton(page, /^Products/);
  await clickButton(page, /^Vanilla shake/);
  await getField(page, 'Product name').fill('Mango shake');
  await clickButton(page, 'Delete Vanilla shake');

  await expect(page).toHaveURL(/\/business\/products$/);
});

test('an expired plan leaves the console readable and locks its forms', async ({
  page,
  stack,
  createSeller,
}) => {
  const seller = await createSeller({ changes: buildBusinessWithSale() });
  await sendStoreEvent(stack.server, seller, 'expire');
  await openBusiness(page, seller);
  await selectOption(page, 'Clients');
  await expectText(page, 'Ana López');
  await expect(getButton(page, 'New sale')).toBeHidden();

  await openPath(page, '/business/sales/first/edit');
  await expect(getButton(page, 'See plans')).toBeVisible();
  await expect(getButton(page, 'Save sale')).toBeHidden();
});
