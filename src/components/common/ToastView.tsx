import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/theme';
import { durationsMs, sizes } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InlineAction } from './InlineAction';
import { hideToast, useToastStore } from './toast';

const toneIcons = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

/** Sits beneath the header, where neither the keyboard nor a sheet covers it. */
export function ToastView() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  if (!toast) {
    return null;
  }

  const { message, tone, action } = toast;
  return (
    <View style={[styles.layer, { top: insets.top + sizes.header }]}>
      <Animated.View
        entering={FadeInUp.duration(durationsMs.short)}
        style={[styles.toast, !action && styles.passive]}
      >
        <Icon name={toneIcons[tone]} color="onInverse" />
        <AppText
          role="alert"
          variant="label"
          color="onInverse"
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <InlineAction
            label={action.label}
            color="onInverse"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadow, spacing }) => ({
  layer: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
}));
