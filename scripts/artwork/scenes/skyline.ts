import { drawSuspensionBridge } from '../buildings/bridges';
import { LAMP_COLOR } from '../buildings/house';
import { drawHouseRow, drawTownLandmark } from '../buildings/town';
import { drawFerry, drawSailboat } from '../elements/boats';
import { drawField, drawForeground, drawRidge, drawTrail } from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawStreetLamp } from '../elements/props';
import { drawFerrisWheel } from '../elements/rides';
import { drawBirds, drawMist, drawSky } from '../elements/sky';
import { drawLocalTree } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { mixColor } from '../engine/color';
import { computeGaussian } from '../engine/math';

const BASE_Y = 640;

/** Crowns for a tower that spans x = 0 to 100 and ends at y = 0. */
const CROWNS = [
  'M20 1V-16H50V1ZM70 1V-40h3V1Z',
  'M10 1V-22H22V-44H36V-64H48V-120h4V-64H64V-44H78V-22H90V1Z',
  'M0 1L100 -50V1Z',
  'M0 1Q8 -60 48 -85V-120h4V-85Q92 -60 100 1Z',
  'M8 1V-12H92V1Z',
];

function drawSkyscraper(canvas: Canvas, x: number, width: number, height: number, depth: number): void {
  const { glow, hasCumulus, isNight, rock, shadow } = canvas.palette;
  const color = hasCumulus
    ? mixColor(canvas.getDepthColor(0), '#34609c', depth * 1.8)
    : mixColor(canvas.getDepthColor(depth), rock.shaded, depth * 0.6);
  const topY = BASE_Y - height;
  canvas.drawGroup({ x, y: topY, scale: width / 100 }, () => canvas.drawPath(canvas.pickItem(CROWNS), color));
  canvas.drawRect(
    x,
    topY,
    width,
    height,
    canvas.createRamp([color, mixColor(color, canvas.getDepthColor(0), 0.3)], topY, BASE_Y),
  );
  canvas.drawRect(x + width * 0.74, topY, width * 0.26, height, glow, isNight ? 0.12 : 0.32);
  if (depth < 0.15) return;
  const hasBands = canvas.getRandom() < 0.3;
  for (let y = topY + 12; y < BASE_Y - 8; y += 16) {
    const litProbability = canvas.getRandom() ** 2 * (isNight ? 1.4 : 0.7);
    if (hasBands)
      canvas.drawRect(
        x + 4,
        y,
        width - 8,
        5,
        litProbability > 0.3 ? glow : shadow,
        litProbability > 0.3 ? 0.6 : 0.15,
      );
    for (let windowX = x + 6; !hasBands && windowX < x + width - 8; windowX += 12) {
      const isLit = canvas.getRandom() < litProbability;
      canvas.drawRect(
        windowX,
        y,
        6,
        8.5,
        isLit ? (hasCumulus ? '#ffffff' : LAMP_COLOR) : shadow,
        isLit ? 0.4 + depth : 0.14,
      );
    }
  }
}

function drawDowntown(canvas: Canvas): void {
  const centerX = canvas.getRandom(360, 560);
  drawSky(canvas, BASE_Y - 60, { sunX: 880 });
  for (const [depth, maxHeight] of [
    [0.07, 300],
    [0.24, 360],
    [0.44, 310],
  ] as const) {
    for (let x = -20; x < 1080;) {
      const width = canvas.getRandom(50, 88);
      drawSkyscraper(
        canvas,
        x,
        width,
        maxHeight * canvas.getRandom(0.6, 1.05) * (0.5 + 0.65 * computeGaussian(x, centerX, 270)),
        depth,
      );
      x += width + canvas.getRandom(-4, depth * 80);
    }
    drawMist(canvas, BASE_Y - 50, 80, 0.25);
  }
  drawBirds(canvas, 860, 370);
}

function drawWaterfront(canvas: Canvas): void {
  canvas.drawRect(0, BASE_Y - 12, 1080, 14, canvas.getDepthColor(0.8));
  canvas.startWater(BASE_Y);
  canvas.pickItem([drawFerry, drawSailboat])(canvas, { x: canvas.getRandom(380, 760), y: 720, scale: 1.15 });
}

export const drawBridgeSkyline: Scene = (canvas) => {
  drawDowntown(canvas);
  drawRidge(canvas, { y: BASE_Y - 14, amplitude: 4, depth: 0.6, treeHeight: 36 });
  drawSuspensionBridge(canvas, BASE_Y);
  drawWaterfront(canvas);
};

const drawOldQuarterSkyline: Scene = (canvas) => {
  drawDowntown(canvas);
  if (canvas.architecture === 'newWorld') drawFerrisWheel(canvas, { x: 780, y: BASE_Y - 10, scale: 0.72 });
  else drawTownLandmark(canvas, { x: 740, y: BASE_Y - 40, scale: 1.1 });
  drawHouseRow(canvas, { getY: () => BASE_Y - 12, scale: 0.95, treeProbability: 0.3 });
  drawWaterfront(canvas);
};

const drawParkSkyline: Scene = (canvas) => {
  drawDowntown(canvas);
  drawRidge(canvas, { y: BASE_Y - 24, amplitude: 6, depth: 0.45, treeHeight: 60 });
  drawField(canvas, { y: BASE_Y, amplitude: 6 });
  const [x, y] = drawTrail(canvas, { x: 560, topY: BASE_Y + 2, color: '#f8e4c0' })(0.15);
  drawPerson(canvas, { x: x - 24, y, height: 104, pose: 'holdingHands' });
  drawPerson(canvas, { x: x + 24, y, height: 98, pose: 'holdingHands', hasDress: true });
  drawStreetLamp(canvas, { x: 400, y: 700, scale: 0.85 });
  for (const [treeX, height] of [
    [220, 190],
    [880, 200],
    [50, 340],
    [1040, 320],
  ] as const)
    drawLocalTree(canvas, treeX, 620 + height * 0.4, height);
  drawForeground(canvas);
};

export const drawSkyline: Scene = (canvas) => {
  // The high-rise cities of Latin America in the catalog are inland.
  if (canvas.architecture === 'colonial') return drawParkSkyline(canvas);
  const layouts = [drawOldQuarterSkyline, drawBridgeSkyline];
  canvas.pickVariant(canvas.architecture === 'newWorld' ? [...layouts, drawParkSkyline] : layouts)(canvas);
};
