import { readSnapshot } from '../../db/database';
import type { SyncPage, User } from '../../schemas/entities';
import { requireSessionUser, type Authentication } from '../auth/authenticate';
import type { ServiceContext } from '../context';
import { encodeCursor } from '../cursor-codec';
import { toChain } from '../entities';
import {
  createInitialCursor,
  parseCursor,
  type Cursor,
  type Position,
  type StreamName,
} from './cursor';
import { readHead, type SyncHead } from './read-head';
import { readRecentChanges } from './read-recent-changes';
import { createEmptyRows, createStreams, type PageRows, type Stream } from './streams';

export const SYNC_PAGE_SIZE = 2000;

export interface SyncQuery {
  storeId?: string;
  since?: string;
  pendingOpId?: string | string[];
}

export interface PageContent {
  user: User;
  head: SyncHead;
  rows: PageRows;
  hasMore: boolean;
  cursor: Omit<Cursor, 'positions'> & { positions: Positions };
}

type Positions = Record<StreamName, Position | null>;

/** Returns the streams that may have rows after their position, each with that position. */
function getPendingStreams(streams: Stream[], positions: Positions): [Stream, Position][] {
  return streams.flatMap((stream) => {
    const position = positions[stream.name];
    const isAtEnd = position === null || (position[0] === stream.end?.[0] && position[1] === null);
    return isAtEnd ? [] : [[stream, position]];
  });
}

async function readRows(
  streams: Stream[],
  startPositions: Positions,
): Promise<{ rows: PageRows; rowCount: number; positions: Positions }> {
  const rows = createEmptyRows();
  const positions = { ...startPositions };
  let rowCount = 0;

  for (const [stream, position] of getPendingStreams(streams, startPositions)) {
    const rowPositions = await stream.readInto(rows, position, SYNC_PAGE_SIZE - rowCount);
    rowCount += rowPositions.length;
    if (rowCount === SYNC_PAGE_SIZE) {
      positions[stream.name] = rowPositions.at(-1) ?? position;
      break;
    }
    positions[stream.name] = stream.end;
  }
  return { rows, rowCount, positions };
}

async function countRemainingRows(streams: Stream[], positions: Positions): Promise<number> {
  let rowCount = 0;
  for (const [stream, position] of getPendingStreams(streams, positions)) {
    rowCount += await stream.countRows(position);
  }
  return rowCount;
}

/** Reads a page of any streams, in one snapshot. */
function readStreamPage(
  { db, clock }: ServiceContext,
  sessionId: string,
  query: SyncQuery,
): Promise<PageContent> {
  return readSnapshot(db, async (tx) => {
    // Read again, so that the user's role and store are those of this snapshot.
    const user = await requireSessionUser(tx, sessionId);
    const head = await readHead(tx, user, query);
    const cursor = query.since
      ? parseCursor(query.since, user, head)
      : createInitialCursor(user, head, clock());
    const streams = createStreams(tx, user, head, cursor.baseline);
    const { rows, rowCount, positions } = await readRows(streams, cursor.positions);

    // Counting on every page would make a first sync quadratic, so the cursor carries the count.
    const hasMore = rowCount === SYNC_PAGE_SIZE;
    let remainingRowCount = hasMore ? cursor.remainingRowCount - rowCount : 0;
    if (hasMore && remainingRowCount <= 0)
      remainingRowCount = await countRemainingRows(streams, positions);
    return { user, head, rows, hasMore, cursor: { ...cursor, remainingRowCount, positions } };
  });
}

export async function readSyncPage(
  context: ServiceContext,
  authentication: Authentication,
  query: SyncQuery,
): Promise<SyncPage> {
  const { user, head, rows, hasMore, cursor } =
    (await readRecentChanges(context.db, authentication.user, query)) ??
    (await readStreamPage(context, authentication.sessionId, query));
  return {
    cursor: encodeCursor(cursor),
    hasMore,
    serverTime: context.clock().toISOString(),
    storeId: head.storeId,
    remainingRowCount: cursor.remainingRowCount,
    pendingOpResultIds: head.pendingOpResultIds,
    currentUser: user,
    chain: toChain(head.chain),
    ...rows,
  };
}
