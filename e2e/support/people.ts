import type { Page } from '@playwright/test';

import type { Account } from './api';

export function getProfileLink({ handle }: { handle: string }): string {
  return `hereabouts://u/${handle}`;
}

export async function followUser(
  follower: Account,
  followee: { id: string },
): Promise<void> {
  await follower.api.put(`/users/${followee.id}/follow`);
}

export async function reportTarget(
  reporter: Account,
  report: {
    targetType: string;
    targetId: string;
    reason?: string;
    note?: string;
  },
): Promise<void> {
  await reporter.api.post('/reports', { reason: 'spam', ...report });
}

export async function openProfileTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
}

/** Opens Settings from any tab, then the row whose name starts with `rowTitle`. */
export async function openSettings(
  page: Page,
  rowTitle?: string,
): Promise<void> {
  await openProfileTab(page);
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  if (rowTitle) {
    await page.getByRole('button', { name: rowTitle }).click();
  }
}
