import type { Canvas } from '../engine/canvas';
import { mixColor, sampleRamp } from '../engine/color';
import { clampValue, createRange, sampleCurve, type Point } from '../engine/math';

export interface TreeOptions {
  x: number;
  y: number;
  height: number;
  /** Leaf colors from shaded to lit. */
  tones: string[];
}

const GREEN_TONES = ['#1f5448', '#4c8a54', '#b4cc68'];
export const BLOSSOM_TONES = ['#c8588c', '#f294b4', '#ffc8d4', '#fff0ec'];

/** Returns the palette's leaf colors, from shaded to lit. */
export function getFoliageTones(canvas: Canvas, shade = 0): string[] {
  const blendedTones = GREEN_TONES.map((tone, index) =>
    mixColor(tone, canvas.getDepthColor(0.75 - index * 0.25), 0.35),
  );
  return (canvas.palette.foliage ?? blendedTones).map((tone) => canvas.tintColor(tone, shade));
}

/** Returns leaf colors close to the land color at `depth`. */
export function getDepthTones(canvas: Canvas, depth: number): string[] {
  const litColor = mixColor(
    canvas.getDepthColor(depth - 0.12),
    canvas.palette.leaf,
    canvas.palette.isWinter ? 0.8 : 0.32,
  );
  return [canvas.getDepthColor(depth), litColor];
}

function drawDistantConifer(canvas: Canvas, { x, y, height, tones }: TreeOptions): void {
  const tierCount = Math.round(clampValue(height / 8, 3, 11));
  const buildSide = (side: number) =>
    createRange(tierCount).flatMap((index): Point[] => {
      const fraction = (index + 1) / tierCount;
      const width = side * height * 0.21 * fraction ** 0.9 * canvas.getRandom(0.75, 1.2);
      const tierY = y - height + fraction * height * 0.95;
      return [
        [x + width, tierY],
        [x + width * 0.42, tierY - height * 0.012],
      ];
    });
  const apex: Point = [x, y - height];
  const litSide = buildSide(1);
  canvas.drawPolygon([apex, ...litSide, [x, y + 4], ...buildSide(-1).reverse()], sampleRamp(tones, 0));
  canvas.drawPolygon([apex, ...litSide, [x + height * 0.03, y - height * 0.1]], sampleRamp(tones, 0.7), 0.8);
}

export function drawConifer(canvas: Canvas, options: TreeOptions): void {
  const { x, y, height, tones } = options;
  if (height < 180) return drawDistantConifer(canvas, options);
  const [color, litColor] = [sampleRamp(tones, 0), sampleRamp(tones, 0.9)];
  const halfWidth = height * canvas.getRandom(0.18, 0.24);
  const tierCount = Math.round(clampValue(height / 18, 12, 32));
  canvas.drawPath(`M${x} ${y - height}L${x + height * 0.014} ${y + 8}h${-height * 0.028}Z`, color);
  for (let tier = tierCount; tier >= 1; tier--) {
    for (const side of [-1, 1, canvas.pickItem([-0.45, 0.45])]) {
      const fraction = tier / tierCount;
      const width = halfWidth * (fraction ** 0.85 + 0.02) * canvas.getRandom(0.6, 1.18);
      const tierY = y - height + fraction * height * 0.84 + canvas.getRandom(-5, 5);
      const droop = width * canvas.getRandom(0.25, 0.5) * (0.3 + fraction);
      const branch = sampleCurve(Math.max(5, Math.round(width / 6)), (position) => [
        x + side * width * position,
        tierY + droop * Math.sin(position * 2),
      ]);
      const buildNeedles = (length: number) =>
        branch
          .map(([branchX, branchY], index): Point => {
            const taper = 1 - (index / (branch.length - 1)) ** 2.5;
            return [
              branchX + side * 2,
              branchY + length * taper * (index % 2 ? canvas.getRandom(0.75, 1.35) : 0.5),
            ];
          })
          .reverse();
      canvas.drawPolygon([...branch, ...buildNeedles((height / tierCount) * 1.3)], color);
      canvas.drawPolygon(
        [...branch, ...buildNeedles((height / tierCount) * 0.5)],
        litColor,
        side > 0 ? 0.9 : 0.3,
      );
    }
  }
}

/** Draws clusters of leaves that fill the ellipse centered at (`x`, `y`). */
export function drawCrown(
  canvas: Canvas,
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  tones: string[],
): void {
  const size = Math.sqrt(radiusX * radiusY);
  const clusterCount = Math.round(clampValue(size / 5, 5, 26));
  const radius = (size * 1.35) / Math.sqrt(clusterCount);
  const leafRadius = clampValue(radius * 0.3, 2, 8);
  const leafCount = Math.round(clampValue((radius / leafRadius) ** 2 * 2.6, 10, 110));
  const clusters = createRange(clusterCount).map((index): Point => {
    const [angle, distance] = [
      index * 2.4 + canvas.getRandom(),
      Math.sqrt((index + 0.5) / clusterCount) * 0.85,
    ];
    return [Math.cos(angle) * distance, Math.sin(angle) * distance];
  });
  const shades = createRange(4).map((index) => sampleRamp(tones, index / 3));
  for (const [unitX, unitY] of clusters.sort((first, second) => second[1] - first[1])) {
    const [clusterX, clusterY] = [x + unitX * radiusX, y + unitY * radiusY];
    canvas.drawEllipse(clusterX, clusterY + radius * 0.1, radius, radius * 0.7, sampleRamp(tones, 0.08));
    for (let index = 0; index < leafCount; index++) {
      const [angle, distance] = [canvas.getRandom(0, Math.PI * 2), Math.sqrt(canvas.getRandom())];
      const [offsetX, offsetY] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
      const light = 0.42 + offsetX * 0.2 - offsetY * 0.36 - unitY * 0.2 + unitX * 0.16;
      const length = leafRadius * canvas.getRandom(0.75, 1.25);
      const color = sampleRamp(shades, Math.round(clampValue(light) * 3) / 3);
      canvas.drawEllipse(
        clusterX + offsetX * radius * 1.15,
        clusterY + offsetY * radius * 0.85,
        length,
        length * 0.62,
        color,
        1,
        canvas.getRandom(-50, 50),
      );
    }
  }
}

function drawTrunk(canvas: Canvas, { x, y, height }: TreeOptions, crownHeight: number, spread: number): void {
  canvas.drawGroup({ x, y, scale: height / 100 }, () => {
    const forkY = -crownHeight * 0.5;
    canvas.drawShape(`M-5 1Q-1.5 -8 -2 ${forkY}h4Q2 -8 5 1Z`, '#4a3430', 0.15);
    for (const side of [-1, -0.4, 0.35, 1]) {
      canvas.drawLine(
        `M0 ${forkY + 6}Q${side * spread * 0.2} ${forkY * 1.4} ${side * spread} ${-crownHeight}`,
        '#4a3430',
        1.9,
        0.15,
      );
    }
  });
}

export function drawBroadleaf(canvas: Canvas, options: TreeOptions): void {
  const { x, y, height, tones } = options;
  drawTrunk(canvas, options, 60, 24);
  drawCrown(canvas, [x, y - height * 0.64], height * 0.42, height * 0.3, tones);
}

/** Draws a flat-topped tree: a stone pine or an acacia. */
export function drawUmbrellaTree(canvas: Canvas, options: TreeOptions): void {
  const { x, y, height, tones } = options;
  drawTrunk(canvas, options, 82, 34);
  drawCrown(canvas, [x, y - height * 0.86], height * 0.55, height * 0.1, tones);
}

export function drawShrub(canvas: Canvas, { x, y, height, tones }: TreeOptions): void {
  drawCrown(canvas, [x, y - height * 0.35], height * 0.8, height * 0.42, tones);
}

export function drawCypress(canvas: Canvas, { x, y, height, tones }: TreeOptions): void {
  const buildSide = (widthRatio: number) =>
    sampleCurve(21, (fraction) => {
      const width = height * 0.105 * Math.sin(Math.PI * fraction ** 1.45 * 0.9) ** 0.85;
      return [x + widthRatio * width * canvas.getRandom(0.82, 1.12), y - height + fraction * height];
    });
  const litSide = buildSide(1);
  canvas.drawEllipse(
    x - height * 0.28,
    y + height * 0.02,
    height * 0.36,
    height * 0.03,
    canvas.palette.shadow,
    0.22,
    -4,
  );
  canvas.drawPolygon([...litSide, ...buildSide(-1).reverse()], sampleRamp(tones, 0));
  canvas.drawPolygon([...litSide, ...buildSide(0.25).reverse()], sampleRamp(tones, 0.5));
}

/** Draws an arching frond of leaflets from `origin`; `angle` is in radians from the vertical. */
export function drawFrond(canvas: Canvas, [x, y]: Point, length: number, angle: number, color: string): void {
  const getSpine = (fraction: number): Point => [
    x + Math.sin(angle) * length * fraction,
    y - Math.cos(angle) * length * fraction + length * 0.42 * fraction ** 2.2,
  ];
  const leafletCount = Math.round(clampValue(length / 7, 6, 24));
  const leaflets = createRange(leafletCount).flatMap((index) => {
    const fraction = index / leafletCount;
    const [[startX, startY], [endX, endY]] = [getSpine(fraction), getSpine(fraction + 1.3 / leafletCount)];
    const heading = Math.atan2(endY - startY, endX - startX);
    const reach = length * 0.25 * Math.sin(0.35 + fraction * 2.4);
    return [-0.85, 0.85].map(
      (turn) =>
        `M${startX} ${startY}l${Math.cos(heading + turn) * reach} ${Math.sin(heading + turn) * reach + reach * 0.35}L${endX} ${endY}Z`,
    );
  });
  canvas.drawPath(leaflets.join(''), color);
  canvas.drawStroke(`M${sampleCurve(10, getSpine).join('L')}`, color, length * 0.018);
}

export function drawPalm(
  canvas: Canvas,
  { x, y, height, tones }: TreeOptions,
  lean = canvas.getRandom(-0.18, 0.18),
): void {
  const [topX, topY, width] = [x + lean * height, y - height * 0.8, height * 0.02];
  const midY = y - height * 0.45;
  canvas.drawShape(
    `M${x - width * 1.4} ${y}Q${x - width} ${midY} ${topX - width * 0.6} ${topY}h${width * 1.2}Q${x + width} ${midY} ${x + width * 1.4} ${y}Z`,
    '#7a5840',
    0.3,
  );
  canvas.drawStroke(
    `M${x + width * 0.6} ${y}Q${x + width * 0.5} ${midY} ${topX + width * 0.2} ${topY}`,
    canvas.tintColor('#c09868'),
    width * 0.7,
    0.6,
    `${width * 0.6} ${width * 1.3}`,
  );
  for (const angle of [-2.2, 2.2, -1.7, 1.7, -0.15, -1.2, 0.3, -0.7, 1.25, 0.8]) {
    const color = sampleRamp(tones, 0.5 + angle * 0.12 - Math.abs(angle) * 0.2 + canvas.getRandom(-0.1, 0.2));
    drawFrond(
      canvas,
      [topX, topY],
      height * canvas.getRandom(0.33, 0.42),
      angle + canvas.getRandom(-0.12, 0.12),
      color,
    );
  }
}
