import { CLOSED_TERM_RETENTION_DAYS } from '@shelfround/domain';
import type { SyncPage, Term } from '../../src/api/types';
import { canSeeStore } from '../../src/sync/store-access';
import { ProblemError, requireFound } from './database';
import type { RouteRequest, Routes } from './route-types';

const PAGE_ROW_COUNT = 2_000;
const RETENTION_MS = CLOSED_TERM_RETENTION_DAYS * 86_400_000;

interface SyncQuery {
  storeId?: string;
  since?: string;
  pendingOpId?: string | string[];
}

interface VersionedRow {
  version: number;
  deleted?: true;
}

interface Cursor {
  /** The epoch, store and role that the cursor is bound to. */
  binding: string;
  version: number;
  /** The version at the first request. Only older rows are left out for being closed or deleted. */
  firstVersion: number;
}

function readPage({ database, input, getUser }: RouteRequest<SyncQuery>): SyncPage {
  const user = getUser();
  const { chainId } = user;
  const stores = [...database.stores.values()].filter((store) =>
    canSeeStore(user, store.chainId, store.id),
  );
  const storeId = database.requireStore(user, input.storeId ?? stores[0]?.id ?? '').id;

  const binding = [database.epoch, storeId, user.role].join();
  const cursor: Cursor = input.since
    ? JSON.parse(input.since)
    : { binding, version: 0, firstVersion: database.version };
  if (cursor.binding !== binding) throw new ProblemError(410, 'cursor_invalid');

  const now = database.getNow();
  const isRetained = ({ closedAt, version }: Term) =>
    !closedAt || version > cursor.firstVersion || Date.parse(closedAt) > +now - RETENTION_MS;
  const selectChanged = <Row extends VersionedRow>(rows: Iterable<Row>) =>
    [...rows].filter(
      (row) => row.version > cursor.version && (!row.deleted || row.version > cursor.firstVersion),
    );
  const changed = {
    stores: selectChanged(stores),
    accounts: selectChanged(database.accounts.values()).filter(
      (row) => row.user.chainId === chainId,
    ),
    sections: selectChanged(database.sections.values()).filter((row) => row.chainId === chainId),
    cards: selectChanged(database.cards.values()).filter((row) => row.chainId === chainId),
    tags: selectChanged(database.tags.values()).filter((row) => row.storeId === storeId),
    terms: selectChanged(database.terms.values()).filter(
      (row) => row.storeId === storeId && isRetained(row),
    ),
  };

  const versions = Object.values(changed)
    .flatMap((rows) => rows.map((row) => row.version))
    .sort((left, right) => left - right);
  const remainingRowCount = Math.max(0, versions.length - PAGE_ROW_COUNT);
  const lastVersion = versions[PAGE_ROW_COUNT - 1] ?? database.version;
  const selectLive = <Row extends VersionedRow>(rows: Row[]) =>
    rows.filter((row) => row.version <= lastVersion && !row.deleted);
  const selectTombstones = (rows: (VersionedRow & { id: string })[]) =>
    rows
      .filter((row) => row.version <= lastVersion && row.deleted)
      .map(({ id, version }) => ({ id, version }));

  const pendingOpResults = [input.pendingOpId ?? []].flat().flatMap((clientOpId) => {
    const resultId = database.findResultId(user, clientOpId);
    return resultId === undefined ? [] : [[clientOpId, resultId]];
  });

  return {
    cursor: JSON.stringify({ ...cursor, version: lastVersion }),
    hasMore: remainingRowCount > 0,
    serverTime: now.toISOString(),
    storeId,
    remainingRowCount,
    pendingOpResultIds: Object.fromEntries(pendingOpResults),
    currentUser: user,
    chain: requireFound(database.chains.get(chainId)),
    stores: selectLive(changed.stores),
    users: selectLive(changed.accounts).map(({ user: { id, displayName } }) => ({
      id,
      displayName,
    })),
    sections: selectLive(changed.sections),
    cards: selectLive(changed.cards),
    tags: selectLive(changed.tags),
    terms: selectLive(changed.terms),
    deleted: {
      sections: selectTombstones(changed.sections),
      cards: selectTombstones(changed.cards),
      tags: selectTombstones(changed.tags),
      terms: selectTombstones(changed.terms).map((tombstone) => ({
        ...tombstone,
        mergedIntoId: database.mergedTermIds.get(tombstone.id) ?? null,
      })),
    },
  };
}

export const SYNC_ROUTES: Routes = { 'GET /sync': readPage };
