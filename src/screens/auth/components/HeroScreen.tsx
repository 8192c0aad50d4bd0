import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '../../../components/common/FormScrollView';
import { Screen } from '../../../components/layout/Screen';
import { createThemedStyles } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { MapHero } from './MapHero';

type HeroScreenProps = ComponentProps<typeof MapHero> & { children: ReactNode };

/** An onboarding screen with the drawn map above its content. The map gives way to the keyboard. */
export function HeroScreen({ centerpiece, children }: HeroScreenProps) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen edges={['bottom']} avoidsKeyboard>
      <FormScrollView
        bounces={false}
        contentContainerStyle={styles.scrollContent}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > 0)
        }
      >
        <MapHero centerpiece={centerpiece} />
        <View style={styles.content}>{children}</View>
      </FormScrollView>
      {isScrolled && (
        <View style={[styles.statusBarCover, { height: topInset }]} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
  // The map may lie under the status bar, but text that scrolls there may not.
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
}));
