import type { Client } from 'openapi-fetch';
import type { components, paths } from './schema';

type Schemas = components['schemas'];

export type Card = Schemas['Card'];
export type Chain = Schemas['Chain'];
export type Problem = Schemas['Problem'];
export type Section = Schemas['Section'];
export type Session = Schemas['Session'];
export type Store = Schemas['Store'];
export type SyncPage = Schemas['SyncPage'];
export type Tag = Schemas['Tag'];
export type Term = Schemas['Term'];
export type User = Schemas['User'];
export type UserName = Schemas['UserName'];

export type ApiClient = Client<paths>;

/** The subset of the global `fetch` that the app uses. */
export type Fetch = (url: string, init: RequestInit) => Promise<Response>;
