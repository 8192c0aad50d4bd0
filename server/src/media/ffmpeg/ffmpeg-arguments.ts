/** Admits 4096 x 2160. */
const MAX_FRAME_PIXEL_COUNT = 9_000_000;

/** Reads an untrusted file. Without the whitelists, FFmpeg follows a playlist that is named `.mp4`. */
export function buildInputArguments(filePath: string): string[] {
  return [
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', 'mov'],
    ...['-codec_whitelist', 'h264,hevc,aac'],
    ...['-max_pixels', String(MAX_FRAME_PIXEL_COUNT)],
    ...['-i', filePath],
  ];
}

/** Writes an MP4 that has no location or device metadata and can play while it downloads. */
export function buildMp4OutputArguments(filePath: string): string[] {
  return [
    ...['-map_metadata', '-1'],
    ...['-map_chapters', '-1'],
    ...['-fflags', '+bitexact'],
    ...['-movflags', '+faststart'],
    ...['-f', 'mp4', filePath],
  ];
}

/** Selects by type, because the audio is often stream 0. */
export const VIDEO_AND_AUDIO_STREAMS = ['-map', '0:v:0', '-map', '0:a:0?'];
