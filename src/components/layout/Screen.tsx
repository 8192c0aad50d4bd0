import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

export interface ScreenProps {
  header?: ReactNode;
  /** The bar of main actions, which stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The edges at which content stays inside the safe area. Omit one to draw under its system bar. */
  edges?: readonly ('top' | 'bottom')[];
  /** Set it when a photo or video lies under the status bar. */
  hasLightStatusBar?: boolean;
  /** Shrinks the screen to the space above the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  edges = ['top', 'bottom'],
  hasLightStatusBar = false,
  avoidsKeyboard = false,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const contentInsets = {
    paddingTop: edges.includes('top') ? topInset : 0,
    paddingBottom: edges.includes('bottom') && !footer ? bottomInset : 0,
  };

  return (
    // Android's edge-to-edge window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      style={styles.screen}
    >
      {isFocused && (
        <StatusBar
          barStyle={
            hasLightStatusBar || scheme === 'dark'
              ? 'light-content'
              : 'dark-content'
          }
        />
      )}
      <View style={[styles.content, contentInsets]}>
        {header}
        <View style={styles.content}>{children}</View>
      </View>
      {Boolean(footer) && (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
