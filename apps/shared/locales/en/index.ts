import { account } from './account';
import { badges } from './badges';
import { chat } from './chat';
import { common } from './common';
import { discover } from './discover';
import { distance } from './distance';
import { failures } from './failures';
import { impact } from './impact';
import { items } from './items';
import { location } from './location';
import { posting } from './posting';
import { profile } from './profile';

export const en = {
  account,
  badges,
  chat,
  common,
  discover,
  distance,
  failures,
  impact,
  items,
  location,
  posting,
  profile,
};
