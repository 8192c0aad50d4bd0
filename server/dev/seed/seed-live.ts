import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { ChatSendingService } from '../../src/chat/chat-sending.service.js';
import { MINUTE_MS } from '../../src/common/clock.js';
import { SegmentsService } from '../../src/live/segments/segments.service.js';
import { SEGMENT_DURATION_MS } from '../../src/live/stream-timing.js';
import { StreamsService } from '../../src/live/streams.service.js';
import { Ffmpeg } from '../../src/media/ffmpeg/ffmpeg.js';
import { withTemporaryDirectory } from '../../src/media/temporary-directory.js';
import type { TestHandle } from '../test-logins.js';
import { KITE_EVENT_ID } from './events/seeded-events.js';
import { getPhotoPath } from './posts/seed-media.js';
import { type Spot, SPOTS } from './posts/spots.js';
import type { SeedContext } from './seed-context.js';

const FRAME_RATE = 20;
const REPLAY_POLL_INTERVAL_MS = 50;
const REPLAY_TIMEOUT_MS = MINUTE_MS;

interface SeededStream {
  host: TestHandle;
  photoName: string;
  caption: string;
  spot: Spot;
  eventId?: string;
  ageMinutes: number;
  /** One message during each segment. */
  messages: [TestHandle, string][];
}

const SEEDED_STREAMS: SeededStream[] = [
  {
    host: 'wallflower',
    photoName: 'paint-brushes',
    caption: 'Last coat on the corner mural',
    spot: SPOTS.lowerHaight,
    ageMinutes: 300,
    messages: [
      ['figtree', 'Which corner is this?'],
      ['earlybird', 'That blue is unreal'],
      ['wallflower', 'Haight and Pierce, here until five'],
      ['tidewalker', 'Walking over now'],
    ],
  },
  {
    host: 'highflyer',
    photoName: 'kite',
    caption: 'The big one is finally up',
    spot: SPOTS.panhandle,
    eventId: KITE_EVENT_ID,
    ageMinutes: 115,
    messages: [
      ['earlybird', 'I can see it from Oak Street'],
      ['figtree', 'How much line is that?'],
      ['highflyer', 'About ninety metres'],
      ['tidewalker', 'Bringing the spare reel'],
    ],
  },
];

/** Renders a slow zoom into a photo as consecutive MP4 files, and returns their paths. */
async function writeSegments(
  ffmpeg: Ffmpeg,
  { photoName, messages }: SeededStream,
  directory: string,
): Promise<string[]> {
  const segmentSec = SEGMENT_DURATION_MS / 1000;
  const durationSec = messages.length * segmentSec;
  const zoom = `zoompan=z='1+on/900':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)/2':d=${durationSec * FRAME_RATE}:s=432x768:fps=${FRAME_RATE}`;
  await ffmpeg.run([
    ...['-i', getPhotoPath(photoName), '-t', String(durationSec)],
    ...['-vf', `crop=ih*9/16:ih,${zoom},format=yuv420p`],
    ...['-c:v', 'libx264', '-preset', 'superfast', '-bf', '0'],
    ...['-g', String(segmentSec * FRAME_RATE), '-sc_threshold', '0'],
    ...['-f', 'segment', '-segment_time', String(segmentSec)],
    ...['-reset_timestamps', '1', join(directory, '%02d.mp4')],
  ]);
  const fileNames = await readdir(directory);
  return fileNames.toSorted().map(fileName => join(directory, fileName));
}

async function sendSegments(
  { app, clock, userIds }: SeedContext,
  id: string,
  { host, messages }: SeededStream,
  filePaths: string[],
): Promise<void> {
  for (const [sequenceNumber, filePath] of filePaths.entries()) {
    const [sender, text] = messages[sequenceNumber] ?? [];
    clock.advanceBy(SEGMENT_DURATION_MS / 2);
    if (sender && text) {
      const room = { roomType: 'stream', roomId: id } as const;
      await app
        .get(ChatSendingService)
        .sendMessage({ ...room, id: randomUUID(), text }, userIds[sender]);
    }
    clock.advanceBy(SEGMENT_DURATION_MS / 2);
    await app.get(SegmentsService).receiveSegment(id, userIds[host], {
      filePath,
      sequenceNumber,
      intervalMs: SEGMENT_DURATION_MS,
    });
  }
}

async function seedReplay(
  context: SeedContext,
  seededStream: SeededStream,
): Promise<void> {
  const { app, clock, userIds } = context;
  const { host, caption, spot, eventId, ageMinutes } = seededStream;
  const streams = app.get(StreamsService);
  clock.resumeSystemTime();
  clock.advanceBy(-ageMinutes * MINUTE_MS);
  const { id } = await streams.startStream(userIds[host], {
    id: randomUUID(),
    caption,
    visibility: 'public',
    placeName: spot.placeName,
    eventId,
    fix: { lat: spot.lat, lng: spot.lng, accuracyM: 8, fixAt: clock.now() },
  });
  await withTemporaryDirectory(async directory => {
    const ffmpeg = app.get(Ffmpeg);
    const filePaths = await writeSegments(ffmpeg, seededStream, directory);
    await sendSegments(context, id, seededStream, filePaths);
  });
  await streams.endStream(id, userIds[host]);

  const signal = AbortSignal.timeout(REPLAY_TIMEOUT_MS);
  while (!(await streams.getStream(id, userIds[host])).hasReplay) {
    await setTimeout(REPLAY_POLL_INTERVAL_MS, undefined, { signal });
  }
}

export async function seedLive(context: SeedContext): Promise<void> {
  for (const seededStream of SEEDED_STREAMS) {
    await seedReplay(context, seededStream);
  }
}
