import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../../components/layout/Screen';
import { spacing } from '../../../styles/tokens';
import { MapHero } from './MapHero';

type HeroScreenProps = ComponentProps<typeof MapHero> & { children: ReactNode };

/** An onboarding screen with the drawn map above its content. The map gives way to the keyboard. */
export function HeroScreen({ centerpiece, children }: HeroScreenProps) {
  return (
    <Screen edges={['bottom']} avoidsKeyboard>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <MapHero centerpiece={centerpiece} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
});
