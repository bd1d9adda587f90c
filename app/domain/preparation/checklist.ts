import {
  MAX_LENGTHS,
  type ChangeContext,
  type ChecklistItem,
  type ChecklistKind,
  type Trip,
  type UserData,
  type UserDataChange,
} from '../../types/userData';
import { getTripRecords, hasTrip } from '../trips/tripRecords';
import { upsertRecord } from '../records';

export interface ChecklistId {
  tripId: string;
  list: ChecklistKind;
}

export type NewItem = Pick<ChecklistItem, 'labelId' | 'label' | 'essential'>;
export type ItemFields = Partial<Pick<ChecklistItem, 'label' | 'checked' | 'essential'>>;
export type NewItemsError = 'empty' | 'tooLong' | 'duplicate';

/** Returns an item's label in the interface language. */
export type GetItemLabel = (item: NewItem) => string;

const LINE_BREAK = /[\n\r\u2028\u2029]/;
/** A hyphen, an asterisk or a number is a marker only before a space, so `1.5 l bottle` stays whole. */
const LIST_MARKER = /^([•◦▪●○‣·・☐☑☒✓✔✅]\ufe0f?|([-–—*+]|\d{1,3}[.)])(?=\s|$))\s*/u;
const MARKDOWN_CHECKBOX = /^\[[ x]?\]\s*/i;

/** Returns one item for each line that is not blank, without its bullet, number or checkbox. */
export function parseItemLines(text: string): NewItem[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim().replace(LIST_MARKER, '').replace(MARKDOWN_CHECKBOX, ''))
    .filter((label) => label !== '')
    .map((label) => ({ labelId: null, label, essential: false }));
}

export function getListItems(checklist: ChecklistItem[], { tripId, list }: ChecklistId): ChecklistItem[] {
  return getTripRecords(checklist, tripId).filter((item) => item.list === list);
}

/** Returns the `candidates` whose label, ignoring case, is neither in `listItems` nor an earlier candidate's. */
export function excludeDuplicates<Item extends NewItem>(
  candidates: Item[],
  listItems: NewItem[],
  getLabel: GetItemLabel,
): Item[] {
  const labels = new Set(listItems.map((item) => getLabel(item).toLowerCase()));
  return candidates.filter((candidate) => {
    const label = getLabel(candidate).toLowerCase();
    const isNew = !labels.has(label);
    labels.add(label);
    return isNew;
  });
}

export function validateNewItems(
  candidates: NewItem[],
  listItems: NewItem[],
  getLabel: GetItemLabel,
): NewItemsError | null {
  if (candidates.length === 0) return 'empty';
  if (candidates.some(({ label }) => (label ?? '').length > MAX_LENGTHS.checklistLabel)) return 'tooLong';
  return excludeDuplicates(candidates, listItems, getLabel).length === 0 ? 'duplicate' : null;
}

/** Adds unchecked items to the top of the list. It skips duplicates, so a double tap adds each once. */
export function addItems(
  data: UserData,
  checklistId: ChecklistId,
  candidates: NewItem[],
  getLabel: GetItemLabel,
  context: ChangeContext,
): UserDataChange {
  if (!hasTrip(data, checklistId.tripId)) return {};
  const items = excludeDuplicates(candidates, getListItems(data.checklist, checklistId), getLabel).map(
    ({ labelId, label, essential }) => ({
      ...checklistId,
      id: context.createId(),
      labelId,
      label,
      essential,
      checked: false,
      updatedAt: context.now,
    }),
  );
  return { checklist: [...items, ...data.checklist] };
}

export function updateItem(
  data: UserData,
  itemId: string,
  fields: ItemFields,
  context: ChangeContext,
): UserDataChange {
  return {
    checklist: data.checklist.map((item) =>
      item.id === itemId ? { ...item, ...fields, updatedAt: context.now } : item,
    ),
  };
}

export function deleteItem(data: UserData, itemId: string): UserDataChange {
  return { checklist: data.checklist.filter(({ id }) => id !== itemId) };
}

/** Reinserts a deleted item at `index` of the collection, unless its trip has been deleted since. */
export function restoreItem(
  data: UserData,
  item: ChecklistItem,
  index: number,
  context: ChangeContext,
): UserDataChange {
  if (!hasTrip(data, item.tripId)) return {};
  return { checklist: upsertRecord(data.checklist, { ...item, updatedAt: context.now }, index) };
}

/** Returns the other trips, newest first, each with the items of its list that this list lacks. */
export function findImportSources(
  { trips, checklist }: Pick<UserData, 'trips' | 'checklist'>,
  { tripId, list }: ChecklistId,
  getLabel: GetItemLabel,
): { trip: Trip; items: NewItem[] }[] {
  const listItems = getListItems(checklist, { tripId, list });
  return trips
    .map((trip) => ({
      trip,
      items: excludeDuplicates(getListItems(checklist, { tripId: trip.id, list }), listItems, getLabel),
    }))
    .filter(({ items }) => items.length > 0)
    .reverse();
}
