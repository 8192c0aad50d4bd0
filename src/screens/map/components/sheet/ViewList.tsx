import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UnderlineTabs } from '../../../../components/common/UnderlineTabs';
import { MapEventList, MapPostList } from '../../../../components/map/mapLists';
import { spacing } from '../../../../styles/tokens';
import type { ViewContent } from '../../hooks/useViewContent';

/** Every post in view, live streams first. Events get a tab of their own when there are any. */
export function ViewList({ view: { posts, events } }: { view: ViewContent }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'posts' | 'events'>(
    posts.data?.length === 0 ? 'events' : 'posts',
  );
  const hasEvents = Boolean(events.data?.length);

  return (
    <>
      {hasEvents && (
        <UnderlineTabs
          options={[
            { value: 'posts', label: t('map.list.posts') },
            { value: 'events', label: t('map.list.events') },
          ]}
          value={tab}
          onChange={setTab}
          style={styles.tabs}
        />
      )}
      {hasEvents && tab === 'events' ? (
        <MapEventList query={events} />
      ) : (
        <MapPostList query={posts} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
