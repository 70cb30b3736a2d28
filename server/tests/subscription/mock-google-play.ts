import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';

const ACCOUNT_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });
const CLIENT_EMAIL = 'billing@shelfround.test';
const ACCESS_TOKEN = 'mock-access-token';
const PURCHASES_PATH = '/androidpublisher/v3/applications/test.shelfround/purchases';

export interface GooglePurchase {
  /** `subscriptionState` without its prefix. */
  state: string;
  accountId?: string;
  productId?: string;
  expiryTime?: string;
  linkedPurchaseToken?: string;
  isAcknowledged?: boolean;
}

function toResource(purchase: GooglePurchase) {
  const { state, accountId, productId = 'chain.monthly', expiryTime } = purchase;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.linkedPurchaseToken,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    lineItems: [{ productId, expiryTime }],
  };
}

async function isValidGrant(form: URLSearchParams, audience: string): Promise<boolean> {
  const options = {
    issuer: CLIENT_EMAIL,
    audience,
    algorithms: ['RS256'],
    currentDate: new Date(0),
  };
  const assertion = await jwtVerify(
    form.get('assertion') ?? '',
    ACCOUNT_KEYS.publicKey,
    options,
  ).catch(() => null);
  return (
    form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    assertion?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
  );
}

/** Serves Google's token endpoint and two Play Developer API methods on loopback, for one test. */
export async function startMockGooglePlay() {
  const state = {
    purchasesByToken: new Map<string, GooglePurchase>(),
    failureStatuses: {} as { GET?: number; POST?: number },
    issuedTokenCount: 0,
  };
  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_: unknown, body: string) => new URLSearchParams(body),
  );

  server.post<{ Body: URLSearchParams }>('/token', async (request, reply) => {
    if (!(await isValidGrant(request.body, `${url}/token`)))
      return reply.code(400).send({ error: 'invalid_grant' });
    state.issuedTokenCount += 1;
    return { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3_600 };
  });

  server.addHook('onRequest', async (request, reply) => {
    if (request.url === '/token') return;
    const isAuthorized = request.headers.authorization === `Bearer ${ACCESS_TOKEN}`;
    const code = isAuthorized ? state.failureStatuses[request.method as 'GET' | 'POST'] : 401;
    if (code) return reply.code(code).send({ error: { code } });
  });

  server.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async (request, reply) => {
      const purchase = state.purchasesByToken.get(request.params.token);
      return purchase
        ? toResource(purchase)
        : reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
    },
  );

  server.post<{ Params: { call: string } }>(
    `${PURCHASES_PATH}/subscriptions/chain.monthly/tokens/:call`,
    async (request, reply) => {
      const [token, method] = request.params.call.split(':');
      const purchase = state.purchasesByToken.get(token);
      if (!purchase || method !== 'acknowledge') return reply.code(404).send();
      purchase.isAcknowledged = true;
      return reply.code(204).send();
    },
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  const pem = ACCOUNT_KEYS.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const env = {
    GOOGLE_PLAY_API_URL: url,
    GOOGLE_PLAY_TOKEN_URL: `${url}/token`,
    GOOGLE_PLAY_PACKAGE_NAME: 'test.shelfround',
    GOOGLE_PLAY_PRODUCT_IDS: 'chain.monthly',
    GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
    GOOGLE_PLAY_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
  };
  return Object.assign(state, { env });
}
