export { isPriceTagMissing } from './round';
export { ShelfIndex } from './shelf-index';
export { COUNTER_FILTERS, countPieces, getDateRange } from './term-list';
export { compareText } from './sorted-arrays';
export type * from './types';
