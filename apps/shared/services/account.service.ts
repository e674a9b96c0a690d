import type { Account, AccountChanges } from '../schemas';
import type { Session } from './session.service';

export function fetchAccount(session: Session): Promise<Account> {
  return session.call('GET', '/me');
}

export function saveAccount(
  session: Session,
  changes: AccountChanges,
): Promise<Account> {
  return session.call('PATCH', '/me', { body: changes });
}
