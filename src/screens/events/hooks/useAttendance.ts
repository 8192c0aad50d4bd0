import { useTranslation } from 'react-i18next';

import {
  eventKeys,
  setAttendance,
  type EventDetails,
} from '../../../api/eventsApi';
import { useOptimisticToggle } from '../../../api/useOptimisticToggle';
import { confirmAction } from '../../../components/common/confirmAction';
import { useEnableEventNotifications } from '../../../notifications/useEnableEventNotifications';

/** Returns a function that joins the event, or leaves it after a confirmation. */
export function useAttendance(event: EventDetails): () => void {
  const { t } = useTranslation();
  const enableNotifications = useEnableEventNotifications();
  const isJoined = event.attendanceState === 'joined';
  const toggleAttendance = useOptimisticToggle({
    entity: event,
    isOn: isJoined,
    // The server refuses a banned user, unless the ban has just been lifted.
    getPatch: (isJoining): Partial<EventDetails> =>
      event.attendanceState === 'banned'
        ? {}
        : {
            attendanceState: isJoining ? 'joined' : 'left',
            attendeeCount: event.attendeeCount + (isJoining ? 1 : -1),
          },
    sendRequest: isJoining => setAttendance(event.id, isJoining),
    invalidates: [eventKeys.all],
    onSuccess: hasJoined => {
      if (hasJoined) {
        enableNotifications();
      }
    },
  });

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: t('events.detail.leaveTitle'),
      message: t(
        event.visibility === 'private'
          ? 'events.detail.leaveRestrictedMessage'
          : 'events.detail.leaveMessage',
      ),
      confirmLabel: t('events.detail.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      toggleAttendance();
    }
  }

  return isJoined ? () => void confirmLeaving() : toggleAttendance;
}
