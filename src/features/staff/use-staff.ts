import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getResponseData } from '../../api/get-response-data';
import type { User } from '../../api/types';
import { useServerQuery } from '../../components';
import { useClient, useOpenStore } from '../../context';

const STAFF_QUERY_KEY = ['staff'];

/** The chain's active users. For admins only. */
export function useStaff(): UseQueryResult<User[]> {
  const { api } = useClient();
  const { engine } = useOpenStore();
  const queryClient = useQueryClient();

  // A sync carries only names, so it is the signal to load the list again.
  useEffect(() => {
    return engine.data.subscribe((change) => {
      if (change.type === 'rows' && change.users.size > 0) {
        void queryClient.invalidateQueries({ queryKey: STAFF_QUERY_KEY }, { cancelRefetch: false });
      }
    });
  }, [engine, queryClient]);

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
