import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_ROOT } from '@item-sharing/shared/constants';
import { useLanguage, useSession } from '@item-sharing/shared/contexts';
import { useOriginReader } from '@item-sharing/shared/contexts/LocationContext';
import { useDebounced } from '@item-sharing/shared/hooks';
import type { Place } from '@item-sharing/shared/schemas';
import { searchPlaces } from '@item-sharing/shared/services';

export function usePlaceSearch(typed: string): UseQueryResult<Place[]> {
  const session = useSession();
  const language = useLanguage();
  const readOrigin = useOriginReader();
  const words = useDebounced(typed.trim());
  return useQuery({
    queryKey: [QUERY_ROOT.places, language, words],
    queryFn: () => searchPlaces(session, words, language, readOrigin()),
    enabled: words !== '',
    placeholderData: keepPreviousData,
    // The ranking depends on where the viewer is, so an answer is not kept.
    gcTime: 0,
  });
}
