import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { createDraft } from '../../../drafts/draft';
import { useDraftServices, useDraftsState } from '../../../drafts/useDrafts';
import type { RootParamList } from '../../../navigation/routes';

/** Opens the route's draft, or starts one. Returns its id once it is in the store. */
export function useOpenDraft(params: RootParamList['Create']): string | null {
  const { store } = useDraftServices();
  const [newId] = useState(() => createUuid());
  const {
    draftId: id = newId,
    kind = 'photo',
    layerId,
    eventId,
  } = params ?? {};
  const isLoading = useDraftsState(state => state.loadStatus === 'loading');
  const isInStore = useDraftsState(state => id in state.draftsById);

  useEffect(() => {
    if (!isLoading && !isInStore) {
      store.addDraft(
        createDraft({
          id,
          kind,
          visibility: store.state.getState().lastVisibility,
          layer: layerId ? { id: layerId, name: null } : null,
          event: eventId ? { id: eventId, name: null } : null,
        }),
      );
    }
  }, [eventId, id, isInStore, isLoading, kind, layerId, store]);

  useEffect(() => {
    store.state.setState({ openDraftId: id });
    return () => store.state.setState({ openDraftId: null });
  }, [id, store]);

  return isInStore ? id : null;
}
