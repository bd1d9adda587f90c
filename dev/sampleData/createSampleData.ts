import { QUIZ_QUESTIONS } from '../../app/catalog/quizQuestions';
import { getScenario } from '../../app/catalog/scenarios';
import { addCalendarDays, toCalendarDate } from '../../app/domain/calendarDate';
import { setFavorite } from '../../app/domain/favorites';
import { buildPlan } from '../../app/domain/plans/buildPlan';
import { getChosenOptions } from '../../app/domain/quiz';
import { addQuizResult } from '../../app/domain/quizResults';
import { saveTrip } from '../../app/domain/trips/saveTrip';
import type { VariantKind } from '../../app/types/plan';
import { EMPTY_USER_DATA, type ChangeContext, type Trip, type UserData } from '../../app/types/userData';
import { SAMPLE_ENTRIES } from './sampleEntries';

interface SampleTrip extends Partial<Trip> {
  scenarioId: string;
  variantKind: VariantKind;
  /** Days from today to the start date. */
  dayOffset: number | null;
  checkedFraction: number;
}

const SAMPLE_TRIPS: SampleTrip[] = [
  {
    scenarioId: 'si-lake-bohinj',
    variantKind: 'threeDay',
    title: 'Bohinj with Ana',
    status: 'Planned',
    dayOffset: 12,
    checkedFraction: 0.5,
    notes: 'Ask about the early boat.',
  },
  { scenarioId: 'pl-masuria', variantKind: 'weekend', dayOffset: null, checkedFraction: 0 },
  {
    scenarioId: 'pt-sagres',
    variantKind: 'photoWalk',
    status: 'Planned',
    dayOffset: 96,
    checkedFraction: 0.2,
  },
  {
    scenarioId: 'tr-istanbul',
    variantKind: 'foodSlow',
    title: 'İstanbul by ferry',
    status: 'Completed',
    dayOffset: -44,
    checkedFraction: 1,
    memoryNote: 'We missed the boat on purpose and stayed for the sunset.',
  },
  {
    scenarioId: 'pl-krakow',
    variantKind: 'weekend',
    title: 'Kraków weekend',
    status: 'Completed',
    dayOffset: -85,
    checkedFraction: 1,
  },
];

const SAMPLE_BUDGET = [
  { nameId: 'stay', name: null, planned: 24_000, spent: 18_000 },
  { nameId: 'transport', name: null, planned: 7_000, spent: 8_200 },
  { nameId: 'food', name: null, planned: 15_000, spent: 0 },
  { nameId: 'activities', name: 'Boat and tickets', planned: 6_000, spent: 2_400 },
];

function addSampleTrip(data: UserData, sample: SampleTrip, today: string, context: ChangeContext): UserData {
  const { dayOffset, checkedFraction, ...tripFields } = sample;
  const scenario = getScenario(sample.scenarioId);
  if (!scenario) throw new Error(`Sample trip has unknown scenarioId "${sample.scenarioId}"`);
  const { trips = [], checklist = [] } = saveTrip(
    EMPTY_USER_DATA,
    scenario,
    buildPlan(scenario, sample.variantKind),
    context,
  );
  const startDate = dayOffset === null ? null : addCalendarDays(today, dayOffset);
  const budget = trips.flatMap((trip) =>
    SAMPLE_BUDGET.map((category) => ({
      ...category,
      id: context.createId(),
      tripId: trip.id,
      currency: 'EUR',
      updatedAt: context.now,
    })),
  );
  return {
    ...data,
    trips: [...data.trips, ...trips.map((trip) => ({ ...trip, ...tripFields, startDate }))],
    checklist: [
      ...data.checklist,
      ...checklist.map((item, index) => ({ ...item, checked: (index % 4) / 4 < checkedFraction })),
    ],
    budget: checkedFraction >= 0.5 ? [...data.budget, ...budget] : data.budget,
  };
}

export function createSampleData(now: Date, createId: () => string): UserData {
  const context = { now: now.toISOString(), createId };
  const today = toCalendarDate(now);
  const options = getChosenOptions(QUIZ_QUESTIONS, [
    'viewWater',
    'needSilence',
    'paceResting',
    'crowdNobody',
    'afternoonBoat',
    'companyPartner',
    'eveningStars',
    'lengthThreeDays',
  ]);

  let data = { ...EMPTY_USER_DATA, ...addQuizResult(EMPTY_USER_DATA, options, context) };
  for (const sample of SAMPLE_TRIPS) data = addSampleTrip(data, sample, today, context);
  for (const scenarioId of ['jp-kamikochi', 'pt-monsaraz', 'si-lake-bohinj']) {
    data = { ...data, ...setFavorite(data, scenarioId, true, context) };
  }
  const journal = SAMPLE_ENTRIES.map(({ tripIndex, ...entry }) => {
    const trip = tripIndex === null ? undefined : data.trips[tripIndex];
    return {
      ...entry,
      id: createId(),
      tripId: trip?.id ?? null,
      archetypeId: trip?.archetypeId ?? null,
      date: trip?.startDate ?? addCalendarDays(today, -120),
      createdAt: context.now,
      updatedAt: context.now,
    };
  });
  return { ...data, journal };
}
