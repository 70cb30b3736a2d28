import { filterBySearch, normalizeSearchText, ROLES } from '@shelfround/domain';
import type { Store, User } from '../../api/types';
import { compareNames } from '../stores/use-stores';

export interface StaffGroup {
  /** Null for the admins, who belong to no store. */
  store: Store | null;
  members: { user: User; searchText: string }[];
}

export type StaffListRow =
  | { type: 'header'; key: string; store: Store | null; userCount: number }
  | { type: 'user'; key: string; user: User; isFirst: boolean; isLast: boolean };

function compareUsers(left: User, right: User): number {
  return (
    ROLES.indexOf(left.role) - ROLES.indexOf(right.role) ||
    compareNames(left.displayName, right.displayName)
  );
}

/** Groups `users` as the admins, then by store in the order of `stores`, managers first. */
export function groupStaff(users: readonly User[], stores: readonly Store[]): StaffGroup[] {
  const groupsByStoreId = new Map<string | null, StaffGroup>(
    [null, ...stores].map((store) => [store?.id ?? null, { store, members: [] }]),
  );
  for (const user of users) {
    const group = groupsByStoreId.get(user.storeId);
    const text = `${user.displayName} ${user.email} ${group?.store?.name ?? ''}`;
    group?.members.push({ user, searchText: normalizeSearchText(text) });
  }
  const groups = [...groupsByStoreId.values()];
  for (const { members } of groups) {
    members.sort((left, right) => compareUsers(left.user, right.user));
  }
  return groups;
}

/** Returns the rows of the users whose name, email or store matches `query`. */
export function getStaffRows(groups: readonly StaffGroup[], query: string): StaffListRow[] {
  return groups.flatMap(({ store, members }): StaffListRow[] => {
    const matches = filterBySearch(members, query);
    if (matches.length === 0) return [];
    return [
      { type: 'header', key: store?.id ?? 'admins', store, userCount: matches.length },
      ...matches.map(({ user }, index) => ({
        type: 'user' as const,
        key: user.id,
        user,
        isFirst: index === 0,
        isLast: index === matches.length - 1,
      })),
    ];
  });
}
