import type { Page } from '@playwright/test';
import { waitForScreen } from '../browser';

async function submitStep(page: Page): Promise<void> {
  await page.getByRole('button', { name: /(continue|continuar)$/i }).click();
}

async function acceptConsents(page: Page): Promise<void> {
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
}

async function selectCountry(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /^(Mexico|México)$/ }).click();
}

async function fillBodyFields(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /^(Female|Mujer)$/ }).click();
  await page.getByRole('textbox', { name: /^(Year of birth|Año de nacimiento)$/ }).fill('1975');
  await page.getByRole('textbox', { name: /^(Height|Estatura)$/ }).fill('160');
  await page.getByRole('textbox', { name: /^(Weight|Peso)$/ }).fill('72.5');
  await page.getByRole('radio', { name: /^(Lose weight|Bajar de peso)$/ }).click();
}

const STEPS = [
  { name: 'consent', fillRequiredFields: acceptConsents },
  { name: 'about', fillRequiredFields: selectCountry },
  { name: 'body', fillRequiredFields: fillBodyFields },
  { name: 'routine' },
  { name: 'diet' },
  { name: 'money' },
];

/** Opens each onboarding step in either language, and yields its name before its fields are filled. */
export async function* openOnboardingSteps(page: Page): AsyncGenerator<string> {
  await page.getByRole('checkbox').first().waitFor();
  for (const [stepIndex, { name, fillRequiredFields }] of STEPS.entries()) {
    if (stepIndex > 0) {
      await submitStep(page);
      await page.getByText(new RegExp(`^(Step|Paso) ${stepIndex} `)).waitFor();
    }
    await waitForScreen(page);
    yield `${stepIndex}-${name}`;
    await fillRequiredFields?.(page);
  }
}
