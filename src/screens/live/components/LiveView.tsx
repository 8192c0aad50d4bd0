import { useTranslation } from 'react-i18next';

import type { Stream } from '../../../api/liveApi';
import type { Post } from '../../../api/types';
import { ChatOverlay } from '../../../chat/components/ChatOverlay';
import { EmptyState } from '../../../components/common/EmptyState';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStreamRoom } from '../../../live/useStreamRoom';
import { useLivePlayback } from '../hooks/useLivePlayback';
import { DimmedPoster } from './DimmedPoster';
import { EdgeScrim } from './EdgeScrim';
import { HostHeader } from './HostHeader';
import { LiveVideo } from './LiveVideo';
import { NoticeFrame } from './NoticeFrame';
import { ScrollArea } from './ScrollArea';
import { ShareStreamButton } from './ShareStreamButton';
import { StreamBadges } from './StreamBadges';
import { StreamDetails } from './StreamDetails';
import { StreamFrame } from './StreamFrame';
import { StreamNotice } from './StreamNotice';

interface LiveViewProps {
  stream: Stream;
  post: Post;
  onWatchReplay: () => void;
}

export function LiveView({ stream, post, onWatchReplay }: LiveViewProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const chat = useStreamRoom(stream);
  const playback = useLivePlayback(stream);
  const { status } = playback;
  const { handle } = post.author;

  if (status === 'ended') {
    const replayAction = {
      label: t('live.watchReplay'),
      icon: 'play',
      onPress: onWatchReplay,
    } as const;
    return (
      <NoticeFrame background={<DimmedPoster post={post} />}>
        <EmptyState
          isAnnounced
          icon="radio-outline"
          tone="translucent"
          title={t('live.viewer.ended.title')}
          message={t(
            `live.viewer.ended.${stream.hasReplay ? 'ready' : 'saving'}`,
            { handle },
          )}
          action={stream.hasReplay ? replayAction : undefined}
        />
      </NoticeFrame>
    );
  }

  const notice = status !== 'playing' && (
    <StreamNotice
      title={t(`live.viewer.${status}.title`)}
      message={
        isOnline
          ? t(`live.viewer.${status}.message`, { handle })
          : t('common.offline.bar')
      }
    />
  );

  return (
    <StreamFrame
      background={
        <>
          <LiveVideo stream={stream} post={post} playback={playback} />
          <EdgeScrim />
        </>
      }
      header={
        <HostHeader post={post} badges={<StreamBadges stream={stream} />} />
      }
      footer={
        <ChatOverlay
          chat={chat}
          trailing={<ShareStreamButton streamId={stream.id} />}
        />
      }
    >
      <ScrollArea>
        {/* With large text, a small phone has the height for only one of the two. */}
        {isLargeText && notice}
        <StreamDetails post={post} />
        {!isLargeText && notice}
      </ScrollArea>
    </StreamFrame>
  );
}
