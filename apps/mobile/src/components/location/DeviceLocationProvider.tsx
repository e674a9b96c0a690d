import type { ReactElement, ReactNode } from 'react';
import { LocationProvider } from '@item-sharing/shared/contexts/LocationContext';
import { locationSensor } from '../../platform/location';

export function DeviceLocationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <LocationProvider sensor={locationSensor}>{children}</LocationProvider>
  );
}
