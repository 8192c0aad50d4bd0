import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Coordinate } from '../../src/utils/geoTypes';
import type { Account } from './api';
import { enterCaption } from './create';

const SEGMENT_DURATION_SEC = 2;

export interface TestStream {
  id: string;
  /** The deep link that opens the viewer. */
  link: string;
  /** Uploads the next segments, without waiting for real time. */
  uploadSegments: (count: number) => Promise<void>;
}

/** Takes a recording from the preview's fake camera. */
async function fetchSegment(sequenceNumber: number): Promise<Blob> {
  const range = `startSec=${sequenceNumber * SEGMENT_DURATION_SEC}&durationSec=${SEGMENT_DURATION_SEC}`;
  const path = `/preview/videos/paint-brushes.jpg?${range}`;
  return (await fetch(new URL(path, process.env.E2E_PREVIEW_URL))).blob();
}

/** Starts a public stream at `location`. Other `fields` go into the body of `POST /live`. */
export async function startStream(
  host: Account,
  location: Coordinate,
  fields: object = {},
): Promise<TestStream> {
  const id = randomUUID();
  await host.api.post('/live', {
    id,
    visibility: 'public',
    fix: { ...location, accuracyM: 8, fixAt: new Date().toISOString() },
    ...fields,
  });
  let sequenceNumber = 0;

  async function uploadSegments(count: number): Promise<void> {
    for (let index = 0; index < count; index++) {
      const file = await fetchSegment(sequenceNumber);
      const form = new FormData();
      form.append('sequenceNumber', String(sequenceNumber++));
      form.append('segmentIntervalMs', String(SEGMENT_DURATION_SEC * 1000));
      form.append('file', file, 'segment.mp4');
      await host.api.post(`/live/${id}/segments`, form);
    }
  }
  return { id, link: `hereabouts://live/${id}`, uploadSegments };
}

/** The number of frames that the visible player has decoded. */
export function countPlayedFrames(page: Page): Promise<number> {
  return page
    .locator('video')
    .filter({ visible: true })
    .evaluate(
      (video: HTMLVideoElement) =>
        video.getVideoPlaybackQuality().totalVideoFrames,
    );
}

/** Goes live from the Create screen's Live tab, and waits for the first segment. */
export async function goLive(page: Page, caption: string): Promise<void> {
  await enterCaption(page, caption);
  await page.getByRole('button', { name: 'Go live' }).click();
  await page.getByRole('img', { name: /\d viewer/ }).waitFor();
}

export async function endStream(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'End', exact: true }).click();
  await page.getByRole('button', { name: 'End stream' }).click();
}
