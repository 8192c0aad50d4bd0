export { countGraphemes } from 'unicode-segmenter/grapheme';

/** Joins the parts that are present with a middle dot: "@ana · 420 m · 2 h ago". */
export function joinMetadata(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Reduces each run of blank lines to one, so that a short text cannot fill the screen. */
export function collapseBlankLines(text: string): string {
  return text.replace(/\n\s*\n/g, '\n\n');
}
