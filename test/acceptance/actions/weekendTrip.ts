import { screen } from '@testing-library/react-native';
import { createStep } from '../../domain/trips/plannedTrip';
import { createTrip } from '../../fakes/records';
import { press, renderApp } from '../../renderApp';

export const STEPS = [
  createStep('Swim', 1, 'morning'),
  createStep('Supper', 1, 'evening'),
  createStep('Hike', 2, 'morning'),
];

export function launchWithWeekendTrip(tripFields = {}, collections = {}) {
  const trip = createTrip({
    title: 'Lake days',
    variantKind: 'weekend',
    dayTitleIds: ['arrival', 'departure'],
    steps: STEPS,
    ...tripFields,
  });
  return renderApp({ data: { trips: [trip], ...collections } });
}

export async function openWeekendTrip(tripFields = {}, collections = {}) {
  const services = await launchWithWeekendTrip(tripFields, collections);
  await press('Plan');
  await press(tripFields.title ?? 'Lake days');
  return services;
}

export const getStepHeadings = () =>
  screen.getAllByText(/^(Swim|Supper|Hike|Picnic)$/).map((text) => text.props.children);
