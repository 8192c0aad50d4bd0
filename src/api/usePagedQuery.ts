import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (request: {
    cursor: string | undefined;
    signal: AbortSignal;
  }) => Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number;
  /** Shows the previous key's items while a new key loads, as for a search. */
  keepsPreviousItems?: boolean;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** An infinite query over a keyset-paged list. Its `data` is the items of all loaded pages. */
export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousItems = false,
  ...options
}: PagedQueryOptions<Item>) {
  return useInfiniteQuery<
    Page<Item>,
    Error,
    Item[],
    QueryKey,
    string | undefined
  >({
    ...options,
    queryFn: ({ pageParam, signal }) =>
      fetchPage({ cursor: pageParam, signal }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });
}
