// Each schema gives a stored record its type, its validation and its defaults.
// Released builds have stored these records: see docs/storage.md before changing a field.
import * as v from 'valibot';
import { ARCHETYPE_IDS, DISH_CATEGORIES, POINT_CATEGORIES, type ArchetypeId } from './catalog';
import { LANGUAGES } from './language';
import { TIMES_OF_DAY, VARIANT_KINDS } from './plan';
import { QUIZ_OPTION_IDS_BY_QUESTION, type QuizResult } from './quiz';

export const TRIP_STATUSES = ['Idea', 'Planned', 'Packed', 'Completed'] as const;
export const CHECKLIST_KINDS = ['packing', 'documents'] as const;
export const JOURNAL_CATEGORIES = ['place', 'food', 'people', 'feeling', 'practical'] as const;
export const JOURNAL_TAGS = ['repeat', 'avoid', 'memory'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const NEAR_HOME_RADII_KM = [200, 500, 1500] as const;

/** In UTF-16 code units, the unit of TextInput's maxLength. */
export const MAX_LENGTHS = {
  tripTitle: 60,
  tripNotes: 10_000,
  memoryNote: 2_000,
  stepHeading: 80,
  stepNote: 500,
  checklistLabel: 80,
  budgetName: 40,
  currency: 5,
  entryTitle: 120,
  entryBody: 5_000,
} as const;

/** 999,999,999.99 in hundredths. */
export const MAX_AMOUNT = 99_999_999_999;

/** isoDate checks only the form, and accepts 2027-02-31. */
function isExistingDay(calendarDate: string): boolean {
  return new Date(`${calendarDate}T00:00:00Z`).getUTCDate() === Number(calendarDate.slice(-2));
}

const idSchema = v.pipe(v.string(), v.nonEmpty());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const calendarDateSchema = v.pipe(v.string(), v.isoDate(), v.check(isExistingDay));
const amountSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_AMOUNT));
const archetypeIdSchema = v.picklist(ARCHETYPE_IDS);
const createTextSchema = (maxLength: number) => v.pipe(v.string(), v.maxLength(maxLength));

const stepHeadingSchema = v.variant('kind', [
  v.object({
    kind: v.literal('point'),
    name: v.string(),
    localName: v.optional(v.string()),
    category: v.picklist(POINT_CATEGORIES),
  }),
  v.object({ kind: v.literal('activity'), activityId: idSchema }),
  v.object({ kind: v.literal('dish'), name: v.string(), category: v.picklist(DISH_CATEGORIES) }),
  v.object({ kind: v.literal('custom'), text: createTextSchema(MAX_LENGTHS.stepHeading) }),
]);

const tripStepSchema = v.object({
  id: idSchema,
  day: v.pipe(v.number(), v.integer(), v.minValue(1)),
  timeOfDay: v.picklist(TIMES_OF_DAY),
  heading: stepHeadingSchema,
  sentenceId: v.nullable(idSchema),
  /** The user's own text. It is shown instead of the sentence. */
  note: v.nullable(createTextSchema(MAX_LENGTHS.stepNote)),
  checked: v.boolean(),
});

export const tripSchema = v.object({
  id: idSchema,
  scenarioId: idSchema,
  archetypeId: archetypeIdSchema,
  variantKind: v.picklist(VARIANT_KINDS),
  /** Null shows the scenario's title in the interface language. */
  title: v.nullable(createTextSchema(MAX_LENGTHS.tripTitle)),
  status: v.picklist(TRIP_STATUSES),
  startDate: v.nullable(calendarDateSchema),
  notes: createTextSchema(MAX_LENGTHS.tripNotes),
  memoryNote: createTextSchema(MAX_LENGTHS.memoryNote),
  dayTitleIds: v.array(idSchema),
  planNoticeId: v.nullable(idSchema),
  steps: v.array(tripStepSchema),
  isPlanEdited: v.boolean(),
  dayBagPresetId: v.nullable(idSchema),
  challengeIds: v.array(idSchema),
  checkedChallengeIds: v.array(idSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const favoriteSchema = v.object({ scenarioId: idSchema, addedAt: timestampSchema });

const checklistItemSchema = v.object({
  id: idSchema,
  tripId: idSchema,
  list: v.picklist(CHECKLIST_KINDS),
  /** The key of a seeded item in `checklistItems`. Null for an item that the user added. */
  labelId: v.nullable(idSchema),
  /** The user's own text. It is shown instead of the seeded label. */
  label: v.nullable(createTextSchema(MAX_LENGTHS.checklistLabel)),
  checked: v.boolean(),
  essential: v.boolean(),
  updatedAt: timestampSchema,
});

const budgetCategorySchema = v.object({
  id: idSchema,
  tripId: idSchema,
  /** The key of a suggested category. Null for a category that the user added. */
  nameId: v.nullable(idSchema),
  /** The user's own text. It is shown instead of the suggested name. */
  name: v.nullable(createTextSchema(MAX_LENGTHS.budgetName)),
  planned: amountSchema,
  spent: amountSchema,
  currency: createTextSchema(MAX_LENGTHS.currency),
  updatedAt: timestampSchema,
});

export const journalEntrySchema = v.object({
  id: idSchema,
  tripId: v.nullable(idSchema),
  /** Copied from the linked trip, so that insights survive the trip's deletion. */
  archetypeId: v.nullable(archetypeIdSchema),
  category: v.picklist(JOURNAL_CATEGORIES),
  tag: v.nullable(v.picklist(JOURNAL_TAGS)),
  title: createTextSchema(MAX_LENGTHS.entryTitle),
  body: createTextSchema(MAX_LENGTHS.entryBody),
  rating: v.nullable(v.picklist([1, 2, 3, 4, 5])),
  date: calendarDateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const quizResultSchema: v.GenericSchema<QuizResult> = v.object({
  id: idSchema,
  takenAt: timestampSchema,
  scores: v.object(
    v.entriesFromList<ArchetypeId[], v.NumberSchema<undefined>>([...ARCHETYPE_IDS], v.number()),
  ),
  primaryId: archetypeIdSchema,
  secondaryId: v.nullable(archetypeIdSchema),
  optionIds: v.array(v.picklist(Object.values(QUIZ_OPTION_IDS_BY_QUESTION).flat())),
});

export const settingsSchema = v.object({
  theme: v.optional(v.picklist(THEME_SETTINGS), 'system'),
  /** Null follows the device. */
  language: v.optional(v.nullable(v.picklist(LANGUAGES)), null),
  particles: v.optional(v.boolean(), false),
  reduceMotion: v.optional(v.boolean(), false),
  homeCityId: v.optional(v.nullable(idSchema), null),
  scope: v.optional(v.picklist(['anywhere', 'nearHome']), 'anywhere'),
  nearHomeRadiusKm: v.optional(v.picklist(NEAR_HOME_RADII_KM), 500),
  lastExportedAt: v.optional(v.nullable(timestampSchema), null),
});

export type TripStatus = (typeof TRIP_STATUSES)[number];
export type ChecklistKind = (typeof CHECKLIST_KINDS)[number];
export type TripStep = v.InferOutput<typeof tripStepSchema>;
export type Trip = v.InferOutput<typeof tripSchema>;
export type Favorite = v.InferOutput<typeof favoriteSchema>;
export type ChecklistItem = v.InferOutput<typeof checklistItemSchema>;
export type BudgetCategory = v.InferOutput<typeof budgetCategorySchema>;
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export interface UserData {
  trips: Trip[];
  favorites: Favorite[];
  checklist: ChecklistItem[];
  budget: BudgetCategory[];
  journal: JournalEntry[];
  /** Oldest first. */
  quizResults: QuizResult[];
  settings: Settings;
}

export type CollectionName = keyof UserData;

/** The collections that an operation replaces. They are committed together. */
export type UserDataChange = Partial<UserData>;

/** The clock and id source of one operation. */
export interface ChangeContext {
  /** ISO 8601 timestamp. */
  now: string;
  createId: () => string;
}

export const RECORD_SCHEMAS = {
  trips: tripSchema,
  favorites: favoriteSchema,
  checklist: checklistItemSchema,
  budget: budgetCategorySchema,
  journal: journalEntrySchema,
  quizResults: quizResultSchema,
};

export const EMPTY_USER_DATA: UserData = {
  trips: [],
  favorites: [],
  checklist: [],
  budget: [],
  journal: [],
  quizResults: [],
  settings: v.getDefaults(settingsSchema),
};

export const COLLECTION_NAMES = Object.keys(EMPTY_USER_DATA) as CollectionName[];
