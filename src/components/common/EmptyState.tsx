import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TALL_WINDOW_HEIGHT, spacing } from '../../styles/tokens';
import type { Tone } from '../../styles/tones';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  tone?: Tone;
  /** Drops the padding and stretches the action, for use inside a card. */
  isCompact?: boolean;
  /** Has the screen reader speak the title, for a state that appears away from its focus. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'action',
  isCompact = false,
  isAnnounced = false,
  style,
}: EmptyStateProps) {
  useAnnouncement(isAnnounced ? title : null);
  const isLargeText = useIsLargeText();
  const isShortWindow = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  // The icon is decorative. Large text needs its height, and so does the map behind a card on a short phone.
  const hasIcon = !isLargeText && !(isCompact && isShortWindow);
  return (
    <View style={[styles.state, !isCompact && styles.spacious, style]}>
      {hasIcon && (
        <IconTile icon={icon} tone={tone} size={isCompact ? 52 : 64} isRound />
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'subtitle'}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && (
        <Button
          {...action}
          style={isCompact ? styles.compactAction : styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  spacious: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  title: { maxWidth: '100%', marginTop: spacing.xs },
  message: { maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.md },
  compactAction: { alignSelf: 'stretch', marginTop: spacing.xs },
});
