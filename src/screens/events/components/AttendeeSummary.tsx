import { View } from 'react-native';

import type { EventDetails } from '../../../api/eventsApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { i18n } from '../../../i18n';
import { createThemedStyles } from '../../../styles/theme';
import { formatCount } from '../../../utils/formatCount';
import { isEventOpen } from '../eventRules';

export function getAttendanceText(event: EventDetails): string {
  return i18n.t(isEventOpen(event) ? 'events.going' : 'events.went', {
    formattedCount: formatCount(event.attendeeCount),
  });
}

/** Overlapping avatars and "128 going". */
export function AttendeeSummary({
  event,
  avatarSize,
}: {
  event: EventDetails;
  avatarSize: number;
}) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.avatars}>
        {event.attendeePreview.map(user => (
          <View key={user.id} style={styles.rim}>
            <Avatar user={user} size={avatarSize} />
          </View>
        ))}
      </View>
      <AppText variant="metadata" style={styles.count}>
        {getAttendanceText(event)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    flexShrink: 1,
  },
  avatars: { flexDirection: 'row', paddingLeft: spacing.sm },
  rim: {
    marginLeft: -10,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.background,
  },
  count: { flexShrink: 1 },
}));
