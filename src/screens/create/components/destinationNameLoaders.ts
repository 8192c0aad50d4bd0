import { useEffect } from 'react';

import { useEvent } from '../../../api/eventsApi';
import { useLayer } from '../../../api/layersApi';
import type { DestinationType } from '../../../drafts/draft';
import { useDraftServices } from '../../../drafts/useDrafts';

/** A destination that came from the route has no name yet. Once stored, the name also shows offline. */
interface NameLoaderProps {
  draftId: string;
  id: string;
}

function useStoredName(
  { draftId, id }: NameLoaderProps,
  type: DestinationType,
  name: string | undefined,
): void {
  const { store } = useDraftServices();
  useEffect(() => {
    if (name !== undefined) {
      void store.updateDraft(draftId, { [type]: { id, name } });
    }
  }, [draftId, id, name, store, type]);
}

export function EventNameLoader(props: NameLoaderProps) {
  useStoredName(props, 'event', useEvent(props.id).data?.title);
  return null;
}

export function LayerNameLoader(props: NameLoaderProps) {
  useStoredName(props, 'layer', useLayer(props.id).data?.name);
  return null;
}
