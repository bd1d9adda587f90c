import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openSettings } from '../acceptance/actions/settingsActions';
import { openWeekendTrip } from '../acceptance/actions/weekendTrip';
import { readStoredData } from '../fakes/storedData';
import { press } from '../renderApp';

describe('a sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await openSettings();
    await press('Language');
    expect(screen.queryByRole('button', { name: 'Export a backup' })).toBeNull();
  });

  it('closes on Android Back, and on the escape gesture of iOS', async () => {
    await openSettings();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await press('Language');
    if (Platform.OS === 'android') act(() => void addListener.mock.lastCall[1]());
    else fireEvent(screen.getByText('Polski'), 'accessibilityEscape');
    expect(screen.queryByText('Polski')).toBeNull();
  });
});

describe('an inline calendar', () => {
  async function previewDate() {
    const services = await openWeekendTrip();
    await press(/^No date yet$/);
    fireEvent(screen.getByLabelText('Date picker'), 'preview', new Date(2027, 9, 30));
    return services;
  }

  it('stores no date that is only scrolled past', async () => {
    const { store } = await previewDate();
    expect((await readStoredData(store)).trips[0].startDate).toBeNull();
  });

  it('stores the date that is confirmed', async () => {
    const { store } = await previewDate();
    await press('Use 30 October 2027');
    expect((await readStoredData(store)).trips[0].startDate).toBe('2027-10-30');
  });
});
