import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { sections, terms } from '../../db/schema';

/** The SQL form of `getTermStatus`, for a query that joins `terms` to their card's section. */
export function buildStatusExpression(today: SQLWrapper, removalLeadDays: SQLWrapper): SQL {
  const daysLeft = sql`(${terms.expiryDate} - ${today}::date)`;
  return sql`(case
    when ${daysLeft} <= ${removalLeadDays} then 'to_remove'
    when ${sections.discountDays} > 0 and ${daysLeft} <= ${sections.discountDays} then 'discount'
    else 'active'
  end)::term_status`;
}
