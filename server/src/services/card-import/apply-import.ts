import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { sections } from '../../db/schema';
import { splitIntoBatches } from '../batches';
import type { ImportPlan } from './plan-import';

const CARDS_PER_STATEMENT = 2_000;

export interface ImportStamp {
  chainId: string;
  userId: string;
  version: number;
  now: Date;
}

export async function applyImport(
  tx: Transaction,
  plan: ImportPlan,
  { chainId, userId, version, now }: ImportStamp,
): Promise<void> {
  if (plan.newSections.length > 0) {
    await tx
      .insert(sections)
      .values(plan.newSections.map((section) => ({ ...section, chainId, version })));
  }

  // A batch travels as one JSON parameter: the query builder blocks the event loop on 20,000.
  for (const batch of splitIntoBatches(
    [...plan.newCards, ...plan.updatedCards],
    CARDS_PER_STATEMENT,
  )) {
    await tx.execute(sql`
      insert into cards (
        id, barcode, barcode_key, plu, title, section_id, shelf_life_amount, shelf_life_unit,
        chain_id, created_by, updated_at, version
      )
      select card.*, ${chainId}, ${userId}, ${now}, ${version}
      from json_to_recordset(${JSON.stringify(batch)}) as card (
        id uuid, barcode text, "barcodeKey" text, plu text, title text, "sectionId" uuid,
        "shelfLifeAmount" integer, "shelfLifeUnit" shelf_life_unit
      )
      on conflict (id) do update set
        plu = excluded.plu,
        title = excluded.title,
        section_id = excluded.section_id,
        shelf_life_amount = excluded.shelf_life_amount,
        shelf_life_unit = excluded.shelf_life_unit,
        updated_at = excluded.updated_at,
        version = excluded.version
    `);
  }
}
