import { drawLocalTree } from '../elements/vegetation';
import type { Canvas } from '../engine/canvas';
import type { Transform } from '../engine/svgSurface';
import { drawHouse, type House } from './house';
import { getBuildingStyle } from './styles';

export const AWNING_COLORS = ['#d84858', '#2c8c88', '#f0a030', '#3870c0'];

/** Draws a random house in the canvas's architecture. */
export function drawLocalHouse(canvas: Canvas, transform: Transform, overrides: Partial<House> = {}): void {
  const style = getBuildingStyle(canvas);
  const house: House = {
    width: canvas.getRandom(46, 64),
    floorCount: style.floorCount - canvas.pickItem([0, 1]),
    wallColor: canvas.pickItem(style.wallColors),
    roofColor: canvas.pickItem(style.roofColors),
    trimColor: canvas.pickItem(style.trimColors),
    roofType: canvas.pickItem(style.roofTypes),
    trim: canvas.pickItem(style.trims),
    ...overrides,
  };
  canvas.drawGroup(transform, () => drawHouse(canvas, house));
}

export function drawTownLandmark(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => canvas.pickVariant(getBuildingStyle(canvas).townLandmarks)(canvas));
}

/** Draws the style's citadel, or a town landmark if it has none. */
export function drawCitadel(canvas: Canvas, transform: Transform): void {
  const { citadel } = getBuildingStyle(canvas);
  if (citadel) canvas.drawGroup(transform, () => citadel(canvas));
  else drawTownLandmark(canvas, transform);
}

export function drawRuralLandmark(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => getBuildingStyle(canvas).ruralLandmark(canvas));
}

interface HouseRow {
  getY: (x: number) => number;
  scale: number;
  startX?: number;
  endX?: number;
  haze?: number;
  treeProbability?: number;
  floorCount?: number;
}

/** Draws houses from right to left, so that each facade covers its neighbor's shaded side. */
export function drawHouseRow(canvas: Canvas, row: HouseRow): void {
  const { getY, scale, startX = -30, endX = 1110, haze = 0, treeProbability = 0.16, floorCount } = row;
  canvas.drawHazy(haze, () => {
    for (let x = endX - canvas.getRandom(0, 24); x > startX; x -= canvas.getRandom(58, 74) * scale) {
      if (canvas.getRandom() < treeProbability)
        drawLocalTree(canvas, x, getY(x) + 4, canvas.getRandom(80, 105) * scale);
      else drawLocalHouse(canvas, { x, y: getY(x), scale }, floorCount ? { floorCount } : {});
    }
  });
}
