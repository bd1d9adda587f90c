import { drawPerson } from '../elements/people';
import { drawBulb, drawStreetLamp } from '../elements/props';
import type { Canvas } from '../engine/canvas';
import { createRange, formatPoints, sampleCurve } from '../engine/math';
import { WIDTH } from '../engine/svgSurface';

/** Draws a masonry wall of arches between `deckY` and `baseY` across the canvas. */
export function drawArches(canvas: Canvas, deckY: number, baseY: number, span: number): void {
  const radius = span * 0.39;
  const springY = Math.min(baseY, deckY + 26 + radius);
  const arches = createRange(Math.ceil(WIDTH / span) + 1).map(
    (index) =>
      `H${index * span - radius}V${springY}a${radius} ${springY - deckY - 26} 0 0 1 ${radius * 2} 0V${baseY}`,
  );
  const pathData = `M${-span} ${deckY}V${baseY}${arches.join('')}H${WIDTH + span}V${deckY}Z`;
  canvas.drawPath(
    pathData,
    canvas.createRamp([canvas.tintColor('#ecc8a0'), canvas.tintColor('#c89878', 0.3)], deckY, baseY),
  );
  canvas.drawClipped(pathData, () => {
    for (const index of createRange(260)) {
      const y = deckY + 12 + Math.floor(canvas.getRandom(0, (baseY - deckY) / 8)) * 8;
      canvas.drawRect(
        canvas.getRandom(0, WIDTH),
        y,
        canvas.getRandom(10, 20),
        6,
        index % 2 ? canvas.palette.shadow : canvas.palette.sun,
        0.12,
      );
    }
  });
  canvas.drawRect(0, deckY + 8, WIDTH, 3, canvas.palette.shadow, 0.3);
}

export function drawStoneBridge(canvas: Canvas, waterY: number): void {
  const [deckY, span] = [waterY - 72, canvas.pickItem([154, 180, 216])];
  canvas.drawRect(0, deckY + 20, WIDTH, 60, canvas.getDepthColor(0.76));
  for (let x = span / 2; x < WIDTH; x += span) {
    drawStreetLamp(canvas, { x, y: deckY, scale: 0.24 });
    drawPerson(canvas, { x: x + canvas.getRandom(30, 120), y: deckY + 6, height: 34 });
  }
  drawArches(canvas, deckY, waterY + 2, span);
}

export function drawSuspensionBridge(canvas: Canvas, waterY: number): void {
  const color = canvas.getDepthColor(0.84);
  const deckY = waterY - 44;
  const getCableY = (x: number) => {
    const fraction = ((x + 510) % 700) / 700;
    return waterY - 212 + 600 * fraction * (1 - fraction);
  };
  for (const x of [190, 890])
    canvas.drawPath(`M${x - 22} ${waterY}v-204l7 -7v-12h30v12l7 7v204h-14v-160q-8 -22 -16 0v160Z`, color);
  canvas.drawStroke(
    formatPoints(sampleCurve(216, (fraction) => [fraction * WIDTH, getCableY(fraction * WIDTH)])),
    color,
    4,
  );
  for (let x = 1; x < WIDTH; x += 27) {
    canvas.drawStroke(`M${x} ${getCableY(x)}V${deckY}`, color, 1.5);
    drawBulb(canvas, x, getCableY(x), 2.2);
  }
  canvas.drawRect(0, deckY, WIDTH, 13, color);
}

/** Draws a sagging footbridge between `startX` and `endX`, with two hikers on it. */
export function drawRopeBridge(canvas: Canvas, startX: number, endX: number, y: number): void {
  const color = canvas.getDepthColor(0.95);
  const getDeckY = (fraction: number) => y + 280 * fraction * (1 - fraction);
  const getX = (fraction: number) => startX + (endX - startX) * fraction;
  drawPerson(canvas, { x: getX(0.52), y: getDeckY(0.52), height: 132, coatColor: '#1c94a4', pose: 'hiking' });
  drawPerson(canvas, {
    x: getX(0.34),
    y: getDeckY(0.34),
    height: 122,
    coatColor: '#fff0dc',
    pose: 'hiking',
    hasHat: true,
  });
  const buildRope = (rise: number) =>
    formatPoints(sampleCurve(40, (fraction) => [getX(fraction), getDeckY(fraction) - rise]));
  const hangers = createRange(21).map((index) => `M${getX(index / 20)} ${getDeckY(index / 20)}v-54`);
  canvas.drawStroke(buildRope(0) + buildRope(54), color, 3);
  canvas.drawStroke(buildRope(0), color, 8, 1, '6 12');
  canvas.drawStroke(hangers.join(''), color, 1.4);
  canvas.drawStroke(`M${startX} ${y + 24}v-92l-60 80M${endX} ${y + 24}v-92l60 80`, color, 5);
}

export function drawFootbridge(canvas: Canvas, x: number, y: number): void {
  const color = canvas.architecture === 'eastAsian' ? '#d8442c' : '#fff4e0';
  canvas.drawGroup({ x, y }, () => {
    drawPerson(canvas, { x: 10, y: -48, height: 96, hasDress: true, hasHat: true });
    const posts = createRange(9).map(
      (index) => `M${(index - 4) * 38} ${-48 * (1 - ((index - 4) / 4.2) ** 2)}v-38`,
    );
    canvas.drawLine('M-160 0Q0 -96 160 0', color, 13, 0.2);
    canvas.drawLine(`M-160 -32Q0 -128 160 -32${posts.join('')}`, color, 5);
  });
}
