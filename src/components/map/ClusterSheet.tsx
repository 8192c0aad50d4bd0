import { useIsFocused } from '@react-navigation/native';

import { useMapEvents, useMapPosts } from '../../api/mapApi';
import { Sheet, type SheetControlProps } from '../common/Sheet';
import { MapEventList, MapPostList } from './mapLists';
import { getClusterTitle } from './pinText';
import type { Cluster } from './usePinPress';

interface ClusterSheetProps extends SheetControlProps {
  cluster: Cluster | null;
}

/** Hides while one of its rows is open, and returns when the user comes back for the next. */
export function ClusterSheet({
  cluster,
  isVisible,
  onClose,
}: ClusterSheetProps) {
  const isFocused = useIsFocused();
  return (
    <Sheet
      hasList
      title={cluster ? getClusterTitle(cluster.pin) : ''}
      isVisible={isVisible && isFocused}
      onClose={onClose}
    >
      {cluster && <ClusterList {...cluster} />}
    </Sheet>
  );
}

function ClusterList({ pin: { type, clusterKey }, query }: Cluster) {
  const isEvent = type === 'event';
  const posts = useMapPosts(query, { clusterKey, enabled: !isEvent });
  const events = useMapEvents(query, { clusterKey, enabled: isEvent });
  return isEvent ? (
    <MapEventList query={events} />
  ) : (
    <MapPostList query={posts} />
  );
}
