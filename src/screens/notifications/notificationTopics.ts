import type { NotificationType } from '../../api/notificationsApi';
import type { IconName } from '../../components/common/Icon';
import type { notifications } from '../../i18n/en/notifications';

type SettingsText = typeof notifications.settings;

/** The notification types that one switch controls. */
interface Topic {
  name: keyof SettingsText['topics'];
  icon: IconName;
  types: NotificationType[];
}

export const TOPIC_SECTIONS: {
  name: keyof SettingsText['sections'];
  topics: Topic[];
}[] = [
  {
    name: 'people',
    topics: [
      { name: 'followers', icon: 'person-add-outline', types: ['follow'] },
      {
        name: 'followRequests',
        icon: 'people-outline',
        types: ['follow_request', 'follow_accepted'],
      },
      { name: 'live', icon: 'radio-outline', types: ['live_started'] },
    ],
  },
  {
    name: 'events',
    topics: [
      {
        name: 'eventReminders',
        icon: 'alarm-outline',
        types: ['event_reminder'],
      },
      {
        name: 'eventChanges',
        icon: 'calendar-outline',
        types: ['event_changed', 'event_cancelled'],
      },
      {
        name: 'eventModeration',
        icon: 'person-remove-outline',
        types: ['attendee_removed', 'attendee_banned', 'event_post_removed'],
      },
    ],
  },
  {
    name: 'layers',
    topics: [
      {
        name: 'layerRoles',
        icon: 'mail-open-outline',
        types: ['layer_invitation', 'layer_transferred'],
      },
      {
        name: 'layerQueue',
        icon: 'file-tray-outline',
        types: ['layer_submission'],
      },
      {
        name: 'layerDecisions',
        icon: 'layers-outline',
        types: [
          'submission_approved',
          'submission_rejected',
          'submission_removed',
        ],
      },
      {
        name: 'layerRemovals',
        icon: 'close-circle-outline',
        types: ['layer_removed', 'submission_cancelled'],
      },
    ],
  },
  {
    name: 'posts',
    topics: [
      { name: 'picks', icon: 'star-outline', types: ['post_picked'] },
      { name: 'removals', icon: 'shield-outline', types: ['content_removed'] },
    ],
  },
];
