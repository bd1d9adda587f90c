import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { addCalendarDays, countDaysBetween } from '../../app/domain/calendarDate';

/** A process reads its time zone once, so each zone needs its own. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const { parseCalendarDate, toCalendarDate } = require('./app/domain/calendarDate');
    const { createFormatters } = require('./app/i18n/formatters');
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

it('reads a date picked in UTC+5:30 as the same day in UTC−8', () => {
  const storedDate = evaluateInTimeZone('Asia/Kolkata', 'toCalendarDate(new Date(2027, 9, 30, 0, 10))');
  expect(
    evaluateInTimeZone(
      'Etc/GMT+8',
      `createFormatters('en-GB').formatDate(parseCalendarDate('${storedDate}'), 'dayMonth')`,
    ),
  ).toBe('30 October');
});

it('counts the days that were added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -800, max: 800 }), (dayCount) => {
      expect(countDaysBetween('2027-03-27', addCalendarDays('2027-03-27', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
