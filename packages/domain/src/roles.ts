export const ROLES = ['admin', 'manager', 'worker'] as const;

export type Role = (typeof ROLES)[number];

/** Managers and admins may change tags and removal criteria, delete cards and read reports. */
export function canManageStore(role: Role): boolean {
  return role !== 'worker';
}
