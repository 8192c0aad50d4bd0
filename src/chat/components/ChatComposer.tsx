import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { LIMITS } from '../../config/limits';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../styles/theme';
import { countGraphemes } from '../../utils/text';
import { updateChatDraft, useChatDraftField } from '../chatDraftStore';
import type { Chat } from '../useChatRoom';
import { useCountdown } from '../useCountdown';
import { COMPOSER_HEIGHT, ComposerField } from './ComposerField';
import { ComposerNotice } from './ComposerNotice';
import { ReadOnlyNotice } from './ReadOnlyNotice';

interface ChatComposerProps {
  chat: Chat;
  /** `overlay` lies on a video: render it in the dark colour scheme. */
  variant?: 'bar' | 'overlay';
  /** Takes the place of the send button while the field is empty, such as a share button. */
  trailing?: ReactNode;
}

export function ChatComposer({
  chat,
  variant = 'bar',
  trailing,
}: ChatComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draftKey, status } = chat;
  const isOnline = useIsOnline();
  const text = useChatDraftField(draftKey, 'text');
  const waitSec = useCountdown(useChatDraftField(draftKey, 'nextSendTimeMs'));
  const trimmedText = text.trim();
  const length = countGraphemes(trimmedText);
  const access = status?.access ?? 'writable';
  const isSendable =
    access === 'writable' &&
    isOnline &&
    chat.isJoined &&
    waitSec === 0 &&
    length > 0 &&
    length <= LIMITS.maxChatMessageLength;

  function sendText() {
    if (isSendable) {
      chat.sendMessage(trimmedText);
    }
  }

  return (
    <View style={styles.composer}>
      {access === 'writable' ? (
        <ComposerNotice chat={chat} length={length} waitSec={waitSec} />
      ) : (
        <ReadOnlyNotice room={chat.room} access={access} />
      )}
      {/* Text that was typed before the chat became read-only stays in view. */}
      {(access === 'writable' || text !== '') && (
        <View style={styles.row}>
          <ComposerField
            value={text}
            isOverlay={variant === 'overlay'}
            onChangeText={newText =>
              updateChatDraft(draftKey, () => ({
                text: newText,
                refusal: null,
              }))
            }
            onSubmit={sendText}
          />
          {trailing && text === '' ? (
            trailing
          ) : (
            <IconButton
              icon="arrow-up"
              label={t('chat.composer.send')}
              variant="filled"
              size={COMPOSER_HEIGHT}
              isDisabled={!isSendable}
              onPress={sendText}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  composer: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
}));
