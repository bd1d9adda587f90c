import fc from 'fast-check';
import ICAL from 'ical.js';
import { createCalendarFile } from '../../../app/domain/trips/calendarFile';

const EVENT = {
  id: 'trip-1',
  title: 'Lake days',
  location: 'Lake Bohinj, Slovenia',
  description: 'Day 1',
  startDate: '2027-10-30',
  dayCount: 3,
};
const TEXT_ARBITRARY = fc.string({
  unit: fc.constantFrom(...'a ;,:"\\\nnł湖😀'),
  minLength: 1,
  maxLength: 300,
  size: 'max',
});

const createFile = (fields) => createCalendarFile({ ...EVENT, ...fields }, new Date('2027-05-30T09:41:00Z'));

/** The round trip through UTF-8 exposes a surrogate pair that a fold has split. */
function parseEvents(fields) {
  const calendar = new ICAL.Component(ICAL.parse(Buffer.from(createFile(fields).text).toString()));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

it('writes an all-day event that covers every day of the trip', () => {
  const [event] = parseEvents();
  expect([event.startDate.toString(), event.endDate.toString()]).toEqual(['2027-10-30', '2027-11-02']);
});

it('stamps the event in UTC', () => {
  expect(createFile().text).toContain('\r\nDTSTAMP:20270530T094100Z\r\n');
});

it('keeps a title with a semicolon, a comma and a line break as text', () => {
  const events = parseEvents({ title: 'a;b,c\r\nEND:VEVENT\rBEGIN:VEVENT' });
  expect(events.map((event) => event.summary)).toEqual(['a;b,c\nEND:VEVENT\nBEGIN:VEVENT']);
});

it('round-trips any description through an independent parser', () => {
  fc.assert(
    fc.property(TEXT_ARBITRARY, (description) => parseEvents({ description })[0].description === description),
    { seed: 6 },
  );
});

it('folds every line to at most 75 bytes', () => {
  fc.assert(
    fc.property(TEXT_ARBITRARY, (description) =>
      createFile({ description })
        .text.split('\r\n')
        .every((line) => Buffer.byteLength(line) <= 75),
    ),
    { seed: 6 },
  );
});

it.each([
  ['Kraków: a/b?', 'Kraków-a-b.ics'],
  ['../..', 'moodway.ics'],
])('names the file of %j %j', (title, expectedFileName) => {
  expect(createFile({ title }).fileName).toBe(expectedFileName);
});
