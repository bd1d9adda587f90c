import type { Landscape } from '../../../app/types/catalog';
import type { Canvas } from '../engine/canvas';
import { sampleRamp } from '../engine/color';
import { createRange } from '../engine/math';
import { WIDTH } from '../engine/svgSurface';
import {
  BLOSSOM_TONES,
  drawBroadleaf,
  drawConifer,
  drawCypress,
  drawFrond,
  drawPalm,
  drawShrub,
  drawUmbrellaTree,
  getDepthTones,
  getFoliageTones,
  type TreeOptions,
} from './trees';

type DrawTree = (canvas: Canvas, options: TreeOptions) => void;

const SPECIES: Record<Landscape, DrawTree[]> = {
  alpine: [drawConifer],
  nordic: [drawConifer],
  temperate: [drawBroadleaf],
  mediterranean: [drawCypress, drawUmbrellaTree, drawCypress, drawBroadleaf],
  tropical: [drawPalm, drawPalm, drawBroadleaf],
  arid: [drawUmbrellaTree, drawBroadleaf],
};

export const FLOWER_COLORS = ['#ffffff', '#ffe070', '#ffb0c8', '#f0605c'];

function getSpecies({ architecture, landscape, palette }: Canvas): DrawTree[] {
  if (palette.isWinter) return [drawConifer];
  return architecture === 'desert' ? [drawPalm] : SPECIES[landscape];
}

/** Draws a tree of a species that grows in the canvas's landscape. */
export function drawLocalTree(canvas: Canvas, x: number, y: number, height: number, shade = 0): void {
  const drawTree = canvas.pickItem(getSpecies(canvas));
  const isInBlossom = drawTree === drawBroadleaf && canvas.palette.hasBlossom && canvas.getRandom() < 0.6;
  let tones = isInBlossom
    ? BLOSSOM_TONES.map((tone) => canvas.tintColor(tone, shade * 0.4))
    : getFoliageTones(canvas, shade);
  if (drawTree === drawConifer) tones = getDepthTones(canvas, 0.62 + shade * 0.7);
  drawTree(canvas, { x, y, height: drawTree === drawPalm ? height * 1.2 : height, tones });
}

/** Draws a fern in the tropics and a leafy shrub elsewhere. */
export function drawLocalShrub(canvas: Canvas, x: number, y: number, height: number, shade = 0): void {
  const tones = getFoliageTones(canvas, shade);
  if (canvas.landscape !== 'tropical' || height < 70) return drawShrub(canvas, { x, y, height, tones });
  for (const angle of [0, -0.35, 0.35, -0.75, 0.75, -1.15, 1.15]) {
    drawFrond(
      canvas,
      [x, y],
      height * canvas.getRandom(1.3, 1.7),
      angle,
      sampleRamp(tones, canvas.getRandom(0.1, 0.7)),
    );
  }
}

/** Draws tall trees on a dark bank in the bottom left corner. */
export function drawFramingTrees(canvas: Canvas): void {
  canvas.drawPath('M0 820Q170 820 300 900T520 972H0Z', canvas.getDepthColor(0.88));
  if (getSpecies(canvas).includes(drawPalm)) {
    drawPalm(canvas, { x: 30, y: 880, height: 700, tones: getFoliageTones(canvas, 0.25) }, 0.13);
  } else if (getSpecies(canvas).includes(drawConifer)) {
    drawLocalTree(canvas, 150, 880, 420, 0.3);
    drawLocalTree(canvas, 30, 900, 700, 0.4);
  } else {
    drawLocalTree(canvas, 40, 860, 560, 0.25);
  }
  drawLocalShrub(canvas, 60, 900, 120, 0.5);
  drawLocalShrub(canvas, 230, 930, 90, 0.55);
}

interface GrassOptions {
  getY: (x: number) => number;
  count: number;
  height: number;
  color: string;
  /** Maximum distance of a blade below `getY`. */
  spreadY: number;
  flowerColors?: string[];
}

export function drawGrass(
  canvas: Canvas,
  { getY, count, height, color, spreadY, flowerColors }: GrassOptions,
): void {
  if (canvas.palette.isWinter) return;
  for (const index of createRange(count)) {
    const x = canvas.getRandom(0, WIDTH);
    const y = getY(x) + 4 + canvas.getRandom(0, spreadY);
    const length = height * canvas.getRandom(0.4, 1.2);
    const lean = canvas.getRandom(-0.35, 0.45) * length;
    canvas.drawPath(
      `M${x} ${y}q0 ${-length * 0.6} ${lean} ${-length}q${-lean * 0.6} ${length * 0.45} ${2 + height / 16 - lean} ${length}Z`,
      color,
    );
    if (!flowerColors || index % 3) continue;
    const radius = height * canvas.getRandom(0.1, 0.17);
    canvas.drawEllipse(
      x + lean,
      y - length,
      radius,
      radius * 0.75,
      canvas.tintColor(canvas.pickItem(flowerColors)),
    );
  }
}

/** Draws reeds that rise from the bottom right corner. */
export function drawReeds(canvas: Canvas): void {
  for (const index of createRange(46)) {
    const inset = canvas.getRandom() ** 1.6 * 260;
    const [x, height, lean] = [
      WIDTH - inset,
      canvas.getRandom(190, 400) * (1 - inset / 460),
      canvas.getRandom(-60, 40),
    ];
    const color = canvas.getDepthColor(canvas.getRandom(0.76, 1));
    canvas.drawPath(
      `M${x - 4} 976q0 ${-height * 0.6} ${lean} ${-height}q${6 - lean} ${height * 0.4} ${8 - lean} ${height}Z`,
      color,
    );
    if (index % 5 === 0) canvas.drawEllipse(x + lean * 0.8, 976 - height * 0.9, 6, 26, color, 1, lean * 0.25);
  }
}
