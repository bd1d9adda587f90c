import fc from 'fast-check';
import * as v from 'valibot';
import { createSeedItems } from '../../../app/domain/trips/checklistSeeds';
import { deleteStep, moveStep, upsertStep } from '../../../app/domain/trips/planSteps';
import { createStepForPoint, getPointChoices } from '../../../app/domain/trips/pointChoices';
import { replacePlan } from '../../../app/domain/trips/replacePlan';
import { createStepFromForm, isStepFormValid } from '../../../app/domain/trips/stepForm';
import { tripSchema } from '../../../app/types/userData';
import { createChecklistItem, createContext, createTrip, createUserData } from '../../fakes/records';
import { BOHINJ, createPlannedTrip, createStep } from './plannedTrip';

const TRIP = createTrip({
  dayTitleIds: ['arrival', 'rest', 'departure'],
  steps: [createStep('A', 1, 'morning'), createStep('B', 1, 'evening'), createStep('C', 2, 'midday')],
});

const formatSteps = ({ steps }) => steps.map((step) => `${step.id} ${step.day} ${step.timeOfDay}`);
const findPoint = (name) => BOHINJ.pointsOfInterest.find((point) => point.name === name);

describe('upsertStep', () => {
  it('inserts a step in chronological order', () => {
    expect(formatSteps(upsertStep(TRIP, createStep('D', 1, 'midday')))[1]).toBe('D 1 midday');
  });

  it('puts a step whose day is past the plan on the last day', () => {
    expect(formatSteps(upsertStep(TRIP, createStep('D', 7, 'dawn')))[3]).toBe('D 3 dawn');
  });

  it('restores a deleted step to its index among steps at the same time', () => {
    const trip = createTrip({ steps: [createStep('A', 1, 'dawn'), createStep('B', 1, 'dawn')] });
    expect(upsertStep({ ...trip, ...deleteStep(trip, 'A') }, trip.steps[0], 0).steps).toEqual(trip.steps);
  });
});

describe('moveStep', () => {
  it('exchanges times with the adjacent step of the day', () => {
    expect(formatSteps(moveStep(TRIP, 'A', 'later'))).toEqual(['B 1 morning', 'A 1 evening', 'C 2 midday']);
  });

  it('moves the last step of a day to the start of the next', () => {
    expect(formatSteps(moveStep(TRIP, 'B', 'later'))).toEqual(['A 1 morning', 'B 2 midday', 'C 2 midday']);
  });

  it('moves a step to an empty day', () => {
    expect(formatSteps(moveStep(TRIP, 'C', 'later'))[2]).toBe('C 3 midday');
  });

  it('does not move the first step earlier', () => {
    expect(moveStep(TRIP, 'A', 'earlier')).toEqual({});
  });

  it('keeps every step, within the days of the plan, after any sequence of moves', () => {
    const moveArbitrary = fc.tuple(fc.constantFrom('A', 'B', 'C'), fc.constantFrom('earlier', 'later'));
    fc.assert(
      fc.property(fc.array(moveArbitrary, { maxLength: 40, size: 'max' }), (moves) => {
        let trip = TRIP;
        for (const [stepId, direction] of moves) trip = { ...trip, ...moveStep(trip, stepId, direction) };
        const validSteps = trip.steps.filter((step) => step.day >= 1 && step.day <= 3);
        expect(validSteps.map((step) => step.id).sort()).toEqual(['A', 'B', 'C']);
      }),
      { seed: 6 },
    );
  });
});

describe('the step form', () => {
  const step = createPlannedTrip('oneDay').steps[0];
  const form = { stepId: step.id, heading: 'Shore', description: 'Walk', day: 1, timeOfDay: step.timeOfDay };
  const original = { step, heading: 'Shore', description: 'Walk' };

  it('keeps unchanged text stored as keys', () => {
    expect(createStepFromForm(form, original)).toEqual(step);
  });

  it('stores changed text trimmed', () => {
    expect(createStepFromForm({ ...form, heading: ' Swim ', description: ' ' }, original)).toMatchObject({
      heading: { kind: 'custom', text: 'Swim' },
      note: '',
    });
  });

  it.each([
    ['a blank heading', { heading: '  ' }],
    ['a heading over 80 code units', { heading: 'a'.repeat(81) }],
    ['a description over 500 code units', { description: 'a'.repeat(501) }],
  ])('refuses %s', (_, fields) => {
    expect(isStepFormValid({ ...form, ...fields })).toBe(false);
  });
});

describe('swapping a step', () => {
  const churchStep = createStepForPoint(TRIP, findPoint('Church of St John the Baptist'), {
    id: 'church',
    day: 2,
  });
  const getIndoorChoices = (slot) => getPointChoices(BOHINJ.pointsOfInterest, [churchStep], slot).indoor;

  it('lists unplanned indoor points before planned ones', () => {
    expect(getIndoorChoices({ id: 'other', day: 1 })).toMatchObject([
      { point: { name: 'Alpine Dairy Museum' }, plannedDay: undefined },
      { point: { name: 'Church of St John the Baptist' }, plannedDay: 2 },
    ]);
  });

  it('does not offer the point that is being replaced', () => {
    expect(getIndoorChoices(churchStep)).toMatchObject([{ point: { name: 'Alpine Dairy Museum' } }]);
  });

  it.each([
    ['afternoon', 'afternoon'],
    ['evening', 'morning'],
  ])('schedules a museum that replaces an %s step in the %s', (timeOfDay, expectedTime) => {
    const step = createStepForPoint(TRIP, findPoint('Alpine Dairy Museum'), { id: 'B', day: 1, timeOfDay });
    expect(step.timeOfDay).toBe(expectedTime);
  });

  it('produces a trip that satisfies its schema', () => {
    expect(v.is(tripSchema, { ...TRIP, ...upsertStep(TRIP, churchStep) })).toBe(true);
  });
});

describe('replacePlan', () => {
  const trip = createPlannedTrip('weekend');
  const seeds = createSeedItems(trip.id, BOHINJ, 'weekend', createContext());
  const replaceWith = (variantKind, collections) =>
    replacePlan(
      createUserData({ trips: [trip], ...collections }),
      trip.id,
      BOHINJ,
      variantKind,
      (item) => item.label ?? item.labelId,
      createContext(),
    );

  it('keeps checked and added checklist items', () => {
    const checklist = [...seeds.map((item) => ({ ...item, checked: true })), createChecklistItem()];
    expect(replaceWith('rainyDay', { checklist }).checklist).toEqual(expect.arrayContaining(checklist));
  });

  it('adds the missing seeds of the new variant', () => {
    const addedItems = replaceWith('rainyDay', { checklist: seeds }).checklist.slice(seeds.length);
    expect(addedItems.map((item) => item.labelId)).toEqual(['umbrella', 'spareSocks']);
  });

  it('does not restore a seed that the user deleted', () => {
    const checklist = seeds.filter((item) => item.labelId !== 'swimwear');
    expect(replaceWith('rainyDay', { checklist }).checklist.map((item) => item.labelId)).not.toContain(
      'swimwear',
    );
  });

  it('keeps a step checked when it is in both plans', () => {
    const steps = [{ ...trip.steps[0], checked: true }];
    const [resetTrip] = replaceWith('weekend', { trips: [{ ...trip, steps }] }).trips;
    expect(resetTrip.steps.map((step) => step.checked)).toEqual(trip.steps.map((_, index) => index === 0));
  });
});
