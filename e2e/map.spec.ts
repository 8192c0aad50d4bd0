import { createAccount, createUniqueHandle, postPhoto } from './support/api';
import { expect, test } from './support/fixtures';
import {
  dragElement,
  EMPTY_MAP_TITLE,
  getChip,
  getSheetHandle,
  typeSearch,
} from './support/map';
import { signUp } from './support/signIn';
import { offsetLocation } from './support/testLocations';

test('acceptance 1: a new user who allows location sees an empty map centred on them', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  await signUp(page);
  await page.getByRole('button', { name: 'Allow location' }).click();

  await expect(page.getByText(EMPTY_MAP_TITLE)).toBeVisible();
  await expect(page.getByRole('button', { name: / pin$| here$/ })).toHaveCount(
    0,
  );
  const userDot = page.getByLabel('Your location');
  await expect(userDot).toBeInViewport();
  const dotBox = await userDot.boundingBox();
  const dotCenterX = (dotBox?.x ?? 0) + (dotBox?.width ?? 0) / 2;
  expect(dotCenterX).toBeCloseTo((page.viewportSize()?.width ?? 0) / 2, -1);
});

test('twelve posts at one coordinate are listed from their cluster', async ({
  account,
  location,
  openDevice,
}) => {
  const captions = Array.from({ length: 12 }, (_, index) => `Stall ${index}.`);
  for (const caption of captions) {
    await postPhoto(account, location, { caption });
  }
  const { page } = await openDevice({ account });

  await page.getByRole('button', { name: '12 posts here' }).click();

  const clusterList = page.getByRole('dialog');
  for (const caption of captions.reverse()) {
    const row = clusterList.getByRole('button', { name: caption });
    await row.scrollIntoViewIfNeeded();
    await expect(row).toBeInViewport();
  }
});

test('a cluster zooms until its posts separate, and a pin opens its post', async ({
  account,
  location,
  openDevice,
}) => {
  await postPhoto(account, location, { caption: 'West gate' });
  await postPhoto(account, offsetLocation(location, { eastM: 50 }), {
    caption: 'East gate',
  });
  const { page } = await openDevice({ account });

  await page.getByRole('button', { name: '2 posts here' }).click();
  const pins = page.getByRole('button', { name: 'Photo pin' });
  await expect(pins).toHaveCount(2);
  await pins.first().click();

  await expect(page.getByRole('button', { name: 'Save spot' })).toBeVisible();
});

test('the sheet drags up to the list and down to its handle', async ({
  account,
  location,
  openDevice,
}) => {
  await postPhoto(account, location);
  const { page } = await openDevice({ account });
  const handle = getSheetHandle(page);
  await expect(handle).toHaveAccessibleName('Around you, 1 post, Show list');

  await dragElement(handle, { y: -350 });
  await expect(handle).toHaveAccessibleName(/Show map$/);

  await dragElement(handle, { y: 600 });
  await expect(handle).toHaveAccessibleName(/Show cards$/);
});

test('without location the map centres on a searched place, also after a restart', async ({
  account,
  location,
  openDevice,
}) => {
  const placeName = createUniqueHandle('Pier');
  await postPhoto(await createAccount(), location, { placeName });
  const device = await openDevice({
    account,
    permissions: { location: 'blocked' },
  });
  const { page } = device;
  await expect(page.getByText('Location is off')).toBeVisible();

  await typeSearch(page, placeName);
  await page.getByRole('button', { name: `${placeName}, Spot` }).click();
  const sheetName = `Around ${placeName}, 1 post, Show list`;
  await expect(getSheetHandle(page)).toHaveAccessibleName(sheetName);

  await device.waitUntilStored('lastSearchedPlace');
  await device.launchApp();
  await expect(getSheetHandle(page)).toHaveAccessibleName(sheetName);
  await expect(
    page.getByRole('button', { name: 'Photo pin' }),
  ).toBeInViewport();
});

test('cached pins and cards are shown after a restart without a connection', async ({
  account,
  location,
  openDevice,
}) => {
  const { caption } = await postPhoto(await createAccount(), location);
  const device = await openDevice({ account });
  const { page } = device;
  await device.waitUntilStored(caption);

  await device.setOffline(true);
  await device.launchApp();

  await expect(
    page.getByText('You’re offline. Showing saved pins.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo pin' })).toBeVisible();
  await expect(page.getByRole('button', { name: caption })).toBeVisible();
  await expect(getChip(page, 'Following')).toBeVisible();
});

test('the Following chip shows the posts of a followed place', async ({
  account,
  location,
  openDevice,
}) => {
  const author = await createAccount();
  const placeName = createUniqueHandle('Market');
  await postPhoto(author, offsetLocation(location, { eastM: 250 }), {
    placeName,
    caption: 'At the market',
  });
  await postPhoto(author, offsetLocation(location, { eastM: -250 }), {
    caption: 'Down the road',
  });
  const { page } = await openDevice({ account });
  await expect(page.getByRole('button', { name: 'Photo pin' })).toHaveCount(2);
  await getChip(page, 'Following').click();
  await expect(page.getByText('No pins match here')).toBeVisible();

  await typeSearch(page, placeName);
  await page.getByRole('button', { name: `View ${placeName}` }).click();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: 'At the market' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo pin' })).toHaveCount(1);
});

test('"Show on map" brings a distant post into view with its card', async ({
  account,
  location,
  openDevice,
}) => {
  const post = await postPhoto(
    await createAccount(),
    offsetLocation(location, { northM: 40_000 }),
  );
  const { page } = await openDevice({
    account,
    link: `hereabouts://p/${post.id}`,
  });

  await page.getByRole('button', { name: /on (the )?map/i }).click();

  await expect(page.getByRole('button', { name: 'Close card' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Photo pin' }),
  ).toBeInViewport();
});
