import account from './account.json';
import alerts from './alerts.json';
import bids from './bids.json';
import common from './common.json';
import desk from './desk.json';
import farm from './farm.json';
import market from './market.json';
import offers from './offers.json';
import sales from './sales.json';
import simulator from './simulator.json';
import strategy from './strategy.json';
import support from './support.json';

export const fr = {
  common,
  account,
  farm,
  bids,
  market,
  desk,
  sales,
  offers,
  strategy,
  simulator,
  alerts,
  support,
};
