import type { Canvas } from '../engine/canvas';
import { mixColor, mixRgb, parseColor, type Rgb } from '../engine/color';
import { computeSmoothstep, createRange } from '../engine/math';
import { Raster } from '../engine/raster';
import type { TonePair } from '../palettes/palette';
import { createHeightfield, type Landform, type Peak } from './heightfield';

interface TerrainOptions {
  baseY: number;
  peaks: Peak[];
  landform?: Landform;
  /** Altitude above which snow lies. There is no snow by default. */
  snowLine?: number;
  /** Slope below which vegetation grows. There is no vegetation by default. */
  vegetationSlope?: number;
  haze?: number;
  fogHeight?: number;
  fogColor?: string;
  /** Vertical offset for each unit of distance. */
  tilt?: number;
  roughness?: number;
  rock?: TonePair;
}

type Shader = (x: number, altitude: number, slope: number, illumination: number) => Rgb;

/** Creates a shader that reduces illumination to four rock tones and adds strata, vegetation, snow and fog. */
function createShader(canvas: Canvas, options: TerrainOptions): Shader {
  const { palette, sampleNoise } = canvas;
  const horizonColor = canvas.getDepthColor(0);
  const { landform, snowLine, vegetationSlope, haze = 0, fogHeight = 140, rock = palette.rock } = options;
  const [litRgb, shadedRgb] = [parseColor(rock.lit), parseColor(rock.shaded)];
  const deepRgb = mixRgb(shadedRgb, parseColor(palette.shadow), 0.3);
  const highlightRgb = mixRgb(litRgb, parseColor(palette.sun), 0.28);
  const [snowLitRgb, snowShadedRgb] = [parseColor(palette.snow.lit), parseColor(palette.snow.shaded)];
  const greenLitRgb = parseColor(mixColor(canvas.getDepthColor(0.36), palette.leaf, 0.62));
  const greenShadedRgb = parseColor(canvas.getDepthColor(0.5));
  const [hazeRgb, fogRgb] = [parseColor(horizonColor), parseColor(options.fogColor ?? horizonColor)];
  const hasStrata = landform === 'mesa' || landform === 'cliff';

  return (x, altitude, slope, illumination) => {
    const litWeight = computeSmoothstep(0.27, 0.32, illumination);
    const darkRgb = mixRgb(deepRgb, shadedRgb, computeSmoothstep(-0.2, -0.12, illumination));
    let rgb = mixRgb(
      darkRgb,
      mixRgb(litRgb, highlightRgb, computeSmoothstep(0.58, 0.64, illumination)),
      litWeight,
    );
    if (hasStrata)
      rgb = mixRgb(rgb, deepRgb, computeSmoothstep(0.25, 0.35, sampleNoise(x / 420, altitude / 13)) * 0.16);
    if (vegetationSlope !== undefined) {
      const patchSlope = slope * (1 + 0.22 * sampleNoise(x / 60, altitude / 40));
      const cover = computeSmoothstep(vegetationSlope * 1.06, vegetationSlope * 0.94, patchSlope);
      const greenRgb = mixRgb(
        greenShadedRgb,
        greenLitRgb,
        litWeight * 0.7 + computeSmoothstep(0.5, 0.56, illumination) * 0.3,
      );
      rgb = mixRgb(rgb, greenRgb, landform === 'cliff' ? cover * computeSmoothstep(35, 55, altitude) : cover);
    }
    if (snowLine !== undefined) {
      const cover = computeSmoothstep(
        -5,
        5,
        altitude - snowLine + sampleNoise(x / 70, altitude / 90) * 30 - (slope - 1.15) * 135,
      );
      const snowDarkRgb = mixRgb(
        snowShadedRgb,
        shadedRgb,
        computeSmoothstep(-0.12, -0.2, illumination) * 0.22,
      );
      rgb = mixRgb(rgb, mixRgb(snowDarkRgb, snowLitRgb, litWeight), cover);
    }
    rgb = mixRgb(rgb, hazeRgb, haze);
    if (fogHeight === 0) return mixRgb(rgb, deepRgb, computeSmoothstep(18, 11, altitude) * 0.55);
    return mixRgb(rgb, fogRgb, computeSmoothstep(fogHeight, -20, altitude) * 0.95);
  };
}

/** Draws `options.peaks` as an orthographic heightfield, column by column from front to back. */
export function drawTerrain(canvas: Canvas, options: TerrainOptions): void {
  const { baseY, peaks, landform = 'mountain', tilt = 0.14, roughness = 46, haze = 0 } = options;
  const resolution = haze > 0.35 ? 1 : 1.6;
  const field = createHeightfield(canvas, landform, peaks, roughness, resolution);
  const shadePixel = createShader(canvas, options);
  const frontLight = landform === 'mountain' || landform === 'volcano' ? 0.16 : 0.36;
  const topY = Math.floor(baseY - Math.max(...peaks.map((peak) => peak.height)) - 110);
  const raster = new Raster(
    field.columnCount,
    Math.ceil((baseY - field.minZ * tilt + 4 - topY) * resolution),
  );

  for (let column = 0; column < field.columnCount; column++) {
    let occlusionRow = raster.height;
    let previous = { height: 0, illumination: 0, slope: 0 };
    for (let row = 1; row < field.rowCount - 1; row++) {
      const height = field.getHeight(column, row);
      const gradientX =
        ((field.getHeight(column + 1, row) - field.getHeight(column - 1, row)) * resolution) / 2;
      const gradientZ =
        (field.getHeight(column, row + 1) - field.getHeight(column, row - 1)) / (2 * field.stepZ);
      const slope = Math.sqrt(gradientX * gradientX + gradientZ * gradientZ);
      const illumination =
        (-gradientX * 0.85 + gradientZ * frontLight + 0.36) / Math.sqrt(1 + slope * slope) -
        computeSmoothstep(2, 12, field.getShadowDepth(column, row)) * 0.3;
      const topRow = Math.max(
        0,
        Math.round((baseY - height - (field.minZ + row * field.stepZ) * tilt - topY) * resolution),
      );

      for (let pixelRow = occlusionRow - 1; height > 0.3 && pixelRow >= topRow; pixelRow--) {
        const fraction = (occlusionRow - pixelRow) / (occlusionRow - topRow);
        const altitude = previous.height + (height - previous.height) * fraction;
        const pixelSlope = previous.slope + (slope - previous.slope) * fraction;
        const light = previous.illumination + (illumination - previous.illumination) * fraction;
        const opacity = options.fogHeight === 0 ? 1 : computeSmoothstep(0, 14, altitude);
        raster.setPixel(
          column,
          pixelRow,
          shadePixel(column / resolution, altitude, pixelSlope, light),
          opacity,
        );
      }
      occlusionRow = Math.min(occlusionRow, topRow);
      previous = { height, illumination, slope };
    }
  }
  canvas.drawRaster(raster, topY);
}

/** Spreads `count` peaks of roughly `height` and `radius` across the canvas. */
export function createPeakRow(canvas: Canvas, count: number, height: number, radius: number): Peak[] {
  return createRange(count).map((index) => ({
    x: ((index + canvas.getRandom(0.1, 0.9)) * 1200) / count - 60,
    offsetZ: canvas.getRandom(-40, 60),
    height: height * canvas.getRandom(0.65, 1.05),
    radius: radius * canvas.getRandom(0.9, 1.15),
  }));
}

/** Returns a summit at `x` with lower peaks on both sides. */
export function createMassif(canvas: Canvas, x: number, height: number): Peak[] {
  return [
    { x, height, radius: 540 },
    {
      x: x - canvas.getRandom(200, 340),
      offsetZ: -30,
      height: height * canvas.getRandom(0.6, 0.9),
      radius: 430,
    },
    {
      x: x + canvas.getRandom(170, 280),
      offsetZ: 20,
      height: height * canvas.getRandom(0.55, 0.8),
      radius: 390,
    },
  ];
}
