import { createNoise2D, type NoiseFunction2D } from 'simplex-noise';

import type { Landscape } from '../../../app/types/catalog';
import { PALETTES } from '../palettes';
import type { Palette } from '../palettes/palette';
import type { Architecture, SceneOptions } from '../types';
import { mixColor, parseColor, sampleRamp } from './color';
import { getCyclicItem } from './math';
import { createRandom } from './random';
import { SvgSurface, type Fragment } from './svgSurface';

export interface Water {
  y: number;
  isSea: boolean;
  /** The fragments drawn before the water, which it reflects. */
  reflectedFragments: Fragment[];
}

export type Scene = (canvas: Canvas) => void;

/** A seeded drawing surface with a palette. Light always comes from the right. */
export class Canvas extends SvgSurface {
  readonly palette: Palette;
  readonly landscape: Landscape;
  readonly architecture?: Architecture;
  readonly variantIndex: number;
  readonly sampleNoise: NoiseFunction2D;
  sun = { x: 0, y: 0 };
  water?: Water;
  private haze = 0;
  private readonly sampleUniform: () => number;

  constructor(seed: number, options: SceneOptions) {
    super();
    this.palette = PALETTES[options.paletteId];
    this.landscape = options.landscape;
    this.architecture = options.architecture;
    this.variantIndex = options.variantIndex ?? 0;
    this.sampleUniform = createRandom(seed);
    this.sampleNoise = createNoise2D(this.sampleUniform);
  }

  getRandom(min = 0, max = 1): number {
    return min + this.sampleUniform() * (max - min);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, Math.floor(this.getRandom(0, items.length)));
  }

  /** Picks by `variantIndex`, so that consecutive cards of one setting get different items. */
  pickVariant<const Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.variantIndex);
  }

  sampleFractal(x: number, y: number, octaveCount: number): number {
    let sum = 0;
    for (let octave = 0, gain = 0.55, frequency = 1; octave < octaveCount; octave++) {
      sum += gain * this.sampleNoise(x * frequency + octave * 17, y * frequency);
      frequency *= 2.07;
      gain *= 0.48;
    }
    return sum;
  }

  /** Returns the land color at `depth`, from 0 at the horizon to 1 at the viewer. */
  getDepthColor(depth: number): string {
    return sampleRamp(this.palette.land, depth);
  }

  /** Returns an object's own `color` under the scene's light, `shade` (0 to 1) and current haze. */
  tintColor(color: string, shade = 0): string {
    const { glow, isNight, rock, shadow } = this.palette;
    let litColor = mixColor(color, glow, 0.07);
    if (isNight) {
      const [red, green, blue] = parseColor(color);
      const nightRamp = [this.getDepthColor(1), this.getDepthColor(0.4), rock.lit];
      litColor = mixColor(color, sampleRamp(nightRamp, (red + green * 2 + blue) / 1020), 0.68);
    }
    return mixColor(mixColor(litColor, shadow, shade), this.getDepthColor(0), this.haze);
  }

  /** Fills `pathData` with the tinted `color`. */
  drawShape(pathData: string, color: string, shade = 0): void {
    this.drawPath(pathData, this.tintColor(color, shade));
  }

  /** Strokes `pathData` with the tinted `color`. */
  drawLine(pathData: string, color: string, width: number, shade = 0): void {
    this.drawStroke(pathData, this.tintColor(color, shade), width);
  }

  /** Fills a path that is symmetric about x = 0, given its right half. The left half is shaded. */
  drawSymmetric(rightHalfPathData: string, color: string, leftShade = 0.26): void {
    this.drawGroup({ x: 0.3, y: 0, isMirrored: true }, () =>
      this.drawShape(rightHalfPathData, color, leftShade),
    );
    this.drawShape(rightHalfPathData, color);
  }

  /** Mixes every color tinted inside `drawContent` with the horizon color by `haze` (0 to 1). */
  drawHazy(haze: number, drawContent: () => void): void {
    const previousHaze = this.haze;
    this.haze = Math.max(0, haze);
    drawContent();
    this.haze = previousHaze;
  }

  /** Replaces everything below `y` with water. Later fragments are painted over it. */
  startWater(y: number, kind: 'calm' | 'sea' = 'calm'): void {
    this.water = { y, isSea: kind === 'sea', reflectedFragments: this.fragments };
    this.fragments = [];
  }
}
