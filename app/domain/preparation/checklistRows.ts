import type { ChecklistItem } from '../../types/userData';
import type { ChecklistProgress } from './audit';

export type ChecklistSection = 'unchecked' | 'checked';

export type ChecklistListRow =
  | { kind: 'section'; key: ChecklistSection; itemCount: number }
  | { kind: 'item'; key: string; section: ChecklistSection; isFirst: boolean; isLast: boolean };

function createSectionRows(section: ChecklistSection, items: ChecklistItem[]): ChecklistListRow[] {
  if (items.length === 0) return [];
  return [
    { kind: 'section', key: section, itemCount: items.length },
    ...items.map((item, index) => ({
      kind: 'item' as const,
      key: item.id,
      section,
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

const HALFWAY_PERCENT = 45;
const NEARLY_DONE_PERCENT = 70;

export function getProgressStage({ checkedCount, percent }: ChecklistProgress) {
  if (checkedCount === 0) return 'notStarted';
  if (percent < HALFWAY_PERCENT) return 'started';
  if (percent < NEARLY_DONE_PERCENT) return 'halfway';
  return percent < 100 ? 'nearlyDone' : 'complete';
}
