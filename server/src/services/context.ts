import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { TokenCodecs } from './auth/tokens';

/** What most services need. `app.dependencies` satisfies it. */
export interface ServiceContext {
  db: Database;
  clock: Clock;
}

export interface AuthContext extends ServiceContext {
  tokens: TokenCodecs;
}
