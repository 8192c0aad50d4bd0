import {
  replaceEqualDeep,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

type JsonObject = Record<string, unknown>;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

function isEntity(value: unknown, id: string): value is JsonObject {
  return isObject(value) && value.id === id;
}

/** Rebuilds `value` from the leaves up, passing each array and object through `transform`. */
function mapDeep(
  value: unknown,
  transform: (node: unknown) => unknown,
): unknown {
  if (Array.isArray(value)) {
    return transform(value.map(item => mapDeep(item, transform)));
  }
  if (isObject(value)) {
    const entries = Object.entries(value).map(([key, child]) => [
      key,
      mapDeep(child, transform),
    ]);
    return transform(Object.fromEntries(entries));
  }
  return value;
}

/** Lists every object with this `id` inside `value`. */
function collectEntities(value: unknown, id: string): JsonObject[] {
  if (!isObject(value)) {
    return [];
  }
  const nested = Object.values(value).flatMap(child =>
    collectEntities(child, id),
  );
  return isEntity(value, id) ? [value, ...nested] : nested;
}

/** A filter for the queries whose data holds the entity, for `invalidateQueries` and the like. */
export function matchEntityQueries(id: string) {
  return {
    predicate: (query: Query) =>
      collectEntities(query.state.data, id).length > 0,
  };
}

/** Returns a cached copy of the entity. `isComplete` tells a full copy from a summary. */
export function findCachedEntity<Entity extends object>(
  queryClient: QueryClient,
  id: string,
  isComplete: (entity: object) => entity is Entity,
): Entity | undefined {
  return queryClient
    .getQueryCache()
    .getAll()
    .flatMap((query): object[] => collectEntities(query.state.data, id))
    .find(isComplete);
}

function transformQueries(
  queries: Query[],
  transform: (node: unknown) => unknown,
): void {
  for (const query of queries) {
    const { data } = query.state;
    // Unlike `setQueryData`, this leaves a stale or invalidated query due for its refetch.
    query.setState({ data: replaceEqualDeep(data, mapDeep(data, transform)) });
  }
}

/** Writes `patch` to every cached object with this `id`. A summary takes only the fields that it has. */
export function patchCachedEntity<Entity extends { id: string }>(
  queryClient: QueryClient,
  id: string,
  patch: Partial<Entity>,
): void {
  transformQueries(
    queryClient.getQueryCache().findAll(matchEntityQueries(id)),
    node =>
      isEntity(node, id)
        ? {
            ...node,
            ...Object.fromEntries(
              Object.entries(patch).filter(([key]) => key in node),
            ),
          }
        : node,
  );
}

/** Drops the entity from every cached list, or only from those under `queryKey`. */
export function removeCachedEntity(
  queryClient: QueryClient,
  id: string,
  queryKey?: QueryKey,
): void {
  transformQueries(
    queryClient
      .getQueryCache()
      .findAll({ ...matchEntityQueries(id), queryKey }),
    node =>
      Array.isArray(node) ? node.filter(item => !isEntity(item, id)) : node,
  );
}

/** Drops the matching items from every list that is cached under `queryKey`. */
export function removeCachedItems(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isMatch: (item: JsonObject) => boolean,
): void {
  transformQueries(queryClient.getQueryCache().findAll({ queryKey }), node =>
    Array.isArray(node)
      ? node.filter(item => !(isObject(item) && isMatch(item)))
      : node,
  );
}
