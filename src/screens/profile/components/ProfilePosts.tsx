import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSavedPosts, useUserPosts } from '../../../api/postsApi';
import type { Post, UserSummary } from '../../../api/types';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { OfflineBar } from '../../../components/common/OfflineBar';
import { UnderlineTabs } from '../../../components/common/UnderlineTabs';
import { PostGrid } from '../../../components/post/PostGrid';
import { spacing } from '../../../styles/tokens';
import { NoPosts } from './NoPosts';
import { ProfileMap } from './ProfileMap';

const OWN_TABS = ['posts', 'map', 'saved'] as const;
const VISITOR_TABS = ['posts', 'map'] as const;
const MIN_MAP_HEIGHT = 320;

interface ProfilePostsProps {
  user: UserSummary;
  onRefresh: () => Promise<unknown>;
  /** The summary and actions, which scroll with the posts. */
  children: ReactNode;
}

export function ProfilePosts({ user, onRefresh, children }: ProfilePostsProps) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === user.id;
  const [tab, setTab] = useState<(typeof OWN_TABS)[number]>('posts');
  const [listHeight, setListHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const postsQuery = useUserPosts(user.id);
  const savedQuery = useSavedPosts(tab === 'saved');
  const query = tab === 'saved' ? savedQuery : postsQuery;
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);
  const isMotionReduced = useReducedMotion();
  const freeHeight = listHeight - headerHeight - spacing.xl;
  const mapHeight = Math.max(MIN_MAP_HEIGHT, freeHeight);

  /** On a small phone the map starts below the fold, and dragging it pans instead of scrolling. */
  function scrollToMap() {
    listRef.current?.scrollToOffset({
      offset: mapHeight - freeHeight,
      animated: !isMotionReduced,
    });
  }

  return (
    <View
      style={styles.list}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    >
      <PostGrid
        ref={listRef}
        query={query}
        onRefresh={onRefresh}
        header={
          <View
            style={styles.header}
            onLayout={({ nativeEvent }) =>
              setHeaderHeight(nativeEvent.layout.height)
            }
          >
            {query.data && <OfflineBar />}
            {children}
            <UnderlineTabs
              options={(isOwn ? OWN_TABS : VISITOR_TABS).map(value => ({
                value,
                label: t(`profile.tabs.${value}`),
              }))}
              value={tab}
              onChange={setTab}
              style={styles.tabs}
            />
          </View>
        }
        emptyState={<NoPosts user={user} isSavedList={tab === 'saved'} />}
        replacement={
          tab === 'map' ? (
            <ProfileMap user={user} height={mapHeight} onLayout={scrollToMap} />
          ) : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  tabs: { marginTop: -spacing.xs },
});
