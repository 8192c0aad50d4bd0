import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { FieldError } from '../../components/common/FieldError';
import { Icon, type IconName } from '../../components/common/Icon';
import { LIMITS } from '../../config/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { formatDuration } from '../../utils/formatTime';
import { useChatDraftField } from '../chatDraftStore';
import { formatSlowModeInterval } from '../formatSlowModeInterval';
import type { Chat } from '../useChatRoom';

const COUNTER_START_LENGTH = 0.9 * LIMITS.maxChatMessageLength;

interface ComposerNoticeProps {
  chat: Chat;
  length: number;
  waitSec: number;
}

/** The one line above the field: the most pressing reason why a message cannot be sent. */
export function ComposerNotice({ chat, length, waitSec }: ComposerNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refusal = useChatDraftField(chat.draftKey, 'refusal');
  const maxLength = LIMITS.maxChatMessageLength;
  const slowModeSec = chat.status?.slowModeSec ?? 0;
  useAnnouncement(isOnline ? null : t('chat.notice.offline'));

  if (length > maxLength) {
    return (
      <FieldError
        message={t('common.tooLong', { count: length - maxLength })}
      />
    );
  }
  if (refusal !== null) {
    return <FieldError message={getErrorMessage(refusal)} />;
  }
  if (!isOnline) {
    return (
      <Notice icon="cloud-offline-outline" text={t('chat.notice.offline')} />
    );
  }
  if (!chat.isJoined) {
    const key = chat.status ? 'reconnecting' : 'connecting';
    return <Notice icon="sync-outline" text={t(`chat.notice.${key}`)} />;
  }
  if (waitSec > 0) {
    const key = chat.sendIntervalSec > 0 ? 'slowModeWait' : 'rateLimitWait';
    const time = formatDuration(waitSec);
    return (
      <Notice icon="timer-outline" text={t(`chat.notice.${key}`, { time })} />
    );
  }
  if (length >= COUNTER_START_LENGTH) {
    return (
      <Notice
        icon="text-outline"
        text={t('common.characterCount', { length, maxLength })}
      />
    );
  }
  if (slowModeSec > 0) {
    const key = chat.isModerator ? 'slowModeForOthers' : 'slowMode';
    const interval = formatSlowModeInterval(slowModeSec);
    return (
      <Notice
        icon="timer-outline"
        text={t(`chat.notice.${key}`, { interval })}
      />
    );
  }
  return null;
}

/** Its text scale is capped, since it shares the space above the keyboard with the messages. */
function Notice({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={16} color="textMuted" />
      <AppText
        variant="metadata"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
