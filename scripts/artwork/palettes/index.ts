import { COOL_PALETTES } from './cool';
import { NIGHT_PALETTES } from './night';
import type { Palette } from './palette';
import { WARM_PALETTES } from './warm';

export type PaletteId = keyof typeof COOL_PALETTES | keyof typeof WARM_PALETTES | keyof typeof NIGHT_PALETTES;

export const PALETTES: Record<PaletteId, Palette> = { ...COOL_PALETTES, ...WARM_PALETTES, ...NIGHT_PALETTES };
