import fc from 'fast-check';
import { MAX_BACKUP_BYTE_COUNT, parseBackup, serializeBackup } from '../../../app/domain/backup/backupFile';
import { createJournalEntry, createTrip, createUserData } from '../../fakes/records';

const PROPERTY_OPTIONS = { seed: 20270530 };

const createBackup = (collections) => ({
  exportedAt: '2027-05-30T09:41:00.000Z',
  data: createUserData(collections),
});

const backup = createBackup({
  trips: [createTrip()],
  journal: [createJournalEntry({ title: 'Łódź café', body: 'First line\nSecond line' })],
});
const { text } = serializeBackup(backup);
const document = JSON.parse(text);
const indentedText = JSON.stringify(document, null, 2);

const reverseKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
const replaceCollections = (collections) =>
  JSON.stringify({ ...document, data: { ...document.data, ...collections } });

describe('parseBackup', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['indentation', indentedText],
    ['CRLF line endings', indentedText.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(document, reverseKeys)],
    ['an unknown field', JSON.stringify({ ...document, comment: 'Before the move' })],
  ])('reads the same data from a file with %s', (_, fileText) => {
    expect(parseBackup(fileText)).toEqual({ backup });
  });

  it('reports every proper prefix of a file as truncated', () => {
    const faults = Array.from(
      { length: text.length },
      (_, length) => parseBackup(text.slice(0, length)).fault,
    );
    expect(new Set(faults)).toEqual(new Set(['truncated']));
  });

  it.each(['%PDF-1.7', 'name,date\nRome,2027', '[]', 'null', '{"format":"other","formatVersion":2}'])(
    'reports %j as foreign',
    (fileText) => expect(parseBackup(fileText)).toEqual({ fault: 'foreign' }),
  );

  it('reports a newer version without reading its data', () => {
    expect(parseBackup('{"format":"moodway-backup","formatVersion":2}')).toEqual({ fault: 'newerVersion' });
  });

  it('reports a file that was saved as Latin-1', () => {
    expect(parseBackup(Buffer.from(text, 'latin1').toString('utf8'))).toEqual({ fault: 'wrongEncoding' });
  });

  it.each([
    ['a missing collection', { journal: undefined }],
    ['one invalid record among valid ones', { trips: [createTrip(), createTrip({ status: 'Booked' })] }],
    ['a start date that does not exist', { trips: [createTrip({ startDate: '2027-02-31' })] }],
    ['an entry date that does not exist', { journal: [createJournalEntry({ date: '2027-04-31' })] }],
  ])('reports %s as invalid', (_, collections) => {
    expect(parseBackup(replaceCollections(collections))).toEqual({ fault: 'invalid' });
  });

  it('reports a fault for any JSON value in place of the data', () => {
    const isInvalid = (data) => parseBackup(JSON.stringify({ ...document, data })).fault === 'invalid';
    fc.assert(fc.property(fc.jsonValue(), isInvalid), PROPERTY_OPTIONS);
  });
});

describe('serializeBackup', () => {
  it('preserves any text through UTF-8, unpaired surrogates included', () => {
    const unit = fc.oneof(fc.integer({ min: 0, max: 0xffff }), fc.constantFrom(0xfffd, 0x5c, 0xd83c));
    const assertRoundTrip = (body) => {
      const expectedBackup = createBackup({ journal: [createJournalEntry({ body })] });
      const fileText = Buffer.from(serializeBackup(expectedBackup).text).toString();
      expect(parseBackup(fileText)).toEqual({ backup: expectedBackup });
    };
    fc.assert(
      fc.property(fc.string({ unit: unit.map((code) => String.fromCharCode(code)) }), assertRoundTrip),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects data over MAX_BACKUP_BYTE_COUNT', () => {
    const body = '旅'.repeat(5000);
    const entryCount = Math.ceil(MAX_BACKUP_BYTE_COUNT / Buffer.byteLength(body));
    const journal = Array.from({ length: entryCount }, () => createJournalEntry({ body }));
    expect(serializeBackup(createBackup({ journal })).fault).toBe('tooLarge');
  });

  it('rejects a record that parseBackup would reject', () => {
    expect(serializeBackup(createBackup({ trips: [createTrip({ id: '' })] }))).toEqual({ fault: 'invalid' });
  });
});
