import { screen } from '@testing-library/react-native';
import { press, typeText } from '../renderApp';
import { getStepHeadings, openWeekendTrip } from './actions/weekendTrip';

async function openEditor(tripFields) {
  const services = await openWeekendTrip(tripFields);
  await press('Edit plan');
  return services;
}

describe('the plan editor', () => {
  it('adds a step at its time of day', async () => {
    await openEditor();
    await press('Add a step to day 1');
    await typeText('What’s the plan?', 'Picnic');
    await press('Save');
    expect(getStepHeadings()).toEqual(['Swim', 'Picnic', 'Supper', 'Hike']);
  });

  it('refuses a step without a name', async () => {
    await openEditor();
    await press('Add a step to day 1');
    await press('Save');
    expect(screen.getByText('Give this step a name.')).toBeOnTheScreen();
  });

  it('edits the day of a step', async () => {
    await openEditor();
    await press('Supper');
    await press('Edit');
    await press('Day 2', 'radio');
    await press('Save');
    expect(getStepHeadings()).toEqual(['Swim', 'Hike', 'Supper']);
  });

  it('moves a step', async () => {
    await openEditor();
    await press('Supper');
    await press('Earlier');
    expect(getStepHeadings()).toEqual(['Supper', 'Swim', 'Hike']);
  });

  it('deletes a step', async () => {
    await openEditor();
    await press('Swim');
    await press('Delete');
    expect(getStepHeadings()).toEqual(['Supper', 'Hike']);
  });

  it('restores a deleted step on Undo', async () => {
    await openEditor();
    await press('Swim');
    await press('Delete');
    await press('Undo');
    expect(getStepHeadings()).toEqual(['Swim', 'Supper', 'Hike']);
  });

  it('swaps a step for an indoor point', async () => {
    await openEditor();
    await press('Swim');
    await press('Swap');
    await press('Alpine Dairy Museum');
    expect(screen.getByText('Alpine Dairy Museum')).toBeOnTheScreen();
    expect(getStepHeadings()).toEqual(['Supper', 'Hike']);
  });

  it('resets to the original plan', async () => {
    await openEditor({ isPlanEdited: true });
    await press('Reset plan');
    await press('Replace plan');
    expect(screen.getByText('Lake Bohinj shore path')).toBeOnTheScreen();
  });
});
