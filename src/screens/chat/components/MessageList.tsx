import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../auth/useCurrentUser';
import { MessageMenu } from '../../../chat/components/MessageMenu';
import { isUnsent, type Chat, type ChatItem } from '../../../chat/useChatRoom';
import { useFollowEnd } from '../../../chat/useFollowEnd';
import { useMessageSelection } from '../../../chat/useMessageSelection';
import { EmptyState } from '../../../components/common/EmptyState';
import { StatusPill } from '../../../components/common/StatusPill';
import { spacing } from '../../../styles/tokens';
import { isSameGroup, needsSeparator } from '../messageGroups';
import { MessageRow } from './MessageRow';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

interface MessageListProps {
  chat: Chat;
  organizerId: string | undefined;
}

export function MessageList({ chat, organizerId }: MessageListProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const { isFollowing, resumeFollowing, scrollProps } = useFollowEnd(() =>
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
  );
  const { selectItem, menuProps } = useMessageSelection();
  const { items } = chat;
  const lastItem = items.at(-1);
  const lastUnsentId = lastItem && isUnsent(lastItem) ? lastItem.id : null;

  const onSend = useEffectEvent(resumeFollowing);
  useEffect(() => {
    if (lastUnsentId !== null) {
      onSend();
    }
  }, [lastUnsentId]);

  return (
    <>
      {items.length === 0 && !chat.query.data?.olderCursor ? (
        <EmptyChat isWritable={chat.status?.access === 'writable'} />
      ) : (
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={item => item.id}
          getItemType={item =>
            item.sender.id === currentUser.id ? 'own' : 'received'
          }
          renderItem={({ item, index }) => (
            <MessageRow
              item={item}
              isOwn={item.sender.id === currentUser.id}
              isOrganizer={item.sender.id === organizerId}
              hasSeparator={needsSeparator(items[index - 1], item)}
              isFirstInGroup={!isSameGroup(items[index - 1], item)}
              isLastInGroup={!isSameGroup(item, items[index + 1])}
              onSelect={selectItem}
            />
          )}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onStartReached={chat.loadOlderMessages}
          onStartReachedThreshold={0.5}
          {...scrollProps}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
      <OlderPageStatus chat={chat} />
      {!isFollowing && (
        <StatusPill
          icon="arrow-down"
          label={t('chat.jumpToLatest')}
          onPress={resumeFollowing}
          style={styles.bottomPill}
        />
      )}
      <MessageMenu chat={chat} {...menuProps} />
    </>
  );
}

function EmptyChat({ isWritable }: { isWritable: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      <EmptyState
        icon="chatbubbles-outline"
        tone="event"
        title={t('chat.empty.title')}
        message={t(isWritable ? 'chat.empty.writable' : 'chat.empty.readOnly')}
      />
    </View>
  );
}

/** Floats, so that it does not move the messages that the user is reading. */
function OlderPageStatus({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  if (chat.olderPageStatus === 'pending') {
    return (
      <StatusPill
        isLoading
        label={t('common.loading')}
        style={styles.topPill}
      />
    );
  }
  return (
    chat.olderPageStatus === 'error' && (
      <StatusPill
        icon="refresh"
        label={t('chat.olderFailed')}
        onPress={chat.loadOlderMessages}
        style={styles.topPill}
      />
    )
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  empty: { flex: 1, overflow: 'hidden' },
  topPill: { position: 'absolute', top: spacing.sm },
  bottomPill: { position: 'absolute', bottom: spacing.md },
});
