import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { PlaceKind } from '../../database/tables.generated.js';
import { toSearchText } from '../search-text.js';

export const resolvePackageFile = createRequire(import.meta.url).resolve;

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

/** Short names that people type, and that the data lacks. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'Great Britain'],
  US: ['US', 'USA'],
};

const ID_PREFIXES = { country: 1, state: 2, settlement: 3 };

export interface BundledPlace {
  id: string;
  kind: PlaceKind;
  name: string;
  aliases: string[];
  context: string;
  searchContext: string;
  importance: number;
  isProminent: boolean;
  lat: number;
  lng: number;
  radiusM: number;
  countryCode: string;
  bounds?: number[];
  /** Well-known binary. */
  shape?: Buffer;
}

/** Derives the id from the source's own, so it is the same in every database, and loads in order. */
export function createBundledId(
  source: keyof typeof ID_PREFIXES,
  sourceId: number,
): string {
  const suffix = sourceId.toString(16).padStart(12, '0');
  return `0000000${ID_PREFIXES[source]}-0000-8000-8000-${suffix}`;
}

export async function readPackageJson<Content>(path: string): Promise<Content> {
  return JSON.parse(
    await readFile(resolvePackageFile(path), 'utf8'),
  ) as Content;
}

export function getCountryName(countryCode: string): string {
  return COUNTRY_NAMES.of(countryCode) ?? countryCode;
}

export function getCountryAliases(countryCode: string): string[] {
  return COUNTRY_ALIASES[countryCode] ?? [];
}

/** Describes a place in a country and, if given, a state. Codes such as "TX" are searchable too. */
export function createContext(
  countryCode: string,
  stateName = '',
  stateCode = '',
): Pick<BundledPlace, 'context' | 'searchContext'> {
  const names = [stateName, getCountryName(countryCode)].filter(Boolean);
  const codes = [stateCode, countryCode, ...getCountryAliases(countryCode)];
  return {
    context: names.join(', '),
    searchContext: toSearchText(
      [...names, ...codes.filter(code => /^\D+$/.test(code))].join(' '),
    ),
  };
}
