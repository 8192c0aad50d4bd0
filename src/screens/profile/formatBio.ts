const MAX_LINE_BREAK_COUNT = 4;

/** Drops blank lines and turns excess line breaks into spaces, so that a bio cannot push the actions off the screen. */
export function formatBio(bio: string): string {
  let lineBreakCount = 0;
  return bio.replace(/\s*\n\s*/g, () =>
    ++lineBreakCount > MAX_LINE_BREAK_COUNT ? ' ' : '\n',
  );
}
