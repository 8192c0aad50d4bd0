import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Post } from '../../api/types';
import { Touchable } from '../common/Touchable';
import { getPostLabel } from './postText';
import { PostThumbnail } from './PostThumbnail';
import { useOpenPost } from './useOpenPost';

interface PostTileProps {
  post: Post;
}

/** A square that fills its column and opens the post. */
export const PostTile = memo(function PostTileContent({ post }: PostTileProps) {
  const openPost = useOpenPost();
  return (
    <Touchable aria-label={getPostLabel(post)} onPress={() => openPost(post)}>
      <PostThumbnail post={post} style={styles.thumbnail} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 1 },
});
