import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { OfflineBar } from '../../components/common/OfflineBar';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { selectDrafts } from '../../drafts/DraftStore';
import {
  useDraftServices,
  useDraftsState,
  useDraftValue,
} from '../../drafts/useDrafts';
import { useOpenCreate } from '../../navigation/useOpenCreate';
import { spacing } from '../../styles/tokens';
import { DraftCard } from './components/DraftCard';

export function DraftsScreen() {
  const { t } = useTranslation();
  const draftIds = useDraftsState(
    useShallow(state => selectDrafts(state).map(draft => draft.id)),
  );

  return (
    <Screen header={<Header title={t('create.drafts.title')} />}>
      <OfflineBar message={t('create.drafts.offline')} />
      <FlashList
        data={draftIds}
        keyExtractor={id => id}
        // The key stops a recycled row from inheriting another draft's verification.
        renderItem={({ item }) => <DraftRow key={item} draftId={item} />}
        ListHeaderComponent={StorageProblem}
        ListEmptyComponent={EmptyDrafts}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function DraftRow({ draftId }: { draftId: string }) {
  return <DraftCard draft={useDraftValue(draftId, draft => draft)} />;
}

/** Above the list, because a draft made after a failed load is listed without the stored ones. */
function StorageProblem() {
  const { t } = useTranslation();
  const { store } = useDraftServices();
  const hasLoadFailed = useDraftsState(state => state.loadStatus === 'failed');
  const count = useDraftsState(state => state.unreadableCount);

  if (hasLoadFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('create.drafts.loadFailedTitle')}
        message={t('create.drafts.loadFailedMessage')}
        action={{
          label: t('common.retry'),
          onPress: () => void store.loadDrafts(),
        }}
        style={styles.empty}
      />
    );
  }
  return (
    count > 0 && (
      <Banner
        tone="warning"
        title={t('create.drafts.unreadable', { count })}
        message={t('create.drafts.unreadableMessage')}
        style={styles.banner}
      />
    )
  );
}

function EmptyDrafts() {
  const { t } = useTranslation();
  const openCreate = useOpenCreate();
  const loadStatus = useDraftsState(state => state.loadStatus);

  if (loadStatus === 'loading') {
    return <RowsSkeleton rowCount={3} />;
  }
  if (loadStatus === 'failed') {
    return null;
  }
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title={t('create.drafts.emptyTitle')}
      message={t('create.drafts.emptyMessage')}
      action={{ label: t('create.drafts.emptyAction'), onPress: openCreate }}
      style={styles.empty}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  banner: { marginBottom: spacing.md },
  empty: { marginTop: spacing.xxxl },
});
