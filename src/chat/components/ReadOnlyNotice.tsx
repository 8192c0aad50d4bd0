import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ChatRoom, ChatStatus } from '../../api/chatApi';
import { Banner } from '../../components/common/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ReadOnlyNoticeProps {
  room: ChatRoom;
  access: Exclude<ChatStatus['access'], 'writable'>;
}

export function ReadOnlyNotice({ room, access }: ReadOnlyNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('chat.readOnly.title');
  const message = t(`chat.readOnly.${access}`);
  // A ban replaces the field while the user may be typing in it.
  useAnnouncement(`${title}. ${message}`);
  const openEventAction = {
    label: t('chat.readOnly.viewEvent'),
    onPress: () =>
      navigation.navigate('Event', { eventId: room.roomId }, { pop: true }),
  };
  return (
    <Banner
      icon="lock-closed-outline"
      title={title}
      message={message}
      action={access === 'not_joined' ? openEventAction : undefined}
    />
  );
}
