import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetails } from '../../../../api/eventsApi';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { Icon } from '../../../../components/common/Icon';
import { RemoteImage } from '../../../../components/common/RemoteImage';
import { Touchable } from '../../../../components/common/Touchable';
import { visibilityIcons } from '../../../../components/common/VisibilityOptions';
import { EventStateBadge } from '../../../../components/event/EventStateBadge';
import { formatSchedule } from '../../../../components/event/eventTime';
import { useDistanceText } from '../../../../location/position';
import { usePlatform } from '../../../../platform/PlatformContext';
import { radius, spacing } from '../../../../styles/tokens';
import { joinMetadata } from '../../../../utils/text';
import { isEventOpen } from '../../eventRules';
import { AttendeeSummary, getAttendanceText } from '../AttendeeSummary';
import { DateTile } from './DateTile';

export const EVENT_COVER_HEIGHT = 136;

export function EventCard({
  event,
  nowMs,
}: {
  event: EventDetails;
  nowMs: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = usePlatform();
  const schedule = formatSchedule(event, deviceInfo, nowMs);
  const location = joinMetadata(event.placeName, useDistanceText(event));
  const state = t(`events.state.${event.state}`);
  const role =
    event.attendanceState === 'joined' &&
    t(event.isOrganizer ? 'events.detail.organizing' : 'events.detail.joined');
  const restriction =
    event.visibility !== 'public' && t(`common.visibility.${event.visibility}`);

  return (
    <Touchable
      aria-label={[
        event.title,
        state,
        schedule,
        location,
        getAttendanceText(event),
        role,
        restriction,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={styles.card}
    >
      {event.cover && (
        <RemoteImage
          uri={event.cover.thumbUrl}
          thumbhash={event.cover.thumbhash}
          style={styles.cover}
        />
      )}
      <View style={styles.row}>
        <DateTile event={event} />
        <View style={styles.text}>
          <AppText
            variant="heading"
            numberOfLines={2}
            style={event.state === 'cancelled' && styles.cancelled}
          >
            {event.title}
          </AppText>
          <AppText
            variant="metadata"
            color={isEventOpen(event) ? 'eventText' : 'textMuted'}
          >
            {schedule}
          </AppText>
          <AppText variant="metadata" numberOfLines={2}>
            {location}
          </AppText>
          <View style={styles.footer}>
            <View style={styles.attendees}>
              <AttendeeSummary event={event} avatarSize={22} />
            </View>
            {restriction && (
              <Icon
                name={visibilityIcons[event.visibility]}
                size={16}
                color="textMuted"
              />
            )}
            {isEventOpen(event) ? (
              role && <Badge icon="checkmark" label={role} />
            ) : (
              <EventStateBadge state={event.state} />
            )}
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  cover: { height: EVENT_COVER_HEIGHT, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  attendees: { flexGrow: 1 },
});
