import { SECOND_MS } from '../../common/clock.js';
import { SEGMENT_DURATION_MS } from '../stream-timing.js';

export const PLAYLIST_CONTENT_TYPE = 'application/vnd.apple.mpegurl';

/** The default of three target durations leaves a viewer who joins just before a segment 9 s behind. */
const START_OFFSET_SEC = -5;

interface PlaylistSegment {
  uri: string;
  durationMs: number;
}

/** Builds an HLS EVENT playlist (RFC 8216). The segments share one timeline. */
export function buildPlaylist(
  segments: PlaylistSegment[],
  { isComplete }: { isComplete: boolean },
): string {
  const maxDurationMs = Math.max(
    SEGMENT_DURATION_MS,
    ...segments.map(segment => segment.durationMs),
  );
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    '#EXT-X-PLAYLIST-TYPE:EVENT',
    '#EXT-X-INDEPENDENT-SEGMENTS',
    `#EXT-X-TARGETDURATION:${Math.round(maxDurationMs / SECOND_MS)}`,
    '#EXT-X-MEDIA-SEQUENCE:0',
    ...(isComplete
      ? []
      : [`#EXT-X-START:TIME-OFFSET=${START_OFFSET_SEC},PRECISE=YES`]),
    ...segments.flatMap(({ uri, durationMs }) => [
      `#EXTINF:${(durationMs / SECOND_MS).toFixed(3)},`,
      uri,
    ]),
    ...(isComplete ? ['#EXT-X-ENDLIST'] : []),
  ];
  return `${lines.join('\n')}\n`;
}
