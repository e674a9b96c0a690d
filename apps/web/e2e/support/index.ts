export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export type { Api, Neighbour } from './api';
export { moveTo, test } from './fixtures';
export { photo } from './photos';
export { LYON, northOf, PARIS, type Position } from './positions';
