import { useTranslation } from 'react-i18next';

import type { Post } from '../../../api/types';
import { Button } from '../../../components/common/Button';
import { RemoteImage } from '../../../components/common/RemoteImage';
import { VideoPlayer } from '../../../components/media/VideoPlayer';
import { VoicePlayer } from '../../../components/media/VoicePlayer';
import { PostThumbnail } from '../../../components/post/PostThumbnail';
import { useOpenPost } from '../../../components/post/useOpenPost';
import { createThemedStyles } from '../../../styles/theme';

/** Plays in the card, uncropped, because a hidden post has no Post screen. */
export function ReportedMedia({ post }: { post: Post }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openPost = useOpenPost();
  const { mediaUrl, durationSec, thumbhash, width, height } = post;
  const frame = [
    styles.media,
    { aspectRatio: Math.max(1, width && height ? width / height : 1) },
  ];

  if (post.isLive) {
    return (
      <>
        <PostThumbnail post={post} style={frame} />
        <Button
          variant="soft"
          size="medium"
          icon="radio-outline"
          label={t('moderation.queue.watchLive')}
          onPress={() => openPost(post)}
        />
      </>
    );
  }
  switch (post.kind) {
    case 'photo':
      return (
        <RemoteImage
          uri={mediaUrl}
          thumbhash={thumbhash}
          label={t('moderation.queue.photo')}
          resizeMode="contain"
          style={[frame, styles.photo]}
        />
      );
    case 'voice':
      return (
        <VoicePlayer
          uri={mediaUrl}
          durationSec={durationSec}
          waveform={post.waveform}
          style={styles.media}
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
          style={frame}
        />
      );
  }
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  media: { overflow: 'hidden', borderRadius: radius.tile },
  photo: { backgroundColor: colors.surface },
}));
