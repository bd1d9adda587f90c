import { getDailyReminder } from '../../../app/domain/companion/dailyReminder';

test('returns every reminder once on consecutive dates', () => {
  const reminders = ['a', 'b', 'c'];
  const dates = ['2027-12-30', '2027-12-31', '2028-01-01'];
  expect(dates.map((date) => getDailyReminder(reminders, date)).sort()).toEqual(reminders);
});
