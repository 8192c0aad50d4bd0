import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetails } from '../../../../api/eventsApi';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { Button } from '../../../../components/common/Button';
import { ListRow } from '../../../../components/common/ListRow';
import { Touchable } from '../../../../components/common/Touchable';
import { visibilityIcons } from '../../../../components/common/VisibilityOptions';
import { EventStateBadge } from '../../../../components/event/EventStateBadge';
import {
  formatCountdown,
  formatSchedule,
} from '../../../../components/event/eventTime';
import { useDistanceText } from '../../../../location/position';
import { usePlatform } from '../../../../platform/PlatformContext';
import { sizes, spacing } from '../../../../styles/tokens';
import { isEventOpen } from '../../eventRules';
import { AttendeeSummary, getAttendanceText } from '../AttendeeSummary';

interface EventSummaryProps {
  event: EventDetails;
  nowMs: number;
  onShowOnMap: () => void;
  onLeave: () => void;
}

export function EventSummary({
  event,
  nowMs,
  onShowOnMap,
  onLeave,
}: EventSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = usePlatform();
  const distance = useDistanceText(event);
  const { id: eventId, organizer, visibility } = event;
  const isCancelled = event.state === 'cancelled';
  const canLeave =
    event.attendanceState === 'joined' &&
    !event.isOrganizer &&
    isEventOpen(event);

  return (
    <View>
      <View style={styles.badges}>
        <EventStateBadge state={event.state} />
        {visibility !== 'public' && (
          <Badge
            icon={visibilityIcons[visibility]}
            label={t(`common.visibility.${visibility}`)}
          />
        )}
        {organizer && (
          <Badge
            label={t('events.byOrganizer', { handle: organizer.handle })}
            onPress={() =>
              navigation.navigate('UserProfile', { handle: organizer.handle })
            }
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="title"
        color={isCancelled ? 'textMuted' : 'text'}
        style={[styles.title, isCancelled && styles.cancelled]}
      >
        {event.title}
      </AppText>
      <ListRow
        icon="time-outline"
        title={formatSchedule(event, deviceInfo, nowMs)}
        description={formatCountdown(event, nowMs)}
      />
      <ListRow
        icon="location-outline"
        title={event.placeName}
        description={
          distance
            ? t('common.location.away', { distance })
            : t('events.detail.showOnMap')
        }
        onPress={onShowOnMap}
      />
      <View style={styles.attendance}>
        <Touchable
          aria-label={getAttendanceText(event)}
          onPress={() => navigation.navigate('EventAttendees', { eventId })}
          style={styles.attendees}
        >
          <AttendeeSummary event={event} avatarSize={26} />
        </Touchable>
        {canLeave && (
          <Button
            variant="soft"
            size="small"
            icon="checkmark"
            label={t('events.detail.joined')}
            onPress={onLeave}
          />
        )}
        {event.isOrganizer && (
          <Button
            variant="soft"
            size="small"
            icon="shield-checkmark-outline"
            label={t('events.detail.moderate')}
            onPress={() => navigation.navigate('EventModeration', { eventId })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { marginTop: spacing.sm, marginBottom: spacing.xs },
  cancelled: { textDecorationLine: 'line-through' },
  attendance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  attendees: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
});
