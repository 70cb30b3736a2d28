// Creates a migrated temporary database, prints its address, and drops it when stdin closes.
// Usage: node --import tsx dev/test-database.ts
import { once } from 'node:events';
import { createTemporaryDatabase } from './databases';

const database = await createTemporaryDatabase();
console.log(database.url);
await once(process.stdin.resume(), 'end');
await database.drop();
