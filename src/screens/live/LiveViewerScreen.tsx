import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStream, type Stream } from '../../api/liveApi';
import { usePost } from '../../api/postsApi';
import type { Post } from '../../api/types';
import { EmptyState } from '../../components/common/EmptyState';
import type { RootScreenProps } from '../../navigation/routes';
import { LiveView } from './components/LiveView';
import { NoticeFrame } from './components/NoticeFrame';
import { ReplayView } from './components/ReplayView';
import { StreamQueryState } from './components/StreamQueryState';

/** A stream that ends on screen becomes its replay only when the viewer asks. */
function StreamContent({ stream, post }: { stream: Stream; post: Post }) {
  const [isReplay, setIsReplay] = useState(stream.hasReplay);
  return isReplay ? (
    <ReplayView stream={stream} post={post} />
  ) : (
    <LiveView
      stream={stream}
      post={post}
      onWatchReplay={() => setIsReplay(true)}
    />
  );
}

/** A viewer never receives `failed`: the stream ends without a segment, and then answers 404. */
function hasStreamFailed({ state, segmentCount }: Stream): boolean {
  return state === 'failed' || (state === 'ended' && segmentCount === 0);
}

export function LiveViewerScreen({ route }: RootScreenProps<'LiveViewer'>) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const streamQuery = useStream(postId);
  const postQuery = usePost(postId);

  // Checked first, since a failed stream's post answers 404.
  if (streamQuery.data && hasStreamFailed(streamQuery.data)) {
    return (
      <NoticeFrame>
        <EmptyState
          isAnnounced
          tone="neutral"
          icon="videocam-off-outline"
          title={t('live.viewer.failed.title')}
          message={t('live.viewer.failed.message')}
        />
      </NoticeFrame>
    );
  }
  return (
    <StreamQueryState query={streamQuery}>
      {stream => (
        <StreamQueryState query={postQuery}>
          {post => <StreamContent key={postId} stream={stream} post={post} />}
        </StreamQueryState>
      )}
    </StreamQueryState>
  );
}
