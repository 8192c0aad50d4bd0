import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDeleteSenderMessages } from '../../api/chatApi';
import { patchCachedEntity } from '../../api/entityCache';
import {
  banAttendee,
  removeAttendee,
  removeEventPost,
  unbanAttendee,
} from '../../api/eventModerationApi';
import { eventKeys } from '../../api/eventsApi';
import type { Post, UserSummary } from '../../api/types';
import type { MenuAction } from '../common/ActionMenu';
import { runConfirmedRequest } from '../common/runConfirmedRequest';

const actions = {
  removePost: { icon: 'trash-outline', sendRequest: removeEventPost },
  remove: { icon: 'person-remove-outline', sendRequest: removeAttendee },
  ban: { icon: 'ban-outline', sendRequest: banAttendee },
  banAndDelete: {
    icon: 'chatbubbles-outline',
    sendRequest: banAttendee,
  },
  unban: { icon: 'person-add-outline', sendRequest: unbanAttendee },
} as const;

type ActionName = keyof typeof actions;
type Attendee = Pick<UserSummary, 'id' | 'handle'>;

interface ActionRequest {
  name: ActionName;
  targetId: string;
}

/** Returns a builder of the organizer's actions against an attendee, or against their post. Each asks first. */
export function useModerationActions(eventId: string) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const messageDeletion = useDeleteSenderMessages({
    roomType: 'event',
    roomId: eventId,
  });
  const { mutateAsync } = useMutation({
    mutationFn: async ({ name, targetId }: ActionRequest) => {
      await actions[name].sendRequest(eventId, targetId);
      if (name === 'banAndDelete') {
        await messageDeletion.mutateAsync(targetId);
      }
    },
    onSuccess: (_, { name, targetId }) => {
      if (name === 'removePost') {
        patchCachedEntity<Post>(queryClient, targetId, { eventId: null });
      }
    },
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: eventKeys.all }),
  });

  /** `targetId` is the post's id for `removePost`. */
  return function buildAction(
    name: ActionName,
    attendee: Attendee,
    targetId = attendee.id,
  ): MenuAction {
    const text = t(`events.moderation.actions.${name}`, {
      returnObjects: true,
      handle: attendee.handle,
    });
    const isDestructive = name !== 'unban';

    function runAction() {
      return runConfirmedRequest({
        title: text.title,
        message: text.message,
        confirmLabel: text.confirm,
        isDestructive,
        sendRequest: () => mutateAsync({ name, targetId }),
        successMessage: text.done,
      });
    }

    return {
      label: text.label,
      description: text.description,
      icon: actions[name].icon,
      isDestructive,
      onPress: () => void runAction(),
    };
  };
}
