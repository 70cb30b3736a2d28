import { getDaysLeft } from '@shelfround/domain';
import type { IconName } from '../../components';
import type { ShelfIndex } from '../../sync/shelf';

/** For how long after sign-up Home keeps reminding the owner of unfinished steps. */
const SET_UP_PERIOD_DAYS = 7;
/** A catalog of this size counts as loaded, however its cards were created. */
const MIN_CATALOG_SIZE = 20;

export interface FirstStep {
  route: 'Scan' | 'CatalogImport' | 'Sections' | 'Staff';
  icon: IconName;
  isDone: boolean;
}

/** Returns the owner's set-up checklist, or no steps when Home should not show it. */
export function getFirstSteps(shelf: ShelfIndex): FirstStep[] {
  const { currentUser, chain, terms, cards, users } = shelf.data;
  const chainAgeDays = getDaysLeft(shelf.today, chain.createdAt.slice(0, 10));
  const isSettingUp = terms.size === 0 || chainAgeDays <= SET_UP_PERIOD_DAYS;
  if (currentUser.role !== 'admin' || !isSettingUp) return [];

  const steps: FirstStep[] = [
    { route: 'Scan', icon: 'barcode-outline', isDone: terms.size > 0 },
    {
      route: 'CatalogImport',
      icon: 'cloud-upload-outline',
      isDone: cards.size >= MIN_CATALOG_SIZE,
    },
    { route: 'Sections', icon: 'pricetags-outline', isDone: shelf.hasDiscountRules() },
    { route: 'Staff', icon: 'people-outline', isDone: users.size > 1 },
  ];
  return steps.every(({ isDone }) => isDone) ? [] : steps;
}
