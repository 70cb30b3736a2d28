import { randomUUID } from 'node:crypto';
import { addDays, getStoreToday } from '@shelfround/domain';
import type { Card, Session, SyncPage, Term } from '../../src/api/types';
import type { Login } from './fixtures';

/** Calls the server directly as one user, to arrange a test or to check what was stored. */
export class TestApi {
  private constructor(
    private readonly serverUrl: string,
    private readonly accessToken: string,
  ) {}

  static async signIn(serverUrl: string, { email, password }: Login): Promise<TestApi> {
    const anonymous = new TestApi(serverUrl, '');
    const session = await anonymous.send<Session>('POST', '/auth/login', { email, password });
    return new TestApi(serverUrl, session.accessToken);
  }

  /** Creates a chain with no items, and returns its owner's login. */
  static async createChain(serverUrl: string): Promise<Login> {
    const login = { email: `owner-${randomUUID()}@example.com`, password: 'owner-password' };
    await new TestApi(serverUrl, '').write('POST', '/chains', {
      ...login,
      chainName: 'Corner Shop',
      storeName: 'Store 1',
      timezone: 'Europe/London',
      displayName: 'Owner',
    });
    return login;
  }

  async send<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${this.accessToken}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text);
  }

  /** Like `send`, and adds a new `clientOpId`. */
  write<Result>(method: string, path: string, body: object = {}): Promise<Result> {
    const clientOpId = randomUUID();
    if (method === 'DELETE') return this.send(method, `${path}?clientOpId=${clientOpId}`);
    return this.send(method, path, { clientOpId, ...body });
  }

  /** Returns the first sync page, which holds all of a demo store, and that store's date. */
  async getSnapshot(): Promise<SyncPage & { today: string }> {
    const page = await this.send<SyncPage>('GET', '/sync');
    const store = page.stores.find(({ id }) => id === page.storeId)!;
    return { ...page, today: getStoreToday(new Date(), store.timezone) };
  }

  async createCard(options: Partial<Card> & { title: string; section?: string }): Promise<Card> {
    const { section = 'Other', ...fields } = options;
    const { sections } = await this.getSnapshot();
    const sectionId = sections.find(({ name }) => name === section)?.id;
    const defaults = { id: randomUUID(), barcode: null, plu: null, sectionId };
    return this.write('POST', '/cards', { ...defaults, ...fields });
  }

  async createTerm(options: Partial<Term> & { itemId: string; daysLeft: number }): Promise<Term> {
    const { daysLeft, ...fields } = options;
    const { storeId, today } = await this.getSnapshot();
    const defaults = { id: randomUUID(), storeId, quantity: 1, tagIds: [] };
    return this.write('POST', '/terms', {
      ...defaults,
      expiryDate: addDays(today, daysLeft),
      ...fields,
    });
  }
}
