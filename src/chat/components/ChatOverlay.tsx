import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import type { Chat } from '../useChatRoom';
import { useMessageSelection } from '../useMessageSelection';
import { ChatComposer } from './ChatComposer';
import { MessageAnnouncer } from './MessageAnnouncer';
import { MessageMenu } from './MessageMenu';
import { OverlayMessages } from './OverlayMessages';

interface ChatOverlayProps {
  chat: Chat;
  /** A button beside the empty field. */
  trailing?: ReactNode;
}

/** A stream's chat on its video. Render it in the dark colour scheme, on a scrim. */
export function ChatOverlay({ chat, trailing }: ChatOverlayProps) {
  const { selectItem, menuProps } = useMessageSelection();
  const timeline = chat.query.data;
  return (
    <View pointerEvents="box-none" style={styles.overlay}>
      <OverlayMessages items={chat.items} onSelect={selectItem} />
      <ChatComposer chat={chat} variant="overlay" trailing={trailing} />
      {/* The moderator is the host, whose microphone would broadcast the speech. */}
      {timeline && !chat.isModerator && (
        <MessageAnnouncer messages={timeline.messages} />
      )}
      <MessageMenu chat={chat} {...menuProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { gap: spacing.md },
});
