import type { GeoPoint, Language } from '../rules';
import type { Place } from '../schemas';
import type { Session } from './session.service';

/** Best first. Among places of one name, those close to `near` rank higher. */
export function searchPlaces(
  session: Session,
  q: string,
  language: Language,
  near: GeoPoint | null,
): Promise<Place[]> {
  return session.call('GET', '/places', {
    query: { q, language, lat: near?.lat, lng: near?.lng },
  });
}
