import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import type { Clock } from '../../clock';
import { parseEnvironment } from '../../config';
import { createAppStoreVerifier, type AppStoreSettings } from './app-store-verifier';
import { createGooglePlayVerifier, type GooglePlaySettings } from './google-play-verifier';
import type { ReceiptVerifiers } from './receipt-verifier';

const textSchema = z.string('must be set').min(1, 'must be set');
const urlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));
const listSchema = textSchema.transform((text) => text.split(',').map((item) => item.trim()));

/** Accepts PEM with real line breaks, or with `\n` as in a service account's JSON file. */
function createKeySchema(keyType: 'ec' | 'rsa') {
  return textSchema
    .transform((pem, context) => {
      try {
        return createPrivateKey(pem.replaceAll('\\n', '\n'));
      } catch {
        context.addIssue('must be a private key in PEM format');
        return z.NEVER;
      }
    })
    .refine((key) => key.asymmetricKeyType === keyType, `must be an ${keyType.toUpperCase()} key`);
}

const appStoreSchema = z
  .object({
    APP_STORE_API_URL: urlSchema.default('https://api.storekit.apple.com'),
    APP_STORE_SANDBOX_API_URL: urlSchema.optional(),
    APP_STORE_BUNDLE_ID: textSchema,
    APP_STORE_PRODUCT_IDS: listSchema,
    APP_STORE_ISSUER_ID: textSchema,
    APP_STORE_KEY_ID: textSchema,
    APP_STORE_PRIVATE_KEY: createKeySchema('ec'),
  })
  .transform((env): AppStoreSettings => ({
    apiUrl: env.APP_STORE_API_URL,
    sandboxApiUrl: env.APP_STORE_SANDBOX_API_URL,
    bundleId: env.APP_STORE_BUNDLE_ID,
    productIds: env.APP_STORE_PRODUCT_IDS,
    issuerId: env.APP_STORE_ISSUER_ID,
    keyId: env.APP_STORE_KEY_ID,
    privateKey: env.APP_STORE_PRIVATE_KEY,
  }));

const googlePlaySchema = z
  .object({
    GOOGLE_PLAY_API_URL: urlSchema.default('https://androidpublisher.googleapis.com'),
    GOOGLE_PLAY_TOKEN_URL: urlSchema.default('https://oauth2.googleapis.com/token'),
    GOOGLE_PLAY_PACKAGE_NAME: textSchema,
    GOOGLE_PLAY_PRODUCT_IDS: listSchema,
    GOOGLE_PLAY_CLIENT_EMAIL: textSchema,
    GOOGLE_PLAY_PRIVATE_KEY: createKeySchema('rsa'),
  })
  .transform((env): GooglePlaySettings => ({
    apiUrl: env.GOOGLE_PLAY_API_URL,
    tokenUrl: env.GOOGLE_PLAY_TOKEN_URL,
    packageName: env.GOOGLE_PLAY_PACKAGE_NAME,
    productIds: env.GOOGLE_PLAY_PRODUCT_IDS,
    clientEmail: env.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: env.GOOGLE_PLAY_PRIVATE_KEY,
  }));

/** A platform with no variables gets no verifier. One with only some of them is an error. */
export function createReceiptVerifiers(env: NodeJS.ProcessEnv, clock: Clock): ReceiptVerifiers {
  const hasVariables = (prefix: string): boolean =>
    Object.entries(env).some(([name, value]) => name.startsWith(prefix) && value);

  const verifiers: ReceiptVerifiers = {};
  if (hasVariables('APP_STORE_')) {
    verifiers.ios = createAppStoreVerifier(parseEnvironment(appStoreSchema, env), clock);
  }
  if (hasVariables('GOOGLE_PLAY_')) {
    verifiers.android = createGooglePlayVerifier(parseEnvironment(googlePlaySchema, env), clock);
  }
  return verifiers;
}
