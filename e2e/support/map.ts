import type { Locator, Page } from '@playwright/test';

export const EMPTY_MAP_TITLE = 'Be the first to drop a pin here.';

export function getChip(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

/** The sheet's handle, whose name ends with what a press does. */
export function getSheetHandle(page: Page): Locator {
  return page.getByRole('button', { name: /, Show (cards|list|map)$/ });
}

export async function typeSearch(page: Page, text: string): Promise<void> {
  const name = 'Search places and people';
  await page.getByRole('button', { name }).click();
  await page.getByRole('searchbox', { name }).fill(text);
}

/** Drags from the middle of `element`, and comes to rest before the release, so that nothing is flung. */
export async function dragElement(
  element: Locator,
  { x = 0, y = 0 },
): Promise<void> {
  const { mouse } = element.page();
  await element.hover();
  const box = await element.boundingBox();
  if (!box) {
    throw new Error('The element to drag is not visible');
  }
  const endX = box.x + box.width / 2 + x;
  const endY = box.y + box.height / 2 + y;
  await mouse.down();
  await mouse.move(endX, endY, { steps: 10 });
  await mouse.move(endX, endY + 1, { steps: 20 });
  await mouse.up();
}
