import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Post } from '../../../api/types';
import { Screen } from '../../../components/layout/Screen';
import { createThemedStyles } from '../../../styles/theme';
import { PostDetails } from './PostDetails';
import { PostFooter } from './PostFooter';
import { PostHeader, useHeaderHeight } from './PostHeader';
import { getMediaHeight, MEDIA_OVERLAP, PostMedia } from './PostMedia';

export function PostContent({ post }: { post: Post }) {
  const styles = useStyles();
  const mediaHeight = getMediaHeight(post, useWindowDimensions());
  const headerHeight = useHeaderHeight();
  const [isHeaderOverMedia, setIsHeaderOverMedia] = useState(true);

  return (
    <Screen
      edges={[]}
      hasLightStatusBar={isHeaderOverMedia}
      footer={<PostFooter post={post} />}
    >
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOverMedia(
            nativeEvent.contentOffset.y <
              mediaHeight - MEDIA_OVERLAP - headerHeight,
          )
        }
        contentContainerStyle={styles.content}
      >
        <PostMedia post={post} height={mediaHeight} />
        <View style={styles.details}>
          <PostDetails post={post} />
        </View>
      </ScrollView>
      <PostHeader post={post} isOverMedia={isHeaderOverMedia} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  content: { flexGrow: 1 },
  details: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -MEDIA_OVERLAP,
    padding: spacing.screen,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
