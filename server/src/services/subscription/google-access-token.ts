import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../clock';
import { assertSuccess, sendStoreRequest } from './store-request';

export interface GoogleServiceAccount {
  tokenUrl: string;
  clientEmail: string;
  privateKey: KeyObject;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFETIME_SECONDS = 300;
const EXPIRY_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns a function that gets an OAuth 2.0 token (RFC 7523) and reuses it until it expires. */
export function createAccessTokenSource(
  account: GoogleServiceAccount,
  clock: Clock,
): () => Promise<string> {
  let cached: { accessToken: string; expiresAt: number } | undefined;

  return async function getAccessToken() {
    const nowSeconds = Math.floor(clock().getTime() / 1000);
    if (cached && nowSeconds < cached.expiresAt) return cached.accessToken;

    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.clientEmail)
      .setAudience(account.tokenUrl)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + ASSERTION_LIFETIME_SECONDS)
      .sign(account.privateKey);
    const response = await sendStoreRequest(account.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    assertSuccess(response, "Google's token endpoint");

    const token = tokenResponseSchema.parse(response.body);
    const expiresAt = nowSeconds + token.expires_in - EXPIRY_MARGIN_SECONDS;
    cached = { accessToken: token.access_token, expiresAt };
    return cached.accessToken;
  };
}
