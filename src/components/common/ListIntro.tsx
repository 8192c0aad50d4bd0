import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';

/** A sentence above a list that says what its rows mean. */
export function ListIntro({ text }: { text: string }) {
  return (
    <AppText color="textMuted" style={styles.intro}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
