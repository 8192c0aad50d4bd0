import type { Locator, Page } from '@playwright/test';

import { createUniqueEmail, createUniqueHandle, readSignInCode } from './api';

/** Present only when sign-in and sign-up are complete. */
export function getMapTab(page: Page): Locator {
  return page.getByRole('tab', { name: 'Map' });
}

export function getCodeField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Sign-in code' });
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

/** Resolves to the emailed code once the code screen is open. */
export async function requestCode(
  page: Page,
  email = createUniqueEmail(),
): Promise<string> {
  await submitEmail(page, email);
  await getCodeField(page).waitFor();
  return readSignInCode(email);
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

export async function signInWithEmail(
  page: Page,
  email?: string,
): Promise<void> {
  await getCodeField(page).fill(await requestCode(page, email));
}

export async function submitHandle(
  page: Page,
  handle = createUniqueHandle(),
): Promise<void> {
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

/** Takes a fresh install as far as the location prompt. */
export async function signUp(page: Page): Promise<void> {
  await signInWithEmail(page);
  await submitHandle(page);
}
