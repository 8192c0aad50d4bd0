import type { Page } from '@playwright/test';

import { createAccount, postPhoto } from './support/api';
import { chooseMenuAction } from './support/controls';
import { expect, test } from './support/fixtures';
import { offsetLocation } from './support/testLocations';

const getPin = (page: Page) => page.getByRole('button', { name: 'Photo pin' });

test('acceptance 11: an edited caption updates, and a deleted pin disappears for everyone', async ({
  account,
  location,
  openDevice,
}) => {
  await postPhoto(account, location, { caption: 'Frist figs' });
  const { page } = await openDevice({ account });
  const viewer = await openDevice({ account: await createAccount() });
  await expect(getPin(viewer.page)).toBeVisible();

  await getPin(page).click();
  await chooseMenuAction(page, 'Edit post');
  await page.getByRole('textbox', { name: 'Caption' }).fill('First figs');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Post updated')).toBeVisible();
  await getPin(viewer.page).click();
  for (const phone of [page, viewer.page]) {
    await expect(
      phone.getByText('First figs').filter({ visible: true }),
    ).toBeVisible();
  }

  await chooseMenuAction(page, 'Delete post');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Post deleted')).toBeVisible();
  await viewer.page.getByRole('button', { name: 'Back' }).click();
  for (const phone of [page, viewer.page]) {
    await expect(
      phone.getByRole('heading', { name: 'Be the first to drop a pin here.' }),
    ).toBeVisible();
    await expect(getPin(phone)).toBeHidden();
  }
});

test('a deleted post has no pin after a restart without a connection', async ({
  account,
  location,
  openDevice,
}) => {
  const { id } = await postPhoto(account, location);
  await postPhoto(account, offsetLocation(location, { eastM: 250 }), {
    caption: 'Down the road',
  });
  const device = await openDevice({ account });
  const { page } = device;
  await device.waitUntilStored('Down the road');
  await page.getByRole('button', { name: 'First figs are in' }).click();

  await device.stallRequests('/map');
  await chooseMenuAction(page, 'Delete post');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(id);
  await device.setOffline(true);
  await device.launchApp();

  await expect(getPin(page)).toHaveCount(1);
});

test('a photo zooms in on a double tap', async ({
  account,
  location,
  openDevice,
}) => {
  const { id } = await postPhoto(account, location);
  const { page } = await openDevice({ account, link: `hereabouts://p/${id}` });
  await page.getByRole('button', { name: 'View photo full screen' }).click();
  const photo = page.getByRole('img', { name: /^Photo by/ });
  const getWidth = async () => (await photo.boundingBox())?.width ?? 0;
  await expect(photo).toBeVisible();
  const initialWidth = await getWidth();

  await photo.dblclick();

  await expect.poll(getWidth).toBeGreaterThan(initialWidth * 2);
});
