import { useMessageSelection } from '../useMessageSelection';
import { useReplayMessages } from '../useReplayMessages';
import { MessageMenu } from './MessageMenu';
import { OverlayMessages } from './OverlayMessages';

interface ReplayChatOverlayProps {
  streamId: string;
  /** The time at which the frame on screen was recorded. */
  untilTimeMs: number;
  isHost: boolean;
}

/** An ended stream's chat, in time with its video. */
export function ReplayChatOverlay({
  streamId,
  untilTimeMs,
  isHost,
}: ReplayChatOverlayProps) {
  const messages = useReplayMessages(streamId, untilTimeMs);
  const { selectItem, menuProps } = useMessageSelection();
  const room = { roomType: 'stream', roomId: streamId } as const;
  return (
    <>
      <OverlayMessages items={messages} onSelect={selectItem} />
      <MessageMenu chat={{ room, isModerator: isHost }} {...menuProps} />
    </>
  );
}
