import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStream, type Stream } from '../../api/liveApi';
import { ChatOverlay } from '../../chat/components/ChatOverlay';
import { confirmAction } from '../../components/common/confirmAction';
import { IconButton } from '../../components/common/IconButton';
import { useBroadcast } from '../../live/useBroadcast';
import { useStreamRoom } from '../../live/useStreamRoom';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { BroadcastHeader } from './components/BroadcastHeader';
import { BroadcastOutcome } from './components/BroadcastOutcome';
import { BroadcastWarning } from './components/BroadcastWarning';
import { EdgeScrim } from './components/EdgeScrim';
import { NoticeFrame } from './components/NoticeFrame';
import { ScrollArea } from './components/ScrollArea';
import { ShareStreamButton } from './components/ShareStreamButton';
import { StreamFrame } from './components/StreamFrame';
import { StreamNotice } from './components/StreamNotice';
import { StreamQueryState } from './components/StreamQueryState';

function Broadcaster({ stream }: { stream: Stream }) {
  const { t } = useTranslation();
  const { LiveCamera } = usePlatform();
  const chat = useStreamRoom(stream);
  const broadcast = useBroadcast(stream);
  const { phase, pendingCount, hasCameraFailed } = broadcast;
  const isEnding = phase === 'finishing';

  async function confirmEnd() {
    const isConfirmed = await confirmAction({
      title: t('live.broadcaster.confirmEnd.title'),
      message: t('live.broadcaster.confirmEnd.message'),
      confirmLabel: t('live.broadcaster.confirmEnd.confirm'),
      cancelLabel: t('live.broadcaster.confirmEnd.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await broadcast.finish();
    }
  }

  usePreventRemove(phase !== 'stopped', () => {
    if (!isEnding) {
      void confirmEnd();
    }
  });

  if (phase === 'stopped') {
    return (
      <NoticeFrame>
        <BroadcastOutcome stream={stream} />
      </NoticeFrame>
    );
  }
  const skipAction = {
    label: t('live.broadcaster.finishing.skip'),
    onPress: broadcast.abort,
  };
  return (
    <StreamFrame
      background={
        <>
          <LiveCamera {...broadcast.cameraProps} style={styles.camera} />
          <EdgeScrim />
        </>
      }
      header={
        <BroadcastHeader
          stream={stream}
          isEnding={isEnding}
          onEnd={() => void confirmEnd()}
        />
      }
      footer={
        <ChatOverlay
          chat={chat}
          trailing={<ShareStreamButton streamId={stream.id} />}
        />
      }
    >
      <ScrollArea>
        {isEnding ? (
          <StreamNotice
            title={t('live.broadcaster.finishing.title')}
            message={t('live.broadcaster.finishing.message')}
            action={skipAction}
          />
        ) : (
          <>
            <IconButton
              icon="camera-reverse-outline"
              label={t('live.broadcaster.flip')}
              variant="translucent"
              onPress={broadcast.flipCamera}
              style={styles.flipButton}
            />
            <BroadcastWarning
              stream={stream}
              pendingCount={pendingCount}
              hasCameraFailed={hasCameraFailed}
            />
          </>
        )}
      </ScrollArea>
    </StreamFrame>
  );
}

export function LiveBroadcastScreen({
  route,
}: RootScreenProps<'LiveBroadcast'>) {
  const query = useStream(route.params.postId);
  return (
    <StreamQueryState query={query}>
      {stream => <Broadcaster key={stream.id} stream={stream} />}
    </StreamQueryState>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  flipButton: { alignSelf: 'flex-end' },
});
