import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app';
import { createDependencies } from '../src/server';
import { loadDevConfig } from './dev-config';

const app = await buildApp(createDependencies(loadDevConfig()));
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
