import { QueryClient } from '@tanstack/react-query';

import { patchCachedEntity, removeCachedEntity } from './entityCache';

const first = { id: 'first', isSaved: false };
const second = { id: 'second', isSaved: false };

function createCache(entries: Record<string, unknown>) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  Object.entries(entries).forEach(([key, data]) =>
    queryClient.setQueryData([key], data),
  );
  return queryClient;
}

test('patches a copy nested in a paged list', () => {
  const cache = createCache({
    list: { pages: [{ items: [{ post: first }, { post: second }] }] },
  });
  patchCachedEntity<typeof first>(cache, 'first', { isSaved: true });
  expect(cache.getQueryData(['list'])).toEqual({
    pages: [
      { items: [{ post: { ...first, isSaved: true } }, { post: second }] },
    ],
  });
});

test('adds no field to a summary', () => {
  const cache = createCache({ summary: { id: 'first' } });
  patchCachedEntity<typeof first>(cache, 'first', { isSaved: true });
  expect(cache.getQueryData(['summary'])).toEqual({ id: 'first' });
});

test('keeps the identity of the other items', () => {
  const cache = createCache({ list: [first, second] });
  patchCachedEntity<typeof first>(cache, 'first', { isSaved: true });
  expect(cache.getQueryData<unknown[]>(['list'])?.[1]).toBe(second);
});

test('leaves an invalidated query due for its refetch', async () => {
  const cache = createCache({ detail: first });
  await cache.invalidateQueries();
  patchCachedEntity<typeof first>(cache, 'first', { isSaved: true });
  expect(cache.getQueryState(['detail'])?.isInvalidated).toBe(true);
});

test('removes an entity only from the lists under the given key', () => {
  const cache = createCache({ saved: [first, second], all: [first] });
  removeCachedEntity(cache, 'first', ['saved']);
  expect([cache.getQueryData(['saved']), cache.getQueryData(['all'])]).toEqual([
    [second],
    [first],
  ]);
});
