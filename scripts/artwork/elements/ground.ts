import type { Landscape } from '../../../app/types/catalog';
import type { Canvas } from '../engine/canvas';
import { mixColor, sampleRamp } from '../engine/color';
import { computeGaussian, createRange, formatPoints, sampleCurve, type Point } from '../engine/math';
import { HEIGHT, WIDTH } from '../engine/svgSurface';
import { drawMist } from './sky';
import { createMassif, createPeakRow, drawTerrain } from './terrain';
import { drawConifer, drawPalm } from './trees';
import { drawGrass, drawLocalShrub, FLOWER_COLORS } from './vegetation';

export interface Ridge {
  getY: (x: number) => number;
  pathData: string;
}

interface RidgeOptions {
  y: number;
  depth?: number;
  amplitude?: number;
  slope?: number;
  octaveCount?: number;
  hill?: { x: number; radius: number; height: number };
  /** Overrides the colors for `depth`, from the crest downwards. */
  colors?: string[];
  fadeHeight?: number;
  treeHeight?: number;
}

const GROUND_COLORS: Record<Landscape, string> = {
  alpine: '#a8d070',
  temperate: '#b8d870',
  nordic: '#a8b868',
  mediterranean: '#d0c868',
  tropical: '#98d05c',
  arid: '#ecbc7c',
};

function drawRidgeTree(canvas: Canvas, [x, y]: Point, height: number, tones: string[]): void {
  const { landscape, palette } = canvas;
  const isConifer =
    landscape === 'alpine' ||
    landscape === 'nordic' ||
    palette.isWinter ||
    (landscape === 'temperate' && canvas.sampleNoise(x / 150, y / 60) > 0.15);
  if (isConifer) return drawConifer(canvas, { x, y, height, tones });
  if (landscape === 'tropical' && height > 30 && canvas.getRandom() < 0.1)
    return canvas.drawHazy(0.35, () => drawPalm(canvas, { x, y, height: height * 1.3, tones }));
  for (const index of createRange(4)) {
    const radius = height * canvas.getRandom(0.15, 0.24);
    const [lobeX, lobeY] = [x + canvas.getRandom(-0.22, 0.22) * height, y - height * (0.4 - index * 0.11)];
    canvas.drawEllipse(lobeX, lobeY, radius * 1.15, radius, sampleRamp(tones, 0.7));
    canvas.drawEllipse(
      lobeX - radius * 0.18,
      lobeY + radius * 0.28,
      radius * 1.1,
      radius * 0.95,
      sampleRamp(tones, 0),
    );
  }
}

/** Fills the area below a fractal profile, optionally wooded with the landscape's trees. */
export function drawRidge(canvas: Canvas, options: RidgeOptions): Ridge {
  const {
    y,
    depth = 0.5,
    amplitude = 36,
    slope = 0,
    octaveCount = 4,
    hill,
    fadeHeight = 170,
    treeHeight,
  } = options;
  const color = canvas.getDepthColor(depth);
  const { colors = [color, canvas.getDepthColor(depth - 0.16)] } = options;
  const seed = canvas.getRandom(0, 300);
  const getY = (x: number) =>
    y +
    slope * (x - WIDTH / 2) +
    amplitude * canvas.sampleFractal(x / 520 + seed, seed, octaveCount) -
    (hill ? hill.height * computeGaussian(x, hill.x, hill.radius) : 0);
  const pathData = `${formatPoints(sampleCurve(216, (fraction) => [fraction * WIDTH, getY(fraction * WIDTH)]))}V${HEIGHT}H0Z`;
  const topY = y - amplitude * 0.3 - (hill?.height ?? 0) * 0.6;
  canvas.drawPath(pathData, canvas.createRamp(colors, topY, topY + fadeHeight));

  if (treeHeight && canvas.landscape !== 'arid') {
    const tones = [color, mixColor(color, canvas.palette.leaf, Math.min(0.34, depth))];
    for (const row of createRange(treeHeight > 26 ? 2 : 1)) {
      for (let x = -20; x < WIDTH + 20; x += treeHeight * canvas.getRandom(0.14, 0.42) * (1 + row * 0.5)) {
        const density = canvas.sampleNoise(x / 170, seed + row);
        const height = treeHeight * canvas.getRandom(0.65, 1.15) * (1 + density * 0.3);
        if (density > -0.6)
          drawRidgeTree(canvas, [x, getY(x) + (row * 0.4 + 0.14) * treeHeight], height, tones);
      }
    }
  }
  return { getY, pathData };
}

/** Draws a smooth sunlit ridge of the landscape's grass, sand or snow. */
export function drawField(canvas: Canvas, options: RidgeOptions): Ridge {
  const { depth = 0.4 } = options;
  const { isWinter, snow } = canvas.palette;
  const grassColor = mixColor(
    canvas.tintColor(GROUND_COLORS[canvas.landscape]),
    canvas.getDepthColor(depth),
    0.36,
  );
  const colors = isWinter
    ? [snow.lit, snow.shaded]
    : [grassColor, mixColor(grassColor, canvas.getDepthColor(depth + 0.25), 0.8)];
  return drawRidge(canvas, { amplitude: 18, octaveCount: 2, fadeHeight: 260, colors, ...options });
}

/** Closes the bottom of a land scene with flowers, a dark bank and shrubs. */
export function drawForeground(canvas: Canvas, y = 830): void {
  const flowerColors = canvas.landscape === 'arid' ? undefined : FLOWER_COLORS;
  drawGrass(canvas, {
    getY: () => y - 90,
    count: 130,
    height: 22,
    color: canvas.getDepthColor(0.55),
    spreadY: 100,
    flowerColors,
  });
  const color = canvas.getDepthColor(canvas.palette.isWinter ? 0.4 : 0.72);
  const bank = drawRidge(canvas, {
    y,
    slope: canvas.getRandom(-0.1, 0.1),
    octaveCount: 2,
    colors: [color, canvas.getDepthColor(0.9)],
  });
  drawGrass(canvas, { getY: bank.getY, count: 260, height: 42, color, spreadY: 10 });
  for (const x of [20, 1060]) drawLocalShrub(canvas, x, bank.getY(x) + 10, canvas.getRandom(90, 130), 0.3);
}

/** Returns the altitude of the snow line, or undefined in a landscape without snow. */
function getSnowLine(canvas: Canvas, peakHeight: number): number | undefined {
  if (canvas.palette.isWinter) return 20;
  if (canvas.landscape === 'alpine') return peakHeight * 0.46;
  return canvas.landscape === 'nordic' ? peakHeight * 0.85 : undefined;
}

/** Draws a far range and a main massif that rises `height` above `baseY`. */
export function drawMountains(canvas: Canvas, baseY: number, height: number): void {
  const isBare = canvas.landscape === 'alpine' || canvas.landscape === 'arid' || canvas.palette.isWinter;
  const vegetationSlope = isBare ? undefined : canvas.landscape === 'tropical' ? 3 : 1.6;
  const snowLine = getSnowLine(canvas, height);
  drawTerrain(canvas, {
    baseY: baseY - 10,
    peaks: createPeakRow(canvas, 5, height * 0.6, 360),
    haze: 0.58,
    snowLine,
    fogHeight: height * 0.3,
  });
  drawTerrain(canvas, {
    baseY,
    peaks: createMassif(canvas, canvas.getRandom(320, 560), height),
    haze: 0.06,
    snowLine,
    vegetationSlope,
    fogHeight: height * 0.32,
    roughness: height * (isBare ? 0.09 : 0.07),
  });
}

/** Draws overlapping wooded ridges that end at `baseY`. */
export function drawHills(canvas: Canvas, baseY: number, height: number): void {
  for (const layer of createRange(3)) {
    const y = baseY - height * (1 - layer * 0.36);
    drawRidge(canvas, {
      y,
      depth: 0.03 + layer * 0.1,
      amplitude: height * (0.46 - layer * 0.1),
      slope: ((layer % 2 ? 1 : -1) * height) / 2600,
      treeHeight: layer * 13,
      fadeHeight: 110,
    });
    drawMist(canvas, y + 60, 28, 0.45);
  }
}

/** Draws the distant relief that is typical of the landscape, ending at `baseY`. */
export function drawBackdrop(canvas: Canvas, baseY: number): void {
  if (canvas.landscape === 'alpine') return drawMountains(canvas, baseY, 380);
  if (canvas.landscape !== 'arid' && canvas.landscape !== 'mediterranean')
    return drawHills(canvas, baseY, 120);
  drawTerrain(canvas, {
    baseY: baseY - 20,
    peaks: createPeakRow(canvas, 4, canvas.getRandom(90, 160), 440),
    haze: 0.48,
    roughness: 16,
    fogHeight: 70,
  });
  drawRidge(canvas, { y: baseY - 26, depth: 0.12, amplitude: 20 });
}

interface TrailOptions {
  x: number;
  topY: number;
  color: string;
  endHalfWidth?: number;
  sway?: number;
}

/** Draws a strip that winds from `topY` to the bottom edge, and returns its center line by fraction. */
export function drawTrail(
  canvas: Canvas,
  { x, topY, color, endHalfWidth = 120, sway = 130 }: TrailOptions,
): (fraction: number) => Point {
  const getCenter = (fraction: number): Point => [
    x + Math.sin(fraction ** 0.75 * 8) * sway * (0.25 + fraction),
    topY + (HEIGHT - topY) * fraction,
  ];
  const buildEdge = (side: number) =>
    sampleCurve(90, (fraction) => {
      const [centerX, y] = getCenter(fraction);
      return [centerX + side * endHalfWidth * (0.09 + fraction), y];
    });
  const fill = canvas.createRamp(
    [canvas.tintColor(color), canvas.tintColor(color, 0.12), canvas.tintColor(color, 0.5)],
    topY,
    HEIGHT,
  );
  canvas.drawPolygon([...buildEdge(-1), ...buildEdge(1).reverse()], fill);
  return getCenter;
}

export function drawBoulder(canvas: Canvas, x: number, y: number, size: number): void {
  const { rock } = canvas.palette;
  canvas.drawGroup({ x, y, scale: size / 100, angle: canvas.getRandom(-8, 8) }, () => {
    canvas.drawShape('M-62 4L-52 -32L-18 -56L26 -50L54 -24L64 4Q0 12 -62 4Z', rock.shaded, 0.35);
    canvas.drawShape('M-18 -56L26 -50L54 -24L60 -6L22 -14L2 -34L-40 -40Z', rock.lit, 0.22);
  });
}
