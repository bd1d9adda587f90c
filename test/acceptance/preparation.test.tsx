import { fireEvent, screen } from '@testing-library/react-native';
import { createBudgetCategory, createChecklist, createChecklistItem } from '../fakes/records';
import { readStoredData } from '../fakes/storedData';
import { openTrip } from './actions/openTrip';
import { press, typeText } from '../renderApp';

const HALF_READY_CHECKLIST = [...createChecklist('packing', 4, 8), ...createChecklist('documents', 2, 2)];
const HOTEL = createBudgetCategory({ name: 'Hotel', planned: 10_000, spent: 2000 });

async function openAudit(collections) {
  const services = await openTrip(collections);
  await press(/^Audit/);
  return services;
}

async function openBudget(budget = [HOTEL]) {
  const services = await openTrip({ budget });
  await press(/^Budget/);
  return services;
}

async function typeExpense(amountText) {
  await press('Add expense');
  await typeText('Amount', amountText);
}

it('acceptance check 4: half the packing and all documents read 50', async () => {
  await openTrip({ checklist: HALF_READY_CHECKLIST });
  expect(screen.getByRole('img', { name: 'Readiness 50 of 100' })).toBeOnTheScreen();
});

it('acceptance check 5: the next best action at readiness 50 is packing', async () => {
  await openAudit({ checklist: HALF_READY_CHECKLIST });
  await press(/NEXT BEST ACTION/);
  expect(screen.getByRole('heading', { name: 'Packing' })).toBeOnTheScreen();
});

describe('the audit', () => {
  it('raises the score when a missing essential is checked', async () => {
    await openAudit({ checklist: [createChecklistItem({ label: 'Hat', essential: true })] });
    await press(/Hat/, 'checkbox');
    expect(screen.getByRole('img', { name: 'Readiness 40 of 100' })).toBeOnTheScreen();
  });

  it('sets a missing start date', async () => {
    const { store } = await openAudit();
    await press(/Pick a start date/);
    await typeText('Date picker', '2027-10-30');
    expect((await readStoredData(store)).trips[0].startDate).toBe('2027-10-30');
  });
});

describe('budget categories', () => {
  it("start from a one-tap suggestion in the device's currency", async () => {
    const { store } = await openBudget([]);
    await press('Food');
    expect((await readStoredData(store)).budget).toMatchObject([{ nameId: 'food', currency: 'GBP' }]);
  });

  it("are added in the trip's last currency", async () => {
    await openBudget();
    await press('Add a category');
    await typeText('Name', 'Boat');
    await typeText('Planned', '1,200.50');
    await press('Save');
    expect(screen.getByRole('button', { name: /Boat/ })).toHaveTextContent(/€0 of €1,200.50/);
  });

  it('need a name', async () => {
    await openBudget();
    await press('Add a category');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Give it a name.');
  });

  it.each([
    ['1.200', 'Use at most two decimal places, like 39.99.'],
    ['-5', 'An amount can’t be negative.'],
    ['12abc', 'Use numbers only, like 39.99.'],
  ])('refuse the amount "%s" and keep its text', async (text, expectedMessage) => {
    await openBudget();
    await press(/Hotel/);
    await typeText('Planned', text);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Planned')).toHaveDisplayValue(text);
  });

  it('show overspending', async () => {
    await openBudget([{ ...HOTEL, spent: 11_200 }]);
    expect(screen.getByRole('button', { name: /Hotel/ })).toHaveTextContent(/€12 over/);
  });

  it('are restored by Undo after a deletion', async () => {
    await openBudget();
    await press(/Hotel/);
    await press('Delete category');
    await press('Undo');
    expect(screen.getByRole('button', { name: /Hotel/ })).toHaveTextContent(/€20 of €100/);
  });
});

describe('budget totals', () => {
  it('are separate for each currency', async () => {
    await openBudget(['PLN', 'USD', 'usd'].map((currency) => createBudgetCategory({ currency })));
    expect(screen.getAllByRole('img', { name: /left$/ })).toHaveLength(2);
  });

  it('follow a change of currency', async () => {
    await openBudget();
    await press('Currency');
    await typeText('Currency', 'gbp');
    await press('Save');
    expect(screen.getByRole('img', { name: '£80 left' })).toBeOnTheScreen();
  });
});

describe('Add expense', () => {
  it("raises the category's spent amount", async () => {
    await openBudget();
    await typeExpense('39,99');
    await press('Add');
    expect(screen.getByRole('button', { name: /Hotel/ })).toHaveTextContent(/€59.99 of €100/);
  });

  it('creates the chosen category in a trip without a budget', async () => {
    const { store } = await openBudget([]);
    await typeExpense('12');
    await press('Transport', 'radio');
    await press('Add');
    expect((await readStoredData(store)).budget).toMatchObject([{ nameId: 'transport', spent: 1200 }]);
  });

  it('counts a double tap once', async () => {
    const { store } = await openBudget();
    await typeExpense('5');
    fireEvent.press(screen.getByRole('button', { name: 'Add' }));
    await press('Add');
    expect((await readStoredData(store)).budget).toMatchObject([{ spent: 2500 }]);
  });

  it('stays open with its amount when the write fails', async () => {
    const { store } = await openBudget();
    await typeExpense('5');
    store.isFull = true;
    await press('Add');
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });
});
