import type { Canvas, Water } from './canvas';
import { mixRgb, parseColor } from './color';
import { clampValue, computeGaussian, computeSmoothstep } from './math';
import type { Raster } from './raster';
import { WIDTH } from './svgSurface';

const CALM = { rippleAmplitude: 0.9, opacity: 0.26, crestOpacity: 0.2, troughOpacity: 0.08 };
const SEA = { rippleAmplitude: 4, opacity: 0.7, crestOpacity: 0.42, troughOpacity: 0.18 };

/** Overwrites `raster` below `water.y` with a rippled reflection of the rows above it. */
export function applyWater(raster: Raster, canvas: Canvas, water: Water): void {
  const { palette, sampleNoise, sun } = canvas;
  const { rippleAmplitude, opacity, crestOpacity, troughOpacity } = water.isSea ? SEA : CALM;
  const [farRgb, nearRgb] = [parseColor(palette.water.far), parseColor(palette.water.near)];
  const [sunRgb, mistRgb] = [parseColor(palette.sun), parseColor(palette.mist)];
  const scale = raster.width / WIDTH;
  const shoreRow = Math.round(water.y * scale);

  for (let row = shoreRow; row < raster.height; row++) {
    const distance = (row - shoreRow) / scale;
    // A logarithmic phase widens the ripples towards the viewer.
    const phase = Math.log(distance + 60) * 46;
    const baseRgb = mixRgb(farRgb, nearRgb, computeSmoothstep(-60, 520, distance));
    const baseWeight = opacity + (0.94 - opacity) * computeSmoothstep(20, 300, distance);
    const detailWeight = 1 - 0.8 * computeSmoothstep(100, 380, distance);

    for (let column = 0; column < raster.width; column++) {
      const x = column / scale;
      const noiseX = (x - WIDTH / 2) / (46 + distance * 0.3);
      const wave = sampleNoise(noiseX, phase);
      const swell = sampleNoise(noiseX * 0.25 + 9, phase * 0.3);
      const sourceColumn = clampValue(
        column + wave * rippleAmplitude * (2 + distance * 0.05),
        0,
        raster.width - 1,
      );
      const sourceRow = clampValue(
        2 * shoreRow - row + swell * rippleAmplitude * distance * 0.03,
        0,
        shoreRow - 1,
      );

      let rgb = mixRgb(raster.getPixel(Math.round(sourceColumn), Math.round(sourceRow)), baseRgb, baseWeight);
      rgb = mixRgb(
        rgb,
        mistRgb,
        computeSmoothstep(0.62, 0.7, wave * 0.7 + swell * 0.5) * crestOpacity * detailWeight,
      );
      rgb = mixRgb(
        rgb,
        nearRgb,
        computeSmoothstep(-0.3, -0.4, wave * 0.6 + swell * 0.5) * troughOpacity * detailWeight,
      );
      const glint =
        computeGaussian(x, sun.x, 46 + distance * 0.2) *
        (water.isSea ? 1 : computeSmoothstep(60, 200, distance));
      if (glint > 0.1) {
        const sparkle = computeSmoothstep(0, 0.1, sampleNoise(noiseX * 2.2, phase * 1.3) - 1 + glint * 0.85);
        rgb = mixRgb(rgb, sunRgb, sparkle * 0.75 * detailWeight);
      }
      raster.setPixel(column, row, rgb);
    }
  }
}
