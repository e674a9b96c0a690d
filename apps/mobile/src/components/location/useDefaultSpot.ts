import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@item-sharing/shared/contexts';
import { useLocationState } from '@item-sharing/shared/contexts/LocationContext';
import type { GeoPoint } from '@item-sharing/shared/rules';
import { homeOrigin } from '@item-sharing/shared/services';

export interface Spot extends GeoPoint {
  /** Null for the device's position. */
  label: string | null;
}

/** The device's position if it is fresh, else the saved home. Never a place chosen for browsing. */
export function useDefaultSpot(): Spot | null {
  const { t } = useTranslation();
  const account = useAccount();
  const fix = useLocationState(state =>
    state.status === 'live' ? state.fix : null,
  );
  return useMemo(() => {
    if (fix) return { lat: fix.lat, lng: fix.lng, label: null };
    const home = homeOrigin(account);
    return (
      home && {
        lat: home.lat,
        lng: home.lng,
        label: home.name ?? t('location.home'),
      }
    );
  }, [fix, account, t]);
}
