import {
  addSuggestedCategory,
  getBalance,
  getChartSegments,
  getCurrencyTotals,
  getDefaultCurrency,
  replaceCurrency,
  saveCategory,
} from '../../../app/domain/preparation/budget';
import { validateExpense } from '../../../app/domain/preparation/forms';
import { MAX_AMOUNT } from '../../../app/types/userData';
import { createBudgetCategory, createContext, createTrip, createUserData } from '../../fakes/records';

describe('getCurrencyTotals', () => {
  it('makes two totals of PLN, USD and usd', () => {
    const categories = [
      createBudgetCategory({ planned: 900_000, currency: 'PLN' }),
      createBudgetCategory({ planned: 10_000, currency: 'USD' }),
      createBudgetCategory({ planned: 2000, currency: 'usd' }),
    ];
    expect(getCurrencyTotals(categories)).toMatchObject([
      { currency: 'PLN', planned: 900_000 },
      { currency: 'USD', planned: 12_000 },
    ]);
  });
});

describe('getDefaultCurrency', () => {
  it("is the currency of the trip's last category", () => {
    expect(
      getDefaultCurrency([createBudgetCategory(), createBudgetCategory({ currency: 'zł' })], 'GBP'),
    ).toBe('zł');
  });

  it("is the device's currency without a category", () => {
    expect(getDefaultCurrency([], 'GBP')).toBe('GBP');
  });
});

describe('getBalance', () => {
  it.each([
    [100, 40, { kind: 'left', amount: 60 }],
    [100, 100, { kind: 'left', amount: 0 }],
    [100, 130, { kind: 'over', amount: 30 }],
    [0, 30, { kind: 'spent', amount: 30 }],
  ])('of %i planned and %i spent is %j', (planned, spent, expected) => {
    expect(getBalance({ planned, spent })).toEqual(expected);
  });
});

describe('getChartSegments', () => {
  it('fills the chart exactly when spending exceeds the plan', () => {
    const [total] = getCurrencyTotals(
      [300, 0, 100].map((spent) => createBudgetCategory({ planned: 10, spent })),
    );
    expect(getChartSegments(total)).toMatchObject([
      { start: 0, length: 0.75 },
      { start: 0.75, length: 0.25 },
    ]);
  });
});

describe('saveCategory', () => {
  it('changes nothing after the trip is deleted', () => {
    expect(saveCategory(createUserData(), createBudgetCategory(), createContext())).toEqual({});
  });
});

describe('addSuggestedCategory', () => {
  it('changes nothing when the trip has the suggestion', () => {
    const data = createUserData({
      trips: [createTrip()],
      budget: [createBudgetCategory({ nameId: 'food' })],
    });
    expect(
      addSuggestedCategory(data, { tripId: 'trip-1', nameId: 'food', currency: 'EUR' }, createContext()),
    ).toEqual({});
  });
});

describe('replaceCurrency', () => {
  it('relabels one currency of one trip', () => {
    const budget = [
      createBudgetCategory(),
      createBudgetCategory({ currency: 'USD' }),
      createBudgetCategory({ tripId: 'trip-2' }),
    ];
    const change = replaceCurrency(
      createUserData({ budget }),
      { tripId: 'trip-1', oldCurrency: 'EUR', newCurrency: ' chf ' },
      createContext(),
    );
    expect(change.budget.map((category) => category.currency)).toEqual(['CHF', 'USD', 'EUR']);
  });
});

describe('validateExpense', () => {
  it('refuses 0', () => {
    expect(validateExpense('0', 0, 'en').error).toBe('empty');
  });

  it('refuses an amount that takes the spent total above the maximum', () => {
    expect(validateExpense('0.01', MAX_AMOUNT, 'en').error).toBe('tooLarge');
  });
});
