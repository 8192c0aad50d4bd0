import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { FormScrollView } from '../common/FormScrollView';
import { Screen, type ScreenProps } from './Screen';

/** A screen whose content scrolls inside the screen margin, with `footer` kept above the keyboard. */
export function FormScreen({ children, ...screenProps }: ScreenProps) {
  return (
    <Screen avoidsKeyboard {...screenProps}>
      <FormScrollView contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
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
