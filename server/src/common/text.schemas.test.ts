import { describe, expect, it } from 'vitest';

import { createLineSchema, createTextSchema } from './text.schemas.js';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('createTextSchema', () => {
  const schema = createTextSchema(3);

  it('counts a multi-code-point emoji once', () => {
    expect(schema.safeParse(FAMILY_EMOJI.repeat(3)).success).toBe(true);
  });

  it.each([
    ['too many graphemes', FAMILY_EMOJI.repeat(4)],
    ['a NUL character', 'a\0'],
    ['a lone surrogate', '\ud83d'],
    ['an unbounded run of combining marks', `a${'\u0301'.repeat(100)}`],
  ])('refuses text with %s', (_description, text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

describe('createLineSchema', () => {
  it('joins pasted lines with one space', () => {
    expect(createLineSchema(20).parse(' Cole\r\n Valley ')).toBe('Cole Valley');
  });
});
