import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getResponseData } from '../../api/get-response-data';
import type { User } from '../../api/types';
import { useServerQuery } from '../../components/use-server-query';
import { useClient } from '../../context';

const STAFF_QUERY_KEY = ['staff'];

/** The chain's active users. For admins only. */
export function useStaff(): UseQueryResult<User[]> {
  const { api } = useClient();
  return useServerQuery(STAFF_QUERY_KEY, async () => {
    const { users } = await getResponseData(api.GET('/users'));
    return users;
  });
}

/** Returns a function that applies a write's result to the loaded staff. */
export function useCacheUser(): (user: User) => void {
  const queryClient = useQueryClient();
  return (user) => {
    queryClient.setQueryData<User[]>(STAFF_QUERY_KEY, (users) => {
      const otherUsers = users?.filter(({ id }) => id !== user.id);
      return otherUsers && user.active ? [...otherUsers, user] : otherUsers;
    });
  };
}
