import { useEffect, useId } from 'react';
import { create } from 'zustand';

interface ModalStack {
  /** The modals that ask to be visible, oldest first. */
  requestedIds: string[];
  /** The modal on screen, until its exit animation has ended. */
  presentedId: string | null;
}

export const useModalStack = create<ModalStack>(() => ({
  requestedIds: [],
  presentedId: null,
}));

function releaseModal(id: string): void {
  useModalStack.setState(state =>
    state.presentedId === id ? { presentedId: null } : state,
  );
}

/**
 * iOS drops a modal that opens while another is visible or dismissing. So only the newest request
 * is shown, after the previous modal has left; an older request returns when the newer one ends.
 */
export function useModalSlot(isRequested: boolean) {
  const id = useId();

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    useModalStack.setState(state => ({
      requestedIds: [...state.requestedIds, id],
    }));
    return () =>
      useModalStack.setState(state => ({
        requestedIds: state.requestedIds.filter(
          requestedId => requestedId !== id,
        ),
      }));
  }, [id, isRequested]);

  useEffect(() => () => releaseModal(id), [id]);

  const isGranted = useModalStack(
    ({ requestedIds, presentedId }) =>
      requestedIds.at(-1) === id && (presentedId ?? id) === id,
  );

  return {
    isGranted,
    occupySlot: () => useModalStack.setState({ presentedId: id }),
    releaseSlot: () => releaseModal(id),
  };
}
