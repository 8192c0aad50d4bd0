import { v4 as createUuid } from 'uuid';

import type { ApiErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { LIMITS } from '../config/limits';
import { convertToServerFix } from '../location/fixRules';
import type { DeviceFix } from '../platform/types/location';
import { countGraphemes } from '../utils/text';
import type { Draft } from './draftSchema';

/** Recorders stop slightly after their limit, and the server accepts this much more. */
const DURATION_TOLERANCE_SEC = 3;

export type DestinationType = 'layer' | 'event';

const REFUSING_DESTINATIONS: Partial<Record<ApiErrorCode, DestinationType>> = {
  post_outside_layer: 'layer',
  layer_not_found: 'layer',
  event_not_found: 'event',
  event_not_joined: 'event',
  event_not_ongoing: 'event',
  event_too_far: 'event',
  attendee_banned: 'event',
};

const MEDIA_REFUSAL_CODES: ApiErrorCode[] = [
  'media_corrupt',
  'media_unsupported',
  'media_too_large',
  'media_too_long',
];

export function createDraft(fields: Partial<Draft>): Draft {
  return {
    id: createUuid(),
    createdAtMs: Date.now(),
    kind: 'photo',
    media: null,
    caption: '',
    placeName: null,
    suggestedPlaceName: null,
    visibility: 'private',
    hasAcceptedZoneWarning: false,
    layer: null,
    event: null,
    status: 'editing',
    fix: null,
    mediaId: null,
    mayBePosted: false,
    refusalCode: null,
    ...fields,
  };
}

export function isFinished({ status }: Draft): boolean {
  return status === 'posted' || status === 'discarded';
}

/** True for a draft that is stored and listed: it holds something that the user would miss. */
export function hasUnsentContent(draft: Draft): boolean {
  const hasText = Boolean(draft.caption.trim() || draft.placeName?.trim());
  return !isFinished(draft) && (draft.media !== null || hasText);
}

export function getPlaceName(draft: Draft): string | null {
  return (draft.placeName ?? draft.suggestedPlaceName)?.trim() || null;
}

function findMediaProblem({ kind, media }: Draft) {
  if (kind === 'live') {
    return null;
  }
  if (!media) {
    return 'noMedia';
  }
  if (kind === 'photo' && media.sizeBytes > LIMITS.maxPhotoBytes) {
    return 'photoTooLarge';
  }
  // The recorder bounds a voice note's duration and size. Android only hints a video's.
  const maxDurationSec = LIMITS.maxVideoDurationSec + DURATION_TOLERANCE_SEC;
  if (kind === 'video' && (media.durationSec ?? 0) > maxDurationSec) {
    return 'videoTooLong';
  }
  if (kind === 'video' && media.sizeBytes > LIMITS.maxVideoBytes) {
    return 'videoTooLarge';
  }
  return null;
}

function findTextProblem(draft: Draft) {
  if (countGraphemes(getPlaceName(draft) ?? '') > LIMITS.maxPlaceNameLength) {
    return 'placeNameTooLong';
  }
  if (countGraphemes(draft.caption) > LIMITS.maxCaptionLength) {
    return 'captionTooLong';
  }
  return null;
}

/** Finds what the server would refuse, before a slow upload. */
export function findDraftProblem(draft: Draft) {
  return findMediaProblem(draft) ?? findTextProblem(draft);
}

/** Whether `code` is a refusal by the post's Layer or by its event. */
export function findRefusingDestination(
  code: ApiErrorCode | null,
): DestinationType | null {
  return (code && REFUSING_DESTINATIONS[code]) ?? null;
}

/** True when sending the same file again cannot succeed. */
export function isMediaRefused({ refusalCode }: Draft): boolean {
  return refusalCode !== null && MEDIA_REFUSAL_CODES.includes(refusalCode);
}

export function buildPostFields(
  draft: Draft,
  fix: DeviceFix,
): Omit<Schemas['PostCreation'], 'mediaId'> {
  return {
    id: draft.id,
    caption: draft.caption,
    visibility: draft.visibility,
    placeName: getPlaceName(draft),
    layerId: draft.layer?.id,
    eventId: draft.event?.id,
    fix: convertToServerFix(fix),
  };
}
