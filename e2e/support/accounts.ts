import { DEV_PASSWORD } from '@triada/dev/server/create-account';
import { readEmailCode } from '@triada/dev/server/inbox';
import { clickButton, expectText, getField, selectOption } from './app';

/** Starts on the sign-up screen. */
export async function requestSignUpCode(page, email, name = 'Ana Beltrán') {
  await getField(page, 'Your name').fill(name);
  await getField(page, 'E-mail').fill(email);
  await clickButton(page, 'Send me the code');
  await getField(page, 'Six-digit code').waitFor();
}

export async function confirmSignUpCode(page, inbox, email) {
  await getField(page, 'Six-digit code').fill(readEmailCode(inbox, email));
  await getField(page, 'Choose a password').fill(DEV_PASSWORD);
  await clickButton(page, 'Create my account');
}

export async function acceptConsents(page) {
  for (const name of [/18 or older/, /health data/, /not medical advice/]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await clickButton(page, 'Accept and continue');
}

export async function continueToStep(page, stepNumber) {
  await clickButton(page, 'Continue');
  await expectText(page, `Step ${stepNumber} of 5`);
}

export async function completeOnboarding(page) {
  await acceptConsents(page);
  await selectOption(page, 'Mexico');
  await continueToStep(page, 2);
  await selectOption(page, 'Female');
  await getField(page, 'Year of birth').fill('1975');
  await getField(page, 'Height').fill('1.60');
  await getField(page, 'Weight').fill('72,5');
  await selectOption(page, 'Lose weight');
  await continueToStep(page, 3);
  await getField(page, 'What do you usually eat?').fill('Eggs with tortillas, then chicken and rice.');
  await continueToStep(page, 4);
  await page.getByRole('checkbox', { name: 'Lactose' }).click();
  await continueToStep(page, 5);
  await clickButton(page, 'Pay off my debts');
  await clickButton(page, 'Start my first day');
}
