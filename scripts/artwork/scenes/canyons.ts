import { drawRopeBridge } from '../buildings/bridges';
import { drawBalloon, drawParaglider } from '../elements/aircraft';
import { drawForeground, drawRidge, drawTrail } from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawSky } from '../elements/sky';
import { createPeakRow, drawTerrain } from '../elements/terrain';
import { drawLocalShrub } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { mixColor } from '../engine/color';
import { createRange } from '../engine/math';
import { drawOverlookLayout } from './mountains';

export function drawMesas(canvas: Canvas): void {
  drawSky(canvas, 520);
  drawRidge(canvas, { y: 500, amplitude: 8, depth: 0.02 });
  drawTerrain(canvas, {
    landform: 'mesa',
    baseY: 510,
    tilt: 0.06,
    peaks: createPeakRow(canvas, 3, 160, 250),
    haze: 0.55,
    fogHeight: 80,
  });
  drawRidge(canvas, { y: 545, amplitude: 10, depth: 0.1 });
  const x = canvas.getRandom(380, 560);
  const peaks = [
    { x, height: canvas.getRandom(300, 350), radius: canvas.getRandom(230, 320) },
    { x: x - canvas.getRandom(150, 240), offsetZ: -20, height: 290, radius: 120 },
    { x: x + canvas.getRandom(200, 330), height: canvas.getRandom(170, 260), radius: 170 },
  ];
  drawTerrain(canvas, {
    landform: 'mesa',
    baseY: 580,
    tilt: 0.1,
    peaks,
    haze: 0.12,
    fogHeight: 100,
    fogColor: canvas.getDepthColor(0.12),
  });
  drawRidge(canvas, {
    y: 605,
    amplitude: 12,
    colors: [canvas.getDepthColor(0.18), canvas.getDepthColor(0.6)],
    fadeHeight: 380,
  });
  for (const index of createRange(22))
    drawLocalShrub(canvas, canvas.getRandom(0, 1080), 616 + index * 7, 12 + index * 1.3);
}

export const drawCanyonCrossing: Scene = (canvas) => {
  drawMesas(canvas);
  drawTrail(canvas, { x: 540, topY: 615, color: '#6cccc8', endHalfWidth: 90, sway: 100 });
  const rock = {
    lit: mixColor(canvas.palette.rock.lit, canvas.getDepthColor(0.5), 0.45),
    shaded: canvas.getDepthColor(0.68),
  };
  const peaks = [
    { x: 10, height: 440, radius: 600 },
    { x: 1070, height: 440, radius: 600 },
  ];
  drawTerrain(canvas, {
    landform: 'mesa',
    baseY: 990,
    peaks,
    rock,
    fogHeight: 260,
    fogColor: canvas.getDepthColor(0.7),
  });
  drawRopeBridge(canvas, 150, 930, 552);
  drawParaglider(canvas, { x: 850, y: 225, scale: 1 });
};

const drawCanyonFloor: Scene = (canvas) => {
  drawMesas(canvas);
  const [x, y] = drawTrail(canvas, { x: 640, topY: 615, color: '#ffe4b8' })(0.16);
  drawPerson(canvas, {
    x,
    y,
    height: 140,
    pose: 'hiking',
    hasHat: true,
    coatColor: '#1c94a4',
    isMirrored: true,
  });
  drawBalloon(canvas, { x: 760, y: 310, scale: 0.9 }, '#e0507c');
  drawBalloon(canvas, { x: 930, y: 410, scale: 0.42 }, '#3185fc');
  drawForeground(canvas);
};

const drawCanyonOverlook: Scene = (canvas) => {
  drawMesas(canvas);
  drawTrail(canvas, { x: 700, topY: 615, color: '#6cccc8', endHalfWidth: 90 });
  drawOverlookLayout(canvas);
  drawForeground(canvas, 870);
};

export const drawCanyon: Scene = (canvas) =>
  canvas.pickVariant([drawCanyonFloor, drawCanyonCrossing, drawCanyonOverlook])(canvas);
