import type { TableName } from '../types';

export const TABLE_NAMES = ['stores', 'sections', 'users', 'cards', 'tags', 'terms'] as const;

export type MutableChangedIds = Record<TableName, Set<string>>;

export function createChangedIds(): MutableChangedIds {
  return {
    stores: new Set(),
    sections: new Set(),
    users: new Set(),
    cards: new Set(),
    tags: new Set(),
    terms: new Set(),
  };
}
