import { drawHouseRow, drawRuralLandmark } from '../buildings/town';
import { drawPier, drawRowboat, drawSailboat, drawSmallBoat } from '../elements/boats';
import { drawBackdrop, drawHills, drawMountains, drawRidge } from '../elements/ground';
import { drawCabin, drawTent } from '../elements/props';
import { drawBirds, drawMist, drawSky } from '../elements/sky';
import { drawTerrain } from '../elements/terrain';
import { drawFramingTrees, drawLocalShrub, drawLocalTree, drawReeds } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { computeGaussian, createRange } from '../engine/math';

const WATER_Y = 580;

function drawShores(canvas: Canvas): void {
  drawRidge(canvas, {
    y: WATER_Y - 14,
    amplitude: 14,
    depth: 0.22,
    treeHeight: 18,
    hill: { x: 1080, radius: 330, height: canvas.getRandom(50, 120) },
  });
  drawRidge(canvas, {
    y: WATER_Y + 4,
    amplitude: 8,
    depth: 0.4,
    treeHeight: 32,
    hill: { x: -30, radius: 300, height: canvas.getRandom(70, 140) },
  });
  drawMist(canvas, WATER_Y - 14, 30, 0.7);
}

function drawIsland(canvas: Canvas, x: number, drawSubject: () => void): void {
  canvas.drawPath(`M${x - 210} ${WATER_Y}q60 -24 210 -28q150 4 210 28Z`, canvas.getDepthColor(0.62));
  for (const index of [0, 6, 1, 5, 2, 4, 3]) {
    drawLocalTree(
      canvas,
      x + (index - 3) * 50,
      WATER_Y - 10,
      canvas.getRandom(120, 165) * (1 - Math.abs(index - 3) * 0.14),
    );
  }
  drawSubject();
  for (const offsetX of [-175, -130, 120, 170]) drawLocalShrub(canvas, x + offsetX, WATER_Y - 2, 34);
}

function drawLakeSurface(canvas: Canvas): void {
  drawBirds(canvas, canvas.sun.x - 60, 370);
  canvas.startWater(WATER_Y);
  drawMist(canvas, WATER_Y + 8, 12, 0.55);
}

const drawPierLayout: Scene = (canvas) => {
  drawLakeSurface(canvas);
  drawSailboat(canvas, { x: canvas.pickItem([250, 830]), y: 630, scale: 0.85 });
  drawPier(canvas, canvas.getRandom(480, 600), 650);
};

const drawRowingLayout: Scene = (canvas) => {
  drawLakeSurface(canvas);
  drawRowboat(canvas, { x: canvas.getRandom(520, 660), y: 650, scale: 1.9 });
  drawFramingTrees(canvas);
};

const drawCabinLayout: Scene = (canvas) => {
  const x = canvas.getRandom(560, 700);
  drawIsland(canvas, x, () => drawCabin(canvas, { x: x + 14, y: WATER_Y - 18, scale: 0.62 }));
  drawLakeSurface(canvas);
  drawSmallBoat(canvas, { x: x - 330, y: 650, scale: 1.1 });
  drawReeds(canvas);
};

const drawCampLayout: Scene = (canvas) => {
  drawIsland(canvas, 330, () => drawTent(canvas, { x: 360, y: WATER_Y - 12, scale: 0.66 }));
  drawLakeSurface(canvas);
  drawSailboat(canvas, { x: 700, y: 660, scale: 1.5 });
  drawSailboat(canvas, { x: 900, y: 606, scale: 0.55 });
};

const drawFrozenLayout: Scene = (canvas) => {
  drawIsland(canvas, 620, () => drawCabin(canvas, { x: 634, y: WATER_Y - 18, scale: 0.66 }));
  drawLakeSurface(canvas);
  drawFramingTrees(canvas);
};

function drawLakeLayout(canvas: Canvas): void {
  const drawLayout = canvas.pickVariant([drawCabinLayout, drawPierLayout, drawCampLayout, drawRowingLayout]);
  (canvas.palette.isWinter ? drawFrozenLayout : drawLayout)(canvas);
}

export function drawMountainShore(canvas: Canvas): void {
  drawSky(canvas, WATER_Y - 40);
  drawMountains(
    canvas,
    WATER_Y - 16,
    canvas.landscape === 'alpine' ? canvas.getRandom(370, 430) : canvas.getRandom(270, 340),
  );
  drawShores(canvas);
}

export function drawLowlandShore(canvas: Canvas): void {
  drawSky(canvas, WATER_Y - 90);
  drawHills(canvas, WATER_Y - 20, canvas.getRandom(100, 170));
  drawShores(canvas);
}

export const drawMountainLake: Scene = (canvas) => {
  drawMountainShore(canvas);
  drawLakeLayout(canvas);
};

export const drawLowlandLake: Scene = (canvas) => {
  drawLowlandShore(canvas);
  drawLakeLayout(canvas);
};

export const drawLakeTown: Scene = (canvas) => {
  const x = canvas.getRandom(420, 640);
  drawSky(canvas, WATER_Y - 60);
  drawBackdrop(canvas, WATER_Y - 20);
  drawShores(canvas);
  canvas.drawPath(`M${x - 340} ${WATER_Y}q140 -56 340 -60q200 4 340 60Z`, canvas.getDepthColor(0.55));
  drawHouseRow(canvas, {
    getY: (houseX) => WATER_Y - 10 - 40 * computeGaussian(houseX, x, 240),
    scale: 0.85,
    startX: x - 260,
    endX: x + 260,
    treeProbability: 0.5,
  });
  drawRuralLandmark(canvas, { x, y: WATER_Y - 46, scale: 1.05 });
  drawHouseRow(canvas, {
    getY: () => WATER_Y - 8,
    scale: 0.9,
    startX: x - 300,
    endX: x + 300,
    floorCount: 1,
    treeProbability: 0.25,
  });
  drawLakeSurface(canvas);
  drawSmallBoat(canvas, { x: x + 280, y: 665, scale: 1.15 });
  canvas.pickVariant([drawReeds, drawFramingTrees])(canvas);
};

export const drawKarst: Scene = (canvas) => {
  drawSky(canvas, WATER_Y);
  for (const [count, height, haze] of [
    [7, 220, 0.66],
    [5, 290, 0.38],
  ] as const) {
    const peaks = createRange(count).map((index) => ({
      x: ((index + canvas.getRandom(0.2, 0.8)) * 1080) / count,
      height: height * canvas.getRandom(0.55, 1),
      radius: canvas.getRandom(85, 130),
    }));
    drawTerrain(canvas, {
      landform: 'karst',
      baseY: WATER_Y - 4,
      tilt: 0.04,
      peaks,
      haze,
      vegetationSlope: 3.6,
      fogHeight: 110,
    });
  }
  const peaks = [
    { x: canvas.getRandom(170, 300), height: 400, radius: 160 },
    { x: 40, height: 280, radius: 130 },
    { x: canvas.getRandom(940, 1040), height: 290, radius: 140 },
  ];
  drawTerrain(canvas, {
    landform: 'karst',
    baseY: WATER_Y,
    tilt: 0.04,
    peaks,
    vegetationSlope: 3.4,
    fogHeight: 0,
  });
  drawLakeSurface(canvas);
  canvas.pickVariant([drawRowboat, drawSailboat])(canvas, { x: 620, y: 650, scale: 1.6 });
};
