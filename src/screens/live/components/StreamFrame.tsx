import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../../components/layout/Screen';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { ColorSchemeContext } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';

interface StreamFrameProps {
  /** Fills the screen, under the system bars. */
  background?: ReactNode;
  header: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The dark, full-screen layout of the broadcaster, the viewer and the replay. */
export function StreamFrame({
  background,
  header,
  footer,
  children,
}: StreamFrameProps) {
  const insets = {
    paddingTop: useSafeAreaInsets().top + spacing.sm,
    paddingBottom: Math.max(useBottomInset(), spacing.md),
  };
  return (
    <ColorSchemeContext value="dark">
      <Screen edges={[]} avoidsKeyboard>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={Keyboard.dismiss}
          style={[StyleSheet.absoluteFill, styles.background]}
        >
          {background}
        </Pressable>
        <View pointerEvents="box-none" style={[styles.overlay, insets]}>
          {header}
          <View pointerEvents="box-none" style={styles.body}>
            {children}
          </View>
          {footer}
        </View>
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden' },
  overlay: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
  body: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
});
