import { toSearchText } from './search-text.js';

/** The data spells these both ways: St. Louis, but Saint Paul. */
const ABBREVIATIONS: [short: string, long: string][] = [
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
];
const LONG_FORMS = new Map(ABBREVIATIONS);
const SHORT_FORMS = new Map(
  ABBREVIATIONS.map(([short, long]) => [long, short]),
);

/** A space between two single letters, as "U.S.A." leaves. */
const INITIALS_GAP_PATTERN = /(?<=(?:^| )\p{L}) (?=\p{L}(?: |$))/gu;
const ADDRESS_SEPARATOR_PATTERN = /[,，、،]/;
/** Bounds the number of queries that a search without a match runs. */
const MAX_ADDRESS_TEXT_COUNT = 6;

/** Leaves the last word, which may be unfinished: "st" also begins Stockholm. */
function replaceWords(text: string, forms: Map<string, string>): string {
  return text.replace(/\S+(?= )/g, word => forms.get(word) ?? word);
}

/** Lists `text`, a result of `toSearchText`, and its other spellings. */
export function listSpellings(text: string): string[] {
  return [
    ...new Set([
      text,
      replaceWords(text, LONG_FORMS),
      replaceWords(text, SHORT_FORMS),
      text.replace(INITIALS_GAP_PATTERN, ''),
    ]),
  ];
}

function removeNumbers(text: string): string {
  return text
    .split(' ')
    .filter(word => !/\d/.test(word))
    .join(' ');
}

/**
 * Lists the search texts to try in turn: all of `query`, and then less of it, as if it were an
 * address. "1 Main St, Springfield, IL 62701" goes on to "springfield il" and "springfield".
 */
export function listAddressTexts(query: string): string[] {
  const parts = query
    .split(ADDRESS_SEPARATOR_PATTERN)
    .map(part => removeNumbers(toSearchText(part)))
    .filter(Boolean);
  const endings = parts
    .slice(0, -1)
    .map((_, index) => parts.slice(index).join(' '));
  return [...new Set([toSearchText(query), ...endings, ...parts])]
    .filter(Boolean)
    .slice(0, MAX_ADDRESS_TEXT_COUNT);
}
