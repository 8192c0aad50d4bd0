import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/common/Skeleton';
import { PostGridSkeleton } from '../../../components/post/PostGrid';
import { radius, sizes, spacing } from '../../../styles/tokens';
import { PROFILE_AVATAR_SIZE } from './ProfileSummary';

export function ProfileSkeleton() {
  return (
    <View style={styles.frame}>
      <Skeleton>
        <View style={styles.summary}>
          <View style={styles.top}>
            <View style={styles.avatar} />
            <View style={styles.count} />
            <View style={styles.count} />
            <View style={styles.count} />
          </View>
          <View style={styles.name} />
          <View style={styles.bio} />
          <View style={styles.buttons} />
        </View>
      </Skeleton>
      <PostGridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.screen,
    overflow: 'hidden',
  },
  summary: { gap: spacing.md },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.lg,
  },
  avatar: {
    width: PROFILE_AVATAR_SIZE,
    height: PROFILE_AVATAR_SIZE,
    borderRadius: radius.round,
  },
  count: { width: 52, height: 36, borderRadius: radius.tile },
  name: { width: 150, height: 16, borderRadius: 8 },
  bio: { width: 250, height: 12, borderRadius: 6 },
  buttons: {
    width: '100%',
    height: sizes.touchTarget,
    borderRadius: radius.control,
  },
});
