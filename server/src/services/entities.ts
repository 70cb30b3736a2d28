import type { CardRow, ChainRow, SectionRow, StoreRow, TagRow, TermRow } from '../db/schema';
import type {
  Card,
  Chain,
  Section,
  Store,
  Tag,
  Term,
  TermTombstone,
  Tombstone,
  User,
} from '../schemas/entities';

function getDeletedFlag(deletedAt: Date | null): true | undefined {
  return deletedAt ? true : undefined;
}

export function toChain(row: ChainRow): Chain {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function toStore({
  id,
  chainId,
  name,
  removalLeadDays,
  timezone,
  version,
}: StoreRow): Store {
  return { id, chainId, name, removalLeadDays, timezone, version };
}

export function toUser({ id, chainId, storeId, role, displayName, email, active }: User): User {
  return { id, chainId, storeId, role, displayName, email, active };
}

export function toSection({ deletedAt, ...section }: SectionRow): Section {
  return { ...section, deleted: getDeletedFlag(deletedAt) };
}

export function toCard(row: CardRow): Card {
  const { shelfLifeAmount: amount, shelfLifeUnit: unit } = row;
  return {
    id: row.id,
    chainId: row.chainId,
    barcode: row.barcode,
    plu: row.plu,
    title: row.title,
    sectionId: row.sectionId,
    photoUrl: row.photoUrl,
    shelfLife: amount !== null && unit !== null ? { amount, unit } : null,
    variableMeasurePrefix: row.variableMeasurePrefix,
    createdBy: row.createdBy,
    updatedAt: row.updatedAt.toISOString(),
    version: row.version,
    deleted: getDeletedFlag(row.deletedAt),
  };
}

export function toTag({ id, storeId, name, color, version, deletedAt }: TagRow): Tag {
  return { id, storeId, name, color, version, deleted: getDeletedFlag(deletedAt) };
}

export function toTerm(row: TermRow): Term {
  return {
    id: row.id,
    storeId: row.storeId,
    itemId: row.itemId,
    expiryDate: row.expiryDate,
    quantity: row.quantity,
    status: row.status,
    tagIds: row.tagIds,
    clientOpId: row.clientOpId,
    createdBy: row.createdBy,
    createdAt: row.createdAt.toISOString(),
    closedBy: row.closedBy,
    closedAt: row.closedAt?.toISOString() ?? null,
    discountAppliedAt: row.discountAppliedAt?.toISOString() ?? null,
    discountPercent: row.discountPercent,
    version: row.version,
    deleted: getDeletedFlag(row.deletedAt),
  };
}

export function toTombstone({ id, version }: Tombstone): Tombstone {
  return { id, version };
}

export function toTermTombstone({ id, version, mergedIntoId }: TermRow): TermTombstone {
  return { id, version, mergedIntoId };
}
