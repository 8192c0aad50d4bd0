import { useTranslation } from 'react-i18next';

import type { QueueItem } from '../../../../api/layerQueueApi';
import { IconButton } from '../../../../components/common/IconButton';
import type { QueueSelection } from '../../hooks/useQueueSelection';
import { QueueRow } from './QueueRow';
import { getQueueItemTitle } from './queueText';
import { approvalOptions, type ApprovalState } from './ApprovalButtons';

interface PendingRowProps {
  item: QueueItem;
  selection: QueueSelection;
  onPreview: () => void;
  onDecide: (state: ApprovalState) => void;
}

export function PendingRow({
  item,
  selection,
  onPreview,
  onDecide,
}: PendingRowProps) {
  const { t } = useTranslation();
  const toggleItem = () => selection.toggleItem(item.postId);
  if (selection.isActive) {
    return (
      <QueueRow
        item={item}
        isSelected={selection.selectedIds.includes(item.postId)}
        onPress={toggleItem}
      />
    );
  }

  return (
    <QueueRow
      item={item}
      onPress={onPreview}
      onLongPress={toggleItem}
      trailing={approvalOptions.map(({ state, icon }) => (
        <IconButton
          key={state}
          variant="soft"
          icon={icon}
          color={state === 'approved' ? 'verifiedText' : 'dangerText'}
          label={t(`layers.queue.${state}.label`, {
            title: getQueueItemTitle(item),
          })}
          onPress={() => onDecide(state)}
        />
      ))}
    />
  );
}
