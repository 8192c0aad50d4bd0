import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { ChatMessage } from '../../api/chatApi';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { announceMessage } from '../../hooks/useAnnouncement';
import { useIsScreenActive } from '../../navigation/useIsScreenActive';

/** With `MAX_SPOKEN_LENGTH`, it lets a screen reader finish one announcement before the next. */
const MIN_INTERVAL_MS = 10_000;
const MAX_SPOKEN_LENGTH = 120;

function truncateText(text: string): string {
  const graphemes = [...splitGraphemes(text)];
  return graphemes.length > MAX_SPOKEN_LENGTH
    ? `${graphemes.slice(0, MAX_SPOKEN_LENGTH).join('')}…`
    : text;
}

/**
 * Has the screen reader speak the messages that others send after it mounts. Several within one
 * interval are spoken as their count and the latest.
 */
export function MessageAnnouncer({ messages }: { messages: ChatMessage[] }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const isActive = useIsScreenActive();
  const lastSequence = messages.at(-1)?.sequence ?? 0;
  const handledSequence = useRef(lastSequence);
  const nextAnnouncementTimeMs = useRef(0);

  const announceNewMessages = useEffectEvent(() => {
    const newMessages = messages.filter(
      ({ sequence, sender }) =>
        sequence > handledSequence.current && sender.id !== currentUser.id,
    );
    handledSequence.current = Math.max(handledSequence.current, lastSequence);
    const latestMessage = newMessages.at(-1);
    if (latestMessage && isActive) {
      nextAnnouncementTimeMs.current = Date.now() + MIN_INTERVAL_MS;
      announceMessage(
        t('chat.announcement', {
          count: newMessages.length,
          handle: latestMessage.sender.handle,
          text: truncateText(latestMessage.text),
        }),
      );
    }
  });

  useEffect(() => {
    const delayMs = Math.max(0, nextAnnouncementTimeMs.current - Date.now());
    const timer = setTimeout(() => announceNewMessages(), delayMs);
    return () => clearTimeout(timer);
  }, [lastSequence]);

  return null;
}
