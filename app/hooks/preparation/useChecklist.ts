import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../contexts/ToastContext';
import { useRepository, useUserData } from '../../contexts/UserDataContext';
import {
  addItems,
  deleteItem,
  excludeDuplicates,
  getListItems,
  restoreItem,
  updateItem,
  type ChecklistId,
  type GetItemLabel,
  type NewItem,
} from '../../domain/preparation/checklist';
import { hasSameIds } from '../../domain/records';
import { getTripRecords } from '../../domain/trips/tripRecords';
import type { ChecklistItem } from '../../types/userData';
import { useCatalogText } from '../useCatalogText';
import { useOptimisticSave } from '../useOptimisticSave';
import { useSave, useSilentSave } from '../useSave';
import { useShowUndo } from '../useShowUndo';

const REGROUP_DELAY_MS = 900;

export function useItemLabel(): GetItemLabel {
  const { getContentText } = useCatalogText();
  return ({ label, labelId }) => label ?? (labelId ? getContentText('checklistItems', labelId) : '');
}

export function useTripItems(tripId: string): ChecklistItem[] {
  return useUserData((data) => getTripRecords(data.checklist, tripId));
}

/** Undefined once the item is deleted. */
export function useChecklistItem(tripId: string, itemId: string): ChecklistItem | undefined {
  return useUserData((data) => getTripRecords(data.checklist, tripId).find(({ id }) => id === itemId));
}

/**
 * The items that decide the order of the rows. An addition or deletion applies at once. A toggle applies
 * REGROUP_DELAY_MS after the last one, so that no row moves between two quick taps.
 */
export function useDebouncedTripItems(tripId: string): ChecklistItem[] {
  const items = useTripItems(tripId);
  const [debouncedItems, setDebouncedItems] = useState(items);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedItems(items), REGROUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [items]);
  return hasSameIds(items, debouncedItems) ? debouncedItems : items;
}

export function useItemChecked(item: ChecklistItem): [boolean, (checked: boolean) => void] {
  const save = useSave();
  return useOptimisticSave(item.checked, (checked) =>
    save((data, context) => updateItem(data, item.id, { checked }, context)),
  );
}

/** The returned function resolves to true once the items are stored, and shows their count in a toast. */
export function useAddItems(checklistId: ChecklistId): (candidates: NewItem[]) => Promise<boolean> {
  const { t } = useTranslation();
  const repository = useRepository();
  const save = useSave();
  const showToast = useShowToast();
  const getLabel = useItemLabel();
  return async (candidates) => {
    const listItems = getListItems(repository.getSnapshot().data.checklist, checklistId);
    const count = excludeDuplicates(candidates, listItems, getLabel).length;
    const isSaved = await save((data, context) => addItems(data, checklistId, candidates, getLabel, context));
    if (isSaved && count > 0) showToast({ message: t('preparation.checklist.added', { count }) });
    return isSaved;
  };
}

/** The returned function deletes an item and offers Undo. */
export function useDeleteItem(): (item: ChecklistItem) => Promise<void> {
  const { t } = useTranslation();
  const repository = useRepository();
  const save = useSave();
  const saveSilently = useSilentSave();
  const showUndo = useShowUndo();
  const getLabel = useItemLabel();
  return async (item) => {
    const index = repository.getSnapshot().data.checklist.findIndex(({ id }) => id === item.id);
    if (index === -1 || !(await save((data) => deleteItem(data, item.id)))) return;
    showUndo(t('preparation.deleted', { name: getLabel(item) }), () =>
      saveSilently((data, context) => restoreItem(data, item, index, context)),
    );
  };
}
