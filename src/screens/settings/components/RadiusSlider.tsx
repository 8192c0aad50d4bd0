import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { SliderArea } from '../../../components/common/SliderArea';
import { LIMITS } from '../../../config/limits';
import { usePlatform } from '../../../platform/PlatformContext';
import { createThemedStyles } from '../../../styles/theme';
import { formatDistance } from '../../../utils/formatDistance';

/** Finer at the small end, where a house or a block matters. */
const RADIUS_STEPS_M = [
  LIMITS.minPrivacyZoneRadiusM,
  ...[150, 200, 250, 300, 400, 500, 750, 1000, 1500, 2000, 3000, 4000],
  LIMITS.maxPrivacyZoneRadiusM,
];
const THUMB_SIZE = 26;

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { usesMetricSystem } = usePlatform().deviceInfo;
  const label = t('settings.zones.radius');
  const radiusText = formatDistance(radiusM, usesMetricSystem);

  function selectStep(stepIndex: number) {
    const stepM = RADIUS_STEPS_M[Math.round(stepIndex)];
    if (stepM !== undefined && stepM !== radiusM) {
      onChange(stepM);
    }
  }

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" color="actionText">
          {radiusText}
        </AppText>
      </View>
      <SliderArea
        label={label}
        value={RADIUS_STEPS_M.findIndex(stepM => stepM >= radiusM)}
        maxValue={RADIUS_STEPS_M.length - 1}
        valueText={radiusText}
        step={1}
        onChange={selectStep}
        onDrag={selectStep}
      >
        {fraction => (
          <View style={styles.track}>
            <View style={[styles.bar, styles.fill, { flex: fraction }]} />
            <View style={styles.thumb} />
            <View style={[styles.bar, { flex: 1 - fraction }]} />
          </View>
        )}
      </SliderArea>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  fill: { backgroundColor: colors.action },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
}));
