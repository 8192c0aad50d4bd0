import type { EventDetails } from '../../../../api/eventsApi';
import type { UserSummary } from '../../../../api/types';
import { ActionMenu } from '../../../../components/common/ActionMenu';
import type { SheetControlProps } from '../../../../components/common/Sheet';
import { useModerationActions } from '../../../../components/event/useModerationActions';

export interface ModerationTarget {
  user: UserSummary;
  postId?: string;
}

interface ModerationMenuProps extends SheetControlProps {
  event: EventDetails;
  target: ModerationTarget;
}

export function ModerationMenu({
  event,
  target,
  ...sheetProps
}: ModerationMenuProps) {
  const buildAction = useModerationActions(event.id);
  const { user, postId } = target;
  const isAttendee = user.id !== event.organizer?.id;
  return (
    <ActionMenu
      {...sheetProps}
      title={`@${user.handle}`}
      actions={[
        postId !== undefined && buildAction('removePost', user, postId),
        postId === undefined && buildAction('remove', user),
        isAttendee && buildAction('ban', user),
        isAttendee && buildAction('banAndDelete', user),
      ]}
    />
  );
}
