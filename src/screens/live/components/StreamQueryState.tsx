import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isNotFoundError } from '../../../api/ApiError';
import { QueryState } from '../../../components/common/QueryState';
import { NoticeFrame } from './NoticeFrame';

interface StreamQueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline or error state on a dark screen. */
export function StreamQueryState<Data>({
  query,
  children,
}: StreamQueryStateProps<Data>) {
  if (query.data !== undefined && !isNotFoundError(query.error)) {
    return children(query.data);
  }
  return (
    <NoticeFrame>
      <QueryState query={query}>{() => null}</QueryState>
    </NoticeFrame>
  );
}
