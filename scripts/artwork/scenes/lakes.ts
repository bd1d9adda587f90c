import { drawHouseRow, drawRuralLandmark } from '../buildings/town';
import { drawPier, drawRaft, drawRowboat, drawSailboat, drawSmallBoat } from '../elements/boats';
import { drawBackdrop, drawBoulder, drawHills, drawMountains, drawRidge } from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawCabin, drawTent } from '../elements/props';
import { drawBirds, drawMist, drawSky } from '../elements/sky';
import { drawTerrain } from '../elements/terrain';
import { drawFramingTrees, drawLocalShrub, drawLocalTree, drawReeds } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { computeBell, createRange } from '../engine/math';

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

function startLake(canvas: Canvas): void {
  drawBirds(canvas, canvas.sun.x - 60, 370);
  canvas.startWater(WATER_Y);
  drawMist(canvas, WATER_Y + 8, 12, 0.55);
}

const drawPierLayout: Scene = (canvas) => {
  startLake(canvas);
  drawSailboat(canvas, { x: canvas.pickItem([250, 830]), y: 630, scale: 0.85 });
  drawPier(canvas, canvas.getRandom(480, 600), 650);
};

const drawRowingLayout: Scene = (canvas) => {
  startLake(canvas);
  drawRowboat(canvas, { x: canvas.getRandom(520, 660), y: 650, scale: 1.9 });
  drawFramingTrees(canvas);
};

const drawCabinLayout: Scene = (canvas) => {
  const x = canvas.getRandom(560, 700);
  drawIsland(canvas, x, () => drawCabin(canvas, { x: x + 14, y: WATER_Y - 18, scale: 0.62 }));
  startLake(canvas);
  drawSmallBoat(canvas, { x: x - 330, y: 650, scale: 1.1 });
  drawReeds(canvas);
};

const drawCampLayout: Scene = (canvas) => {
  drawIsland(canvas, 330, () => drawTent(canvas, { x: 360, y: WATER_Y - 12, scale: 0.66 }));
  startLake(canvas);
  drawSailboat(canvas, { x: 700, y: 660, scale: 1.5 });
  drawSailboat(canvas, { x: 900, y: 606, scale: 0.55 });
};

const drawFrozenLayout: Scene = (canvas) => {
  drawIsland(canvas, 620, () => drawCabin(canvas, { x: 634, y: WATER_Y - 18, scale: 0.66 }));
  startLake(canvas);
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
    getY: (houseX) => WATER_Y - 10 - 40 * computeBell(houseX, x, 240),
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
  startLake(canvas);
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
  startLake(canvas);
  canvas.pickVariant([drawRowboat, drawSailboat])(canvas, { x: 620, y: 650, scale: 1.6 });
};

function drawFallingWater(canvas: Canvas, x: number, topY: number, bottomY: number, halfWidth: number): void {
  const { mist, water } = canvas.palette;
  const sheet = `M${x - halfWidth * 0.8} ${topY}q${halfWidth * 0.8} -7 ${halfWidth * 1.6} 0Q${x + halfWidth} ${topY + 40} ${x + halfWidth * 1.15} ${bottomY}H${x - halfWidth * 1.15}Q${x - halfWidth} ${topY + 40} ${x - halfWidth * 0.8} ${topY}Z`;
  canvas.drawPath(sheet, canvas.createRamp(['#98dce0', '#e4f8f8', '#ffffff'], topY, bottomY));
  canvas.drawClipped(sheet, () => {
    for (const index of createRange(Math.round(halfWidth))) {
      const [offsetX, y] = [canvas.getRandom(-1, 1) * halfWidth, canvas.getRandom(topY - 40, bottomY - 60)];
      canvas.drawStroke(
        `M${x + offsetX} ${y}l${offsetX * 0.07} ${canvas.getRandom(40, 130)}`,
        index % 2 ? '#ffffff' : water.far,
        canvas.getRandom(2, 5),
        index % 2 ? 0.9 : 0.3,
      );
    }
  });
  for (const index of createRange(9))
    canvas.drawGlow(
      x + (index - 4) * halfWidth * 0.4,
      bottomY - canvas.getRandom(0, 24),
      80,
      56,
      index % 2 ? mist : '#ffffff',
      0.85,
    );
}

export const drawWaterfall: Scene = (canvas) => {
  const [waterY, x, height] = [660, canvas.getRandom(480, 600), canvas.getRandom(330, 380)];
  const vegetationSlope = canvas.landscape === 'arid' ? undefined : 2.1;
  const rimY = waterY - 12 - height * 0.9;
  drawSky(canvas, 420, { sunY: 200 });
  drawRidge(canvas, {
    y: rimY - 6,
    depth: 0.3,
    amplitude: 20,
    treeHeight: 56,
    hill: { x, radius: 150, height: -40 },
  });
  drawTerrain(canvas, {
    landform: 'cliff',
    baseY: waterY,
    tilt: 0.04,
    haze: 0.16,
    vegetationSlope,
    fogHeight: 0,
    peaks: [-400, 0, 400].map((offsetX) => ({ x: x + offsetX, height, radius: 400 })),
  });
  const falls = canvas.pickVariant([
    [[0, 62]],
    [
      [-130, 34],
      [10, 74],
      [140, 24],
    ],
    [[0, 140]],
  ]);
  for (const [offsetX, halfWidth] of falls)
    drawFallingWater(canvas, x + offsetX, rimY - 22, waterY, halfWidth);
  drawTerrain(canvas, {
    landform: 'cliff',
    baseY: waterY,
    tilt: 0.04,
    vegetationSlope,
    fogHeight: 0,
    peaks: [
      { x: -10, height: 250, radius: 270 },
      { x: 1100, height: 200, radius: 260 },
    ],
  });
  for (const [treeX, treeY] of [
    [40, 425],
    [130, 432],
    [1040, 474],
    [960, 482],
  ] as const) {
    drawLocalTree(canvas, treeX, treeY, canvas.getRandom(130, 190));
    drawLocalShrub(canvas, treeX + 20, treeY + 14, 50);
  }
  canvas.startWater(waterY);
  canvas.drawGlow(x, waterY + 4, 280, 30, '#ffffff', 0.95);
  drawBoulder(canvas, 760, 715, 120);
  drawPerson(canvas, { x: 760, y: 654, height: 124, hasPack: true, coatColor: '#d03f74' });
  for (const shrubX of [40, 200, 1040]) drawLocalShrub(canvas, shrubX, 960, 170, 0.4);
};

export const drawRapids: Scene = (canvas) => {
  const vegetationSlope = canvas.landscape === 'arid' ? undefined : 1.9;
  drawSky(canvas, 520, { sunX: 660, sunY: 250 });
  drawBackdrop(canvas, 550);
  drawRidge(canvas, { y: 545, depth: 0.36, amplitude: 10, treeHeight: 40 });
  canvas.startWater(560, 'sea');
  const peaks = [
    { x: 40, height: 350, radius: 350 },
    { x: 1080, height: 300, radius: 310 },
  ];
  drawTerrain(canvas, { landform: 'cliff', baseY: 600, tilt: 0.2, peaks, vegetationSlope, fogHeight: 0 });
  for (const [x, y] of [
    [30, 268],
    [110, 274],
    [180, 290],
    [1050, 316],
    [970, 326],
  ] as const)
    drawLocalTree(canvas, x, y, canvas.getRandom(80, 120));
  for (const index of createRange(70)) {
    const [x, y] = [canvas.getRandom(120, 960), 640 + index * 4];
    canvas.drawStroke(
      `M${x} ${y}q${12 + index / 2} -8 ${26 + index} 0`,
      '#ffffff',
      2 + index / 22,
      0.6 - index / 150,
    );
  }
  drawRaft(canvas, { x: 560, y: 640, scale: 1.9, angle: -4 });
  for (const [x, y, size] of [
    [190, 760, 120],
    [930, 730, 90],
    [1010, 860, 170],
  ] as const) {
    canvas.drawEllipse(x, y + size * 0.06, size * 0.8, size * 0.11, '#ffffff', 0.7);
    drawBoulder(canvas, x, y, size);
  }
};
