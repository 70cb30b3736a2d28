import { addDays, addMonths, type IsoDate } from './dates';

export const SHELF_LIFE_UNITS = ['hours', 'days', 'months'] as const;

export type ShelfLifeUnit = (typeof SHELF_LIFE_UNITS)[number];

export interface ShelfLife {
  amount: number;
  unit: ShelfLifeUnit;
}

/** Returns the expiry date. `productionTime` is `HH:mm` and affects only the unit `hours`. */
export function addShelfLife(
  productionDate: IsoDate,
  { amount, unit }: ShelfLife,
  productionTime = '00:00',
): IsoDate {
  switch (unit) {
    case 'months':
      return addMonths(productionDate, amount);
    case 'days':
      return addDays(productionDate, amount);
    case 'hours': {
      const productionHour = Number(productionTime.slice(0, 2));
      return addDays(productionDate, Math.floor((productionHour + amount) / 24));
    }
  }
}
