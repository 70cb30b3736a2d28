import type { z } from 'zod';
import { decodeJson } from '../decode-json';

/** Cursors are not signed: they select rows only within the scope that each request checks. */
export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns undefined unless `text` encodes a value that `schema` accepts. */
export function decodeCursor<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  return schema.safeParse(decodeJson(Buffer.from(text, 'base64url').toString())).data;
}
