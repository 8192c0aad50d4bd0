import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../styles/theme';
import {
  COMPACT_MAX_FONT_SCALE,
  radius,
  shadow,
  sizes,
  spacing,
} from '../../styles/tokens';
import { tones, type Tone } from '../../styles/tones';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { InlineAction } from './InlineAction';

interface BannerProps {
  title: string;
  message?: string;
  /** Short text at the trailing edge, such as "within 8 m". */
  detail?: string;
  icon?: IconName;
  /** `danger` is announced as an alert. */
  tone?: Tone;
  action?: ButtonAction;
  /** For a banner over a map or video. It gets a shadow, and its text grows only as far as a floating chip's. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  detail,
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  action,
  isFloating = false,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { fill, content } = tones[tone];
  const textProps = {
    color: content,
    maxFontSizeMultiplier: isFloating ? COMPACT_MAX_FONT_SCALE : undefined,
  };
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].join(' ') : null);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[fill] },
        isFloating && shadow,
        style,
      ]}
    >
      <Icon name={icon} size={18} color={content} />
      <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="label" {...textProps} style={styles.title}>
            {title}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="metadata" {...textProps}>
              {detail}
            </AppText>
          )}
        </View>
        {Boolean(message) && (
          <AppText variant="metadata" {...textProps}>
            {message}
          </AppText>
        )}
      </View>

      {action && <InlineAction {...action} {...textProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: 2, paddingVertical: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
