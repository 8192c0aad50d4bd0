import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type ScaledSize } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Post } from '../../../api/types';
import { RemoteImage } from '../../../components/common/RemoteImage';
import { VideoPlayer } from '../../../components/media/VideoPlayer';
import { VoicePlayer } from '../../../components/media/VoicePlayer';
import { PostThumbnail } from '../../../components/post/PostThumbnail';
import { radius, sizes, spacing } from '../../../styles/tokens';

/** The details' rounded top covers this much of the media. */
export const MEDIA_OVERLAP = radius.sheet;
const VOICE_HEIGHT = 340;

/** Follows the media's shape, within bounds that keep the author and caption in view. */
export function getMediaHeight(post: Post, window: ScaledSize): number {
  if (post.kind === 'voice') {
    return VOICE_HEIGHT;
  }
  const aspectRatio = post.width && post.height ? post.width / post.height : 1;
  const naturalHeight = window.width / aspectRatio;
  return Math.min(
    Math.max(naturalHeight, window.height * 0.48),
    window.height * 0.64,
  );
}

export function PostMedia({ post, height }: { post: Post; height: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { mediaUrl, durationSec, thumbhash } = post;

  if (post.isLive) {
    return (
      <PostThumbnail
        post={post}
        hasMarks={false}
        style={[styles.livePoster, { height }]}
      />
    );
  }
  switch (post.kind) {
    case 'photo':
      return (
        <Pressable
          role="button"
          aria-label={t('posts.viewPhoto')}
          onPress={() => navigation.navigate('Photo', { postId: post.id })}
        >
          <RemoteImage
            uri={mediaUrl}
            thumbhash={thumbhash}
            style={{ height }}
          />
        </Pressable>
      );
    case 'voice':
      return (
        <VoicePlayer
          uri={mediaUrl}
          durationSec={durationSec}
          waveform={post.waveform}
          style={[
            styles.voice,
            { minHeight: height, paddingTop: insets.top + sizes.header },
          ]}
        />
      );
    case 'video':
    case 'live':
      return (
        <VideoPlayer
          uri={mediaUrl}
          durationSec={durationSec}
          posterUrl={post.thumbUrl}
          thumbhash={thumbhash}
          autoPlays
          controlsInset={MEDIA_OVERLAP + spacing.md}
          style={{ height }}
        />
      );
  }
}

const styles = StyleSheet.create({
  livePoster: { borderRadius: 0 },
  voice: { paddingBottom: MEDIA_OVERLAP + spacing.lg },
});
