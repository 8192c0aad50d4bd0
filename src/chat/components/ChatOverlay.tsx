import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import type { Chat } from '../useChatRoom';
import { useMessageSelection } from '../useMessageSelection';
import { ChatComposer } from './ChatComposer';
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
  return (
    <View pointerEvents="box-none" style={styles.overlay}>
      <OverlayMessages items={chat.items} onSelect={selectItem} />
      <ChatComposer chat={chat} variant="overlay" trailing={trailing} />
      <MessageMenu chat={chat} {...menuProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { gap: spacing.md },
});
