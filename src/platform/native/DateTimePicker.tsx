import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment-timezone';
import { Platform, Pressable, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { formatClockTime } from '../../utils/formatTime';
import type { DateTimePickerProps } from '../types/system';

function getPickerOptions(props: DateTimePickerProps) {
  return {
    mode: props.mode,
    value: props.value,
    minimumDate: props.minimumDate,
    timeZoneName: props.timeZone,
    onValueChange: (_event: unknown, date: Date) => props.onChange(date),
  };
}

/** Hermes' Intl throws for a zone that is newer than the phone's own time zone data. */
function formatValue({ mode, value, timeZone }: DateTimePickerProps): string {
  const time = moment.tz(value, timeZone);
  return mode === 'date'
    ? time.format('MMM D, YYYY')
    : formatClockTime(time, uses24HourClock());
}

/** Android's picker is only a dialog, so the control that opens it is drawn here. */
function AndroidPickerButton(props: DateTimePickerProps) {
  const styles = useStyles();
  const text = formatValue(props);
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={props.label}
      accessibilityValue={{ text }}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...getPickerOptions(props),
          is24Hour: uses24HourClock(),
        })
      }
    >
      <Text style={styles.value}>{text}</Text>
    </Pressable>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { colors } = useTheme();
  if (Platform.OS === 'android') {
    return <AndroidPickerButton {...props} />;
  }
  return (
    <SystemPicker
      {...getPickerOptions(props)}
      display="compact"
      themeVariant={props.colorScheme}
      accentColor={colors.action}
      accessibilityLabel={props.label}
    />
  );
}

const useStyles = createThemedStyles(
  ({ colors, radius, spacing, typography }) => ({
    button: {
      minHeight: 48,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radius.tile,
      backgroundColor: colors.border,
    },
    pressed: { backgroundColor: colors.borderStrong },
    value: { ...typography.label, color: colors.text },
  }),
);
