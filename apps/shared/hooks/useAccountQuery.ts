import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_ROOT } from '../constants';
import { useSession } from '../contexts';
import type { Account } from '../schemas';
import { fetchAccount } from '../services';

export function useAccountQuery(): UseQueryResult<Account> {
  const session = useSession();
  return useQuery({
    queryKey: [QUERY_ROOT.account],
    queryFn: () => fetchAccount(session),
  });
}
