import type { Logger } from 'pino';
import type { AuthContext } from './services/context';
import type { ProductLookup } from './services/lookup/product-lookup';
import type { ReceiptVerifiers } from './services/subscription/receipt-verifier';

/** Everything that the routes use. The entry points and the tests each pass in their own. */
export interface AppDependencies extends AuthContext {
  logger: Logger;
  productLookup: ProductLookup;
  receiptVerifiers: ReceiptVerifiers;
  /** Sign-ups per client address and throttle window. */
  signUpLimit: number;
}
