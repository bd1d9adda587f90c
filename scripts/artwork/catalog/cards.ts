import type { Landscape } from '../../../app/types/catalog';
import { getCyclicItem } from '../engine/math';
import { hashText } from '../engine/random';
import type { Picture } from '../engine/render';
import type { PaletteId } from '../palettes';
import { SCENES } from '../scenes';
import type { Composition, Setting } from '../types';
import { formatSettingKey } from './setting';

const LANDSCAPE_PALETTES: Record<Landscape, PaletteId[]> = {
  alpine: ['noon', 'blueHour', 'dawn', 'ember', 'golden', 'coral', 'dusk'],
  nordic: ['dawn', 'noon', 'blueHour', 'forest', 'coral'],
  temperate: ['dawn', 'noon', 'autumn', 'golden', 'coral', 'spring', 'forest'],
  mediterranean: ['golden', 'seaside', 'coral', 'amber', 'noon'],
  tropical: ['jungle', 'coral', 'lagoon'],
  arid: ['canyon', 'sand', 'ember', 'amber'],
};

const SEA_PALETTES: PaletteId[] = ['seaside', 'coral', 'dawn', 'lagoon', 'blueHour', 'noon', 'dusk'];
const TOWN_PALETTES: PaletteId[] = ['amber', 'seaside', 'dusk', 'dawn', 'coral', 'blueHour', 'golden'];
const WINTER_PALETTES: PaletteId[] = ['winter', 'winterDusk'];

/** Compositions with their own palettes. In an arid landscape, only coasts and desert landforms keep them. */
const COMPOSITION_PALETTES: Partial<Record<Composition, PaletteId[]>> = {
  skyline: ['dusk', 'seaside', 'amber', 'blueHour', 'dawn'],
  riverTown: TOWN_PALETTES,
  square: TOWN_PALETTES,
  atelier: ['lilac', 'coral', 'seaside', 'amber', 'blueHour'],
  painter: ['lilac', 'coral', 'golden', 'noon', 'dawn'],
  bamboo: ['jungle', 'forest'],
  karst: ['jungle', 'lagoon'],
  dunes: ['sand', 'canyon'],
  canyon: ['canyon', 'sand', 'ember'],
  harbor: SEA_PALETTES,
  cliffs: SEA_PALETTES,
  beach: ['lagoon', 'coral', 'seaside', 'dawn', 'noon'],
};

/** Palettes that show a season, and so suit only some of a setting's scenarios. */
export const SEASONAL_PALETTE_IDS = ['spring', 'autumn'] as const;

function getPaletteIds({ composition, landscape, isWinter }: Setting): PaletteId[] {
  if (isWinter) return WINTER_PALETTES;
  const prefersAridPalettes =
    landscape === 'arid' && !['harbor', 'cliffs', 'beach', 'canyon', 'dunes'].includes(composition);
  return (
    (prefersAridPalettes ? undefined : COMPOSITION_PALETTES[composition]) ?? LANDSCAPE_PALETTES[landscape]
  );
}

/** Returns card number `index` of `setting`. The result depends only on these arguments. */
export function createCard(setting: Setting, index: number): Picture {
  const settingKey = formatSettingKey(setting);
  const hash = hashText(settingKey);
  const paletteIds = getPaletteIds(setting);
  // Card 0 is never seasonal, so that every scenario has at least one card that suits it.
  const firstPaletteId = getCyclicItem(
    paletteIds.filter((id) => !SEASONAL_PALETTE_IDS.some((seasonalId) => seasonalId === id)),
    hash >>> 3,
  );
  return {
    id: `${settingKey}-${index + 1}`,
    drawScene: SCENES[setting.composition],
    landscape: setting.landscape,
    architecture: setting.architecture,
    paletteId: getCyclicItem(paletteIds, paletteIds.indexOf(firstPaletteId) + index),
    variantIndex: (hash >>> 12) + index,
    isMirrored: ((hash >>> 9) + index + Math.floor(index / 2)) % 2 === 1,
  };
}
