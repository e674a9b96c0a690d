import { QUERY_ROOT } from '../constants';
import { useSession } from '../contexts';
import type { ItemState } from '../rules';
import type { ItemSummary } from '../schemas';
import {
  fetchCollectedItems,
  fetchFavouriteItems,
  fetchOwnItems,
} from '../services';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useOwnItems(state?: ItemState): PagedQuery<ItemSummary> {
  const session = useSession();
  return usePagedQuery([QUERY_ROOT.ownItems, state ?? 'all'], cursor =>
    fetchOwnItems(session, state, cursor),
  );
}

export function useCollectedItems(): PagedQuery<ItemSummary> {
  const session = useSession();
  return usePagedQuery([QUERY_ROOT.collected], cursor =>
    fetchCollectedItems(session, cursor),
  );
}

export function useFavouriteItems(): PagedQuery<ItemSummary> {
  const session = useSession();
  return usePagedQuery([QUERY_ROOT.favourites], cursor =>
    fetchFavouriteItems(session, cursor),
  );
}
