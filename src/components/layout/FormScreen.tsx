import type { Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends ScreenProps {
  scrollRef?: Ref<ScrollView>;
}

/** A screen whose content scrolls inside the screen margin, with `footer` kept above the keyboard. */
export function FormScreen({
  children,
  scrollRef,
  ...screenProps
}: FormScreenProps) {
  return (
    <Screen avoidsKeyboard {...screenProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.screen,
    paddingTop: spacing.sm,
  },
});
