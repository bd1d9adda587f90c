import type { Landscape } from '../../app/types/catalog';
import type { PaletteId } from './palettes';

export type Architecture =
  | 'european'
  | 'parisian'
  | 'british'
  | 'dutch'
  | 'nordic'
  | 'mediterranean'
  | 'aegean'
  | 'ottoman'
  | 'desert'
  | 'eastAsian'
  | 'tropicalAsian'
  | 'southAsian'
  | 'himalayan'
  | 'colonial'
  | 'newWorld';

/** Compositions that show regional buildings. */
export const BUILT_COMPOSITIONS = [
  'skyline',
  'riverTown',
  'hillTown',
  'square',
  'harbor',
  'lakeTown',
  'village',
  'garden',
  'atelier',
  'terraces',
] as const;

/** Compositions that show no regional building, so one image serves every country. */
type NaturalComposition =
  | 'mountainLake'
  | 'lowlandLake'
  | 'karst'
  | 'cabin'
  | 'forestTrail'
  | 'bamboo'
  | 'waterfall'
  | 'peaks'
  | 'highlands'
  | 'volcano'
  | 'crags'
  | 'rapids'
  | 'canyon'
  | 'dunes'
  | 'savanna'
  | 'cliffs'
  | 'beach'
  | 'painter'
  | 'meadow'
  | 'fairground'
  | 'railway';

export type Composition = (typeof BUILT_COMPOSITIONS)[number] | NaturalComposition;

/** The attributes that a picture must share with its destination. */
export interface Setting {
  composition: Composition;
  landscape: Landscape;
  /** Present only for a composition in `BUILT_COMPOSITIONS`. */
  architecture?: Architecture;
  isWinter?: boolean;
}

/** The inputs that a scene reads while drawing. */
export interface SceneOptions {
  landscape: Landscape;
  architecture?: Architecture;
  paletteId: PaletteId;
  /** Selects among a scene's alternative layouts and subjects. */
  variantIndex?: number;
}
