import { QUIZ_QUESTIONS } from '../../app/catalog/quizQuestions';
import { getChosenOptions } from '../../app/domain/quiz';
import { addQuizResult } from '../../app/domain/quizResults';
import { EMPTY_USER_DATA } from '../../app/types/userData';

const TIMESTAMP = '2027-05-01T08:00:00.000Z';
let idCount = 0;

export function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function createContext(now = '2027-05-30T09:41:00.000Z') {
  return { now, createId };
}

export function createUserData(collections = {}) {
  return {
    ...EMPTY_USER_DATA,
    ...collections,
    settings: { ...EMPTY_USER_DATA.settings, ...collections.settings },
  };
}

/** The default id is `trip-1`, which is also the default tripId of the records below. */
export function createTrip(fields = {}) {
  return {
    id: 'trip-1',
    scenarioId: 'si-lake-bohinj',
    archetypeId: 'lakeSilence',
    variantKind: 'oneDay',
    title: null,
    status: 'Idea',
    startDate: null,
    notes: '',
    memoryNote: '',
    dayTitleIds: ['arrival'],
    planNoticeId: null,
    steps: [],
    isPlanEdited: false,
    dayBagPresetId: null,
    challengeIds: [],
    checkedChallengeIds: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createChecklistItem(fields = {}) {
  const id = createId();
  return {
    id,
    tripId: 'trip-1',
    list: 'packing',
    labelId: null,
    label: `Item ${id}`,
    checked: false,
    essential: false,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createChecklist(list, checkedCount, itemCount) {
  return Array.from({ length: itemCount }, (_, index) =>
    createChecklistItem({ list, checked: index < checkedCount }),
  );
}

export function createBudgetCategory(fields = {}) {
  return {
    id: createId(),
    tripId: 'trip-1',
    nameId: null,
    name: 'Hotel',
    planned: 10_000,
    spent: 0,
    currency: 'EUR',
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createJournalEntry(fields = {}) {
  return {
    id: createId(),
    tripId: null,
    archetypeId: null,
    category: 'place',
    tag: null,
    title: 'A quiet lake',
    body: '',
    rating: null,
    date: '2027-05-01',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createJournalEntries(entryCount, fields = {}) {
  return Array.from({ length: entryCount }, () => createJournalEntry(fields));
}

export const LAKE_OPTION_IDS = [
  'viewWater',
  'needSilence',
  'paceResting',
  'crowdNobody',
  'afternoonBoat',
  'companySolo',
  'eveningStars',
  'lengthThreeDays',
];

export function createQuizResults(optionIds = LAKE_OPTION_IDS) {
  return addQuizResult(EMPTY_USER_DATA, getChosenOptions(QUIZ_QUESTIONS, optionIds), createContext(TIMESTAMP))
    .quizResults;
}
