import { ARCHETYPE_COLORS } from '../constants/colors';
import { useTheme } from '../contexts/ThemeContext';
import type { ArchetypeId } from '../types/catalog';

/** Returns a color that keeps 4.5:1 as text on a card in the current theme. */
export function useArchetypeColor(archetypeId: ArchetypeId): string {
  return ARCHETYPE_COLORS[archetypeId][useTheme().isDark ? 'dark' : 'light'];
}
