import type { LayerSummary } from '../../../../api/layersApi';
import { OfflineBar } from '../../../../components/common/OfflineBar';
import {
  PagedList,
  type PagedListProps,
} from '../../../../components/common/PagedList';
import { CardsSkeleton } from '../../../../components/common/Skeleton';
import { LayerCard } from './LayerCard';

type LayerListProps = Pick<
  PagedListProps<LayerSummary>,
  'query' | 'header' | 'emptyState'
>;

export function LayerList(listProps: LayerListProps) {
  return (
    <>
      {listProps.query.data && <OfflineBar />}
      <PagedList
        {...listProps}
        gap={14}
        skeleton={<CardsSkeleton />}
        getKey={layer => layer.id}
        renderItem={layer => <LayerCard layer={layer} />}
      />
    </>
  );
}
