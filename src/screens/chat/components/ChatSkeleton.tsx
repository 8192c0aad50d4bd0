import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/common/Skeleton';
import { radius, spacing } from '../../../styles/tokens';
import { AVATAR_SIZE } from './MessageRow';

const BUBBLE_SIZES = [
  { width: 220, height: 62 },
  { width: 150, height: 42 },
  { width: 190, height: 42 },
  { width: 230, height: 62 },
  { width: 120, height: 42 },
];

export function ChatSkeleton() {
  return (
    <View style={styles.frame}>
      <Skeleton>
        <View style={styles.rows}>
          {BUBBLE_SIZES.map(size => (
            <View key={size.width} style={styles.row}>
              <View style={styles.avatar} />
              <View style={{ ...size, borderRadius: radius.card }} />
            </View>
          ))}
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.screen,
  },
  rows: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
  },
});
