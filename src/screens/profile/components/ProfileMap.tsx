import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../../api/types';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { PostsMap } from '../../../components/map/PostsMap';
import { radius, sizes, spacing } from '../../../styles/tokens';
import { NoPosts } from './NoPosts';

const SOURCES = ['posts', 'saved'] as const;
const CONTROL_PADDING = {
  top: sizes.chip + spacing.md,
  right: 0,
  bottom: 0,
  left: 0,
};

interface ProfileMapProps {
  user: UserSummary;
  height: number;
  onLayout: () => void;
}

export function ProfileMap({ user, height, onLayout }: ProfileMapProps) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === user.id;
  const [source, setSource] = useState<(typeof SOURCES)[number]>('posts');
  const isSavedList = source === 'saved';

  return (
    <View onLayout={onLayout}>
      <PostsMap
        key={source}
        filters={isSavedList ? { saved: true } : { authorId: user.id }}
        padding={isOwn ? CONTROL_PADDING : undefined}
        emptyState={
          <NoPosts user={user} isSavedList={isSavedList} style={styles.empty} />
        }
        style={[styles.map, { minHeight: height }]}
      />
      {isOwn && (
        <SegmentedControl
          isFloating
          label={t('profile.mapFilter.label')}
          options={SOURCES.map(value => ({
            value,
            label: t(`profile.mapFilter.${value}`),
          }))}
          value={source}
          onChange={setSource}
          style={styles.control}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.card },
  empty: { marginTop: spacing.xl },
  control: { position: 'absolute', top: spacing.md, left: spacing.md },
});
