import type { IconName } from '../../constants/icons';
import type guideTexts from '../../i18n/locales/en/guides.json';

export type TransitCardId = keyof typeof guideTexts.transitCards;

export interface TransitCard {
  id: TransitCardId;
  icon: IconName;
}

/** The keys of `guides.transitCards.<id>.tips`, in display order. */
export const TRANSIT_TIP_KEYS = ['first', 'second', 'third'] as const;

export const TRANSIT_CARDS: TransitCard[] = [
  { id: 'flight', icon: 'airplane-outline' },
  { id: 'train', icon: 'train-outline' },
  { id: 'nightTrain', icon: 'moon-outline' },
  { id: 'coach', icon: 'bus-outline' },
  { id: 'cityTransport', icon: 'subway-outline' },
  { id: 'ruralBus', icon: 'trail-sign-outline' },
  { id: 'ferry', icon: 'boat-outline' },
  { id: 'hireCar', icon: 'car-outline' },
  { id: 'taxi', icon: 'car-sport-outline' },
  { id: 'bicycle', icon: 'bicycle-outline' },
];
