import type { Canvas } from '../engine/canvas';
import { createRange } from '../engine/math';
import { drawRoof, type RoofType } from './roofs';

export type Trim = 'shutters' | 'timber' | 'planks' | 'lattice' | 'frames' | 'arches';

export interface House {
  width: number;
  floorCount: number;
  wallColor: string;
  roofColor: string;
  trimColor: string;
  roofType: RoofType;
  trim: Trim;
  /** Replaces the ground floor with a shop window and an awning of this color. */
  awningColor?: string;
}

const FLOOR_HEIGHT = 25;
const BAY_WIDTH = 19;
const GLASS_COLOR = '#3c4460';
export const LAMP_COLOR = '#ffd27a';

/** Returns path data for a round-topped opening whose bottom center is (`x`, `y`). */
export function buildArch(x: number, y: number, width: number, height: number): string {
  return `M${x - width / 2} ${y}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y}Z`;
}

/** Returns `count` arches spaced by `spacing` and centered on x = 0. */
export function buildArcade(
  count: number,
  spacing: number,
  y: number,
  width: number,
  height: number,
): string {
  return createRange(count)
    .map((index) => buildArch((index - (count - 1) / 2) * spacing, y, width, height))
    .join('');
}

function drawWindow(canvas: Canvas, x: number, y: number, { trim, trimColor }: House): void {
  const isLit = canvas.getRandom() < (canvas.palette.isNight ? 0.7 : canvas.palette.hasCumulus ? 0 : 0.2);
  const glassColor = isLit ? LAMP_COLOR : canvas.tintColor(GLASS_COLOR);
  if (trim === 'arches') return canvas.drawPath(buildArch(x, y + 12, 6.5, 12), glassColor);
  if (trim === 'shutters') canvas.drawShape(`M${x - 7} ${y}h14v13h-14Z`, trimColor);
  else if (trim === 'lattice') canvas.drawShape(`M${x - 7} ${y - 1}h14v14h-14Z`, trimColor);
  else canvas.drawShape(`M${x - 5} ${y - 1.2}h10v15.4h-10Z`, '#fff8ec');
  canvas.drawRect(x - 3.7, y, 7.4, 13, glassColor);
  canvas.drawLine(`M${x} ${y}v13M${x - 3.5} ${y + 5}h7`, trim === 'lattice' ? trimColor : '#f6e6d0', 0.7);
  if (trim === 'lattice' || canvas.palette.isWinter || canvas.getRandom() > 0.2) return;
  canvas.drawLine(`M${x - 4} ${y + 14.5}h8`, '#3c7848', 3);
  canvas.drawStroke(`M${x - 4} ${y + 13}h9`, canvas.tintColor('#f0507c'), 2.6, 1, '0.1 2.7');
}

function drawWallTrim(canvas: Canvas, { width, floorCount, trim, trimColor, wallColor }: House): void {
  const [left, height] = [-width / 2, floorCount * FLOOR_HEIGHT];
  const buildBands = (count: number) =>
    createRange(count)
      .map((index) => `M${left + 1} ${(-height * (index + 1)) / count + 1}h${width - 2}`)
      .join('');
  if (trim === 'planks') canvas.drawLine(buildBands(floorCount * 5), wallColor, 0.6, 0.18);
  else if (trim === 'frames') canvas.drawLine(buildBands(floorCount), '#fff4e0', 1.4);
  if (trim !== 'timber' && trim !== 'lattice') return;
  const bayCount = Math.round(width / BAY_WIDTH);
  const posts = createRange(bayCount + 1).map(
    (index) => `M${left + 1 + (index * (width - 2)) / bayCount} 0V${-height}`,
  );
  canvas.drawLine(buildBands(floorCount) + posts.join(''), trimColor, 1.7);
}

/** Draws a striped canopy with a scalloped edge, centered on x = 0 and hanging from `topY`. */
export function drawAwning(canvas: Canvas, topY: number, width: number, height: number, color: string): void {
  const stripeCount = 9;
  const [topWidth, bottomWidth] = [(width * 0.88) / stripeCount, width / stripeCount];
  for (const index of createRange(stripeCount)) {
    const offset = index - stripeCount / 2;
    const stripeColor = index % 2 ? '#fff8ec' : color;
    canvas.drawShape(
      `M${offset * bottomWidth} ${topY + height - 0.3}v${height * 0.2}a${bottomWidth / 2} ${bottomWidth / 2.4} 0 0 0 ${bottomWidth} 0v${-height * 0.2}Z`,
      stripeColor,
      0.16,
    );
    canvas.drawShape(
      `M${offset * topWidth} ${topY}h${topWidth}L${(offset + 1) * bottomWidth} ${topY + height}h${-bottomWidth}Z`,
      stripeColor,
    );
  }
}

function drawShopFront(canvas: Canvas, width: number, awningColor: string): void {
  canvas.drawRect(-width * 0.42, -20, width * 0.84, 20, canvas.createRamp(['#c8783c', LAMP_COLOR], -20, -4));
  canvas.drawLine(
    `M${-width * 0.42} -20V0H${width * 0.42}V-20M-5 0V-20M5 0V-20M${-width * 0.42} -4H-5M5 -4H${width * 0.42}`,
    '#54382c',
    1.3,
  );
  drawAwning(canvas, -27, width * 0.98, 8, awningColor);
}

/** Draws `house` with the center of its facade's base at the origin and its shaded side on the left. */
export function drawHouse(canvas: Canvas, house: House): void {
  const { width, floorCount, wallColor, roofType, trimColor, awningColor } = house;
  const height = floorCount * FLOOR_HEIGHT;
  const left = -width / 2;
  const sideWidth = width * (roofType === 'gable' || roofType === 'chalet' ? 0.5 : 0.24);
  canvas.drawShape(`M${left + 1} 5V${-height}h${-sideWidth - 1}V5Z`, wallColor, 0.4);
  canvas.drawRect(
    left,
    -height,
    width,
    height + 5,
    canvas.createRamp([canvas.tintColor(wallColor), canvas.tintColor(wallColor, 0.13)], -height, 0),
  );
  drawWallTrim(canvas, house);

  const bayCount = Math.max(1, Math.round(width / BAY_WIDTH));
  for (const floor of createRange(floorCount)) {
    const y = -(floor + 1) * FLOOR_HEIGHT + 7;
    canvas.drawShape(`M${left - sideWidth * 0.65} ${y}h4.5v12h-4.5Z`, GLASS_COLOR, 0.3);
    if (floor === 0 && awningColor) continue;
    for (const bay of createRange(bayCount)) {
      const x = left + ((bay + 0.5) * width) / bayCount;
      if (floor === 0 && bay === Math.floor(bayCount / 2))
        canvas.drawShape(buildArch(x, 2, 9.5, 20), trimColor, 0.2);
      else if (roofType !== 'flat' || canvas.getRandom() < 0.75) drawWindow(canvas, x, y, house);
    }
  }
  if (awningColor) drawShopFront(canvas, width, awningColor);
  const roofColor = canvas.palette.isWinter ? '#ffffff' : house.roofColor;
  canvas.drawGroup({ x: 0, y: -height }, () =>
    drawRoof(canvas, roofType, { halfWidth: width / 2, sideWidth, wallColor, roofColor }),
  );
}
