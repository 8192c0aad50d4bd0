import type { StyleProp, ViewStyle } from 'react-native';

import type { Post } from '../../api/types';
import { createThemedStyles } from '../../styles/theme';
import { RemoteImage } from '../common/RemoteImage';
import { VideoPlayer } from '../media/VideoPlayer';
import { VoicePlayer } from '../media/VoicePlayer';
import { getPostLabel } from './postText';
import { PostThumbnail } from './PostThumbnail';

interface ReviewMediaProps {
  post: Post;
  /** Must give a photo or video its size. */
  style?: StyleProp<ViewStyle>;
}

/** Shows the media uncropped, as a moderator must see all of it. */
export function ReviewMedia({ post, style }: ReviewMediaProps) {
  const styles = useStyles();
  const frameStyle = [styles.frame, style];
  const { mediaUrl: uri, durationSec, thumbhash } = post;
  if (post.isLive) {
    return <PostThumbnail post={post} style={frameStyle} />;
  }
  switch (post.kind) {
    case 'photo':
      return (
        <RemoteImage
          uri={uri}
          thumbhash={thumbhash}
          label={getPostLabel(post)}
          resizeMode="contain"
          style={frameStyle}
        />
      );
    case 'voice':
      return (
        <VoicePlayer
          uri={uri}
          durationSec={durationSec}
          waveform={post.waveform}
          style={frameStyle}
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
          style={frameStyle}
        />
      );
  }
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.mediaBackground,
  },
}));
