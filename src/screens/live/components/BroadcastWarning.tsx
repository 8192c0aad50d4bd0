import { useTranslation } from 'react-i18next';

import type { Stream } from '../../../api/liveApi';
import { Banner } from '../../../components/common/Banner';
import { LIMITS } from '../../../config/limits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';

/** With this many segments waiting, viewers are about to run out of video. */
const WEAK_CONNECTION_PENDING_COUNT = 3;
const TIME_LIMIT_WARNING_MIN = 5;
const MINUTE_MS = 60_000;

const WARNING_ICONS = {
  offline: 'cloud-offline-outline',
  weakConnection: 'cellular-outline',
  camera: 'videocam-off-outline',
  timeLimit: 'timer-outline',
} as const;

interface BroadcastWarningProps {
  stream: Stream;
  pendingCount: number;
  hasCameraFailed: boolean;
}

/** The most urgent thing that the host should know, if there is one. */
export function BroadcastWarning({
  stream,
  pendingCount,
  hasCameraFailed,
}: BroadcastWarningProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const limitMs =
    Date.parse(stream.startedAt) + LIMITS.maxStreamDurationSec * 1000;
  const remainingMin = Math.ceil((limitMs - useNow(5000)) / MINUTE_MS);
  const isActiveByWarning = [
    ['offline', !isOnline],
    ['camera', hasCameraFailed],
    ['weakConnection', pendingCount >= WEAK_CONNECTION_PENDING_COUNT],
    ['timeLimit', remainingMin <= TIME_LIMIT_WARNING_MIN],
  ] as const;
  const warning = isActiveByWarning.find(([, isActive]) => isActive)?.[0];
  const title =
    warning && t(`live.broadcaster.warning.${warning}.title`, { remainingMin });
  useAnnouncement(title);

  return (
    warning &&
    title && (
      <Banner
        isFloating
        tone="warning"
        icon={WARNING_ICONS[warning]}
        title={title}
        message={t(`live.broadcaster.warning.${warning}.message`, {
          timeoutSec: LIMITS.streamTimeoutSec,
        })}
      />
    )
  );
}
