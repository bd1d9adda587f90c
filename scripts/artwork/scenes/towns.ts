import { drawStoneBridge } from '../buildings/bridges';
import { getBuildingStyle } from '../buildings/styles';
import {
  AWNING_COLORS,
  drawCitadel,
  drawHouseRow,
  drawLocalHouse,
  drawTownLandmark,
} from '../buildings/town';
import { drawFerry, drawRowboat } from '../elements/boats';
import { drawBackdrop, drawField, drawForeground, drawRidge, drawTrail } from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawCafeTable, drawGarland, drawMarketStall, drawStreetLamp } from '../elements/props';
import { drawBirds, drawSky } from '../elements/sky';
import { drawFramingTrees, drawLocalShrub, drawLocalTree } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { computeGaussian, createRange, getCyclicItem } from '../engine/math';

/** Draws rows of houses that climb from `baseY` to a landmark on a hill at `hillX`. */
export function drawHillside(
  canvas: Canvas,
  hillX: number,
  baseY: number,
  halfWidth: number,
  drawLandmark = drawTownLandmark,
): void {
  drawRidge(canvas, {
    y: baseY,
    depth: 0.3,
    amplitude: 10,
    treeHeight: 30,
    hill: { x: hillX, radius: 360, height: 165 },
  });
  canvas.drawHazy(0.08, () => drawLandmark(canvas, { x: hillX, y: baseY - 150, scale: 1.12 }));
  for (const row of createRange(3)) {
    const getY = (x: number) => baseY - 26 + row * 16 - (70 - row * 35) * computeGaussian(x, hillX, 340);
    const reach = halfWidth + row * 60;
    drawHouseRow(canvas, {
      getY,
      scale: 0.85 + row * 0.1,
      haze: 0.16 - row * 0.08,
      startX: hillX - reach,
      endX: hillX + reach,
      floorCount: 2,
    });
  }
}

const drawBridgeLayout: Scene = (canvas) => {
  drawHillside(canvas, canvas.getRandom(400, 580), 600, 680);
  drawStoneBridge(canvas, 670);
  canvas.startWater(670);
  drawRowboat(canvas, { x: canvas.getRandom(300, 780), y: 745, scale: 1.1 });
};

const drawQuayLayout: Scene = (canvas) => {
  const waterY = 650;
  drawHouseRow(canvas, { getY: () => waterY - 110, scale: 1, haze: 0.35 });
  canvas.drawHazy(0.1, () =>
    drawTownLandmark(canvas, { x: canvas.getRandom(400, 600), y: waterY - 125, scale: 1.35 }),
  );
  drawHouseRow(canvas, { getY: () => waterY - 26, scale: 1.45, treeProbability: 0.1 });
  canvas.drawShape(`M0 ${waterY - 24}H1080v26H0Z`, '#c8a888', 0.3);
  canvas.drawLine(`M0 ${waterY - 24}H1080`, '#f0dcc0', 4);
  for (const x of [140, 420, 700, 960]) {
    drawStreetLamp(canvas, { x, y: waterY - 24, scale: 0.36 });
    drawPerson(canvas, { x: x + canvas.getRandom(40, 160), y: waterY - 24, height: 42 });
  }
  canvas.startWater(waterY);
  canvas.pickItem([drawFerry, drawRowboat])(canvas, { x: canvas.getRandom(320, 760), y: 720, scale: 1.35 });
};

export const drawRiverTown: Scene = (canvas) => {
  drawSky(canvas, 540);
  drawBackdrop(canvas, 560);
  drawBirds(canvas, 760, 300);
  if (canvas.architecture === 'dutch' || canvas.architecture === 'parisian') return drawQuayLayout(canvas);
  // Landmarks also rotate by variant, so the layout alternates with a different period.
  canvas.pickVariant([drawBridgeLayout, drawQuayLayout, drawQuayLayout, drawBridgeLayout, drawQuayLayout])(
    canvas,
  );
};

export const drawHillTown: Scene = (canvas) => {
  const hillX = canvas.getRandom(480, 620);
  drawSky(canvas, 540, { sunX: 900 });
  drawBackdrop(canvas, 570);
  drawField(canvas, { y: 590, depth: 0.2 });
  drawHillside(canvas, hillX, 630, canvas.pickVariant([300, 680]), drawCitadel);
  const { getY } = drawField(canvas, { y: 650, amplitude: 8 });
  drawTrail(canvas, { x: hillX, topY: 652, color: '#fcecc8' });
  for (const x of [130, 230, 880, 1000])
    drawLocalTree(canvas, x, getY(x) + canvas.getRandom(50, 90), canvas.getRandom(110, 170));
  drawBirds(canvas, 250, 320);
  drawForeground(canvas);
  if (canvas.pickVariant([true, false, false])) drawFramingTrees(canvas);
};

export function drawPaving(canvas: Canvas, topY: number): void {
  const pavingColors = canvas.palette.isWinter
    ? ['#ffffff', '#b0c4ea']
    : [canvas.tintColor('#f4d8b4'), canvas.tintColor('#c09080', 0.55)];
  canvas.drawRect(0, topY, 1080, 972 - topY, canvas.createRamp(pavingColors, topY, 972));
  for (const index of createRange(170)) {
    const distance = Math.floor(canvas.getRandom(2, 18)) ** 2 * 1.15;
    canvas.drawEllipse(
      canvas.getRandom(0, 1080),
      topY + 30 + distance,
      9 + distance * 0.09,
      2 + distance * 0.028,
      index % 2 ? canvas.palette.shadow : canvas.palette.sun,
      0.1,
    );
  }
}

/** Draws a paved square at y = 620 between tall house fronts, with a landmark behind it. */
export function drawSquareBackdrop(canvas: Canvas): void {
  const groundY = 620;
  const { floorCount } = getBuildingStyle(canvas);
  drawSky(canvas, 540, { sunX: 760, sunY: 230 });
  drawHouseRow(canvas, { getY: () => groundY - 34, scale: 1.15, haze: 0.36, treeProbability: 0.3 });
  canvas.drawHazy(0.1, () => drawTownLandmark(canvas, { x: 540, y: groundY - 34, scale: 1.6 }));
  drawPaving(canvas, groundY - 30);
  for (const [x, scale] of [
    [835, 2],
    [270, 2],
    [1010, 2.7],
    [100, 2.7],
  ] as const) {
    const house = {
      width: 60,
      floorCount: floorCount + (scale > 2 && floorCount < 4 ? 1 : 0),
      awningColor: canvas.pickItem(AWNING_COLORS),
    };
    drawLocalHouse(canvas, { x, y: groundY + (scale - 2) * 30 - 12, scale }, house);
  }
  const hasLanterns = canvas.architecture === 'eastAsian' || canvas.architecture === 'tropicalAsian';
  drawGarland(
    canvas,
    [170, 400],
    [930, 390],
    hasLanterns ? 'lanterns' : canvas.palette.hasCumulus ? 'pennants' : 'bulbs',
  );
}

export const drawCafeSquare: Scene = (canvas) => {
  drawSquareBackdrop(canvas);
  drawPerson(canvas, { x: 520, y: 630, height: 84 });
  drawPerson(canvas, { x: 562, y: 630, height: 80, hasDress: true });
  drawCafeTable(canvas, { x: 330, y: 700, scale: 1.4 }, '#d84858');
  drawCafeTable(canvas, { x: 760, y: 690, scale: 1.3 }, canvas.pickItem(AWNING_COLORS.slice(1)));
  for (const x of [20, 1060]) drawLocalShrub(canvas, x, 790, 120, 0.15);
};

export const drawMarketSquare: Scene = (canvas) => {
  drawSquareBackdrop(canvas);
  (
    [
      [540, 650, 0.95],
      [260, 695, 1.35],
      [830, 695, 1.35],
    ] as const
  ).forEach(([x, y, scale], index) => {
    drawMarketStall(canvas, { x, y, scale }, getCyclicItem(AWNING_COLORS, index + canvas.variantIndex));
  });
  drawPerson(canvas, { x: 440, y: 720, height: 160, hasDress: true, hasHat: true });
  drawPerson(canvas, { x: 670, y: 715, height: 165, pose: 'reaching' });
};
