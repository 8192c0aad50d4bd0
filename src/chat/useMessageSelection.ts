import { useCallback, useState } from 'react';

import type { ChatItem } from './useChatRoom';

/** The state of a `MessageMenu`. The item stays set while the menu slides away. */
export function useMessageSelection() {
  const [item, setItem] = useState<ChatItem | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const selectItem = useCallback((selectedItem: ChatItem) => {
    setItem(selectedItem);
    setIsVisible(true);
  }, []);
  return {
    selectItem,
    menuProps: { item, isVisible, onClose: () => setIsVisible(false) },
  };
}
