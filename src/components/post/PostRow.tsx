import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../api/types';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { PostMetadata } from './PostMetadata';
import { getPostTitle } from './postText';
import { PostThumbnail } from './PostThumbnail';
import { useOpenPost } from './useOpenPost';
import { usePostLabel } from './usePostLabel';

interface PostRowProps {
  post: Post;
  /** Defaults to opening the post. */
  onPress?: (post: Post) => void;
  /** Sits outside the pressable area, so it may hold buttons. */
  trailing?: ReactNode;
}

export function PostRow({ post, onPress, trailing }: PostRowProps) {
  const openPost = useOpenPost();
  const label = usePostLabel(post);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label}
        onPress={() => (onPress ?? openPost)(post)}
        style={[styles.row, styles.pressable]}
      >
        <PostThumbnail post={post} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {getPostTitle(post)}
          </AppText>
          {post.placeName !== null && (
            <AppText variant="metadata" numberOfLines={1}>
              {post.placeName}
            </AppText>
          )}
          <PostMetadata post={post} />
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressable: { flex: 1, paddingVertical: 6 },
  thumbnail: { width: 92, height: 76, borderRadius: radius.control },
  text: { flex: 1, gap: 2 },
});
