import { CLOSED_TERM_RETENTION_DAYS } from '@shelfround/domain';
import { MS_PER_DAY } from '../../clock';
import { readSnapshot } from '../../db/database';
import { ProblemError } from '../../problem-error';
import type { SyncPage, User } from '../../schemas/entities';
import { requireSessionUser } from '../auth/authenticate';
import type { ServiceContext } from '../context';
import { decodeCursor, encodeCursor } from '../cursor-codec';
import { toChain } from '../entities';
import { cursorSchema, type Cursor, type Position, type StreamName } from './cursor';
import { readHead, type SyncHead } from './read-head';
import { createStreams, type PageRows, type Stream } from './streams';

export const SYNC_PAGE_SIZE = 2000;

const EARLIEST_EXPIRY_DATE = '1900-01-01';
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export interface SyncQuery {
  storeId?: string;
  since?: string;
  pendingOpId?: string;
}

type Positions = Record<StreamName, Position | null>;

function createInitialCursor(
  user: User,
  { epoch, storeId, versions }: SyncHead,
  now: Date,
): Cursor {
  const closedSince = new Date(now.getTime() - CLOSED_TERM_RETENTION_DAYS * MS_PER_DAY);
  const start: Position<number> = [0, NIL_UUID];
  return {
    epoch,
    storeId,
    role: user.role,
    baseline: versions,
    remainingRowCount: 0,
    positions: {
      stores: start,
      sections: start,
      users: start,
      cards: start,
      tags: start,
      openTerms: [EARLIEST_EXPIRY_DATE, NIL_UUID],
      closedTerms: [closedSince.toISOString(), NIL_UUID],
      changedTerms: [versions.store, null],
    },
  };
}

function parseCursor(text: string, user: User, { epoch, storeId, versions }: SyncHead): Cursor {
  const cursor = decodeCursor(cursorSchema, text);
  const isValid =
    cursor?.epoch === epoch &&
    cursor.storeId === storeId &&
    cursor.role === user.role &&
    cursor.positions.stores[0] <= versions.chain &&
    cursor.positions.changedTerms[0] <= versions.store;
  if (!isValid) {
    throw new ProblemError(
      'cursor_invalid',
      'since belongs to another store, role or database epoch; sync again without it',
    );
  }
  return cursor;
}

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
  const rows: PageRows = {
    stores: [],
    sections: [],
    users: [],
    cards: [],
    tags: [],
    terms: [],
    deleted: { sections: [], cards: [], tags: [], terms: [] },
  };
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

/** Reads the next page of changes in one snapshot. */
export function readSyncPage(
  { db, clock }: ServiceContext,
  sessionId: string,
  query: SyncQuery,
): Promise<SyncPage> {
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

    return {
      cursor: encodeCursor({ ...cursor, remainingRowCount, positions }),
      hasMore,
      serverTime: clock().toISOString(),
      storeId: head.storeId,
      remainingRowCount,
      pendingOpResultId: head.pendingOpResultId,
      currentUser: user,
      chain: toChain(head.chain),
      ...rows,
    };
  });
}
