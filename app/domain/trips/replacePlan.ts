import type { Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import type { ChangeContext, TripStep, UserData, UserDataChange } from '../../types/userData';
import { buildPlan } from '../plans/buildPlan';
import { excludeDuplicates, type GetItemLabel } from '../preparation/checklist';
import { createSeedItems } from './checklistSeeds';
import { copyPlan } from './saveTrip';
import { getTripRecords } from './tripRecords';
import { updateTrip } from './updateTrip';

function getHeadingKey({ heading }: TripStep): string {
  switch (heading.kind) {
    case 'activity':
      return `activity:${heading.activityId}`;
    case 'custom':
      return `custom:${heading.text}`;
    default:
      return `${heading.kind}:${heading.name}`;
  }
}

/**
 * Replaces the trip's steps with the original plan of `variantKind`; its current variant resets the plan.
 * A checked step that is in both plans stays checked. The checklists gain the seeds that only the new
 * variant has, unless the user has added an item with the same label.
 */
export function replacePlan(
  data: UserData,
  tripId: string,
  scenario: Scenario,
  variantKind: VariantKind,
  getLabel: GetItemLabel,
  context: ChangeContext,
): UserDataChange {
  const trip = data.trips.find(({ id }) => id === tripId);
  if (!trip) return {};

  const planFields = copyPlan(buildPlan(scenario, variantKind), context);
  const checkedKeys = new Set(trip.steps.filter((step) => step.checked).map(getHeadingKey));
  const steps = planFields.steps.map((step) => ({ ...step, checked: checkedKeys.has(getHeadingKey(step)) }));

  const knownLabelIds = new Set(
    [
      ...getTripRecords(data.checklist, tripId),
      ...createSeedItems(tripId, scenario, trip.variantKind, context),
    ].map((item) => item.labelId),
  );
  const newSeeds = createSeedItems(tripId, scenario, variantKind, context).filter(
    (item) => !knownLabelIds.has(item.labelId),
  );
  const addedItems = excludeDuplicates(newSeeds, getTripRecords(data.checklist, tripId), getLabel);

  return {
    ...updateTrip(data, tripId, () => ({ ...planFields, steps }), context),
    checklist: [...data.checklist, ...addedItems],
  };
}
