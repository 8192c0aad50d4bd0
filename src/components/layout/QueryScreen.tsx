import type { ReactNode } from 'react';

import {
  getAvailableData,
  QueryState,
  type QueryStateProps,
} from '../common/QueryState';
import { Screen } from './Screen';

interface QueryScreenProps<Data> extends QueryStateProps<Data> {
  /** Shown with the loading, offline and error states. */
  header: ReactNode;
}

/** A `QueryState` for a screen whose frame depends on its data: `children` render their own `Screen`. */
export function QueryScreen<Data>({
  header,
  ...stateProps
}: QueryScreenProps<Data>) {
  const content = <QueryState {...stateProps} />;
  return getAvailableData(stateProps.query) === undefined ? (
    <Screen header={header}>{content}</Screen>
  ) : (
    content
  );
}
