import type { PointCategory } from '../../types/catalog';
import type { Visit } from './outline';
import { pickUnused } from './pickUnused';
import { sumLoads } from './scheduler';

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
const FALLBACK_TITLE_ID = 'moreToDiscover';

function getMixedTitleIds(visits: Visit[]): string[] {
  const outdoorCount = visits.filter(
    ({ point }) => OUTDOOR_CATEGORIES.includes(point.category) && !point.tags.includes('indoor'),
  ).length;
  if (outdoorCount === 0) {
    return ['seeingTheSights', 'placesWithStories'];
  }
  return outdoorCount === visits.length
    ? ['freshAir', 'outAndAbout']
    : ['sightsAndScenery', 'bitOfEverything'];
}

/** Returns an unused title id: that of the theme with more than half of the day's load, else a broader one. */
export function pickDayTitleId(visits: Visit[], usedTitleIds: string[]): string {
  const totalLoad = sumLoads(visits);
  const theme = THEMES.find(
    ({ categories }) =>
      sumLoads(visits.filter(({ point }) => categories.includes(point.category))) * 2 > totalLoad,
  );
  const titleIds =
    visits.length === 0 ? UNPLANNED_TITLE_IDS : [...(theme?.titleIds ?? []), ...getMixedTitleIds(visits)];
  return pickUnused(titleIds, usedTitleIds) ?? FALLBACK_TITLE_ID;
}
