import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import type { SuggestionId } from '../../domain/preparation/budget';
import type { ReadinessPart } from '../../domain/trips/readiness';

export const PART_APPEARANCES: Record<ReadinessPart, { icon: IconName; tone: Tone }> = {
  packing: { icon: 'bag-handle', tone: 'accent' },
  documents: { icon: 'document-text', tone: 'link' },
  budget: { icon: 'wallet', tone: 'success' },
  startDate: { icon: 'calendar', tone: 'link' },
};

const SUGGESTION_ICONS: Partial<Record<string, IconName>> = {
  stay: 'bed',
  transport: 'train',
  food: 'restaurant',
  activities: 'ticket',
  shopping: 'gift',
  other: 'sparkles',
} satisfies Record<SuggestionId, IconName>;

const CATEGORY_COLORS = [
  { tone: 'link', fill: 'linkFill' },
  { tone: 'warning', fill: 'warningFill' },
  { tone: 'success', fill: 'successFill' },
  { tone: 'accent', fill: 'progressFill' },
] as const;

export function getCategoryIcon(nameId: string | null): IconName {
  return SUGGESTION_ICONS[nameId ?? ''] ?? 'pricetag';
}

/** `index` is the category's position in its trip. Its row and its chart segment share the colors. */
export function getCategoryColors(index: number) {
  return CATEGORY_COLORS[index % CATEGORY_COLORS.length] ?? CATEGORY_COLORS[0];
}
