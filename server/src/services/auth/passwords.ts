import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults: 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Without a `passwordHash` it takes equally long, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
