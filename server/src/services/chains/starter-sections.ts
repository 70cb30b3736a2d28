import { randomUUID } from 'node:crypto';
import type { sections } from '../../db/schema';
import type { Language } from '../../language';

const STARTER_SECTIONS = [
  { names: { en: 'Dairy', ru: 'Молочные продукты' } },
  { names: { en: 'Bakery', ru: 'Хлеб и выпечка' } },
  { names: { en: 'Meat & fish', ru: 'Мясо и рыба' } },
  { names: { en: 'Produce', ru: 'Овощи и фрукты' } },
  { names: { en: 'Grocery', ru: 'Бакалея' } },
  { names: { en: 'Drinks', ru: 'Напитки' } },
  { names: { en: 'Other', ru: 'Прочее' }, isFallback: true },
  { names: { en: 'Discount', ru: 'Уценка' }, isSystem: true },
];

export function buildStarterSections(
  chainId: string,
  language: Language,
  version: number,
): (typeof sections.$inferInsert)[] {
  return STARTER_SECTIONS.map(({ names, ...flags }, sortOrder) => ({
    id: randomUUID(),
    chainId,
    name: names[language],
    sortOrder,
    version,
    ...flags,
  }));
}
