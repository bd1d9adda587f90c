import type { ArchetypeId, IdealDayCount, Level, ReasonKey } from './catalog';

export const QUIZ_OPTION_IDS_BY_QUESTION = {
  view: ['viewWater', 'viewRooftops', 'viewTrees', 'viewSea'],
  need: ['needSilence', 'needInspiration', 'needThrill', 'needTogetherness'],
  pace: ['paceResting', 'paceStrolling', 'paceExploring', 'paceClimbing'],
  crowd: ['crowdNobody', 'crowdLocals', 'crowdCafes', 'crowdCity'],
  afternoon: ['afternoonBoat', 'afternoonRidge', 'afternoonSketchbook', 'afternoonMarket'],
  company: ['companySolo', 'companyPartner', 'companyFriends', 'companyChildren'],
  evening: ['eveningStars', 'eveningDinner', 'eveningLights', 'eveningBeach'],
  length: ['lengthDay', 'lengthWeekend', 'lengthThreeDays', 'lengthWeek'],
} as const;
export type QuizQuestionId = keyof typeof QUIZ_OPTION_IDS_BY_QUESTION;
export type QuizOptionId = (typeof QUIZ_OPTION_IDS_BY_QUESTION)[QuizQuestionId][number];

/** The practical constraints that an answer states. They break ties between equal match scores. */
export interface TravelPreferences {
  crowd?: Level;
  energy?: Level;
  hasChildren?: boolean;
  dayCount?: IdealDayCount;
}

export interface QuizOption {
  id: QuizOptionId;
  weights: Partial<Record<ArchetypeId, number>>;
  /** The destination traits that this answer asks for, strongest first. */
  reasonKeys: ReasonKey[];
  preferences?: TravelPreferences;
}

export interface QuizQuestion {
  id: QuizQuestionId;
  options: QuizOption[];
}

export interface QuizResult {
  id: string;
  /** ISO 8601 timestamp. */
  takenAt: string;
  /** Exact shares that total 100. */
  scores: Record<ArchetypeId, number>;
  primaryId: ArchetypeId;
  /** Null when no second archetype has a share above 0. */
  secondaryId: ArchetypeId | null;
  optionIds: QuizOptionId[];
}
