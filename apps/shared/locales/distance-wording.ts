import type { TFunction } from 'i18next';
import {
  FINEST_METRES,
  formatDistance,
  formatKilometres,
  formatNumber,
  formatRoughDistance,
  shownMetres,
  type Language,
  type Origin,
  type Trip,
} from '../rules';

/** The same words for the eye, and with their units in full for a screen reader. */
export interface Phrase {
  text: string;
  spoken: string;
}

export interface DistanceWording {
  distance: (metres: number, isRough?: boolean) => Phrase;
  range: (range: Trip['range']) => Phrase;
  /** "From your position" or "From Lyon". */
  origin: (origin: Pick<Origin, 'source' | 'name'>) => string;
}

export function distanceWording(
  t: TFunction,
  language: Language,
): DistanceWording {
  // A voice says "1 kilometre" where the eye reads "1.0 km".
  const spokenFigure = (metres: number): string =>
    formatNumber(metres / 1000, language, metres % 1000 === 0 ? 0 : 1);
  const spokenLength = (metres: number): string =>
    t('distance.kilometres', {
      count: metres / 1000,
      figure: spokenFigure(metres),
    });

  return {
    distance: (metres, isRough) => {
      const shown = shownMetres(metres);
      const distance = spokenLength(Math.max(shown, FINEST_METRES));
      if (isRough) {
        return {
          text: formatRoughDistance(metres, language),
          spoken: t('distance.about', { distance }),
        };
      }
      return {
        text: formatDistance(metres, language),
        spoken: shown === 0 ? t('distance.lessThan', { distance }) : distance,
      };
    },
    range: ({ least, most }) => {
      const key = least === 0 ? 'distance.within' : 'distance.between';
      return {
        text: t(key, {
          least: formatKilometres(least, language),
          most: formatDistance(most, language),
        }),
        spoken: t(key, {
          least: spokenFigure(least),
          most: spokenLength(most),
        }),
      };
    },
    origin: ({ source, name }) =>
      name === null
        ? t(`location.from.${source}`)
        : t('location.fromNamed', { name }),
  };
}
