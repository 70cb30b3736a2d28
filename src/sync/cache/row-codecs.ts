import type { Card, Term } from '../../api/types';

/** Converts a shard's rows to and from the JSON value that is stored. */
export interface RowCodec<Row> {
  encodeRows(rows: Row[]): unknown;
  decodeRows(value: unknown): Row[];
}

export function createObjectCodec<Row>(): RowCodec<Row> {
  return { encodeRows: (rows) => rows, decodeRows: (value) => value as Row[] };
}

// Cards and terms are stored as tuples, because field names would take over a third of the cache.
// The decoders index instead of destructuring, which is several times slower without a JIT.

function encodeCard(card: Card) {
  return [
    card.id,
    card.chainId,
    card.barcode,
    card.plu,
    card.title,
    card.sectionId,
    card.photoUrl,
    card.shelfLife,
    card.variableMeasurePrefix,
    card.createdBy,
    card.updatedAt,
    card.version,
  ] as const;
}

function decodeCard(tuple: ReturnType<typeof encodeCard>): Card {
  return {
    id: tuple[0],
    chainId: tuple[1],
    barcode: tuple[2],
    plu: tuple[3],
    title: tuple[4],
    sectionId: tuple[5],
    photoUrl: tuple[6],
    shelfLife: tuple[7],
    variableMeasurePrefix: tuple[8],
    createdBy: tuple[9],
    updatedAt: tuple[10],
    version: tuple[11],
  };
}

function encodeTerm(term: Term) {
  return [
    term.id,
    term.storeId,
    term.itemId,
    term.expiryDate,
    term.quantity,
    term.status,
    term.tagIds,
    term.clientOpId,
    term.createdBy,
    term.createdAt,
    term.closedBy,
    term.closedAt,
    term.discountAppliedAt,
    term.discountPercent,
    term.version,
  ] as const;
}

function decodeTerm(tuple: ReturnType<typeof encodeTerm>): Term {
  return {
    id: tuple[0],
    storeId: tuple[1],
    itemId: tuple[2],
    expiryDate: tuple[3],
    quantity: tuple[4],
    status: tuple[5],
    tagIds: tuple[6],
    clientOpId: tuple[7],
    createdBy: tuple[8],
    createdAt: tuple[9],
    closedBy: tuple[10],
    closedAt: tuple[11],
    discountAppliedAt: tuple[12],
    discountPercent: tuple[13],
    version: tuple[14],
  };
}

function createTupleCodec<Row, Tuple>(
  encodeRow: (row: Row) => Tuple,
  decodeRow: (tuple: Tuple) => Row,
): RowCodec<Row> {
  return {
    encodeRows: (rows) => rows.map(encodeRow),
    decodeRows: (value) => (value as Tuple[]).map(decodeRow),
  };
}

export const CARD_CODEC = createTupleCodec(encodeCard, decodeCard);
export const TERM_CODEC = createTupleCodec(encodeTerm, decodeTerm);
