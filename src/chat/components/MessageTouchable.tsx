import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '../../components/common/Touchable';
import { isUnsent, type ChatItem } from '../useChatRoom';

interface MessageTouchableProps {
  item: ChatItem;
  onSelect: (item: ChatItem) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens a message's menu. A tap does what a long press does, so a screen reader reaches it too. */
export function MessageTouchable({
  item,
  onSelect,
  style,
  children,
}: MessageTouchableProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('chat.message.label', {
        handle: item.sender.handle,
        text: item.text,
      })}
      accessibilityHint={t('chat.message.hint')}
      disabled={isUnsent(item) && item.state === 'sending'}
      hitSlop={2}
      onPress={() => onSelect(item)}
      onLongPress={() => onSelect(item)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
