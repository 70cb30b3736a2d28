import { index, pgEnum, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { chainColumns, planEnum, subscriptionStatusEnum } from './chains';
import { INSTANT } from './columns';

export const billingPlatformEnum = pgEnum('billing_platform', ['ios', 'android']);

/** Purchases in the App Store and Google Play. The primary key binds each one to a single chain. */
export const storeSubscriptions = pgTable(
  'store_subscriptions',
  {
    platform: billingPlatformEnum().notNull(),
    /** Apple's `originalTransactionId` or Google's purchase token. */
    purchaseId: text().notNull(),
    ...chainColumns,
    plan: planEnum().notNull(),
    status: subscriptionStatusEnum().notNull(),
    checkedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ name: 'store_subscriptions_pkey', columns: [table.platform, table.purchaseId] }),
    index('store_subscriptions_chain_index').on(table.chainId),
  ],
);
