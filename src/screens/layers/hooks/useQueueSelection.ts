import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueItem, useLayerQueue } from '../../../api/layerQueueApi';
import { showToast } from '../../../components/common/toast';
import { LIMITS } from '../../../config/limits';

const MAX_SELECTED_COUNT = LIMITS.maxBulkDecisionCount;

export type QueueSelection = ReturnType<typeof useQueueSelection>;

const getPostIds = (items: QueueItem[] = []) =>
  items.map(({ postId }) => postId);

/** The items that are chosen for one bulk decision. */
export function useQueueSelection(queue: ReturnType<typeof useLayerQueue>) {
  const { t } = useTranslation();
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  // An item that someone else has decided leaves the selection along with the queue.
  const selectedIds = getPostIds(queue.data).filter(id =>
    chosenIds?.includes(id),
  );

  function toggleItem(postId: string) {
    if (selectedIds.includes(postId)) {
      setChosenIds(selectedIds.filter(id => id !== postId));
    } else if (selectedIds.length < MAX_SELECTED_COUNT) {
      setChosenIds([...selectedIds, postId]);
    } else {
      showToast(
        t('layers.queue.selectionLimit', { count: MAX_SELECTED_COUNT }),
        { tone: 'info' },
      );
    }
  }

  /** Loads further pages first, so that it is not limited to what has been scrolled to. */
  async function selectAll() {
    let { data, hasNextPage } = queue;
    let isError = false;
    while (
      hasNextPage &&
      !isError &&
      (data?.length ?? 0) < MAX_SELECTED_COUNT
    ) {
      ({ data, hasNextPage, isError } = await queue.fetchNextPage());
    }
    const postIds = getPostIds(data).slice(0, MAX_SELECTED_COUNT);
    setChosenIds(previousIds => previousIds && postIds);
  }

  return {
    isActive: chosenIds !== null,
    selectedIds,
    toggleItem,
    selectAll,
    /** Starts a selection, or empties the current one. */
    selectNone: () => setChosenIds([]),
    endSelection: () => setChosenIds(null),
  };
}
