import {
  PROBLEM_CODES,
  ROLES,
  SHELF_LIFE_UNITS,
  TAG_COLORS,
  TERM_STATUSES,
} from '@shelfround/domain';
import { z } from 'zod';
import { planEnum, subscriptionStatusEnum } from '../db/schema';

// Response values come from typed columns, so their formats are documented and not checked again.
const id = z.string().meta({ format: 'uuid' });
const date = z.string().meta({ format: 'date' });
const instant = z.string().meta({ format: 'date-time' });
const integer = z.number().meta({ type: 'integer' });
const version = integer;
const deleted = z
  .literal(true)
  .optional()
  .describe('Present when a repeated write finds that its row has since been deleted.');

export const chainSchema = z
  .object({
    id,
    name: z.string(),
    plan: z.enum(planEnum.enumValues),
    subscriptionStatus: z.enum(subscriptionStatusEnum.enumValues),
    createdAt: instant,
    version,
  })
  .meta({ id: 'Chain' });

export const storeSchema = z
  .object({
    id,
    chainId: id,
    name: z.string(),
    removalLeadDays: integer,
    timezone: z.string(),
    version,
  })
  .meta({ id: 'Store' });

export const userSchema = z
  .object({
    id,
    chainId: id,
    storeId: id.nullable(),
    role: z.enum(ROLES),
    displayName: z.string(),
    email: z.string(),
    active: z.boolean(),
  })
  .meta({ id: 'User' });

const userNameSchema = z.object({ id, displayName: z.string() }).meta({ id: 'UserName' });

export const sectionSchema = z
  .object({
    id,
    chainId: id,
    name: z.string(),
    sortOrder: integer,
    discountDays: integer,
    discountPercent: integer,
    isSystem: z.boolean(),
    isFallback: z.boolean(),
    version,
    deleted,
  })
  .meta({ id: 'Section' });

export const cardSchema = z
  .object({
    id,
    chainId: id,
    barcode: z.string().nullable(),
    plu: z.string().nullable(),
    title: z.string(),
    sectionId: id,
    photoUrl: z.string().nullable(),
    shelfLife: z.object({ amount: integer, unit: z.enum(SHELF_LIFE_UNITS) }).nullable(),
    variableMeasurePrefix: z.string().nullable(),
    createdBy: id,
    updatedAt: instant,
    version,
    deleted,
  })
  .meta({ id: 'Card' });

export const tagSchema = z
  .object({ id, storeId: id, name: z.string(), color: z.enum(TAG_COLORS), version, deleted })
  .meta({ id: 'Tag' });

export const termSchema = z
  .object({
    id,
    storeId: id,
    itemId: id,
    expiryDate: date,
    quantity: integer,
    status: z.enum(TERM_STATUSES),
    tagIds: z.array(id),
    clientOpId: id,
    createdBy: id,
    createdAt: instant,
    closedBy: id.nullable(),
    closedAt: instant.nullable(),
    discountAppliedAt: instant.nullable(),
    discountPercent: integer.nullable(),
    version,
    deleted,
  })
  .meta({ id: 'Term' });

export const tombstoneSchema = z.object({ id, version }).meta({ id: 'Tombstone' });

const termTombstoneSchema = z
  .object({ id, version, mergedIntoId: id.nullable() })
  .meta({ id: 'TermTombstone' });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: integer,
    code: z.enum(PROBLEM_CODES),
    detail: z.string(),
  })
  .meta({ id: 'Problem' });

export const syncPageSchema = z
  .object({
    cursor: z.string().describe('Opaque. Pass it as `since` in the next request.'),
    hasMore: z.boolean(),
    serverTime: instant,
    storeId: id,
    remainingRowCount: integer.describe('An estimate of the rows on the following pages.'),
    pendingOpResultIds: z
      .record(id, id)
      .describe(
        "The resulting row's id for each `pendingOpId` that this page's snapshot contains.",
      ),
    currentUser: userSchema,
    chain: chainSchema,
    stores: z.array(storeSchema),
    sections: z.array(sectionSchema),
    users: z.array(userNameSchema),
    cards: z.array(cardSchema),
    tags: z.array(tagSchema),
    terms: z.array(termSchema),
    deleted: z.object({
      sections: z.array(tombstoneSchema),
      cards: z.array(tombstoneSchema),
      tags: z.array(tombstoneSchema),
      terms: z.array(termTombstoneSchema),
    }),
  })
  .meta({ id: 'SyncPage' });

export type Chain = z.infer<typeof chainSchema>;
export type Store = z.infer<typeof storeSchema>;
export type User = z.infer<typeof userSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Card = z.infer<typeof cardSchema>;
export type Tag = z.infer<typeof tagSchema>;
export type Term = z.infer<typeof termSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type TermTombstone = z.infer<typeof termTombstoneSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Problem = z.infer<typeof problemSchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;
