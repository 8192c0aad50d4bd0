import { useRef } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetControlProps } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Runs after the menu has left the screen, so it may open any other modal. */
  onPress: () => void;
}

interface ActionMenuProps extends SheetControlProps {
  title: string;
  /** `false` entries are skipped, which allows `isOwner && { ... }`. */
  actions: readonly (MenuAction | false)[];
}

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  const chosenAction = useRef<MenuAction | null>(null);

  function runChosenAction() {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onHidden={runChosenAction}>
      {actions
        .filter(action => action !== false)
        .map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            description={action.description}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              chosenAction.current = action;
              sheetProps.onClose();
            }}
          />
        ))}
    </Sheet>
  );
}
