import type { ImpactRecord } from '../schemas';
import type { Session } from './session.service';

export function fetchImpact(session: Session): Promise<ImpactRecord> {
  return session.call('GET', '/me/impact');
}
