import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Bounds the storage of one grapheme. The longest standard emoji has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 32;

/** Trimmed user text that PostgreSQL can store. `maxLength` counts graphemes, as the app does. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { abort: true })
    .trim()
    .refine(text => !text.includes('\0'), 'contains a NUL character')
    .refine(text => text.isWellFormed(), 'contains a lone surrogate')
    .refine(text => countGraphemes(text) <= maxLength, {
      error: issue =>
        `has ${countGraphemes(String(issue.input))} graphemes; the maximum is ${maxLength}`,
    })
    .describe(`At most ${maxLength} graphemes.`);
}

/** Like `createTextSchema`, for names and titles: each run of white space becomes one space. */
export function createLineSchema(maxLength: number) {
  return createTextSchema(maxLength).overwrite(text =>
    text.replace(/\s+/g, ' '),
  );
}
