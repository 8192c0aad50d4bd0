import type { Database } from '../database/database.js';

/** For operators only: no route changes the flag. Returns false when no account has `email`. */
export async function setEditorFlag(
  database: Database,
  email: string,
  isEditor: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await database.query
    .updateTable('users')
    .set({ isEditor })
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
