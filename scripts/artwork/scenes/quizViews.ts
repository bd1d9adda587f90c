import { drawHouseRow, drawTownLandmark } from '../buildings/town';
import { drawKite } from '../elements/aircraft';
import { drawRowboat, drawSailboat, drawTallShip } from '../elements/boats';
import { drawField, drawForeground, drawHills, drawRidge, drawTrail } from '../elements/ground';
import { drawFamily, drawPainter, drawPerson } from '../elements/people';
import { drawCamperVan, drawCyclist, drawTrain } from '../elements/rides';
import { drawBirds, drawMist, drawSky, drawSunRays } from '../elements/sky';
import { createPeakRow, drawTerrain } from '../elements/terrain';
import { drawLocalTree, drawReeds } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { createRange } from '../engine/math';
import { drawMesas } from './canyons';
import { drawOpenSea } from './coasts';
import { drawFlowerLandscape } from './countryside';
import { drawLowlandShore, drawMountainShore } from './lakes';
import { drawViaductView } from './mountains';
import { drawParkland } from './parks';
import { drawSquareBackdrop } from './towns';

export const drawMistyLake: Scene = (canvas) => {
  drawMountainShore(canvas);
  drawMist(canvas, 540, 60, 0.9);
  canvas.startWater(580);
  drawMist(canvas, 590, 26, 0.9);
  drawReeds(canvas);
};

export const drawRooftops: Scene = (canvas) => {
  drawSky(canvas, 520, { sunX: 860 });
  drawHills(canvas, 520, 80);
  drawHouseRow(canvas, { getY: () => 560, scale: 1.1, haze: 0.4 });
  drawTownLandmark(canvas, { x: 470, y: 620, scale: 2.1 });
  for (const row of createRange(4)) {
    drawHouseRow(canvas, {
      getY: () => 660 + row * 115,
      scale: 1.7 + row * 0.55,
      haze: 0.15 - row * 0.05,
      floorCount: 2,
      treeProbability: 0,
    });
  }
  drawBirds(canvas, 740, 220);
};

export const drawTreetops: Scene = (canvas) => {
  drawSky(canvas, 380, { sunY: 170 });
  for (const layer of createRange(6)) {
    drawRidge(canvas, {
      y: 330 + layer ** 1.25 * 82,
      depth: 0.12 + layer * 0.14,
      treeHeight: 44 + layer * 46,
      slope: layer % 2 ? 0.1 : -0.1,
    });
    if (layer < 4) drawMist(canvas, 400 + layer * 100, 50, 0.5);
  }
  drawSunRays(canvas, 0.35);
};

export const drawWideSea: Scene = (canvas) => {
  drawOpenSea(canvas);
  drawSailboat(canvas, { x: 420, y: 570, scale: 1.5 });
  drawBirds(canvas, 600, 240);
};

export const drawQuietPier: Scene = (canvas) => {
  drawLowlandShore(canvas);
  canvas.startWater(580);
  canvas.drawLine('M60 660v90M260 660v90M460 660v90M650 660v90', '#6c4838', 18, 0.3);
  canvas.drawShape('M0 636H660l24 30H0Z', '#c89464');
  canvas.drawShape('M0 665H684v16H0Z', '#c89464', 0.45);
  drawPerson(canvas, { x: 540, y: 652, height: 400, pose: 'sitting', hasDress: true, coatColor: '#fff0dc' });
  drawReeds(canvas);
};

export const drawInspiredPainter: Scene = (canvas) => {
  drawFlowerLandscape(canvas);
  drawPainter(canvas, 500, 740, 2.5);
};

export const drawKiteFlying: Scene = (canvas) => {
  drawParkland(canvas);
  drawLocalTree(canvas, 40, 690, 440);
  drawFamily(canvas, 460, 690, 280);
  drawKite(canvas, [790, 210], [681, 513], 2.5);
  drawForeground(canvas, 860);
};

export const drawSightseeing: Scene = (canvas) => {
  drawSquareBackdrop(canvas);
  drawPerson(canvas, { x: 400, y: 730, height: 300, pose: 'waving', hasPack: true, coatColor: '#1c94a4' });
  drawPerson(canvas, {
    x: 700,
    y: 730,
    height: 285,
    pose: 'hiking',
    hasHat: true,
    coatColor: '#d03f74',
    isMirrored: true,
  });
};

export const drawRowing: Scene = (canvas) => {
  drawLowlandShore(canvas);
  canvas.startWater(580);
  drawRowboat(canvas, { x: 540, y: 640, scale: 4.6 });
  drawReeds(canvas);
};

function drawRoad(canvas: Canvas, y: number, color: string): void {
  canvas.drawShape(`M0 ${y - 26}Q540 ${y - 44} 1080 ${y - 26}v84Q540 ${y + 40} 0 ${y + 58}Z`, color);
}

export const drawBicycleTrip: Scene = (canvas) => {
  drawParkland(canvas);
  drawLocalTree(canvas, 1000, 650, 400);
  drawRoad(canvas, 680, '#f8e4b8');
  drawCyclist(canvas, { x: 510, y: 685, scale: 3.1 });
  drawForeground(canvas, 880);
};

export const drawTrainTrip: Scene = (canvas) =>
  drawViaductView(canvas, () => drawTrain(canvas, { x: 660, y: 560, scale: 3.3 }, 3));

export const drawRoadTrip: Scene = (canvas) => {
  drawMesas(canvas);
  drawRoad(canvas, 690, '#786070');
  canvas.drawStroke('M0 716Q540 698 1080 716', '#fff0c8', 5, 0.9, '50 40');
  drawCamperVan(canvas, { x: 560, y: 690, scale: 2.6 });
  drawForeground(canvas, 880);
};

export const drawSeaVoyage: Scene = (canvas) => {
  drawOpenSea(canvas, 380);
  drawTallShip(canvas, { x: 470, y: 640, scale: 2.7 });
};

export const drawEmptyMoor: Scene = (canvas) => {
  drawSky(canvas, 480);
  drawTerrain(canvas, {
    baseY: 520,
    peaks: createPeakRow(canvas, 3, 330, 520),
    haze: 0.2,
    snowLine: 220,
    roughness: 30,
  });
  for (const layer of createRange(3)) {
    drawField(canvas, {
      y: 530 + layer * 60,
      depth: 0.2 + layer * 0.16,
      amplitude: 30,
      slope: layer % 2 ? 0.08 : -0.08,
    });
    drawMist(canvas, 560 + layer * 60, 30, 0.4);
  }
  drawTrail(canvas, { x: 520, topY: 545, color: '#f0dcb0', endHalfWidth: 70 });
  drawLocalTree(canvas, 790, 660, 280);
  drawForeground(canvas, 860);
};
