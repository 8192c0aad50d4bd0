import type { Schemas } from '../api/types';
import { i18n } from '../i18n';
import { buildAppLink } from '../navigation/deepLinks';
import type { PushService } from '../platform/types/push';
import { createTaskQueue } from '../utils/createTaskQueue';
import { getServerClockOffsetMs } from '../utils/serverClock';

export const REMINDER_LEAD_MINUTES = 30;
const REMINDER_ID_PREFIX = 'reminder:';

type RemindedEvent = Pick<
  Schemas['Event'],
  'id' | 'title' | 'placeName' | 'startAt'
>;

/** Keeps the clean-up at sign-out from overtaking a sync that is still scheduling. */
const enqueue = createTaskQueue();

function buildReminder({ id, title, placeName, startAt }: RemindedEvent) {
  const leadMs = REMINDER_LEAD_MINUTES * 60_000;
  return {
    message: {
      id: `${REMINDER_ID_PREFIX}${id}`,
      title,
      body: i18n.t('notifications.reminder', {
        minutes: REMINDER_LEAD_MINUTES,
        placeName,
      }),
      url: buildAppLink(`e/${id}`),
    },
    // The system fires it by the device's clock.
    showAt: new Date(Date.parse(startAt) - leadMs - getServerClockOffsetMs()),
  };
}

/** Leaves the device with one reminder for each of `events` whose reminder time is still ahead. */
export function syncReminders(
  pushService: PushService,
  events: RemindedEvent[],
): Promise<void> {
  return enqueue(async () => {
    const scheduledIds = await pushService.listScheduledIds();
    const reminders = events
      .map(buildReminder)
      .filter(({ showAt }) => showAt.getTime() > Date.now());
    const expectedIds = new Set(reminders.map(({ message }) => message.id));
    for (const id of scheduledIds) {
      if (id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id)) {
        await pushService.cancelScheduled(id);
      }
    }
    for (const { message, showAt } of reminders) {
      await pushService.schedule(message, showAt);
    }
  });
}
