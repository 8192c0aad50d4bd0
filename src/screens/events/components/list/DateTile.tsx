import moment from 'moment-timezone';
import { StyleSheet, View } from 'react-native';

import type { EventDetails, EventState } from '../../../../api/eventsApi';
import { AppText } from '../../../../components/common/AppText';
import type { ColorName } from '../../../../styles/colors';
import { useTheme } from '../../../../styles/theme';
import { radius } from '../../../../styles/tokens';
import { tones } from '../../../../styles/tones';

const stateColors: Record<EventState, { fill: ColorName; content: ColorName }> =
  {
    upcoming: tones.event,
    ongoing: { fill: 'event', content: 'onFill' },
    ended: { fill: 'surface', content: 'textMuted' },
    cancelled: { fill: 'surface', content: 'textMuted' },
  };

/** Decorative: the card's text gives the date too. */
export function DateTile({ event }: { event: EventDetails }) {
  const { colors } = useTheme();
  const { fill, content } = stateColors[event.state];
  const start = moment.tz(event.startAt, event.timeZone);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <AppText
        variant="micro"
        color={content}
        allowFontScaling={false}
        style={styles.month}
      >
        {start.format('MMM')}
      </AppText>
      <AppText variant="subtitle" color={content} allowFontScaling={false}>
        {start.format('D')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  month: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
