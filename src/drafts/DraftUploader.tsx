import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidatePostLists, postKeys } from '../api/postsApi';
import type { Post } from '../api/types';
import { showToast } from '../components/common/toast';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { buildAppLink } from '../navigation/deepLinks';
import { openLink } from '../navigation/pendingLink';
import { useDraftServices } from './useDrafts';

/** Loads the account's drafts and runs their upload queue for as long as the session lasts. */
export function DraftUploader() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { store, queue } = useDraftServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const handlePosted = useEffectEvent((post: Post) => {
    queryClient.setQueryData(postKeys.detail(post.id), post);
    invalidatePostLists(queryClient);
    // Create opens the post itself.
    if (store.state.getState().openDraftId !== post.id) {
      showToast(t('create.drafts.posted'), {
        action: {
          label: t('create.drafts.view'),
          // A link does not interrupt a broadcast.
          onPress: () => openLink(buildAppLink(`p/${post.id}`)),
        },
      });
    }
  });

  useEffect(() => {
    void store.loadDrafts();
    return queue.start(post => handlePosted(post));
  }, [queue, store]);

  useEffect(() => queue.setIsOnline(isOnline), [isOnline, queue]);

  useEffect(() => {
    if (isForeground) {
      queue.retryNow();
    }
  }, [isForeground, queue]);

  return null;
}
