import { type ReactNode } from 'react';

import { isNotFoundError } from '../../../api/ApiError';
import { useEvent, type EventDetails } from '../../../api/eventsApi';
import { QueryState } from '../../../components/common/QueryState';
import { RowsSkeleton } from '../../../components/common/Skeleton';
import { FormScreen } from '../../../components/layout/FormScreen';

interface EventLoaderProps {
  eventId: string;
  invite?: string;
  /** The header of the loading, offline and error states. */
  header: ReactNode;
  skeleton?: ReactNode;
  /** Renders the whole screen. */
  children: (
    event: EventDetails,
    refetchEvent: () => Promise<unknown>,
  ) => ReactNode;
}

export function EventLoader({
  eventId,
  invite,
  header,
  skeleton = <RowsSkeleton />,
  children,
}: EventLoaderProps) {
  const query = useEvent(eventId, invite);
  if (query.data && !isNotFoundError(query.error)) {
    return children(query.data, query.refetch);
  }
  return (
    <FormScreen header={header}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </FormScreen>
  );
}
