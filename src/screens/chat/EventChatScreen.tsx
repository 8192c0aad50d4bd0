import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/ApiError';
import { useEvent } from '../../api/eventsApi';
import { ChatComposer } from '../../chat/components/ChatComposer';
import { MessageAnnouncer } from '../../chat/components/MessageAnnouncer';
import { useChatRoom } from '../../chat/useChatRoom';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryState } from '../../components/common/QueryState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { ChatSkeleton } from './components/ChatSkeleton';
import { MessageList } from './components/MessageList';

export function EventChatScreen({
  navigation,
  route: {
    params: { eventId },
  },
}: RootScreenProps<'EventChat'>) {
  const { t } = useTranslation();
  const chat = useChatRoom('event', eventId);
  const { data: event } = useEvent(eventId);

  if (
    chat.status?.access === 'unavailable' ||
    isNotFoundError(chat.query.error)
  ) {
    return (
      <Screen header={<Header title={t('chat.title')} />}>
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title={t('chat.unavailable')}
          message={t('errors.not_found')}
        />
      </Screen>
    );
  }

  const attendeesButton = (
    <IconButton
      icon="people-outline"
      label={t('chat.attendees')}
      onPress={() => navigation.navigate('EventAttendees', { eventId })}
    />
  );
  return (
    <Screen
      avoidsKeyboard
      header={
        <Header
          title={event?.title ?? t('chat.title')}
          trailing={attendeesButton}
        />
      }
      footer={<ChatComposer chat={chat} />}
    >
      <QueryState query={chat.query} skeleton={<ChatSkeleton />}>
        {({ messages }) => (
          <>
            <MessageList
              chat={chat}
              organizerId={chat.status?.moderatorId ?? event?.organizer?.id}
            />
            <MessageAnnouncer messages={messages} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
