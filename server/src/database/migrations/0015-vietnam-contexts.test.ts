import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server.js';
import { up } from './0015-vietnam-contexts.js';

const { query } = (await startTestServer()).database;

const PLACE = {
  name: 'A test place',
  searchName: 'a test place',
  searchContext: '',
  importance: 3,
  isProminent: true,
  lat: 10.8,
  lng: 106.6,
  radiusM: 0,
};

describe('the migration of Vietnam’s contexts', () => {
  it.each([
    ['city', 'VN', 'Lạng Sơn Province, Vietnam', 'Vietnam'],
    ['community', null, 'Huế, Lạng Sơn Province, Vietnam', 'Huế, Vietnam'],
    ['community', null, 'Quảng Nam, Vietnam', 'Quảng Nam, Vietnam'],
    ['city', 'LA', 'Vientiane, Laos', 'Vientiane, Laos'],
  ])(
    'gives a %s of %s in "%s" the context "%s"',
    async (kind, countryCode, context, expectedContext) => {
      const { id } = await query
        .insertInto('places')
        .values({ ...PLACE, kind, countryCode, context })
        .returning('id')
        .executeTakeFirstOrThrow();
      await up(query);
      const place = await query
        .selectFrom('places')
        .select('context')
        .where('id', '=', id)
        .executeTakeFirst();
      expect(place).toEqual({ context: expectedContext });
    },
  );
});
