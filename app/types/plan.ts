import type { DishCategory, PointCategory } from './catalog';

export const VARIANT_KINDS = [
  'oneDay',
  'weekend',
  'threeDay',
  'sevenDay',
  'rainyDay',
  'lowEnergy',
  'active',
  'noCrowd',
  'photoWalk',
  'foodSlow',
  'familyEasy',
] as const;
export type VariantKind = (typeof VARIANT_KINDS)[number];

/** In chronological order. */
export const TIMES_OF_DAY = ['dawn', 'morning', 'midday', 'afternoon', 'dusk', 'evening'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export type StepHeading =
  | { kind: 'point'; name: string; localName?: string; category: PointCategory }
  | { kind: 'dish'; name: string; category: DishCategory }
  /** `activityId` is a key of `plans.activities`. */
  | { kind: 'activity'; activityId: string };

export interface PlanStep {
  /** 1-based. */
  day: number;
  timeOfDay: TimeOfDay;
  heading: StepHeading;
  /** A key of `plans.sentences`. */
  sentenceId: string;
}

export interface Plan {
  variantKind: VariantKind;
  /** One key of `plans.dayTitles` for each day. */
  dayTitleIds: string[];
  steps: PlanStep[];
  /** A key of `plans.notices`, set when the destination lacks what the variant needs. */
  noticeId?: string;
}
