import type { IconName } from '../../constants/icons';
import type guideTexts from '../../i18n/locales/en/guides.json';

export const REMINDER_CATEGORIES = ['nature', 'community', 'resources', 'transport'] as const;
export type ReminderCategory = (typeof REMINDER_CATEGORIES)[number];

export type TravelReminderId = keyof typeof guideTexts.travelReminders;

export interface TravelReminder {
  id: TravelReminderId;
  icon: IconName;
  category: ReminderCategory;
}

export const TRAVEL_REMINDERS: TravelReminder[] = [
  { id: 'keepToPaths', icon: 'footsteps-outline', category: 'nature' },
  { id: 'giveWildlifeSpace', icon: 'paw-outline', category: 'nature' },
  { id: 'leaveNaturalFinds', icon: 'flower-outline', category: 'nature' },
  { id: 'checkFireRules', icon: 'flame-outline', category: 'nature' },
  { id: 'askBeforePhotos', icon: 'camera-outline', category: 'community' },
  { id: 'spendLocally', icon: 'storefront-outline', category: 'community' },
  { id: 'keepNightsQuiet', icon: 'moon-outline', category: 'community' },
  { id: 'buyFromMakers', icon: 'hammer-outline', category: 'community' },
  { id: 'carryRubbishOut', icon: 'trash-outline', category: 'resources' },
  { id: 'refillBottle', icon: 'water-outline', category: 'resources' },
  { id: 'saveWater', icon: 'rainy-outline', category: 'resources' },
  { id: 'switchOff', icon: 'power-outline', category: 'resources' },
  { id: 'takeTrain', icon: 'train-outline', category: 'transport' },
  { id: 'stayLonger', icon: 'bed-outline', category: 'transport' },
  { id: 'travelOffPeak', icon: 'time-outline', category: 'transport' },
  { id: 'parkConsiderately', icon: 'car-outline', category: 'transport' },
];
