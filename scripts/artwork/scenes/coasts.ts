import { drawHouseRow, drawTownLandmark } from '../buildings/town';
import { drawFerry, drawSailboat, drawSmallBoat } from '../elements/boats';
import { drawBackdrop, drawRidge } from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawLighthouse } from '../elements/props';
import { drawBirds, drawSky } from '../elements/sky';
import { drawTerrain } from '../elements/terrain';
import { drawLocalTree } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { computeGaussian, createRange, formatPoints, sampleCurve } from '../engine/math';

const HORIZON_Y = 470;

/** Draws the sky, a distant headland and the open sea below y = 470. */
export function drawOpenSea(canvas: Canvas, sunY?: number): void {
  drawSky(canvas, HORIZON_Y + 20, sunY ? { sunY, sunX: 700, sunRadius: 84 } : {});
  const rock = { lit: canvas.getDepthColor(0.15), shaded: canvas.getDepthColor(0.4) };
  const peaks = [
    { x: canvas.getRandom(40, 240), height: 110, radius: 320 },
    { x: 1060, height: 50, radius: 180 },
  ];
  drawTerrain(canvas, { baseY: HORIZON_Y + 6, peaks, rock, haze: 0.4, fogHeight: 40, roughness: 14 });
  canvas.startWater(HORIZON_Y, 'sea');
}

function drawSurf(canvas: Canvas, x: number, y: number, radius: number): void {
  canvas.drawGlow(x, y, radius * 1.9, radius * 0.55, canvas.tintColor('#7fe8d6'), 0.9);
  for (const ratio of [1.02, 1.2]) {
    const points = sampleCurve(70, (fraction) => {
      const distance = radius * ratio + 10 * canvas.sampleNoise(fraction * 9, x + ratio);
      return [
        x + Math.cos(fraction * 4 - 0.4) * distance,
        y + Math.sin(fraction * 4 - 0.4) * distance * 0.22,
      ];
    });
    canvas.drawStroke(
      formatPoints(points),
      '#ffffff',
      ratio > 1.1 ? 2.5 : 7,
      0.75,
      ratio > 1.1 ? '40 22 12 18' : '70 10',
    );
  }
}

const drawHeadlandLayout: Scene = (canvas) => {
  const [x, baseY, height] = [canvas.getRandom(300, 380), 650, canvas.getRandom(190, 220)];
  const peaks = [
    { x, height, radius: 230 },
    { x: 20, offsetZ: -20, height: height + 36, radius: 320 },
    { x: x + canvas.getRandom(290, 330), offsetZ: -40, height: canvas.getRandom(100, 160), radius: 56 },
    { x: x + 410, offsetZ: -120, height: 58, radius: 36 },
  ];
  drawOpenSea(canvas);
  for (const peak of peaks) drawSurf(canvas, peak.x, baseY - (peak.offsetZ ?? 0) * 0.22, peak.radius);
  drawTerrain(canvas, {
    landform: 'cliff',
    baseY,
    tilt: 0.22,
    peaks,
    vegetationSlope: canvas.landscape === 'arid' ? undefined : 1.3,
    fogHeight: 0,
  });
  const topY = baseY - height + 10;
  if (canvas.landscape !== 'nordic')
    for (const treeX of [40, 120]) drawLocalTree(canvas, treeX, topY - 22, canvas.getRandom(100, 150));
  if (canvas.getRandom() < 0.7) {
    drawLighthouse(canvas, { x, y: topY, scale: 0.92 });
  } else {
    drawPerson(canvas, { x: x + 60, y: topY + 8, height: 110, pose: 'hiking', coatColor: '#d03f74' });
    drawPerson(canvas, { x: x - 20, y: topY + 4, height: 104, pose: 'hiking', hasHat: true });
  }
  drawSailboat(canvas, { x: canvas.getRandom(850, 920), y: 610, scale: 1.1 });
  drawBirds(canvas, 600, 310);
};

const drawSeaStackLayout: Scene = (canvas) => {
  const vegetationSlope = canvas.landscape === 'arid' ? undefined : 1.4;
  const stacks = [
    { x: 560, height: canvas.getRandom(220, 290), radius: 90 },
    { x: 740, offsetZ: 110, height: 160, radius: 70 },
    { x: 880, offsetZ: 220, height: 90, radius: 50 },
  ];
  drawOpenSea(canvas, canvas.palette.hasCumulus ? undefined : 380);
  for (const stack of stacks) drawSurf(canvas, stack.x, 600 - (stack.offsetZ ?? 0) * 0.22, stack.radius);
  drawTerrain(canvas, {
    landform: 'cliff',
    baseY: 600,
    tilt: 0.22,
    peaks: stacks,
    vegetationSlope,
    haze: 0.1,
    fogHeight: 0,
  });
  drawTerrain(canvas, {
    landform: 'cliff',
    baseY: 940,
    tilt: 0.1,
    peaks: [{ x: 40, height: 360, radius: 470 }],
    vegetationSlope,
    fogHeight: 300,
    fogColor: canvas.palette.water.near,
  });
  drawPerson(canvas, { x: 240, y: 604, height: 180, hasPack: true, hasHat: true, coatColor: '#d03f74' });
  drawBirds(canvas, 380, 300);
};

export const drawCliffs: Scene = (canvas) =>
  canvas.pickVariant([drawHeadlandLayout, drawSeaStackLayout])(canvas);

export const drawHarbor: Scene = (canvas) => {
  const waterY = 630;
  const hillX = canvas.getRandom(200, 340);
  drawSky(canvas, waterY - 30, { sunX: 880, sunY: canvas.palette.hasCumulus ? 250 : 400 });
  if (canvas.landscape === 'nordic' || canvas.landscape === 'alpine') {
    drawTerrain(canvas, {
      baseY: waterY,
      peaks: [
        { x: 520, height: 400, radius: 460 },
        { x: 100, height: 360, radius: 420 },
      ],
      haze: 0.25,
      snowLine: 330,
      vegetationSlope: 0.9,
    });
  } else {
    drawBackdrop(canvas, waterY + 30);
  }
  drawRidge(canvas, {
    y: waterY + 20,
    depth: 0.4,
    amplitude: 8,
    treeHeight: 36,
    hill: { x: hillX, radius: 400, height: 215 },
  });
  canvas.drawHazy(0.1, () => drawTownLandmark(canvas, { x: hillX + 90, y: waterY - 175, scale: 0.95 }));
  for (const row of createRange(4)) {
    const getY = (x: number) => waterY - 16 - (3 - row) * 46 * computeGaussian(x, hillX, 430);
    drawHouseRow(canvas, {
      getY,
      scale: 0.82 + row * 0.08,
      endX: hillX + 250 + row * 60,
      haze: 0.12 - row * 0.04,
      floorCount: 2,
    });
  }
  canvas.drawShape(`M0 ${waterY - 16}H${hillX + 620}l10 18H0Z`, '#c8ac90', 0.25);
  drawLighthouse(canvas, { x: hillX + 570, y: waterY - 18, scale: 0.42 });
  drawBirds(canvas, 720, 330);
  canvas.startWater(waterY, canvas.pickVariant(['calm', 'sea']));
  drawSmallBoat(canvas, { x: 260, y: 690, scale: 0.9 });
  canvas.pickVariant([drawSailboat, drawFerry, drawSailboat])(canvas, { x: 760, y: 710, scale: 1.35 });
};
