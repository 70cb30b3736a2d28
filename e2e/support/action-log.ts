import { Client } from 'pg';

/** Returns the actions that the server logged for a term, oldest first. No route exposes them. */
export async function getLoggedActions(databaseUrl: string, termId: string): Promise<string[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const sql = 'select action from action_logs where term_id = $1 order by id';
    const { rows } = await client.query(sql, [termId]);
    return rows.map(({ action }) => action);
  } finally {
    await client.end();
  }
}
