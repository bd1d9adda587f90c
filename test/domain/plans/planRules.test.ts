import { VARIANT_DAY_COUNTS } from '../../../app/domain/plans/variants';
import { TIMES_OF_DAY } from '../../../app/types/plan';
import { isUnique } from '../../collections';
import { findViolations, getCatalogCases, getGeneratedCases, getVisits } from './planCases';

const SNACK_CATEGORIES = ['bread', 'cheese', 'snack', 'sweet', 'fruit'];

const getStepOrder = ({ day, timeOfDay }) => day * TIMES_OF_DAY.length + TIMES_OF_DAY.indexOf(timeOfDay);

describe.each([
  ['the catalog', getCatalogCases()],
  ['generated scenarios', getGeneratedCases()],
])('every plan of %s', (_, cases) => {
  const expectAll = (isValid) => expect(findViolations(cases, isValid)).toEqual([]);

  test('has the day count of its variant', () => {
    expectAll(({ plan, days }) => days.length === VARIANT_DAY_COUNTS[plan.variantKind]);
  });

  test('has 2 to 4 steps a day', () => {
    expectAll(({ days }) => days.every((steps) => steps.length >= 2 && steps.length <= 4));
  });

  test('is chronological, with one step per time of day', () => {
    expectAll(({ steps }) =>
      steps.slice(1).every((step, index) => getStepOrder(step) > getStepOrder(steps[index])),
    );
  });

  test('repeats no point', () => {
    expectAll(({ visits }) => isUnique(visits.map(({ point }) => point)));
  });

  test('repeats no dish', () => {
    expectAll(({ steps }) =>
      isUnique(steps.filter(({ heading }) => heading.kind === 'dish').map(({ heading }) => heading.name)),
    );
  });

  test('repeats no sentence', () => {
    expectAll(({ steps }) => isUnique(steps.map((step) => step.sentenceId)));
  });

  test('repeats no day title', () => {
    expectAll(({ plan }) => isUnique(plan.dayTitleIds));
  });

  test('gives a full-day outing its own day', () => {
    expectAll(({ days }) =>
      days
        .map(getVisits)
        .every((visits) => visits.length === 1 || visits.every(({ point }) => point.duration !== 'fullDay')),
    );
  });

  test('keeps midday free of visits on a day with a half-day visit', () => {
    expectAll(({ days }) =>
      days
        .map(getVisits)
        .every(
          (visits) =>
            !visits.some(({ point }) => point.duration === 'halfDay') ||
            visits.every(({ timeOfDay }) => timeOfDay !== 'midday'),
        ),
    );
  });

  test('starts full-day and high-effort outings in the morning', () => {
    expectAll(({ visits }) =>
      visits
        .filter(
          ({ point }) =>
            (point.duration === 'fullDay' || point.effort === 'high') && !point.tags.includes('evening'),
        )
        .every(({ timeOfDay }) => timeOfDay === 'morning'),
    );
  });

  test('visits only outdoor any-hour points at dawn and dusk', () => {
    expectAll(({ visits }) =>
      visits
        .filter(({ timeOfDay }) => timeOfDay === 'dawn' || timeOfDay === 'dusk')
        .every(({ point }) => point.tags.includes('anyHour') && !point.tags.includes('indoor')),
    );
  });

  test('visits no museum or summit at dawn or dusk', () => {
    expectAll(
      ({ visits }) =>
        !visits.some(
          ({ point, timeOfDay }) =>
            ['museum', 'summit'].includes(point.category) && ['dawn', 'dusk'].includes(timeOfDay),
        ),
    );
  });

  test('reserves the evening for evening points', () => {
    expectAll(({ visits }) =>
      visits.every(({ point, timeOfDay }) => point.tags.includes('evening') === (timeOfDay === 'evening')),
    );
  });

  test('serves only meal-like dishes as lunch or dinner', () => {
    expectAll(({ steps }) =>
      steps
        .filter(({ heading }) => heading.kind === 'dish' && SNACK_CATEGORIES.includes(heading.category))
        .every(({ timeOfDay }) => timeOfDay !== 'midday' && timeOfDay !== 'evening'),
    );
  });

  test('differs from the other variants of its scenario', () => {
    const signatures = new Set();
    expectAll(({ scenario, plan }) => {
      const signature = scenario.id + JSON.stringify(plan.steps);
      const isNew = !signatures.has(signature);
      signatures.add(signature);
      return isNew;
    });
  });
});
