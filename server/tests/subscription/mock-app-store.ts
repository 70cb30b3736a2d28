import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { onTestFinished } from 'vitest';

const API_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const BUNDLE_ID = 'test.shelfround';
const ISSUER_ID = '57246542-96fe-1a63-e053-0824d011072a';
const KEY_ID = '2X9R4HXF34';

export interface AppleSubscription {
  status: number;
  originalTransactionId: string;
  appAccountToken?: string;
  bundleId?: string;
  productId?: string;
}

async function isAuthorized(authorization = ''): Promise<boolean> {
  const options = {
    issuer: ISSUER_ID,
    audience: 'appstoreconnect-v1',
    algorithms: ['ES256'],
    typ: 'JWT',
  };
  // The tests run on their own clock, so only the token's lifetime is checked, not its dates.
  const token = await jwtVerify(authorization.replace('Bearer ', ''), API_KEYS.publicKey, {
    ...options,
    currentDate: new Date(0),
  }).catch(() => null);
  if (!token) return false;
  const { bid, iat = NaN, exp = NaN } = token.payload;
  return token.protectedHeader.kid === KEY_ID && bid === BUNDLE_ID && exp - iat <= 3_600;
}

async function toLastTransaction({ status, ...transaction }: AppleSubscription) {
  const signedTransactionInfo = await new SignJWT({
    bundleId: BUNDLE_ID,
    productId: 'chain.monthly',
    ...transaction,
  })
    .setProtectedHeader({ alg: 'ES256' })
    .sign(APPLE_KEYS.privateKey);
  return {
    status,
    originalTransactionId: transaction.originalTransactionId,
    signedTransactionInfo,
  };
}

/** Serves "Get All Subscription Statuses" of the App Store Server API on loopback, for one test. */
export async function startMockAppStore() {
  const state = {
    subscriptionsByTransactionId: new Map<string, AppleSubscription[]>(),
    failure: undefined as { status: number; errorCode: number } | undefined,
    requestCount: 0,
  };
  const server = Fastify({ forceCloseConnections: true });
  server.get<{ Params: { id: string } }>('/inApps/v1/subscriptions/:id', async (request, reply) => {
    state.requestCount += 1;
    if (!(await isAuthorized(request.headers.authorization))) return reply.code(401).send();
    if (state.failure)
      return reply.code(state.failure.status).send({ errorCode: state.failure.errorCode });
    const subscriptions = state.subscriptionsByTransactionId.get(request.params.id);
    if (!subscriptions) {
      return reply
        .code(404)
        .send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    const lastTransactions = await Promise.all(subscriptions.map(toLastTransaction));
    return {
      environment: 'Production',
      bundleId: BUNDLE_ID,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions }],
    };
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  const env = {
    APP_STORE_API_URL: url,
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_PRODUCT_IDS: 'chain.monthly, chain.yearly',
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_PRIVATE_KEY: API_KEYS.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  return Object.assign(state, { url, env });
}
