import type { ClosedStatus } from '@shelfround/domain';
import { DEMO_CATALOG } from './catalog';
import type { Random } from './random';

/** The life of one demo term. Days are offsets from the store's today. */
export interface TermPlan {
  title: string;
  quantity: number;
  expiryDay: number;
  priceTagDay?: number;
  closing?: { status: ClosedStatus; day: number };
}

const HISTORY_DAYS = 13 * 7;
const MAX_FRESH_SHELF_LIFE_DAYS = 30;

const REMOVED_TODAY = { status: 'removed', day: 0 } as const;
const SOLD_OUT_TODAY = { status: 'sold_out', day: 0 } as const;

/** Seven terms to remove, five that need a price tag, and nine that are already done. */
export const HARBOUR_ROUND: TermPlan[] = [
  { title: 'Greek yogurt 150 g', quantity: 3, expiryDay: -2, priceTagDay: -5 },
  { title: 'Mozzarella 125 g', quantity: 1, expiryDay: -1, priceTagDay: -4 },
  { title: 'Kefir 1%, 900 ml', quantity: 4, expiryDay: 0, priceTagDay: -3 },
  { title: 'Rye sourdough 600 g', quantity: 5, expiryDay: 0, priceTagDay: -1 },
  { title: 'Butter croissant', quantity: 7, expiryDay: 0 },
  { title: 'Caesar salad 220 g', quantity: 2, expiryDay: -1, priceTagDay: -3 },
  { title: 'Smoked ham slices 150 g', quantity: 3, expiryDay: 0, priceTagDay: -2 },

  { title: 'Whole milk 3.2%, 1 L', quantity: 4, expiryDay: 1 },
  { title: 'Salted butter 200 g', quantity: 9, expiryDay: 3 },
  { title: 'Smoked salmon 100 g', quantity: 2, expiryDay: 2 },
  { title: 'Chicken thighs 700 g', quantity: 6, expiryDay: 3 },
  { title: 'Strawberries 400 g', quantity: 8, expiryDay: 2 },

  { title: 'Sour cream 20%, 300 g', quantity: 2, expiryDay: 0, closing: REMOVED_TODAY },
  { title: 'French baguette 250 g', quantity: 3, expiryDay: 0, closing: REMOVED_TODAY },
  { title: 'Baby spinach 200 g', quantity: 1, expiryDay: 0, closing: REMOVED_TODAY },
  { title: 'Ham and cheese roll', quantity: 2, expiryDay: -1, closing: REMOVED_TODAY },
  { title: 'Pork chops 450 g', quantity: 3, expiryDay: 0, closing: SOLD_OUT_TODAY },
  { title: 'Cottage cheese 5%, 250 g', quantity: 5, expiryDay: 3, priceTagDay: 0 },
  { title: 'Classic hummus 200 g', quantity: 6, expiryDay: 2, priceTagDay: 0 },
  { title: 'Salmon fillets 260 g', quantity: 4, expiryDay: 3, priceTagDay: 0 },
  { title: 'Berry smoothie 250 ml', quantity: 10, expiryDay: 7, priceTagDay: 0 },

  { title: 'Blueberry skyr 170 g', quantity: 6, expiryDay: 1, priceTagDay: -2 },
  { title: 'Fresh orange juice 1 L', quantity: 5, expiryDay: 5, priceTagDay: -2 },
];

export const MARKET_ROUND: TermPlan[] = [
  { title: 'Chocolate milk 500 ml', quantity: 2, expiryDay: -1, priceTagDay: -4 },
  { title: 'Ciabatta 270 g', quantity: 4, expiryDay: 0, priceTagDay: -1 },
  { title: 'Greek salad 250 g', quantity: 3, expiryDay: 0, priceTagDay: -2 },
  { title: 'Raspberries 125 g', quantity: 5, expiryDay: 0 },

  { title: 'Strawberry yogurt 125 g', quantity: 12, expiryDay: 3 },
  { title: 'Beef mince 10%, 500 g', quantity: 4, expiryDay: 2 },
  { title: 'Paprika crisps 150 g', quantity: 14, expiryDay: 12 },

  { title: 'Almond croissant', quantity: 3, expiryDay: 0, closing: REMOVED_TODAY },
  { title: 'Cod loin 280 g', quantity: 2, expiryDay: 2, priceTagDay: 0 },
];

const CATALOG_ITEMS = DEMO_CATALOG.flatMap(({ items, discountDays }) =>
  items.map(([title, shelfLifeDays]) => ({ title, shelfLifeDays, discountDays })),
);

/** Returns one or two terms for most items, all outside their section's discount window. */
export function planActiveTerms(random: Random): TermPlan[] {
  return CATALOG_ITEMS.filter(() => random.getBoolean(0.85)).flatMap((item) => {
    const firstDay = Math.max(item.discountDays + 1, Math.floor(item.shelfLifeDays / 5));
    const lastDay = Math.max(firstDay, item.shelfLifeDays - 1);
    const deliveryCount = random.getBoolean(0.4) ? 2 : 1;
    const expiryDays = new Set(
      Array.from({ length: deliveryCount }, () => random.getInteger(firstDay, lastDay)),
    );
    return [...expiryDays].map((expiryDay) => ({
      title: item.title,
      quantity: random.getInteger(4, 24),
      expiryDay,
    }));
  });
}

/** Returns the closed terms of 13 weeks, over which the share of write-offs falls. */
export function planClosedTerms(random: Random, dailyTermCount: number): TermPlan[] {
  const freshItems = CATALOG_ITEMS.filter(
    (item) => item.shelfLifeDays <= MAX_FRESH_SHELF_LIFE_DAYS,
  );
  const plans: TermPlan[] = [];
  for (let day = -HISTORY_DAYS; day < 0; day += 1) {
    const age = -day / HISTORY_DAYS;
    const termCount = dailyTermCount + random.getInteger(-1, 1);
    const removedCount = Math.floor(termCount * (0.2 + 0.3 * age) + random.getInteger(0, 9) / 10);
    const items = new Set(Array.from({ length: termCount }, () => random.pickElement(freshItems)));
    [...items].forEach(({ title, discountDays }, index) => {
      const isRemoved = index < removedCount;
      const isRemovedLate = isRemoved && random.getBoolean(0.08 + 0.2 * age);
      const expiryDay = isRemovedLate ? day - 1 : day;
      plans.push({
        title,
        quantity: isRemoved ? random.getInteger(1, 7) : random.getInteger(3, 14),
        expiryDay,
        priceTagDay: random.getBoolean(0.75) ? expiryDay - discountDays : undefined,
        closing: { status: isRemoved ? 'removed' : 'sold_out', day },
      });
    });
  }
  return plans;
}
