import { describe, expect, it } from 'vitest';

import { verifyFix } from './verify-fix.js';

const NOW = new Date('2026-06-01T12:00:00Z');
const getPastTime = (ageSec: number) => new Date(NOW.getTime() - ageSec * 1000);

function getRefusalCode(
  overrides: object,
  upload?: { startAgeSec: number; durationSec: number },
) {
  const fix = {
    lat: 37.77,
    lng: -122.44,
    accuracyM: 10,
    fixAt: NOW,
    ...overrides,
  };
  try {
    verifyFix(
      fix,
      NOW,
      upload && {
        startedAt: getPastTime(upload.startAgeSec),
        durationMs: upload.durationSec * 1000,
      },
    );
    return undefined;
  } catch (error) {
    return error.code;
  }
}

describe('verifyFix', () => {
  it.each([
    ['on the prime meridian', { lat: 51.4779, lng: 0 }],
    ['on the equator', { lat: 0, lng: 32.5 }],
    ['accurate to exactly 100 m', { accuracyM: 100 }],
    ['exactly five minutes old', { fixAt: getPastTime(300) }],
    ['60 s in the future', { fixAt: getPastTime(-60) }],
  ])('accepts a fix that is %s', (_description, overrides) => {
    expect(getRefusalCode(overrides)).toBeUndefined();
  });

  it.each([
    ['at (0, 0)', { lat: 0, lng: 0 }, 'fix_invalid'],
    ['accurate to 100.1 m', { accuracyM: 100.1 }, 'fix_inaccurate'],
    ['301 s old', { fixAt: getPastTime(301) }, 'fix_stale'],
    ['61 s in the future', { fixAt: getPastTime(-61) }, 'fix_invalid'],
  ])('refuses a fix that is %s', (_description, overrides, expectedCode) => {
    expect(getRefusalCode(overrides)).toBe(expectedCode);
  });

  it.each([
    [900, undefined],
    [901, 'fix_stale'],
  ])(
    'answers a fix of %d s after an upload of 600 s with %s',
    (ageSec, expectedCode) => {
      const upload = { startAgeSec: 600, durationSec: 600 };
      expect(getRefusalCode({ fixAt: getPastTime(ageSec) }, upload)).toBe(
        expectedCode,
      );
    },
  );

  it('gives no credit for an upload that ended before the fix', () => {
    const upload = { startAgeSec: 2000, durationSec: 600 };
    expect(getRefusalCode({ fixAt: getPastTime(301) }, upload)).toBe(
      'fix_stale',
    );
  });

  it('accepts a new fix after a slow upload', () => {
    expect(
      getRefusalCode({}, { startAgeSec: 600, durationSec: 600 }),
    ).toBeUndefined();
  });
});
