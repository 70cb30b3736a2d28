import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config';

const REQUIRED = { DATABASE_URL: 'postgres://127.0.0.1/shelfround', JWT_SECRET: 'x'.repeat(32) };

describe('parseConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    const config = parseConfig(REQUIRED);

    expect([config.HOST, config.TRUSTED_PROXIES]).toEqual(['127.0.0.1', undefined]);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/shelfround'],
    ['JWT_SECRET', undefined],
    ['JWT_SECRET', 'short'],
    ['PORT', 'http'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED, [name]: value })).toThrow(name);
  });
});
