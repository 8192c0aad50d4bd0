import { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { spacing } from '../../styles/tokens';
import { isUnsent, type ChatItem } from '../useChatRoom';
import { useFollowEnd } from '../useFollowEnd';
import { MessageTouchable } from './MessageTouchable';
import { UnsentState } from './UnsentState';

const MAX_ITEM_COUNT = 30;
const MAX_HEIGHT_FRACTION = 0.26;
const AVATAR_SIZE = 28;

interface OverlayMessagesProps {
  /** Oldest first. */
  items: ChatItem[];
  onSelect: (item: ChatItem) => void;
}

/** The latest messages, as light text on a video. It follows new ones unless the user scrolls up. */
export function OverlayMessages({ items, onSelect }: OverlayMessagesProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { scrollProps } = useFollowEnd(() =>
    scrollRef.current?.scrollToEnd({ animated: false }),
  );
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={100}
      {...scrollProps}
      style={[styles.list, { maxHeight }]}
    >
      {items.slice(-MAX_ITEM_COUNT).map(item => (
        <MessageTouchable
          key={item.id}
          item={item}
          onSelect={onSelect}
          style={styles.row}
        >
          <Avatar user={item.sender} size={AVATAR_SIZE} style={styles.avatar} />
          <View style={styles.content}>
            <AppText variant="tag" color="onFillMuted">
              {item.sender.handle}
            </AppText>
            <AppText color="onFill" numberOfLines={4}>
              {item.text}
            </AppText>
            {isUnsent(item) && <UnsentState state={item.state} />}
          </View>
        </MessageTouchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '88%',
    paddingVertical: spacing.xs,
  },
  avatar: { marginTop: spacing.xs },
  content: { flexShrink: 1 },
});
