import { createTrip } from '../../fakes/records';
import { press, renderApp } from '../../renderApp';

/** Launches the app on `collections` and opens the Lake Bohinj trip from the board. Returns the services. */
export async function openTrip(collections = {}) {
  const services = await renderApp({ data: { trips: [createTrip()], ...collections } });
  await press('Plan');
  await press(/Bohinj/);
  return services;
}
