import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';

import type { Coordinate } from '../common/common.schemas.js';
import { Database } from '../database/database.js';
import { isAnyUuid } from '../database/expressions.js';
import { selectDistanceM } from './bounds.js';
import { type PlaceRow, selectVisiblePlaces } from './place.query.js';
import { listSpellings } from './search-variants.js';

const MAX_RESULT_COUNT = 10;
/** Leaves room for community places that the viewer may not see. */
const MAX_CANDIDATE_COUNT = 50;
/** A shorter prefix matches thousands of villages. */
const MIN_UNRESTRICTED_PREFIX_LENGTH = 5;
const MIN_TRIGRAM_TEXT_LENGTH = 3;
const MAX_NAME_WORD_COUNT = 6;
const MAX_INITIALS_LENGTH = 3;

/** Each is added to `importance`, on which a tenfold population is worth 1. */
const SCORES = {
  name: 3,
  alias: 2,
  namePrefix: 1.5,
  innerWord: 1,
  aliasPrefix: -1,
  fullSimilarity: 10,
  proximity: 4,
};
/** The distance at which half of `SCORES.proximity` is left. */
const PROXIMITY_HALF_DISTANCE_M = 100_000;

export interface PlaceSearch {
  /** The result of `toSearchText`. */
  text: string;
  origin?: Coordinate;
  viewerId: string;
}

type Matches = RawBuilder<unknown>;

function matchPlaces(score: number, condition: RawBuilder<unknown>): Matches {
  return sql`SELECT id, ${sql.lit(score)} + importance AS score, lat, lng FROM places WHERE ${condition}`;
}

function matchAliases(score: number, condition: RawBuilder<unknown>): Matches {
  return matchPlaces(
    score,
    sql`id = ANY(ARRAY(SELECT place_id FROM place_aliases WHERE ${condition}))`,
  );
}

function listNameMatches(text: string): Matches[] {
  const hasPrefix = sql`search_name LIKE ${`${text}%`}`;
  const matches = [
    matchPlaces(SCORES.name, sql`search_name = ${text}`),
    matchAliases(SCORES.alias, sql`search_name = ${text}`),
  ];
  if (text.length >= MIN_UNRESTRICTED_PREFIX_LENGTH) {
    matches.push(
      matchPlaces(SCORES.namePrefix, hasPrefix),
      matchAliases(SCORES.aliasPrefix, hasPrefix),
    );
  } else {
    matches.push(
      matchPlaces(SCORES.namePrefix, sql`is_prominent AND ${hasPrefix}`),
    );
  }
  if (text.length >= MIN_TRIGRAM_TEXT_LENGTH) {
    const hasInnerWord = sql`is_prominent AND search_name LIKE ${`% ${text}%`}`;
    matches.push(matchPlaces(SCORES.innerWord, hasInnerWord));
  }
  return matches;
}

/** Matches a word that begins with `word`, or words with its initials: "bc" is British Columbia. */
function toContextPattern(word: string): string {
  return word.length <= MAX_INITIALS_LENGTH
    ? `(^| )(${word}|${Array.from(word).join('\\S* ')})`
    : `(^| )${word}`;
}

/** Reads "paris texas" as a name followed by words of its context, at each possible split. */
function listQualifiedMatches(text: string): Matches[] {
  const words = text.split(' ');
  const splitCount = Math.min(words.length - 1, MAX_NAME_WORD_COUNT);
  return Array.from({ length: splitCount }, (_, index) => {
    const name = words.slice(0, index + 1).join(' ');
    const patterns = words.slice(index + 1).map(toContextPattern);
    return matchPlaces(
      SCORES.namePrefix,
      sql`id IN (
        SELECT id FROM places WHERE search_name = ${name}
        UNION ALL SELECT place_id FROM place_aliases WHERE search_name = ${name}
      ) AND search_context ~ ALL(${patterns}::text[])`,
    );
  });
}

function selectProximityScore(origin?: Coordinate): RawBuilder<unknown> {
  if (!origin) {
    return sql`0`;
  }
  const distanceM = selectDistanceM(origin, sql`lat`, sql`lng`);
  return sql`${SCORES.proximity} / (1 + ${distanceM} / ${PROXIMITY_HALF_DISTANCE_M})`;
}

@Injectable()
export class PlaceSearchRepository {
  constructor(private readonly database: Database) {}

  listNamedPlaces(search: PlaceSearch): Promise<PlaceRow[]> {
    return this.listBestMatches(
      search,
      listSpellings(search.text).flatMap(text => [
        ...listNameMatches(text),
        ...listQualifiedMatches(text),
      ]),
    );
  }

  /** Keeps the order of `ids`. */
  listPlaces(ids: string[], viewerId: string): Promise<PlaceRow[]> {
    return selectVisiblePlaces(this.database.query, viewerId)
      .where(isAnyUuid('places.id', ids))
      .orderBy(sql`array_position(${ids}::uuid[], places.id)`)
      .limit(MAX_RESULT_COUNT)
      .execute();
  }

  /** Finds prominent places despite a misspelling. */
  listSimilarPlaces(search: PlaceSearch): Promise<PlaceRow[]> {
    return this.listBestMatches(search, [
      sql`
        SELECT id, ${SCORES.fullSimilarity} * similarity(search_name, ${search.text}) + importance AS score, lat, lng
        FROM places WHERE is_prominent AND search_name % ${search.text}
      `,
    ]);
  }

  private listBestMatches(
    { origin, viewerId }: PlaceSearch,
    matches: Matches[],
  ): Promise<PlaceRow[]> {
    const candidates = sql<{ id: string; score: number }>`(
      SELECT id, max(score + ${selectProximityScore(origin)}) AS score
      FROM (${sql.join(matches, sql` UNION ALL `)}) AS matches
      GROUP BY id ORDER BY 2 DESC, id LIMIT ${MAX_CANDIDATE_COUNT}
    )`;
    return selectVisiblePlaces(this.database.query, viewerId)
      .innerJoin(candidates.as('candidates'), 'candidates.id', 'places.id')
      .orderBy('candidates.score', 'desc')
      .orderBy('places.id')
      .limit(MAX_RESULT_COUNT)
      .execute();
  }
}
