import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { z } from 'zod';

const VERIFIED_TOKEN_CACHE_SIZE = 5_000;

const accessClaimsSchema = z.object({ sub: z.string(), sid: z.string(), exp: z.number() });
const refreshClaimsSchema = z.object({ secret: z.string(), generation: z.number() });

/** `sub` is the user id, `sid` the session id, and `exp` the expiry in seconds since 1970. */
export type AccessClaims = z.infer<typeof accessClaimsSchema>;
export type RefreshClaims = z.infer<typeof refreshClaimsSchema>;

export interface TokenCodec<Claims> {
  /** Equal claims give an equal token. */
  sign(claims: Claims): string;
  /** Checks the signature and audience. The caller checks expiry against its own clock. */
  verify(token: string): Claims | undefined;
}

export interface TokenCodecs {
  access: TokenCodec<AccessClaims>;
  refresh: TokenCodec<RefreshClaims>;
}

function createTokenCodec<Claims extends object>(
  key: string,
  audience: string,
  schema: z.ZodType<Claims>,
): TokenCodec<Claims> {
  const sign = createSigner({ key, algorithm: 'HS256', aud: audience, noTimestamp: true });
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    allowedAud: audience,
    requiredClaims: ['aud'],
    ignoreExpiration: true,
    cache: VERIFIED_TOKEN_CACHE_SIZE,
  });
  return {
    sign: (claims) => sign(claims),
    verify(token) {
      try {
        return schema.safeParse(verify(token)).data;
      } catch (error) {
        if (error instanceof TokenError) return undefined;
        throw error;
      }
    },
  };
}

export function createTokenCodecs(jwtSecret: string): TokenCodecs {
  return {
    access: createTokenCodec(jwtSecret, 'shelfround-access', accessClaimsSchema),
    refresh: createTokenCodec(jwtSecret, 'shelfround-refresh', refreshClaimsSchema),
  };
}
