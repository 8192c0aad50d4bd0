import { LIMITS } from '../config/limits';
import { createDraft, findDraftProblem, getPlaceName } from './draft';
import type { DraftMedia } from './draftSchema';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function buildMedia(overrides: Partial<DraftMedia>): DraftMedia {
  return {
    fileName: 'capture',
    mimeType: 'video/mp4',
    sizeBytes: 1024,
    durationSec: null,
    waveform: null,
    origin: null,
    ...overrides,
  };
}

test.each([
  ['photo', { sizeBytes: LIMITS.maxPhotoBytes }, null],
  ['photo', { sizeBytes: LIMITS.maxPhotoBytes + 1 }, 'photoTooLarge'],
  ['video', { sizeBytes: LIMITS.maxVideoBytes + 1 }, 'videoTooLarge'],
  ['video', { durationSec: 60.4 }, null],
  ['video', { durationSec: 75 }, 'videoTooLong'],
] as const)('judges a %s with %j', (kind, overrides, expectedProblem) => {
  const draft = createDraft({ kind, media: buildMedia(overrides) });
  expect(findDraftProblem(draft)).toBe(expectedProblem);
});

test.each([
  [500, null],
  [501, 'captionTooLong'],
])('judges a caption of %d emoji', (emojiCount, expectedProblem) => {
  const caption = FAMILY_EMOJI.repeat(emojiCount);
  const draft = createDraft({ caption, media: buildMedia({}) });
  expect(findDraftProblem(draft)).toBe(expectedProblem);
});

test('sends no place name once the user has cleared the suggestion', () => {
  const draft = createDraft({ placeName: '', suggestedPlaceName: 'Haight' });
  expect(getPlaceName(draft)).toBeNull();
});
