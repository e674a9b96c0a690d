import { use, type Context } from 'react';

export function useRequired<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null)
    throw new Error('A component was rendered outside its provider.');
  return value;
}
