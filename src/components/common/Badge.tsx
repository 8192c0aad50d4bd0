import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { tones, type Tone } from '../../styles/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the badge a link, such as a Layer tag. */
  onPress?: () => void;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
  onPress,
  maxFontSizeMultiplier,
  style,
}: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = tones[tone];
  const badgeStyle = [styles.badge, { backgroundColor: colors[fill] }, style];
  const children = (
    <>
      {icon && <Icon name={icon} size={13} color={content} />}
      <AppText
        variant="tag"
        color={content}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      hitSlop={{ top: 9, bottom: 9 }}
      onPress={() => onPress()}
      style={badgeStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={badgeStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: 10,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
