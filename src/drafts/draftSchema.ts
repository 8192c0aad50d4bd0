import * as v from 'valibot';

import type { ApiErrorCode } from '../api/ApiError';

/** Raise it with any change that an older app would misread, and convert old entries in `parseEntry`. */
const STORAGE_VERSION = 1;

const positionEntries = {
  lat: v.number(),
  lng: v.number(),
  accuracyM: v.number(),
};

const mediaSchema = v.object({
  /** Relative to the draft's directory, because iOS moves the app's container on update. */
  fileName: v.string(),
  mimeType: v.string(),
  sizeBytes: v.number(),
  durationSec: v.nullable(v.number()),
  /** A voice note's peaks, from 0 to 100. */
  waveform: v.nullable(v.array(v.number())),
  /** Where it was captured. Null until the receiver has reported a position. */
  origin: v.nullable(v.object(positionEntries)),
});

const destinationSchema = v.object({
  id: v.string(),
  /** Null until it is loaded, when Create was opened with the id alone. */
  name: v.nullable(v.string()),
});

const draftSchema = v.object({
  /** Becomes the post's id, which makes a repeated request harmless. */
  id: v.string(),
  createdAtMs: v.number(),
  kind: v.picklist(['photo', 'voice', 'video', 'live']),
  media: v.nullable(mediaSchema),
  caption: v.string(),
  /** What the user typed. Null selects `suggestedPlaceName`. */
  placeName: v.nullable(v.string()),
  suggestedPlaceName: v.nullable(v.string()),
  visibility: v.picklist(['public', 'followers', 'private']),
  hasAcceptedZoneWarning: v.boolean(),
  layer: v.nullable(destinationSchema),
  event: v.nullable(destinationSchema),

  /** `posted` and `discarded` are final, and exist in memory only. */
  status: v.picklist([
    'editing',
    'queued',
    'expired',
    'refused',
    'posted',
    'discarded',
  ]),
  /** The fix that was verified when the user last submitted the draft. */
  fix: v.nullable(
    v.object({
      ...positionEntries,
      timestampMs: v.number(),
      isMocked: v.boolean(),
    }),
  ),
  /** The server's id of the uploaded media. */
  mediaId: v.nullable(v.string()),
  /** True from sending `POST /posts` until the server's answer arrives. */
  mayBePosted: v.boolean(),
  refusalCode: v.nullable(
    v.custom<ApiErrorCode>(code => typeof code === 'string'),
  ),
});

const entrySchema = v.object({
  version: v.literal(STORAGE_VERSION),
  draft: draftSchema,
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftMedia = v.InferOutput<typeof mediaSchema>;
export type Destination = v.InferOutput<typeof destinationSchema>;

export function serializeEntry(draft: Draft): string {
  return JSON.stringify({ version: STORAGE_VERSION, draft });
}

/** Returns null for a damaged entry, and for one that a newer app wrote. */
export function parseEntry(text: string): Draft | null {
  try {
    return v.parse(entrySchema, JSON.parse(text)).draft;
  } catch {
    return null;
  }
}

export function parseVisibility(text: string): Draft['visibility'] {
  return v.parse(v.fallback(draftSchema.entries.visibility, 'private'), text);
}
