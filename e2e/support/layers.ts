import type { Page } from '@playwright/test';

import type { Account } from './api';

interface TestLayer {
  id: string;
  name: string;
  /** The deep link that opens the Layer. */
  link: string;
}

/** Creates a thematic Layer in manual mode. Other `fields` go into the body of `POST /layers`. */
export async function createLayer(
  owner: Account,
  fields: object = {},
): Promise<TestLayer> {
  const { data } = await owner.api.post<{ id: string; name: string }>(
    '/layers',
    {
      name: `Benches of ${owner.handle}`,
      type: 'thematic',
      theme: 'Benches',
      rules: 'The bench must have a view.',
      approvalMode: 'manual',
      ...fields,
    },
  );
  return { id: data.id, name: data.name, link: `hereabouts://l/${data.id}` };
}

export async function submitPost(
  account: Account,
  layer: TestLayer,
  post: { id: string },
): Promise<void> {
  await account.api.post(`/layers/${layer.id}/submissions`, {
    postId: post.id,
  });
}

/** Taps the boundary editor's map at each offset, in points, from its centre. */
export async function tapMap(
  page: Page,
  ...offsets: [x: number, y: number][]
): Promise<void> {
  const map = page.getByTestId('map').filter({ visible: true });
  const vertices = page.getByRole('button', { name: /^Point \d/ });
  await map.locator('.map-container:not([aria-busy="true"])').waitFor();
  const { width = 0, height = 0 } = (await map.boundingBox()) ?? {};
  for (const [x, y] of offsets) {
    const vertexCount = await vertices.count();
    await map.click({ position: { x: width / 2 + x, y: height / 2 + y } });
    await vertices.nth(vertexCount).waitFor();
  }
}
