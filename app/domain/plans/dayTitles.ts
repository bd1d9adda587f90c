import type { PointCategory } from '../../types/catalog';
import type { Visit } from './outline';
import { pickUnused } from './pickUnused';
import { DURATION_LOADS } from './scheduler';

interface DayTheme {
  categories: PointCategory[];
  titleIds: string[];
}

const OUTDOOR_THEMES: DayTheme[] = [
  { categories: ['lake', 'river', 'waterfall', 'waterfront'], titleIds: ['byTheWater', 'followTheWater'] },
  { categories: ['beach', 'coast', 'lighthouse'], titleIds: ['alongTheShore', 'shoreAndHorizon'] },
  { categories: ['boatTrip', 'waterSport'], titleIds: ['onTheWater', 'afloatAgain'] },
  { categories: ['island'], titleIds: ['islandTime'] },
  { categories: ['summit', 'cableCar', 'viewpoint'], titleIds: ['wideViews', 'upHigh'] },
  { categories: ['trail'], titleIds: ['onFoot', 'backOnTheTrail'] },
  { categories: ['forest'], titleIds: ['amongTheTrees', 'deeperIntoTheWoods'] },
  { categories: ['gorge', 'cave', 'landform'], titleIds: ['shapedByNature', 'naturalWonders'] },
  { categories: ['countryside', 'vineyard', 'farm'], titleIds: ['inTheCountry'] },
  { categories: ['park', 'garden'], titleIds: ['greenHours'] },
  { categories: ['wildlife', 'animalPark'], titleIds: ['animalEncounters'] },
  { categories: ['railway', 'scenicDrive', 'cycleRoute'], titleIds: ['scenicRoute'] },
  { categories: ['ropeSport'], titleIds: ['headForHeights'] },
];

const BUILT_THEMES: DayTheme[] = [
  { categories: ['district', 'square', 'village', 'market'], titleIds: ['localLife', 'streetByStreet'] },
  { categories: ['castle', 'palace', 'ruins'], titleIds: ['intoThePast', 'oldStories'] },
  { categories: ['church', 'temple', 'mosque', 'monastery'], titleIds: ['sacredPlaces', 'quietReverence'] },
  {
    categories: ['museum', 'gallery', 'publicArt', 'workshop', 'venue'],
    titleIds: ['curiousDay', 'artAndIdeas'],
  },
  { categories: ['landmark', 'bridge'], titleIds: ['landmarks'] },
  { categories: ['memorial'], titleIds: ['timeToReflect'] },
  { categories: ['themePark'], titleIds: ['justForFun'] },
  { categories: ['baths'], titleIds: ['timeToSoak'] },
];

const THEMES = [...OUTDOOR_THEMES, ...BUILT_THEMES];
const OUTDOOR_CATEGORIES = OUTDOOR_THEMES.flatMap((theme) => theme.categories);
const UNPLANNED_TITLE_IDS = ['ownPace', 'roomToBreathe'];
const GENERAL_TITLE_IDS = ['moreToDiscover', 'furtherExploring', 'anotherSide', 'oneMoreOuting'];

function sumLoads(visits: Visit[], categories?: PointCategory[]): number {
  return visits.reduce(
    (sum, { point }) =>
      !categories || categories.includes(point.category) ? sum + DURATION_LOADS[point.duration] : sum,
    0,
  );
}

function getMixedTitleIds(visits: Visit[]): string[] {
  const outdoorLoad = sumLoads(visits, OUTDOOR_CATEGORIES);
  if (outdoorLoad === 0) {
    return ['seeingTheSights', 'placesWithStories'];
  }
  return outdoorLoad === sumLoads(visits)
    ? ['freshAir', 'outAndAbout']
    : ['sightsAndScenery', 'bitOfEverything'];
}

/** Returns an unused title id: that of the theme with more than half of the day's load, else a broader one. */
export function pickDayTitleId(visits: Visit[], usedTitleIds: string[]): string {
  const totalLoad = sumLoads(visits);
  const theme = THEMES.find(({ categories }) => sumLoads(visits, categories) * 2 > totalLoad);
  const titleIds = visits.length === 0 ? UNPLANNED_TITLE_IDS : (theme?.titleIds ?? getMixedTitleIds(visits));
  return pickUnused([...titleIds, ...GENERAL_TITLE_IDS], usedTitleIds) ?? 'moreToDiscover';
}
