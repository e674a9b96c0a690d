import { createContext } from 'react';
import type { Account } from '../schemas';
import { useRequired } from './required-context';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in user. Screens behind the sign-in gate always have one. */
export const useAccount = (): Account => useRequired(AccountContext);
