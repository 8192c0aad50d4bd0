import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';

/** Gives two buttons equal widths, and stacks them when large text leaves no room. The first is optional. */
export function ButtonPair({
  children: [first, second],
}: {
  children: [ReactElement | false, ReactElement];
}) {
  return (
    <View style={styles.pair}>
      {first && <View style={styles.button}>{first}</View>}
      <View style={styles.button}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
