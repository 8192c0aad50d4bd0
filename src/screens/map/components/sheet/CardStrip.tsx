import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { spacing } from '../../../../styles/tokens';
import type { ViewContent } from '../../hooks/useViewContent';
import {
  EventStripCard,
  PostStripCard,
  SeeAllCard,
  StripSkeleton,
} from './stripCards';
import { MAX_STRIP_ITEM_COUNT, orderStripItems } from './stripItems';

interface CardStripProps {
  view: ViewContent;
  onSeeAll: () => void;
}

export function CardStrip({ view, onSeeAll }: CardStripProps) {
  const items = orderStripItems(view.posts.data ?? [], view.events.data ?? []);
  if (items.length === 0) {
    return <StripStatus view={view} />;
  }
  return (
    <ScrollView
      // Another leading card means another view, whose strip starts at its beginning.
      key={items[0]?.id}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {items
        .slice(0, MAX_STRIP_ITEM_COUNT)
        .map(item =>
          'author' in item ? (
            <PostStripCard key={item.id} post={item} />
          ) : (
            <EventStripCard key={item.id} event={item} />
          ),
        )}
      {items.length > MAX_STRIP_ITEM_COUNT && <SeeAllCard onPress={onSeeAll} />}
    </ScrollView>
  );
}

function StripStatus({ view }: { view: ViewContent }) {
  const { t } = useTranslation();
  const queries = [view.contentQuery, view.posts, view.events];
  const isPaused = queries.some(query => query.isPaused);
  const failedQueries = queries.filter(query => query.isError);

  if (!isPaused && failedQueries.length === 0) {
    return <StripSkeleton />;
  }
  return (
    <View style={styles.status}>
      <AppText color="textMuted" align="center">
        {t(isPaused ? 'map.sheet.unavailableOffline' : 'map.sheet.unavailable')}
      </AppText>
      {!isPaused && (
        <Button
          variant="soft"
          size="medium"
          icon="refresh"
          label={t('common.retry')}
          isLoading={failedQueries.some(query => query.isFetching)}
          onPress={() => failedQueries.forEach(query => void query.refetch())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
});
