import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Post } from '../../api/types';
import { createThemedStyles } from '../../styles/theme';
import { formatDuration } from '../../utils/formatTime';
import { Icon, type IconName } from '../common/Icon';
import { RemoteImage } from '../common/RemoteImage';
import { MediaMark } from './MediaMark';
import { VoiceArtwork } from './VoiceArtwork';

type ThumbnailPost = Pick<Post, 'kind' | 'thumbUrl'> &
  Partial<
    Pick<
      Post,
      | 'thumbhash'
      | 'waveform'
      | 'durationSec'
      | 'isLive'
      | 'visibility'
      | 'editorPick'
      | 'isUnderReview'
    >
  >;

const playbackIcons = {
  voice: 'mic',
  video: 'play',
  live: 'radio',
} as const satisfies Record<string, IconName>;
const restrictionIcons = {
  followers: 'people',
  private: 'lock-closed',
} as const satisfies Record<string, IconName>;

interface PostThumbnailProps {
  post: ThumbnailPost;
  /** False for a cover or a thumbnail too small for marks. */
  hasMarks?: boolean;
  /** Must give the thumbnail its size. */
  style?: StyleProp<ViewStyle>;
}

export function PostThumbnail({
  post,
  hasMarks = true,
  style,
}: PostThumbnailProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      <Artwork post={post} />
      {hasMarks && <Marks post={post} />}
    </View>
  );
}

function Artwork({ post }: { post: ThumbnailPost }) {
  if (post.kind === 'voice') {
    return <VoiceArtwork waveform={post.waveform ?? null} />;
  }
  // A stream has no poster until its first segment has been processed.
  if (post.kind === 'live' && post.thumbUrl === null) {
    return <Icon name="radio" size={28} color="liveText" />;
  }
  return (
    <RemoteImage
      uri={post.thumbUrl}
      thumbhash={post.thumbhash}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Marks({ post }: { post: ThumbnailPost }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    kind,
    durationSec,
    isLive,
    visibility = 'public',
    editorPick,
    isUnderReview,
  } = post;
  return (
    <View style={[StyleSheet.absoluteFill, styles.marks]}>
      <View style={styles.topMarks}>
        {isUnderReview && (
          <MediaMark tone="warning" text={t('common.post.underReview')} />
        )}
        {editorPick && <MediaMark tone="pick" icon="star" />}
        {visibility !== 'public' && (
          <MediaMark icon={restrictionIcons[visibility]} />
        )}
      </View>
      {isLive && <MediaMark tone="live" text={t('common.post.liveTag')} />}
      {!isLive && kind !== 'photo' && (
        <MediaMark
          icon={playbackIcons[kind]}
          text={durationSec ? formatDuration(Math.round(durationSec)) : null}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  marks: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: 6,
  },
  topMarks: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
}));
