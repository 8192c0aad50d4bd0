import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isStreamRunning,
  useEndStream,
  type Stream,
} from '../../../api/liveApi';
import type { ButtonAction } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { showToast } from '../../../components/common/toast';
import { StreamNotice } from './StreamNotice';

const OUTCOME_ICONS = {
  failed: 'videocam-off-outline',
  unreachable: 'cloud-offline-outline',
  timeout: 'cloud-offline-outline',
  duration_limit: 'timer-outline',
  organizer: 'hand-left-outline',
  editor: 'shield-outline',
} as const;

/** Ends the stream on the server, then opens the replay's post or says why the stream stopped. */
export function BroadcastOutcome({ stream }: { stream: Stream }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: endStream, isError } = useEndStream(stream.id);
  const { state, endReason, hasReplay } = stream;
  const isReplayDue = useIsFocused() && hasReplay && endReason === 'host';

  function openPost() {
    navigation.dispatch(StackActions.replace('Post', { postId: stream.id }));
  }
  const openSavedReplay = useEffectEvent(() => {
    showToast(t('live.broadcaster.saved'));
    openPost();
  });

  useEffect(() => endStream(), [endStream]);
  useEffect(() => {
    if (isReplayDue) {
      openSavedReplay();
    }
  }, [isReplayDue]);

  function renderOutcome(
    outcome: keyof typeof OUTCOME_ICONS,
    action: ButtonAction,
  ) {
    return (
      <EmptyState
        isAnnounced
        tone="neutral"
        icon={OUTCOME_ICONS[outcome]}
        title={t(`live.broadcaster.outcome.${outcome}.title`)}
        message={t(`live.broadcaster.outcome.${outcome}.message`)}
        action={action}
      />
    );
  }

  if (state === 'failed' || endReason === 'editor') {
    return renderOutcome(endReason === 'editor' ? 'editor' : 'failed', {
      label: t('common.done'),
      onPress: () => navigation.goBack(),
    });
  }
  if (isStreamRunning(stream) && isError) {
    return renderOutcome('unreachable', {
      label: t('common.retry'),
      onPress: () => endStream(),
    });
  }
  if (hasReplay && endReason !== null && endReason !== 'host') {
    return renderOutcome(endReason, {
      label: t('live.broadcaster.viewReplay'),
      onPress: openPost,
    });
  }
  return <StreamNotice title={t('live.broadcaster.saving')} />;
}
