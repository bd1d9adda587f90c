import { getScenario } from '../../../app/catalog/scenarios';
import { buildPlan } from '../../../app/domain/plans/buildPlan';
import { copyPlan } from '../../../app/domain/trips/saveTrip';
import { createContext, createTrip } from '../../fakes/records';

export const BOHINJ = getScenario('si-lake-bohinj');

/** A trip to Lake Bohinj with the original steps of `variantKind`. */
export function createPlannedTrip(variantKind, fields = {}) {
  return createTrip({ ...copyPlan(buildPlan(BOHINJ, variantKind), createContext()), ...fields });
}

/** A step whose id and heading are both `text`. */
export function createStep(text, day, timeOfDay, fields = {}) {
  return {
    id: text,
    day,
    timeOfDay,
    heading: { kind: 'custom', text },
    sentenceId: null,
    note: null,
    checked: false,
    ...fields,
  };
}
