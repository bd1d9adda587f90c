import board from './board.json';
import catalog from './catalog.json';
import checklistItems from './checklistItems.json';
import cities from './cities.json';
import common from './common.json';
import companion from './companion.json';
import countries from './countries.json';
import culture from './culture.json';
import discovery from './discovery.json';
import guides from './guides.json';
import home from './home.json';
import journal from './journal.json';
import phrases from './phrases.json';
import planning from './planning.json';
import plans from './plans.json';
import preparation from './preparation.json';
import questions from './questions.json';
import quiz from './quiz.json';
import reasons from './reasons.json';
import regions from './regions.json';
import results from './results.json';
import scenario from './scenario.json';
import settings from './settings.json';
import storage from './storage.json';
import tips from './tips.json';

export const messages = {
  board,
  catalog,
  checklistItems,
  cities,
  common,
  companion,
  countries,
  culture,
  discovery,
  guides,
  home,
  journal,
  phrases,
  planning,
  plans,
  preparation,
  questions,
  quiz,
  reasons,
  regions,
  results,
  scenario,
  settings,
  storage,
  tips,
};

export const scenarioTextLoaders = {
  forestHideaway: () => require('./scenarios/forestHideaway.json'),
  mountainReset: () => require('./scenarios/mountainReset.json'),
  cityWander: () => require('./scenarios/cityWander.json'),
  lakeSilence: () => require('./scenarios/lakeSilence.json'),
  coastalBreak: () => require('./scenarios/coastalBreak.json'),
  oldTownWeekend: () => require('./scenarios/oldTownWeekend.json'),
  villageSlowTrip: () => require('./scenarios/villageSlowTrip.json'),
  creativeEscape: () => require('./scenarios/creativeEscape.json'),
  adventureDay: () => require('./scenarios/adventureDay.json'),
  softFamilyTrip: () => require('./scenarios/softFamilyTrip.json'),
};
