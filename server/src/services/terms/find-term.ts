import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { terms, type TermRow } from '../../db/schema';
import { requireFound } from '../../problem-error';

const getTermQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(terms)
    .where(
      and(eq(terms.id, sql.placeholder('termId')), eq(terms.chainId, sql.placeholder('chainId'))),
    )
    .prepare('select_term'),
);

/** Returns the term, or the one that it was merged into. A deleted term is returned too. */
export async function requireSurvivingTerm(
  db: Queryable,
  chainId: string,
  termId: string,
): Promise<TermRow> {
  const [row] = await getTermQuery(db).execute({ chainId, termId });
  const term = requireFound(row, `Term ${termId}`);
  return term.mergedIntoId ? requireSurvivingTerm(db, chainId, term.mergedIntoId) : term;
}
