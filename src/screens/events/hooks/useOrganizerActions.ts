import { useTranslation } from 'react-i18next';

import {
  sendOrganizerAction,
  type OrganizerAction,
} from '../../../api/eventModerationApi';
import { useEventMutation, type EventDetails } from '../../../api/eventsApi';
import type { MenuAction } from '../../../components/common/ActionMenu';
import type { IconName } from '../../../components/common/Icon';
import { runConfirmedRequest } from '../../../components/common/runConfirmedRequest';

const actionIcons: Record<OrganizerAction, IconName> = {
  resetInvite: 'link-outline',
  cancel: 'close-circle-outline',
  end: 'stop-circle-outline',
};

/** The irreversible actions that the viewer can take on the event now. Each asks first. */
export function useOrganizerActions(event: EventDetails): MenuAction[] {
  const { t } = useTranslation();
  const { mutateAsync } = useEventMutation((action: OrganizerAction) =>
    sendOrganizerAction(event.id, action),
  );

  function runAction(action: OrganizerAction) {
    const text = t(`events.organizerActions.${action}`, {
      returnObjects: true,
    });
    return runConfirmedRequest({
      title: text.title,
      message: text.message,
      confirmLabel: text.label,
      cancelLabel: text.dismiss,
      isDestructive: true,
      sendRequest: () => mutateAsync(action),
      successMessage: text.done,
    });
  }

  const actions = [
    event.inviteToken !== null && 'resetInvite',
    event.isOrganizer && event.state === 'upcoming' && 'cancel',
    event.isOrganizer && event.state === 'ongoing' && 'end',
  ] as const;
  return actions
    .filter(action => action !== false)
    .map(action => ({
      label: t(`events.organizerActions.${action}.label`),
      icon: actionIcons[action],
      isDestructive: action !== 'resetInvite',
      onPress: () => void runAction(action),
    }));
}
