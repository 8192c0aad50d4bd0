import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardsSkeleton } from '../../../components/common/Skeleton';
import { spacing } from '../../../styles/tokens';

export function PostSkeleton() {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.frame}>
      <CardsSkeleton cardCount={1} coverHeight={height * 0.45} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.screen },
});
