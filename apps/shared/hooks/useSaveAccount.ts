import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { QUERY_ROOT } from '../constants';
import { useSession } from '../contexts';
import type { Account, AccountChanges } from '../schemas';
import { saveAccount } from '../services';

export function useSaveAccount(): UseMutationResult<
  Account,
  Error,
  AccountChanges
> {
  const session = useSession();
  const cache = useQueryClient();
  return useMutation({
    // One scope runs saves in turn, so an earlier answer never overwrites a later one.
    scope: { id: QUERY_ROOT.account },
    mutationFn: changes => saveAccount(session, changes),
    onSuccess: async account => {
      await cache.cancelQueries({ queryKey: [QUERY_ROOT.account] });
      cache.setQueryData([QUERY_ROOT.account], account);
    },
  });
}
