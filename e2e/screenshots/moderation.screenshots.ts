import { signInAsTestLogin } from '../support/api';
import { answerDialog } from '../support/controls';
import { openSettings } from '../support/people';
import { captureScreen, expect, test } from '../support/screenshots';

const REPORTED_LAYER = {
  targetType: 'layer',
  targetId: 'layer-1',
  owner: {
    id: 'user-1',
    handle: 'roofwalker',
    displayName: 'Roof Walker',
    avatarUrl: null,
  },
  content: {
    type: 'layer',
    name: 'Rooftops without a lock',
    theme: 'Views',
    rules: 'Say which door was open, and when the guard leaves.',
  },
  firstReportedAt: new Date().toISOString(),
  reportCount: 1,
  reasons: [{ reason: 'unsafe', reportCount: 1 }],
  notes: [
    {
      id: 'note-1',
      reporterHandle: 'fogline',
      reason: 'unsafe',
      note: 'One of these is the roof of my building.',
    },
  ],
};

test('moderation queue', async ({ openDevice }) => {
  const account = await signInAsTestLogin('newsdesk');
  const { page } = await openDevice({ account });
  await openSettings(page);
  await expect(page.getByText(/items? (is|are) waiting/)).toBeVisible();
  await captureScreen(page, 'moderation/settings');
  await page.getByRole('button', { name: 'Moderation queue' }).click();
  await expect(page.getByText('Hidden until reviewed')).toBeVisible();
  await captureScreen(page, 'moderation/reports');

  await page
    .getByRole('button', { name: /^Remove: / })
    .first()
    .click();
  await captureScreen(page, 'moderation/remove-dialog');
  await answerDialog(page, 'Cancel');
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('Nobody travels this fast.')).toBeInViewport();
  await captureScreen(page, 'moderation/reports-end');

  await page.getByRole('tab', { name: 'Picks' }).click();
  await expect(page.getByText('Worth every step').last()).toBeVisible();
  await captureScreen(page, 'moderation/picks');
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByText(/^Dismissed/)).toBeVisible();
  await captureScreen(page, 'moderation/log');
});

test('moderation queue with a reported Layer', async ({ openDevice }) => {
  const account = await signInAsTestLogin('newsdesk');
  const device = await openDevice({ account });
  const { page } = device;
  // A real report would appear in the other tests' queue.
  await page.route('**/moderation/queue*', route =>
    route.fulfill({
      json: { items: [REPORTED_LAYER], nextCursor: null, totalCount: 1 },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await openSettings(page, 'Moderation queue');
  await expect(page.getByRole('button', { name: 'Open Layer' })).toBeVisible();
  await captureScreen(page, 'moderation/reported-layer');
  await device.setOffline(true);
  await captureScreen(page, 'moderation/offline');
  await device.setOffline(false);
  await device.updateState({ textScale: 2 });
  await captureScreen(page, 'moderation/large-text');
});

test('moderation queue states', async ({ openDevice }) => {
  const account = await signInAsTestLogin('newsdesk');
  const device = await openDevice({ account });
  const { page } = device;
  await device.stallRequests('/moderation');
  await openSettings(page, 'Moderation queue');
  await captureScreen(page, 'moderation/loading');

  await device.failRequests('/moderation');
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByText('We couldn’t load this')).toBeVisible();
  await captureScreen(page, 'moderation/error');

  // The seeded reports are shared with other tests, so the empty queue is a fixed response.
  await page.route('**/moderation/queue*', route =>
    route.fulfill({
      json: { items: [], nextCursor: null, totalCount: 0 },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScreen(page, 'moderation/empty');
});
