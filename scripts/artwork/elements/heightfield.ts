import type { Canvas } from '../engine/canvas';
import { clampValue, computeSmoothstep } from '../engine/math';
import { WIDTH } from '../engine/svgSurface';

export type Landform = 'mountain' | 'volcano' | 'mesa' | 'cliff' | 'karst';

export interface Peak {
  x: number;
  /** Offset away from the viewer. */
  offsetZ?: number;
  height: number;
  radius: number;
}

interface Heightfield {
  columnCount: number;
  rowCount: number;
  /** Distance of row 0, the row nearest to the viewer. */
  minZ: number;
  stepZ: number;
  getHeight: (column: number, row: number) => number;
  /** Returns how far a cell lies below the shadow that higher ground casts. */
  getShadowDepth: (column: number, row: number) => number;
}

type HeightSampler = (x: number, depthZ: number) => number;

/** Relative height by `inset`, which runs from 0 at a peak's edge to 1 at its center. */
const PROFILES = {
  mesa: (inset: number) =>
    0.44 * clampValue(inset / 0.55) ** 1.5 +
    0.36 * computeSmoothstep(0.53, 0.59, inset) +
    0.03 * computeSmoothstep(0.59, 0.66, inset) +
    0.17 * computeSmoothstep(0.66, 0.7, inset),
  cliff: (inset: number) =>
    0.12 * computeSmoothstep(0, 0.1, inset) +
    0.42 * computeSmoothstep(0.08, 0.19, inset) +
    0.35 * computeSmoothstep(0.18, 0.31, inset) +
    0.11 * computeSmoothstep(0.28, 0.8, inset),
  karst: (inset: number) =>
    0.25 * computeSmoothstep(0, 0.3, inset) + 0.75 * (1 - (1 - clampValue((inset - 0.15) / 0.95)) ** 2.6),
};

function createMountainSampler(
  canvas: Canvas,
  peaks: Peak[],
  roughness: number,
  isVolcano: boolean,
): HeightSampler {
  const { sampleNoise } = canvas;
  const seed = canvas.getRandom(0, 200);
  const warp = isVolcano ? 0.25 : 1;
  return (x, depthZ) => {
    const warpedX =
      x +
      warp * (26 * sampleNoise(x / 230 + seed, depthZ / 230) + 7 * sampleNoise(x / 60, depthZ / 60 + seed));
    const warpedZ = depthZ + warp * 30 * sampleNoise(x / 200, depthZ / 200 + seed);
    let height = 0;
    for (const peak of peaks) {
      const deltaX = warpedX - peak.x;
      const deltaZ = warpedZ - (peak.offsetZ ?? 0);
      const distance = Math.sqrt(deltaX * deltaX + deltaZ * deltaZ) + 0.01;
      if (peak.height * (1 - distance / peak.radius) <= height) continue;
      const spurs = Math.abs(
        sampleNoise((deltaX / distance) * 0.95 + peak.x, (deltaZ / distance) * 0.95 + seed),
      );
      const gullies = Math.abs(
        sampleNoise((deltaX / distance) * 2.8 + seed, (deltaZ / distance) * 2.8 + peak.x),
      );
      const erosion = isVolcano ? 0.04 * spurs + 0.09 * gullies : 0.42 * spurs + 0.13 * gullies;
      const inset = 1 - (distance * (1 + erosion)) / peak.radius;
      if (inset > 0)
        height = Math.max(
          height,
          peak.height * (isVolcano ? Math.min(1, (inset * 1.07) ** 1.7) : inset ** 1.22),
        );
    }
    if (height === 0) return 0;
    let ridges = 0;
    for (let octave = 0, gain = 1, frequency = 1 / 170; octave < 3; octave++) {
      ridges +=
        gain *
        (0.4 - Math.abs(sampleNoise(warpedX * frequency + octave * 9 + seed, warpedZ * frequency * 0.7)));
      frequency *= 2.3;
      gain *= 0.33;
    }
    return Math.max(0, height + ridges * roughness * Math.min(1, height / 130));
  };
}

function createPlateauSampler(
  canvas: Canvas,
  peaks: Peak[],
  getProfile: (inset: number) => number,
): HeightSampler {
  const { sampleNoise } = canvas;
  const seed = canvas.getRandom(0, 200);
  const warpScale = Math.min(1, 300 / Math.max(...peaks.map((peak) => peak.radius)));
  return (x, depthZ) => {
    const buttresses = Math.abs(sampleNoise(x / 66, depthZ / 66 + seed)) * 0.11;
    const cracks = Math.abs(sampleNoise(x / 22 + seed, depthZ / 22)) * 0.014;
    const warp = (sampleNoise(x / 150 + seed, depthZ / 150) * 0.15 + buttresses + cracks - 0.04) * warpScale;
    let height = 0;
    for (const peak of peaks) {
      const inset =
        1 - Math.sqrt((x - peak.x) ** 2 + (depthZ - (peak.offsetZ ?? 0)) ** 2) / peak.radius + warp;
      if (inset > 0) height = Math.max(height, peak.height * getProfile(inset));
    }
    return height > 0 ? height + Math.min(1, height / 30) * sampleNoise(x / 40, depthZ / 40) * 2 : 0;
  };
}

/** Samples `peaks` on a grid with `resolution` columns for each canvas unit. */
export function createHeightfield(
  canvas: Canvas,
  landform: Landform,
  peaks: Peak[],
  roughness: number,
  resolution: number,
): Heightfield {
  const isConical = landform === 'mountain' || landform === 'volcano';
  const sampleHeight = isConical
    ? createMountainSampler(canvas, peaks, roughness, landform === 'volcano')
    : createPlateauSampler(canvas, peaks, PROFILES[landform]);
  const columnCount = Math.round(WIDTH * resolution);
  const rowCount = Math.round((isConical ? 250 : 260) * resolution);
  const minZ = Math.min(...peaks.map((peak) => (peak.offsetZ ?? 0) - peak.radius * (isConical ? 1 : 1.25)));
  const maxZ = Math.max(...peaks.map((peak) => (peak.offsetZ ?? 0) + peak.radius * (isConical ? 0.15 : 0.4)));
  const stepZ = (maxZ - minZ) / rowCount;
  const heights = new Float32Array(columnCount * rowCount);
  const shadowDepths = new Float32Array(columnCount * rowCount);
  const shadowSlope = (isConical ? 0.8 : 1.5) / resolution;

  for (let row = 0; row < rowCount; row++) {
    let shadowHeight = 0;
    for (let column = columnCount - 1; column >= 0; column--) {
      const height = sampleHeight(column / resolution, minZ + row * stepZ);
      shadowHeight = Math.max(shadowHeight - shadowSlope, height);
      heights[row * columnCount + column] = height;
      shadowDepths[row * columnCount + column] = shadowHeight - height;
    }
  }
  return {
    columnCount,
    rowCount,
    minZ,
    stepZ,
    getHeight: (column, row) => heights[row * columnCount + clampValue(column, 0, columnCount - 1)] ?? 0,
    getShadowDepth: (column, row) => shadowDepths[row * columnCount + column] ?? 0,
  };
}
