/** Replaces the record that has the id of `record`. Without one, inserts `record` at `index`. */
export function upsertRecord<StoredRecord extends { id: string }>(
  records: StoredRecord[],
  record: StoredRecord,
  index = records.length,
): StoredRecord[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((storedRecord) => (storedRecord.id === record.id ? record : storedRecord))
    : [...records.slice(0, index), record, ...records.slice(index)];
}

export function hasSameIds(left: { id: string }[], right: { id: string }[]): boolean {
  return left.length === right.length && left.every(({ id }, index) => id === right[index]?.id);
}
