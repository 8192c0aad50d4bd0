import { z } from 'zod';

/** The limits that the app enforces too. Lengths count graphemes. */
export const LIMITS = {
  emailCodeLength: 6,
  minHandleLength: 3,
  maxHandleLength: 20,
  maxDisplayNameLength: 50,
  maxBioLength: 160,
  maxSearchQueryLength: 100,

  maxCaptionLength: 500,
  maxPlaceNameLength: 100,
  maxFixAccuracyM: 100,
  maxFixAgeAtSubmitSec: 60,
  maxFixAgeAtUploadSec: 300,

  maxPhotoBytes: 12_582_912,
  maxVoiceBytes: 12_582_912,
  maxVideoBytes: 104_857_600,
  maxVoiceDurationSec: 180,
  maxVideoDurationSec: 60,
  uploadTimeoutSec: 900,

  localRadiusM: 25_000,

  maxReportNoteLength: 500,
  maxPrivacyZoneCount: 20,
  maxPrivacyZoneNameLength: 40,
  minPrivacyZoneRadiusM: 100,
  maxPrivacyZoneRadiusM: 5000,

  maxLayerNameLength: 60,
  maxLayerThemeLength: 30,
  maxLayerModeratorCount: 50,
  maxRulesLength: 2000,
  maxBoundaryVertexCount: 10_000,
  maxBulkDecisionCount: 200,

  maxEventTitleLength: 80,
  maxEventDescriptionLength: 2000,
  eventPostRadiusM: 500,
  maxChatMessageLength: 1000,

  maxStreamDurationSec: 3600,
  streamTimeoutSec: 30,
} as const;

// Publishes each limit in the OpenAPI file as a literal, so the app's copy fails to type-check
// when it differs.
z.object(
  Object.fromEntries(
    Object.entries(LIMITS).map(([name, value]) => [name, z.literal(value)]),
  ),
).meta({ id: 'Limits' });
