import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { startPlan } from '@triada/dev/store/plans';
import { buildCreate } from '@triada/domain/sync/changes';
import {
  blockApi,
  clickButton,
  expectText,
  getButton,
  getDate,
  getField,
  openTab,
  selectOption,
} from './support/app';
import { test } from './support/fixtures';

const DEBTOR = buildCreate('customer', 'marco', {
  name: 'Marco Peña',
  openingBalance: { date: getDate(-20), currency: 'MXN', amountCents: 45_000 },
});

async function openAdvisor({ page, stack, createUser }, changes = []) {
  const user = await createUser({ changes });
  await startPlan(stack.server, user, 'amb_basic');
  await signIn(page, user.email);
  await openTab(page, 'Business');
  await selectOption(page, 'Advisor');
  await expectText(page, 'Three things for today');
}

async function askQuestion(page, question) {
  await getField(page, 'Ask about your numbers').fill(question);
  await clickButton(page, 'Send');
}

test('a new ambassador gets three set-up actions', async ({ page, stack, createUser }) => {
  await openAdvisor({ page, stack, createUser });
  await expect(getButton(page, /(Set up my business|Add a product|Paste my list)$/)).toHaveCount(3);
});

test("a debt's action opens the customer's payment form", async ({ page, stack, createUser }) => {
  await openAdvisor({ page, stack, createUser }, [DEBTOR]);
  await clickButton(page, /^Marco Peña still owes \$450\.00/);
  await expect(page).toHaveURL(/customers\/marco\/payment/);
});

test("a question about a customer is answered without sending the customer's name", async ({
  page,
  stack,
  createUser,
}) => {
  await openAdvisor({ page, stack, createUser }, [DEBTOR]);
  const adviceRequest = page.waitForRequest((request) => request.postData()?.includes('"question"'));
  await askQuestion(page, 'how much does marko owe, he is with ximena');

  await expectText(page, 'Marco Peña owes you $450.00.');
  expect((await adviceRequest).postData()).not.toMatch(/mar[ck]o|ximena/i);
});

test('a suggested question is answered offline', async ({ page, stack, createUser }) => {
  await openAdvisor({ page, stack, createUser }, [DEBTOR]);
  await blockApi(page);
  await clickButton(page, 'Who owes me?');
  await expectText(page, 'One person owes you $450.00.');
});

test('a question typed offline can be retried', async ({ page, stack, createUser }) => {
  await openAdvisor({ page, stack, createUser }, [DEBTOR]);
  const unblockApi = await blockApi(page);
  await askQuestion(page, 'who has not paid');
  await expectText(page, 'Needs connection');

  await unblockApi();
  await getButton(page, /Try again/)
    .last()
    .click();
  await expectText(page, 'One person owes you $450.00.');
});
