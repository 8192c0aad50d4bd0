import type { Post } from '../../../../api/types';
import { RemoteImage } from '../../../../components/common/RemoteImage';
import { VideoPlayer } from '../../../../components/media/VideoPlayer';
import { VoicePlayer } from '../../../../components/media/VoicePlayer';
import { getPostLabel } from '../../../../components/post/postText';
import { PostThumbnail } from '../../../../components/post/PostThumbnail';
import { createThemedStyles } from '../../../../styles/theme';

/** Shows the media uncropped, as a moderator must see all of it. */
export function PreviewMedia({ post }: { post: Post }) {
  const styles = useStyles();
  const { mediaUrl: uri, durationSec, thumbhash } = post;
  if (post.isLive) {
    return <PostThumbnail post={post} style={styles.media} />;
  }
  switch (post.kind) {
    case 'photo':
      return (
        <RemoteImage
          uri={uri}
          thumbhash={thumbhash}
          label={getPostLabel(post)}
          resizeMode="contain"
          style={styles.media}
        />
      );
    case 'voice':
      return (
        <VoicePlayer
          uri={uri}
          durationSec={durationSec}
          waveform={post.waveform}
          style={styles.media}
        />
      );
    case 'video':
    case 'live':
      return (
        <VideoPlayer
          uri={uri}
          durationSec={durationSec}
          posterUrl={post.thumbUrl}
          thumbhash={thumbhash}
          resizeMode="contain"
          style={styles.media}
        />
      );
  }
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  media: {
    flexGrow: 1,
    minHeight: 220,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mediaBackground,
  },
}));
