import fc from 'fast-check';

import { getAllScenarios } from '../../../app/catalog/scenarios';
import { buildPlan } from '../../../app/domain/plans/buildPlan';
import { VARIANT_KINDS } from '../../../app/types/plan';
import { createPoint, createScenario, PROPERTY_OPTIONS, scenarioArbitrary } from '../scenarioFixtures';

/** Every point is busy and shares one day theme, which exhausts the quiet points and the day titles. */
const UNIFORM_SCENARIO = createScenario({
  pointsOfInterest: ['park', 'garden'].flatMap((category) =>
    [1, 2, 3, 4].map((number) => createPoint(`${category} ${number}`, { category, tags: ['busy'] })),
  ),
});

/** Builds a plan and joins each point step with its catalog record. */
function createPlanCase(scenario, variantKind) {
  const plan = buildPlan(scenario, variantKind);
  const steps = plan.steps.map((step) => ({
    ...step,
    point:
      step.heading.kind === 'point'
        ? scenario.pointsOfInterest.find(({ name }) => name === step.heading.name)
        : undefined,
  }));
  const days = plan.dayTitleIds.map((_, index) => steps.filter((step) => step.day === index + 1));
  return { scenario, plan, steps, days, visits: getVisits(steps) };
}

const createPlanCases = (scenarios) =>
  scenarios.flatMap((scenario) => VARIANT_KINDS.map((kind) => createPlanCase(scenario, kind)));

export const getVisits = (steps) => steps.filter((step) => step.point);
export const getCatalogCases = () => createPlanCases(getAllScenarios());
export const getGeneratedCases = () =>
  createPlanCases([UNIFORM_SCENARIO, ...fc.sample(scenarioArbitrary, PROPERTY_OPTIONS)]);

/** Returns a label for each case for which `isValid` is false. */
export function findViolations(cases, isValid) {
  return cases
    .filter((planCase) => !isValid(planCase))
    .map(({ scenario, plan }) => `${scenario.id} ${plan.variantKind}`);
}
