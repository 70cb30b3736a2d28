import type { User } from '../api/types';

export function canSeeStore(user: User, chainId: string, storeId: string): boolean {
  return user.chainId === chainId && (user.role === 'admin' || user.storeId === storeId);
}
