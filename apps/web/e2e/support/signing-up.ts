import type { Page } from '@playwright/test';
import { button, field } from './controls';

export async function signIn(page: Page, email: string, password: string) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Creates an account from Welcome as far as Profile setup, and returns its recovery code. */
export async function createAccount(
  page: Page,
  email: string,
  password = 'a long enough password',
) {
  await signIn(page, email, password);
  await button(page, 'Create account').click();
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await button(page, 'I’ve saved it').click();
  return recoveryCode;
}

/** Goes from Welcome to Discover as a new user who shares their position. */
export async function signUp(page: Page, name: string) {
  const recoveryCode = await createAccount(page, `${name}@example.org`);
  await field(page, 'Display name').fill(name);
  await button(page, 'Use my position').click();
  await page.getByText('Your position', { exact: true }).waitFor();
  await button(page, 'Continue').click();
  await page.getByRole('tab', { name: /^Nearby/ }).waitFor();
  return recoveryCode;
}
