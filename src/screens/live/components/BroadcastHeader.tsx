import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stream } from '../../../api/liveApi';
import { Button } from '../../../components/common/Button';
import { useNow } from '../../../hooks/useNow';
import { radius, spacing } from '../../../styles/tokens';
import { formatDuration } from '../../../utils/formatTime';
import { StreamBadge, StreamBadges } from './StreamBadges';

interface BroadcastHeaderProps {
  stream: Stream;
  isEnding: boolean;
  onEnd: () => void;
}

export function BroadcastHeader({
  stream,
  isEnding,
  onEnd,
}: BroadcastHeaderProps) {
  const { t } = useTranslation();
  const elapsedSec = (useNow(1000) - Date.parse(stream.startedAt)) / 1000;
  return (
    <View style={styles.header}>
      <View style={styles.badges}>
        <StreamBadges stream={stream} />
        <View accessible role="timer">
          <StreamBadge label={formatDuration(elapsedSec)} />
        </View>
      </View>
      <Button
        label={t('live.broadcaster.end')}
        variant="danger"
        size="medium"
        isDisabled={isEnding}
        onPress={onEnd}
        style={styles.endButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  endButton: { minWidth: 76, borderRadius: radius.round },
});
