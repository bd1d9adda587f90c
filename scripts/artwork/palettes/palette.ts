export interface TonePair {
  lit: string;
  shaded: string;
}

/** Every color is `#rrggbb`. */
export interface Palette {
  /** From the top edge to the horizon. */
  sky: string[];
  /** The depth ramp, from the horizon to the viewer. */
  land: string[];
  rock: TonePair;
  cloud: TonePair;
  snow: TonePair;
  water: { far: string; near: string };
  sun: string;
  glow: string;
  mist: string;
  shadow: string;
  leaf: string;
  /** Leaf tones from shaded to lit. Defaults to greens mixed with `land`. */
  foliage?: string[];
  hasCumulus?: boolean;
  hasBlossom?: boolean;
  isWinter?: boolean;
  isNight?: boolean;
}
