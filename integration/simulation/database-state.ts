import type { Pool } from 'pg';

export interface StoredTerm {
  id: string;
  storeId: string;
  itemId: string;
  expiryDate: string;
  quantity: number;
  status: string;
  tagIds: string[];
  version: number;
}

export interface DatabaseState {
  terms: StoredTerm[];
  cards: {
    id: string;
    title: string;
    barcode: string | null;
    photoUrl: string | null;
    version: number;
  }[];
  tags: { id: string; storeId: string; name: string; version: number }[];
  users: { id: string; storeId: string | null; role: string }[];
  logEntries: { userId: string; action: string; quantity: number }[];
  appliedOpIds: Set<string>;
}

/** Reads a chain's rows with SQL, so that the oracle does not depend on the API under test. */
export async function readDatabaseState(pool: Pool, chainId: string): Promise<DatabaseState> {
  async function selectRows(columns: string, table: string, condition = 'true') {
    const text = `select ${columns} from ${table} where chain_id = $1 and ${condition}`;
    return (await pool.query(text, [chainId])).rows;
  }
  const isLive = 'deleted_at is null';

  const operations = await selectRows('client_op_id as id', 'operations');
  return {
    appliedOpIds: new Set(operations.map(({ id }) => id)),
    terms: await selectRows(
      `id, store_id as "storeId", item_id as "itemId", expiry_date::text as "expiryDate", quantity,
       status, tag_ids as "tagIds", version::int`,
      'terms',
      isLive,
    ),
    cards: await selectRows(
      'id, title, barcode, photo_url as "photoUrl", version::int',
      'cards',
      isLive,
    ),
    tags: await selectRows('id, store_id as "storeId", name, version::int', 'tags', isLive),
    users: await selectRows('id, store_id as "storeId", role', 'users'),
    logEntries: await selectRows('user_id as "userId", action, quantity', 'action_logs'),
  };
}
