import { createTrip } from '../../fakes/records';
import { press, renderApp } from '../../renderApp';

export const LAKE_TRIP = createTrip({ title: 'Bohinj', startDate: '2099-06-11' });
export const CITY_TRIP = createTrip({
  id: 'trip-2',
  title: 'Tokyo',
  scenarioId: 'jp-tokyo',
  archetypeId: 'cityWander',
});

export async function openCompanionTool(toolName, trips = [LAKE_TRIP], otherCollections = {}) {
  const services = await renderApp({ data: { trips, ...otherCollections } });
  await press('Companion');
  await press(toolName);
  return services;
}
