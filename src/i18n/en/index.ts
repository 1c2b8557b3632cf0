import around from './around';
import common from './common';
import guidance from './guidance';
import map from './map';
import permission from './permission';
import place from './place';
import routeSetup from './routeSetup';
import saved from './saved';
import search from './search';
import settings from './settings';
import speech from './speech';

export default {
  around,
  common,
  guidance,
  map,
  permission,
  place,
  routeSetup,
  saved,
  search,
  settings,
  speech,
};
