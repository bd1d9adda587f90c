import type { ChecklistItem } from '../../types/userData';
import type { ChecklistProgress } from './audit';

export type ChecklistSection = 'unchecked' | 'checked';

export type ChecklistListRow =
  | { kind: 'section'; key: ChecklistSection; itemCount: number }
  | { kind: 'item'; key: string; isFirst: boolean; isLast: boolean };

function createSectionRows(key: ChecklistSection, items: ChecklistItem[]): ChecklistListRow[] {
  if (items.length === 0) return [];
  return [
    { kind: 'section', key, itemCount: items.length },
    ...items.map((item, index) => ({
      kind: 'item' as const,
      key: item.id,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ];
}

/** Unchecked items, then checked ones, each under a heading. An item row's key is the item's id. */
export function groupItemsByChecked(items: ChecklistItem[]): ChecklistListRow[] {
  return [
    ...createSectionRows(
      'unchecked',
      items.filter((item) => !item.checked),
    ),
    ...createSectionRows(
      'checked',
      items.filter((item) => item.checked),
    ),
  ];
}

export function getProgressStage({ checkedCount, percent }: ChecklistProgress) {
  if (checkedCount === 0) return 'notStarted';
  if (percent < 45) return 'started';
  if (percent < 70) return 'halfway';
  return percent < 100 ? 'nearlyDone' : 'complete';
}
