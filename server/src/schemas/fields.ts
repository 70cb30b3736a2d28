import { isIsoDate, isTimeZone, LIMITS } from '@shelfround/domain';
import { z } from 'zod';
import type { Bounds } from '../db/schema/columns';

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

// PostgreSQL and Intl disagree on these: CET has no summer time there, and IST is Israel's.
const ZONE_ABBREVIATION_PATTERN = /^(?!UTC|GMT)[a-z]{3}$/i;

/** Trimmed text that PostgreSQL can store. Use it for every string that reaches a query. */
export function createTextSchema({ min = 1, max }: Bounds): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Contains NUL or invalid Unicode');
}

export function createIntegerSchema({ min, max }: Required<Bounds>): z.ZodInt {
  return z.int().min(min).max(max);
}

export const idSchema = z.guid().toLowerCase();
export const dateSchema = z
  .string()
  .refine(isIsoDate, 'Expected an existing date as YYYY-MM-DD')
  .meta({ format: 'date' });
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => Date.parse(text) >= 0, 'Expected an instant after 1970');
export const nameSchema = createTextSchema(LIMITS.nameLength);
export const timezoneSchema = z
  .string()
  .max(64)
  .refine(
    (timezone) => isTimeZone(timezone) && !ZONE_ABBREVIATION_PATTERN.test(timezone),
    'Expected an IANA time zone such as Europe/Berlin',
  );
export const emailSchema = createTextSchema(LIMITS.emailLength)
  .toLowerCase()
  .check(z.email({ pattern: z.regexes.unicodeEmail }));
export const passwordSchema = z
  .string()
  .min(LIMITS.passwordLength.min)
  .max(LIMITS.passwordLength.max);

export const idParamsSchema = z.object({ id: idSchema });

/** The base of every write: the body, or the query string for DELETE and multipart. */
export const operationSchema = z.object({ clientOpId: idSchema });
