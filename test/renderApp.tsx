import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../app/App';
import { createFakeServices } from './fakes/createFakeServices';
import { FakeStore } from './fakes/FakeStore';
import { createStoreWithData } from './fakes/storedData';

const CONTROL_ROLE = /^(button|radio|checkbox|tab|switch)$/;

/** Runs pending promises, then the timers of the next `durationMs` milliseconds. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the whole app and waits for Home. `data` is stored beforehand, and the other options go to
 * createFakeServices. Returns the services.
 */
export async function renderApp({ data, ...serviceOptions } = {}) {
  const store = serviceOptions.store ?? (data ? await createStoreWithData(data) : new FakeStore());
  const services = createFakeServices({ ...serviceOptions, store });
  render(<App services={services} />);
  await advanceTime();
  await screen.findAllByRole('button');
  return services;
}

/** Unmounts the app, as a killed process would end it, and launches it again on a copy of its store. */
export async function restartApp(services) {
  const store = new FakeStore(services.store.values);
  screen.unmount();
  return renderApp({ ...services, store });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

/** Presses the one control whose label or text is `name`. */
export async function press(name, role = CONTROL_ROLE) {
  await pressElement(screen.getByRole(role, { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
