import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScrollView } from '../../../components/common/FormScrollView';
import { Screen } from '../../../components/layout/Screen';
import { spacing } from '../../../styles/tokens';
import { MapHero } from './MapHero';

type HeroScreenProps = ComponentProps<typeof MapHero> & { children: ReactNode };

/** An onboarding screen with the drawn map above its content. The map gives way to the keyboard. */
export function HeroScreen({ centerpiece, children }: HeroScreenProps) {
  return (
    <Screen edges={['bottom']} avoidsKeyboard>
      <FormScrollView
        bounces={false}
        contentContainerStyle={styles.scrollContent}
      >
        <MapHero centerpiece={centerpiece} />
        <View style={styles.content}>{children}</View>
      </FormScrollView>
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
