import type { ProblemCode } from '@shelfround/domain';
import { v4 as createUuid } from 'uuid';
import type { Card, Chain, Section, Store, Tag, Term, User } from '../../src/api/types';
import { createEmitter } from '../../src/platform/listeners';
import { canSeeStore } from '../../src/sync/store-access';

export class ProblemError extends Error {
  readonly status: number;
  readonly code: ProblemCode;

  constructor(status: number, code: ProblemCode) {
    super(`The request is refused with status ${status} and code "${code}".`);
    this.status = status;
    this.code = code;
  }
}

export interface Account {
  user: User;
  password: string;
  version: number;
}

export interface LookupProduct {
  title: string;
  plu: string | null;
  photoUrl: string | null;
}

/** The chain or store whose rows changed. */
export type ChangeScope = { chainId: string } | { storeId: string };

export function requireFound<Row extends object>(row: Row | undefined): Row {
  if (!row || 'deleted' in row) throw new ProblemError(404, 'not_found');
  return row;
}

/** A deleted row stays in its table with `deleted` set, and serves as its tombstone. */
export class MemoryDatabase {
  readonly chains = new Map<string, Chain>();
  readonly stores = new Map<string, Store>();
  readonly accounts = new Map<string, Account>();
  readonly sections = new Map<string, Section>();
  readonly cards = new Map<string, Card>();
  readonly tags = new Map<string, Tag>();
  readonly terms = new Map<string, Term>();
  readonly mergedTermIds = new Map<string, string>();
  /** By barcode key. */
  readonly products = new Map<string, LookupProduct>();
  readonly userIdsByAccessToken = new Map<string, string>();
  readonly userIdsByRefreshToken = new Map<string, string>();
  readonly changes = createEmitter<ChangeScope>();
  readonly getNow: () => Date;
  epoch = createUuid();
  /** Every saved row gets a version of its own, so a page can end after any row. */
  version = 0;
  private readonly resultIdsByOperation = new Map<string, string>();

  constructor(getNow: () => Date) {
    this.getNow = getNow;
  }

  saveRow<Row extends Chain | Store | Section | Card | Tag | Term>(
    table: Map<string, Row>,
    fields: Omit<Row, 'version'>,
  ): Row {
    this.version += 1;
    const row = { ...fields, version: this.version } as Row;
    table.set(row.id, row);
    if ('storeId' in row) this.changes.emit({ storeId: row.storeId });
    else this.changes.emit({ chainId: 'chainId' in row ? row.chainId : row.id });
    return row;
  }

  saveAccount(user: User, password: string): User {
    this.version += 1;
    this.accounts.set(user.id, { user, password, version: this.version });
    this.changes.emit({ chainId: user.chainId });
    return user;
  }

  findAccountByEmail(email: string): Account | undefined {
    const normalizedEmail = email.trim().toLowerCase();
    return [...this.accounts.values()].find(({ user }) => user.email === normalizedEmail);
  }

  authenticate(accessToken: string): User {
    const account = this.accounts.get(this.userIdsByAccessToken.get(accessToken) ?? '');
    if (!account?.user.active) throw new ProblemError(401, 'unauthorized');
    return account.user;
  }

  requireStore(user: User, storeId: string): Store {
    const store = this.stores.get(storeId);
    return requireFound(store && canSeeStore(user, store.chainId, storeId) ? store : undefined);
  }

  requireCard(user: User, cardId: string): Card {
    const card = this.cards.get(cardId);
    return requireFound(card?.chainId === user.chainId ? card : undefined);
  }

  findResultId(user: User, clientOpId: string): string | undefined {
    return this.resultIdsByOperation.get(`${user.id}/${clientOpId}`);
  }

  /** Calls `write` unless `user` has sent `clientOpId` before. Returns the resulting row's id. */
  writeOnce(user: User, clientOpId: string, write: () => { id: string }): string {
    const resultId = this.findResultId(user, clientOpId) ?? write().id;
    this.resultIdsByOperation.set(`${user.id}/${clientOpId}`, resultId);
    return resultId;
  }
}
