import { useState } from 'react';

import type { BoundaryDraft } from '../boundary';

export type BoundaryHistory = ReturnType<typeof useBoundaryHistory>;

/** A boundary draft with an undo stack. */
export function useBoundaryHistory(initialDraft: BoundaryDraft) {
  const [{ draft, undoStack }, setHistory] = useState({
    draft: initialDraft,
    undoStack: [] as BoundaryDraft[],
  });

  return {
    draft,
    isChanged: undoStack.length > 0,
    changeDraft: (nextDraft: BoundaryDraft) =>
      setHistory(history => ({
        draft: nextDraft,
        undoStack: [...history.undoStack, history.draft],
      })),
    /** A selection is no change, so it adds no undo step. */
    selectVertex: (selectedIndex: number) =>
      setHistory(history => ({
        ...history,
        draft: { ...history.draft, selectedIndex },
      })),
    undoChange: () =>
      setHistory(history => ({
        draft: history.undoStack.at(-1) ?? history.draft,
        undoStack: history.undoStack.slice(0, -1),
      })),
  };
}
