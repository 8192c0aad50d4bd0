import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Skeleton } from '../../../components/common/Skeleton';
import { radius, sizes, spacing } from '../../../styles/tokens';

/** The media, the author, the caption and the map. */
export function PostSkeleton() {
  const window = useWindowDimensions();
  const width = window.width - 2 * spacing.screen;
  return (
    <View style={styles.frame}>
      <Skeleton>
        <View style={styles.stack}>
          <View
            style={[styles.card, { width, height: window.height * 0.36 }]}
          />
          <View style={styles.author}>
            <View style={styles.avatar} />
            <View style={[styles.line, { width: width * 0.4 }]} />
          </View>
          <View style={[styles.line, { width }]} />
          <View style={[styles.line, { width: width * 0.6 }]} />
          <View style={[styles.card, { width, height: window.height * 0.2 }]} />
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.screen },
  stack: { gap: spacing.lg },
  card: { borderRadius: radius.card },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.round,
  },
  line: { height: 14, borderRadius: 7 },
});
