import { QUIZ_QUESTIONS } from '../../../app/catalog/quizQuestions';
import { getAllScenarios, getScenario } from '../../../app/catalog/scenarios';
import { mergeBackup } from '../../../app/domain/backup/mergeBackup';
import * as tripGuides from '../../../app/domain/companion/tripGuides';
import { setFavorite } from '../../../app/domain/favorites';
import { createBlankDraft, createDraftFromEntry } from '../../../app/domain/journal/drafts';
import * as entries from '../../../app/domain/journal/entries';
import { buildPlan } from '../../../app/domain/plans/buildPlan';
import * as budget from '../../../app/domain/preparation/budget';
import * as checklist from '../../../app/domain/preparation/checklist';
import { addQuizResult } from '../../../app/domain/quizResults';
import { deleteTrip } from '../../../app/domain/trips/deleteTrip';
import { duplicateTrip } from '../../../app/domain/trips/duplicateTrip';
import * as planSteps from '../../../app/domain/trips/planSteps';
import { replacePlan } from '../../../app/domain/trips/replacePlan';
import { saveTrip } from '../../../app/domain/trips/saveTrip';
import { updateTrip } from '../../../app/domain/trips/updateTrip';
import { TRIP_STATUSES } from '../../../app/types/userData';
import {
  createBudgetCategory,
  createChecklistItem,
  createJournalEntry,
  createTrip,
  createUserData,
} from '../../fakes/records';

const CUSTOM_STEP = {
  id: 'step-1',
  day: 1,
  timeOfDay: 'midday',
  heading: { kind: 'custom', text: 'Picnic' },
  sentenceId: null,
  note: null,
  checked: false,
};
const getLabel = (item) => item.label ?? item.labelId;
const DELETED_ITEM = createChecklistItem();
const DELETED_ENTRY = createJournalEntry({ tripId: 'trip-1' });
const BACKUP = {
  exportedAt: '2027-05-02T08:00:00.000Z',
  data: createUserData({
    trips: [createTrip({ id: 'trip-2' })],
    checklist: [createChecklistItem({ tripId: 'trip-2' })],
    journal: [createJournalEntry({ tripId: 'trip-2' })],
  }),
};

export const INITIAL_COLLECTIONS = {
  trips: [
    createTrip({ steps: [CUSTOM_STEP, { ...CUSTOM_STEP, id: 'step-2' }], challengeIds: ['challenge'] }),
  ],
  checklist: [createChecklistItem()],
  budget: [createBudgetCategory()],
  journal: [createJournalEntry({ tripId: 'trip-1' })],
};

/** Builds an operation on the record of `collectionName` that `choose` selects. Without one it changes nothing. */
const createRecordOperation = (collectionName, createChange) => (data, context, choose) => {
  const record = choose(data[collectionName]);
  return record ? createChange(data, record, context, choose) : {};
};
const createTripOperation = (createChange) => createRecordOperation('trips', createChange);
const createTripFieldsOperation = (getFields) =>
  createTripOperation((data, trip, context, choose) =>
    updateTrip(data, trip.id, () => getFields(trip, choose), context),
  );

/** Every change that a user can make, as `(data, context, choose) => change`. `choose` selects from an array. */
export const USER_OPERATIONS = {
  finishQuiz: (data, context, choose) =>
    addQuizResult(
      data,
      QUIZ_QUESTIONS.map(({ options }) => choose(options)),
      context,
    ),
  addFavorite: (data, context, choose) => setFavorite(data, choose(getAllScenarios()).id, true, context),
  removeFavorite: createRecordOperation('favorites', (data, { scenarioId }, context) =>
    setFavorite(data, scenarioId, false, context),
  ),
  changeSettings: (data, _, choose) => ({ settings: { ...data.settings, theme: choose(['light', 'dark']) } }),
  restoreBackup: (data) => mergeBackup(data, BACKUP),

  saveTrip: (data, context, choose) => {
    const scenario = choose(getAllScenarios());
    return saveTrip(data, scenario, buildPlan(scenario, 'oneDay'), context);
  },
  duplicateTrip: createTripOperation((data, trip, context) =>
    duplicateTrip(data, trip.id, { id: context.createId(), title: 'Copy' }, context),
  ),
  deleteTrip: createTripOperation((data, trip) => deleteTrip(data, trip.id)),
  renameTrip: createTripFieldsOperation(() => ({ title: '湖 🏔️' })),
  changeStatus: createTripFieldsOperation((_, choose) => ({ status: choose(TRIP_STATUSES) })),
  setStartDate: createTripFieldsOperation((_, choose) => ({ startDate: choose(['2027-10-30', null]) })),
  saveNotes: createTripFieldsOperation(() => ({ notes: 'Notes', memoryNote: 'Memory' })),
  changeVariant: createTripOperation((data, trip, context) =>
    replacePlan(data, trip.id, getScenario(trip.scenarioId), 'weekend', getLabel, context),
  ),

  saveStep: createTripFieldsOperation((trip) =>
    planSteps.upsertStep(trip, { ...CUSTOM_STEP, note: 'Bring a rug' }),
  ),
  checkStep: createTripFieldsOperation((trip, choose) =>
    planSteps.setStepChecked(trip, choose(trip.steps)?.id, true),
  ),
  moveStep: createTripFieldsOperation((trip, choose) =>
    planSteps.moveStep(trip, choose(trip.steps)?.id, 'later'),
  ),
  deleteStep: createTripFieldsOperation((trip, choose) => planSteps.deleteStep(trip, choose(trip.steps)?.id)),

  setDayBag: createTripOperation((data, trip, context) =>
    tripGuides.setDayBagPreset(data, trip.id, 'preset', context),
  ),
  attachChallenge: createTripOperation((data, trip, context, choose) =>
    tripGuides.setChallengeAttached(data, trip.id, 'challenge', choose([true, false]), context),
  ),
  checkChallenge: createTripOperation((data, trip, context) =>
    tripGuides.setChallengeChecked(data, trip.id, 'challenge', true, context),
  ),

  addItems: createTripOperation((data, trip, context) =>
    checklist.addItems(
      data,
      { tripId: trip.id, list: 'packing' },
      checklist.parseItemLines('- Hat\n- Map'),
      getLabel,
      context,
    ),
  ),
  updateItem: createRecordOperation('checklist', (data, item, context) =>
    checklist.updateItem(data, item.id, { checked: !item.checked, essential: true, label: 'Boots' }, context),
  ),
  deleteItem: createRecordOperation('checklist', (data, item) => checklist.deleteItem(data, item.id)),
  restoreItem: (data, context) => checklist.restoreItem(data, DELETED_ITEM, 0, context),

  addCategory: createTripOperation((data, trip, context) =>
    budget.addSuggestedCategory(data, { tripId: trip.id, nameId: 'stay', currency: 'PLN' }, context),
  ),
  editCategory: createRecordOperation('budget', (data, category, context) =>
    budget.saveCategory(data, { ...category, planned: 500 }, context),
  ),
  addExpense: createRecordOperation('budget', (data, category, context) =>
    budget.addExpense(data, category, 3999, context),
  ),
  replaceCurrency: createRecordOperation('budget', (data, { tripId, currency }, context) =>
    budget.replaceCurrency(data, { tripId, oldCurrency: currency, newCurrency: 'USD' }, context),
  ),
  deleteCategory: createRecordOperation('budget', (data, category) =>
    budget.deleteCategory(data, category.id),
  ),

  addEntry: (data, context, choose) =>
    entries.saveEntry(
      data,
      {
        ...createBlankDraft(context.createId(), '2027-05-30'),
        body: 'Text',
        tripId: choose(data.trips)?.id ?? null,
      },
      context,
    ),
  editEntry: createRecordOperation('journal', (data, entry, context) =>
    entries.saveEntry(data, { ...createDraftFromEntry(entry), tag: 'repeat' }, context),
  ),
  deleteEntry: createRecordOperation('journal', (data, entry) => entries.deleteEntry(data, entry.id)),
  restoreEntry: (data, context) => entries.restoreEntry(data, DELETED_ENTRY, context),
};
