import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Post } from '../../api/types';
import { radius, spacing } from '../../styles/tokens';
import { PagedList, type PagedListProps } from '../common/PagedList';
import { Skeleton } from '../common/Skeleton';
import { PostTile } from './PostTile';

const COLUMN_COUNT = 3;
const SKELETON_ROW_COUNT = 3;
const GAP = 5;

type PostGridProps = Omit<
  PagedListProps<Post>,
  'renderItem' | 'getKey' | 'columnCount' | 'gap'
>;

export function PostGrid(listProps: PostGridProps) {
  return (
    <PagedList
      skeleton={<PostGridSkeleton />}
      {...listProps}
      columnCount={COLUMN_COUNT}
      gap={GAP}
      getKey={post => post.id}
      renderItem={post => <PostTile post={post} />}
    />
  );
}

export function PostGridSkeleton() {
  const gridWidth = useWindowDimensions().width - 2 * spacing.screen;
  const side = Math.floor(
    (gridWidth - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT,
  );
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        {Array.from(
          { length: COLUMN_COUNT * SKELETON_ROW_COUNT },
          (_, index) => (
            <View
              key={index}
              style={{ width: side, height: side, borderRadius: radius.tile }}
            />
          ),
        )}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
