import { expect, test } from 'vitest';
import { ownerMay } from './item-states';

const ACTIONS = ['reserve', 'unreserve', 'give', 'withdraw'] as const;

test.each([
  ['available', ['reserve', 'withdraw']],
  ['reserved', ['unreserve', 'give', 'withdraw']],
  ['given', []],
  ['withdrawn', []],
  ['hidden', []],
] as const)('the owner of an item that is %s may %j', (state, allowed) => {
  expect(ACTIONS.filter(action => ownerMay(action, state))).toEqual(allowed);
});
