import type { Notification, NotificationType } from '../api/notificationsApi';
import type { IconName } from '../components/common/Icon';
import {
  formatSchedule,
  type DeviceClock,
} from '../components/event/eventTime';
import { i18n } from '../i18n';
import type { Tone } from '../styles/tones';
import { getServerTimeMs } from '../utils/serverClock';

interface NotificationKind {
  icon: IconName;
  tone: Tone;
  /** The link path of the target, or null when the recipient may not see it. */
  getPath: (notification: Notification) => string | null;
}

const getActorPath = ({ actor }: Notification) => actor && `u/${actor.handle}`;
const getLayerPath = ({ layer }: Notification) => layer && `l/${layer.id}`;
const getEventPath = ({ event }: Notification) => event && `e/${event.id}`;
const getPostPath = ({ post }: Notification) =>
  post && `${post.isLive ? 'live' : 'p'}/${post.id}`;
const getQueuePath = ({ layer }: Notification) =>
  layer && `l/${layer.id}/moderation`;

const KINDS: Record<NotificationType, NotificationKind> = {
  follow: { icon: 'person-add', tone: 'action', getPath: getActorPath },
  follow_request: {
    icon: 'person-add',
    tone: 'action',
    getPath: () => 'follow-requests',
  },
  follow_accepted: {
    icon: 'checkmark',
    tone: 'verified',
    getPath: getActorPath,
  },
  layer_invitation: { icon: 'layers', tone: 'action', getPath: getLayerPath },
  layer_submission: { icon: 'layers', tone: 'action', getPath: getQueuePath },
  layer_transferred: { icon: 'key', tone: 'action', getPath: getLayerPath },
  layer_removed: { icon: 'layers', tone: 'neutral', getPath: () => null },
  submission_cancelled: {
    icon: 'layers',
    tone: 'neutral',
    getPath: () => null,
  },
  submission_approved: {
    icon: 'layers',
    tone: 'verified',
    getPath: getLayerPath,
  },
  submission_rejected: {
    icon: 'layers',
    tone: 'neutral',
    getPath: getLayerPath,
  },
  submission_removed: {
    icon: 'layers',
    tone: 'neutral',
    getPath: getLayerPath,
  },
  event_changed: { icon: 'calendar', tone: 'event', getPath: getEventPath },
  event_cancelled: { icon: 'calendar', tone: 'danger', getPath: getEventPath },
  event_reminder: { icon: 'alarm', tone: 'event', getPath: getEventPath },
  attendee_removed: {
    icon: 'person-remove',
    tone: 'danger',
    getPath: getEventPath,
  },
  attendee_banned: { icon: 'ban', tone: 'danger', getPath: getEventPath },
  event_post_removed: {
    icon: 'calendar',
    tone: 'neutral',
    getPath: getPostPath,
  },
  post_picked: { icon: 'star', tone: 'pick', getPath: getPostPath },
  content_removed: { icon: 'shield', tone: 'danger', getPath: () => null },
  live_started: { icon: 'radio', tone: 'live', getPath: getPostPath },
};

interface NotificationDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  path: string | null;
}

function quoteName(name: string): string {
  return i18n.t('notifications.quotedName', { name });
}

/** A type has a second wording for a target that has since ended or been removed. */
function getTextKey({ type, post, removedEvent }: Notification) {
  if (removedEvent) {
    return 'event_removed';
  }
  return type === 'live_started' && !post?.isLive ? 'live_ended' : type;
}

/** The wording and target of a notification, for the inbox and for the system's display. */
export function describeNotification(
  notification: Notification,
  clock: DeviceClock,
): NotificationDescription {
  const { type, actor, event, layer, removedEvent } = notification;
  // A newer server can send a type that this version of the app does not know.
  if (!(type in KINDS)) {
    const body = i18n.t('notifications.unknown');
    const title = i18n.t('common.appName');
    return { icon: 'notifications', tone: 'neutral', title, body, path: null };
  }
  const { icon, tone, getPath } = KINDS[type];
  const values = {
    actor: actor ? `@${actor.handle}` : i18n.t('notifications.someone'),
    event: event ? quoteName(event.title) : i18n.t('notifications.anEvent'),
    layer: layer ? quoteName(layer.name) : i18n.t('notifications.aLayer'),
    start: removedEvent
      ? formatSchedule(
          { ...removedEvent, endAt: null },
          clock,
          getServerTimeMs(),
        )
      : '',
  };
  const key = getTextKey(notification);
  return {
    icon,
    tone,
    title: i18n.t(`notifications.types.${key}.title`, values),
    body: i18n.t(`notifications.types.${key}.body`, values),
    path: getPath(notification),
  };
}
