import type { Scenario } from '../../types/catalog';
import type { Plan, VariantKind } from '../../types/plan';
import type { ChangeContext, Trip, UserData, UserDataChange } from '../../types/userData';
import { createSeedItems } from './checklistSeeds';

type TripPlanFields = Pick<Trip, 'variantKind' | 'dayTitleIds' | 'planNoticeId' | 'steps' | 'isPlanEdited'>;

/** A trip keeps its own copy of the plan, so that a later catalog change does not alter it. */
export function copyPlan(plan: Plan, context: ChangeContext): TripPlanFields {
  return {
    variantKind: plan.variantKind,
    dayTitleIds: plan.dayTitleIds,
    planNoticeId: plan.noticeId ?? null,
    steps: plan.steps.map((step) => ({ ...step, id: context.createId(), note: null, checked: false })),
    isPlanEdited: false,
  };
}

/** Finds a trip that is not yet completed. Without `variantKind`, a trip of any variant matches. */
export function findOpenTrip(trips: Trip[], scenarioId: string, variantKind?: VariantKind): Trip | undefined {
  return trips.find(
    (trip) =>
      trip.scenarioId === scenarioId &&
      trip.status !== 'Completed' &&
      (variantKind === undefined || trip.variantKind === variantKind),
  );
}

/** Changes nothing when an open trip with this scenario and variant exists, so a double tap saves one trip. */
export function saveTrip(
  data: UserData,
  scenario: Scenario,
  plan: Plan,
  context: ChangeContext,
): UserDataChange {
  if (findOpenTrip(data.trips, scenario.id, plan.variantKind)) return {};

  const trip: Trip = {
    id: context.createId(),
    scenarioId: scenario.id,
    archetypeId: scenario.archetypeId,
    title: null,
    status: 'Idea',
    startDate: null,
    notes: '',
    memoryNote: '',
    ...copyPlan(plan, context),
    dayBagPresetId: null,
    challengeIds: [],
    checkedChallengeIds: [],
    createdAt: context.now,
    updatedAt: context.now,
  };
  return {
    trips: [...data.trips, trip],
    checklist: [...data.checklist, ...createSeedItems(trip.id, scenario, plan.variantKind, context)],
  };
}
