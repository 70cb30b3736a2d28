export { isPriceTagMissing } from './round';
export { filterBySearch } from './search-text';
export { ShelfIndex } from './shelf-index';
export { COUNTER_FILTERS, countPieces, getDateRange } from './term-list';
export { compareText } from './sorted-arrays';
export type * from './types';
