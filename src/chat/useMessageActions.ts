import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ChatMessage, ChatRoom } from '../api/chatApi';
import { useCurrentUser } from '../auth/useCurrentUser';
import type { MenuAction } from '../components/common/ActionMenu';
import { useModerationActions } from '../components/event/useModerationActions';
import { useBlockActions } from '../components/people/useBlockActions';
import { useIsBroadcasting } from '../navigation/useIsBroadcasting';
import { useMessageDeletion } from './useMessageDeletion';

/** Returns the function that lists what the user may do with a stored message. */
export function useMessageActions(room: ChatRoom, isModerator: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBroadcasting = useIsBroadcasting();
  const currentUser = useCurrentUser();
  const { buildDeleteAction, buildDeleteAllAction } = useMessageDeletion(room);
  const { buildBlockAction } = useBlockActions();
  const buildOrganizerAction = useModerationActions(room.roomId);

  function listModeratorActions(message: ChatMessage): MenuAction[] {
    const { sender } = message;
    // A stream has no attendees to ban: its host blocks instead.
    const senderActions =
      room.roomType === 'event'
        ? [
            buildOrganizerAction('ban', sender),
            buildOrganizerAction('banAndDelete', sender),
          ]
        : [buildBlockAction(sender)];
    return [
      buildDeleteAction(message),
      buildDeleteAllAction(sender),
      ...senderActions,
    ];
  }

  return (message: ChatMessage, onReport: () => void): MenuAction[] => {
    const { sender } = message;
    if (sender.id === currentUser.id) {
      return [buildDeleteAction(message)];
    }
    const profileAction: MenuAction = {
      label: t('chat.menu.viewProfile'),
      icon: 'person-outline',
      onPress: () =>
        navigation.navigate('UserProfile', { handle: sender.handle }),
    };
    return [
      ...(isBroadcasting ? [] : [profileAction]),
      { label: t('chat.menu.report'), icon: 'flag-outline', onPress: onReport },
      ...(isModerator
        ? listModeratorActions(message)
        : [buildBlockAction(sender)]),
    ];
  };
}
