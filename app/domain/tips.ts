import type { ArchetypeId } from '../types/catalog';
import type { QuizOptionId } from '../types/quiz';
import { hashText } from './hash';
import type { MatchProfile } from './matching';

const TIP_COUNT = 3;

const ARCHETYPE_TIP_IDS: Record<ArchetypeId, [string, string, string]> = {
  forestHideaway: ['forestOfflineMap', 'forestLongSleeves', 'forestSupplies'],
  mountainReset: ['mountainEarlyStart', 'mountainLayers', 'mountainFirstDay'],
  cityWander: ['cityOneDistrict', 'cityTransitPass', 'cityShoes'],
  lakeSilence: ['lakeEarlyCalm', 'lakeQuietShore', 'lakeWarmLayer'],
  coastalBreak: ['coastTides', 'coastShoulderSeason', 'coastWind'],
  oldTownWeekend: ['oldTownOvernight', 'oldTownSoftBag', 'oldTownClosingDays'],
  villageSlowTrip: ['villageMarketDay', 'villageCash', 'villageLastBus'],
  creativeEscape: ['creativeOneTool', 'creativeClass', 'creativeFreeHour'],
  adventureDay: ['adventureGuide', 'adventureBackup', 'adventureShareRoute'],
  softFamilyTrip: ['familyOneOuting', 'familyKitchen', 'familyChoice'],
};

/** Tips that respond to one answer, in descending priority. */
const ANSWER_TIPS: [QuizOptionId, string][] = [
  ['companyChildren', 'childrenSnacks'],
  ['lengthDay', 'dayNearHome'],
  ['crowdNobody', 'quietMidweek'],
  ['companyFriends', 'friendsBudget'],
  ['lengthWeek', 'weekEmptyDay'],
  ['companySolo', 'soloCheckIn'],
  ['paceResting', 'restOneBase'],
  ['eveningStars', 'starsNewMoon'],
  ['companyPartner', 'partnerOneWish'],
  ['lengthWeekend', 'weekendPackEarly'],
  ['lengthThreeDays', 'threeDaysMiddle'],
];

/** Returns three distinct keys of tips.json: for the primary mood, the answers and the secondary mood. */
export function getTipIds({ result }: MatchProfile): string[] {
  const { primaryId, secondaryId, optionIds } = result;
  const startIndex = hashText(optionIds.join()) % TIP_COUNT;
  const rotateTips = (tipIds: string[]) => [...tipIds.slice(startIndex), ...tipIds.slice(0, startIndex)];

  const primaryTipIds = rotateTips(ARCHETYPE_TIP_IDS[primaryId]);
  const hasChildren = optionIds.includes('companyChildren');
  // The family tips assume children, which a secondary share alone does not imply.
  const hasSecondaryTips = secondaryId !== null && (secondaryId !== 'softFamilyTrip' || hasChildren);
  const secondaryTipIds = hasSecondaryTips ? rotateTips(ARCHETYPE_TIP_IDS[secondaryId]) : [];
  const answerTipIds = ANSWER_TIPS.filter(([optionId]) => optionIds.includes(optionId)).map(
    ([, tipId]) => tipId,
  );

  return [
    ...primaryTipIds.slice(0, 1),
    ...answerTipIds.slice(0, 1),
    ...secondaryTipIds.slice(0, 1),
    ...primaryTipIds.slice(1),
  ].slice(0, TIP_COUNT);
}
