import type { ErrorMessages } from '../ErrorMessages';

export const create = {} as const;

export const createErrors = {
  media_unsupported: 'That file type isn’t supported. Capture it again.',
  media_corrupt: 'That file is damaged. Capture it again.',
  media_too_large:
    'That file is too large. Photos can be up to 12 MB and videos up to 100 MB.',
  media_too_long:
    'That recording is too long. Videos can be up to 60 seconds and voice notes up to 3 minutes.',
  storage_unavailable: 'We can’t take uploads right now. Please try again.',
  media_not_found: 'The upload has expired. Please try again.',
  fix_inaccurate:
    "We couldn't confirm your location. Move to open sky and retry.",
  fix_stale: 'Your location is out of date. Confirm it again to post.',
  fix_invalid: "We couldn't confirm your location. Move to open sky and retry.",
} as const satisfies ErrorMessages;
