import { findViolations, getCatalogCases, getVisits } from './planCases';

const EFFORT_RANKS = { low: 0, medium: 1, high: 2 };
const DURATION_HOURS = { short: 2, halfDay: 4, fullDay: 8 };

const cases = getCatalogCases();

function expectAll(variantKind, isValid) {
  expect(
    findViolations(
      cases.filter(({ plan }) => plan.variantKind === variantKind),
      isValid,
    ),
  ).toEqual([]);
}

const hasTag =
  (tag) =>
  ({ point }) =>
    point.tags.includes(tag);
const hasActivity = (steps, activityId) => steps.some(({ heading }) => heading.activityId === activityId);
const hasSignatureSight = ({ scenario, visits }) =>
  visits.some(({ point }) => point === scenario.pointsOfInterest[0]);

test('the catalog has 8,580 plans', () => {
  expect(cases).toHaveLength(8580);
});

test.each(['oneDay', 'weekend', 'threeDay', 'sevenDay'])('%s includes the signature sight', (variantKind) => {
  expectAll(variantKind, hasSignatureSight);
});

test('oneDay holds at most eight hours of sights', () => {
  expectAll(
    'oneDay',
    ({ visits }) => visits.reduce((sum, { point }) => sum + DURATION_HOURS[point.duration], 0) <= 8,
  );
});

describe.each(['weekend', 'threeDay'])('%s', (variantKind) => {
  test('starts with the arrival, or says to arrive the night before', () => {
    expectAll(
      variantKind,
      ({ plan, days }) => hasActivity(days[0], 'arrival') || plan.noticeId === 'arriveNightBefore',
    );
  });

  test('ends with the departure', () => {
    expectAll(variantKind, ({ steps }) => steps.at(-1).heading.activityId === 'departure');
  });

  test('keeps travel days light', () => {
    expectAll(variantKind, ({ days }) =>
      days
        .filter((steps) => hasActivity(steps, 'arrival') || hasActivity(steps, 'departure'))
        .map(getVisits)
        .every(
          (visits) =>
            visits.length <= 2 &&
            visits.every(({ point }) => point.effort !== 'high' && point.duration !== 'fullDay'),
        ),
    );
  });

  test('puts only neighboring points on one day', () => {
    expectAll(variantKind, ({ scenario, days }) =>
      days.every((steps) => {
        const indexes = getVisits(steps).map(({ point }) => scenario.pointsOfInterest.indexOf(point));
        return Math.max(...indexes) - Math.min(...indexes) <= 4;
      }),
    );
  });
});

describe('sevenDay', () => {
  test('names a point or dish every day', () => {
    expectAll('sevenDay', ({ days }) =>
      days.every((steps) => steps.some(({ heading }) => heading.kind !== 'activity')),
    );
  });

  test('includes a rest day', () => {
    expectAll('sevenDay', ({ days }) => hasActivity(days[3], 'restDay') && getVisits(days[3]).length <= 1);
  });
});

describe('rainyDay', () => {
  test('visits only indoor points', () => {
    expectAll('rainyDay', ({ visits }) => visits.every(hasTag('indoor')));
  });

  test('adds only indoor activities', () => {
    expectAll('rainyDay', ({ steps }) =>
      steps.every(({ heading }) => heading.kind !== 'activity' || heading.activityId.startsWith('rainy')),
    );
  });

  test('has a notice when it visits nothing', () => {
    expectAll('rainyDay', ({ plan, visits }) => visits.length > 0 || plan.noticeId === 'fewIndoorSights');
  });
});

describe('lowEnergy', () => {
  test('visits only easy points', () => {
    expectAll('lowEnergy', ({ visits }) => visits.every(({ point }) => point.effort === 'low'));
  });

  test('visits nothing before midday', () => {
    expectAll('lowEnergy', ({ visits }) =>
      visits.every(({ timeOfDay }) => timeOfDay !== 'dawn' && timeOfDay !== 'morning'),
    );
  });

  test('visits at most two points a day', () => {
    expectAll('lowEnergy', ({ days }) => days.every((steps) => getVisits(steps).length <= 2));
  });
});

test('active starts with the most demanding daytime point', () => {
  expectAll('active', ({ scenario, steps }) =>
    scenario.pointsOfInterest
      .filter(({ tags }) => !tags.includes('evening'))
      .every(({ effort }) => EFFORT_RANKS[effort] <= EFFORT_RANKS[steps[0].point.effort]),
  );
});

test('noCrowd visits a busy point only at dawn, and says why', () => {
  expectAll('noCrowd', ({ visits }) =>
    visits
      .filter(hasTag('busy'))
      .every(({ timeOfDay, sentenceId }) => timeOfDay === 'dawn' && sentenceId.startsWith('beforeCrowds')),
  );
});

describe('photoWalk', () => {
  test('runs from dawn to dusk', () => {
    expectAll('photoWalk', ({ steps }) => steps[0].timeOfDay === 'dawn' && steps.at(-1).timeOfDay === 'dusk');
  });

  test('has a notice when dawn or dusk has no point', () => {
    expectAll(
      'photoWalk',
      ({ plan, steps }) =>
        Boolean(steps[0].point && steps.at(-1).point) || plan.noticeId === 'fewTwilightSights',
    );
  });
});

describe('foodSlow', () => {
  test('names at least two dishes', () => {
    expectAll('foodSlow', ({ steps }) => steps.filter(({ heading }) => heading.kind === 'dish').length >= 2);
  });

  test('visits a market where the destination has one', () => {
    const isMarket = ({ category }) => category === 'market';
    expectAll(
      'foodSlow',
      ({ scenario, visits }) =>
        !scenario.pointsOfInterest.some(isMarket) || visits.some(({ point }) => isMarket(point)),
    );
  });
});

describe('familyEasy', () => {
  test('visits only child-friendly points', () => {
    expectAll('familyEasy', ({ visits }) => visits.every(hasTag('family')));
  });

  test('has a midday rest every day', () => {
    expectAll(
      'familyEasy',
      ({ days }) => hasActivity(days[0], 'middayRest') && hasActivity(days[1], 'middayQuietHour'),
    );
  });

  test('says so when the destination suits children poorly', () => {
    expectAll(
      'familyEasy',
      ({ scenario, plan }) => scenario.familyFriendly === (plan.noticeId !== 'notFamilyFriendly'),
    );
  });
});
