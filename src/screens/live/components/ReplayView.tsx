import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stream } from '../../../api/liveApi';
import type { Post } from '../../../api/types';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ReplayChatOverlay } from '../../../chat/components/ReplayChatOverlay';
import { VideoPlayer } from '../../../components/media/VideoPlayer';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { getRecordingTimeMs } from '../../../live/getRecordingTimeMs';
import { sizes, spacing } from '../../../styles/tokens';
import { getResizeMode } from '../getResizeMode';
import { EdgeScrim } from './EdgeScrim';
import { HostHeader } from './HostHeader';
import { StreamBadge } from './StreamBadges';
import { StreamDetails } from './StreamDetails';
import { StreamFrame } from './StreamFrame';

export function ReplayView({ stream, post }: { stream: Stream; post: Post }) {
  const { t } = useTranslation();
  const [positionSec, setPositionSec] = useState(0);
  const isHost = useCurrentUser().id === stream.hostId;
  const controlsInset = Math.max(useBottomInset(), spacing.md);
  // Messages sent after the last frame appear with it.
  const isAtEnd = positionSec >= (post.durationSec ?? Infinity) - 1;
  const untilTimeMs = isAtEnd
    ? Infinity
    : getRecordingTimeMs(stream, positionSec);

  return (
    <StreamFrame
      background={
        <VideoPlayer
          uri={post.mediaUrl}
          durationSec={post.durationSec}
          posterUrl={post.thumbUrl}
          thumbhash={post.thumbhash}
          autoPlays
          resizeMode={getResizeMode(post)}
          controlsInset={controlsInset}
          onPositionChange={setPositionSec}
          style={StyleSheet.absoluteFill}
        >
          <EdgeScrim />
        </VideoPlayer>
      }
      header={
        <HostHeader
          post={post}
          badges={<StreamBadge icon="play" label={t('common.post.replay')} />}
        />
      }
      footer={
        <View pointerEvents="box-none" style={styles.chat}>
          <ReplayChatOverlay
            streamId={stream.id}
            untilTimeMs={untilTimeMs}
            isHost={isHost}
          />
        </View>
      }
    >
      <StreamDetails post={post} />
    </StreamFrame>
  );
}

const styles = StyleSheet.create({
  chat: { marginBottom: sizes.touchTarget + spacing.md },
});
