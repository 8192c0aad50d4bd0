import {
  getAvailableData,
  QueryState,
  type QueryStateProps,
} from '../../../components/common/QueryState';
import { NoticeFrame } from './NoticeFrame';

/** Renders a query's data, or its loading, offline or error state on a dark screen. */
export function StreamQueryState<Data>(props: QueryStateProps<Data>) {
  const content = <QueryState {...props} />;
  return getAvailableData(props.query) === undefined ? (
    <NoticeFrame>{content}</NoticeFrame>
  ) : (
    content
  );
}
