import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  QueryFallback,
  Tappable,
  Words,
} from '@item-sharing/shared/components';
import {
  SpokenWords,
  useDistanceWording,
} from '@item-sharing/shared/components/distance';
import { SIZE, SPACE } from '@item-sharing/shared/constants';
import { usePalette } from '@item-sharing/shared/contexts';
import { useOrigin } from '@item-sharing/shared/contexts/LocationContext';
import { distanceMetres, isRough } from '@item-sharing/shared/rules';
import type { Place } from '@item-sharing/shared/schemas';
import { usePlaceSearch } from './usePlaceSearch';

export const whereabouts = ({ region, country }: Place): string =>
  [region, country].filter(Boolean).join(', ');

interface Props {
  typed: string;
  onPick: (place: Place) => void;
}

/** Each place shows its region, country and distance, so that namesakes can be told apart. */
export function PlaceResults({ typed, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const colors = usePalette();
  const wording = useDistanceWording();
  const origin = useOrigin();
  const search = usePlaceSearch(typed);

  if (typed.trim() === '') return null;
  if (!search.data) return <QueryFallback query={search} />;
  if (search.data.length === 0)
    return (
      <Words role="status" tone="muted">
        {t('location.noPlace')}
      </Words>
    );
  return (
    <View role="group" aria-label={t('location.places')}>
      {search.data.map(place => (
        <Tappable
          key={`${place.name} ${place.lat} ${place.lng}`}
          onPress={() => onPick(place)}
          style={[styles.place, { borderColor: colors.divider }]}
        >
          <View style={styles.names}>
            <Words strong>{place.name}</Words>
            <Words size="small" tone="muted">
              {whereabouts(place)}
            </Words>
          </View>
          {origin && (
            <SpokenWords
              {...wording.distance(
                distanceMetres(origin, place),
                isRough(origin),
              )}
              size="small"
              tone="muted"
            />
          )}
        </Tappable>
      ))}
      <Words size="fine" tone="muted" style={styles.credit}>
        {t('location.credit')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  names: { flex: 1 },
  credit: { marginTop: SPACE.tight },
});
