import { expect, type Page } from '@playwright/test';

import { getButton } from './controls';

export async function openCreate(
  page: Page,
  kind: 'Photo' | 'Voice' | 'Video' | 'Live' = 'Photo',
): Promise<void> {
  await getButton(page, 'Create').click();
  await page.getByRole('radio', { name: kind }).click();
}

export async function enterCaption(page: Page, caption: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
}

/** Opens Create, takes a photo and writes its caption. */
export async function composePhoto(page: Page, caption: string): Promise<void> {
  await openCreate(page);
  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Retake')).toBeEnabled();
  await enterCaption(page, caption);
}

export async function composeVideo(page: Page, caption: string): Promise<void> {
  await openCreate(page, 'Video');
  await getButton(page, 'Record a video').click();
  await expect(getButton(page, 'Retake')).toBeEnabled();
  await enterCaption(page, caption);
}

export async function composeVoiceNote(
  page: Page,
  caption: string,
): Promise<void> {
  await openCreate(page, 'Voice');
  await getButton(page, 'Record a voice note').click();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:00/);
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Record again')).toBeEnabled();
  await enterCaption(page, caption);
}

export async function dropPin(page: Page): Promise<void> {
  await getButton(page, 'Drop pin here').click();
}

export async function saveDraft(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await getButton(page, /^Save draft/).click();
}

export async function openDrafts(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, /^Drafts/).click();
}
