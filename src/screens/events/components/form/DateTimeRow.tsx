import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { usePlatform } from '../../../../platform/PlatformContext';
import { useTheme } from '../../../../styles/theme';
import { sizes, spacing } from '../../../../styles/tokens';
import { combineDateAndTime } from '../../eventForm';

interface DateTimeRowProps {
  boundary: 'start' | 'end';
  value: Date;
  timeZone: string;
  onChange: (value: Date) => void;
}

export function DateTimeRow({
  boundary,
  value,
  timeZone,
  onChange,
}: DateTimeRowProps) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { scheme } = useTheme();
  const pickerProps = { value, timeZone, colorScheme: scheme };
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {t(`events.form.${boundary}s`)}
      </AppText>
      <View style={styles.pickers}>
        <platform.DateTimePicker
          {...pickerProps}
          mode="date"
          label={t(`events.form.${boundary}Date`)}
          onChange={date => onChange(combineDateAndTime(date, value, timeZone))}
        />
        <platform.DateTimePicker
          {...pickerProps}
          mode="time"
          label={t(`events.form.${boundary}Time`)}
          onChange={time => onChange(combineDateAndTime(value, time, timeZone))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexGrow: 1, minWidth: 48 },
  pickers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: spacing.sm,
  },
});
