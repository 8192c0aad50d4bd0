import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../../database/database.js';
import { containsText } from '../../database/expressions.js';
import { isFollowing, isNotBlocked } from '../../visibility/relations.js';
import { type PersonRow, selectPeople } from '../person.query.js';

const MAX_RESULT_COUNT = 20;
/** Bounds the rows that are ranked, however many users match. */
const MAX_CANDIDATE_COUNT = 200;
const TRIGRAM_LENGTH = 3;

function matchesWordStart(term: string) {
  return containsText('users.searchText', ` ${term}`);
}

/** The index finds a term shorter than a trigram only at the start of a word. */
function matchesTerm(term: string) {
  return term.length < TRIGRAM_LENGTH
    ? matchesWordStart(term)
    : containsText('users.searchText', term);
}

@Injectable()
export class PeopleSearchRepository {
  constructor(private readonly database: Database) {}

  /** Finds the users whose handle or display name contains each of `terms`, best match first. */
  searchPeople(terms: string[], viewerId: string): Promise<PersonRow[]> {
    const phrase = terms.join(' ');
    const matchesAllTerms = sql<boolean>`${sql.join(terms.map(matchesTerm), sql` AND `)}`;
    // Symbols yield no trigram, so searching all users for them would scan the table.
    const hasTrigram = /[\p{L}\p{N}]/u.test(phrase);
    // The nearest handles and followed users are candidates even when thousands match.
    const isCandidate = sql<boolean>`users.id IN (
      (
        SELECT id FROM users WHERE handle COLLATE "C" >= fold_text(${phrase})
        ORDER BY handle COLLATE "C" LIMIT ${MAX_RESULT_COUNT}
      ) UNION (
        SELECT id FROM users WHERE ${matchesAllTerms} AND ${isFollowing(viewerId, 'users.id')}
        LIMIT ${MAX_CANDIDATE_COUNT}
      ) UNION (
        SELECT id FROM users WHERE ${hasTrigram} AND ${matchesAllTerms} LIMIT ${MAX_CANDIDATE_COUNT}
      )
    )`;
    return selectPeople(this.database.query, viewerId)
      .where(isCandidate)
      .where(matchesAllTerms)
      .where(isNotBlocked(viewerId, 'users.id'))
      .orderBy(sql`users.handle = fold_text(${phrase})`, 'desc')
      .orderBy(isFollowing(viewerId, 'users.id'), 'desc')
      .orderBy(matchesWordStart(phrase), 'desc')
      .orderBy('users.handle')
      .limit(MAX_RESULT_COUNT)
      .execute();
  }
}
