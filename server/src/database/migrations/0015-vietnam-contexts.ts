import { type Kysely, sql } from 'kysely';

/** The bundled data put Vietnam's cities in wrong provinces, and places near them copied that. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    UPDATE places SET context = 'Vietnam', search_context = 'vietnam vn'
    WHERE country_code = 'VN' AND kind IN ('city', 'neighbourhood') AND import_key IS NULL;

    UPDATE places SET context = split_part(context, ', ', 1) || ', Vietnam'
    WHERE context LIKE '%, %, Vietnam';
  `.execute(database);
}
