import { drawArches, drawRopeBridge } from '../buildings/bridges';
import { drawBalloon, drawCableCar, drawParaglider } from '../elements/aircraft';
import {
  drawBackdrop,
  drawBoulder,
  drawField,
  drawForeground,
  drawHills,
  drawMountains,
  drawRidge,
  drawTrail,
} from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawCabin, drawTent } from '../elements/props';
import { drawTrain } from '../elements/rides';
import { drawBirds, drawMist, drawSky } from '../elements/sky';
import { createPeakRow, drawTerrain } from '../elements/terrain';
import { drawLocalShrub, drawLocalTree } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { mixColor } from '../engine/color';
import { createRange } from '../engine/math';

function drawFoothills(canvas: Canvas): void {
  drawMist(canvas, 570, 56, 0.8);
  drawRidge(canvas, { y: 600, depth: 0.24, slope: -0.08, treeHeight: 28, fadeHeight: 110 });
  drawMist(canvas, 640, 40, 0.6);
  drawRidge(canvas, { y: 675, depth: 0.42, slope: -0.1, treeHeight: 50 });
}

function drawSlopeTrees(canvas: Canvas, getY: (x: number) => number): void {
  if (canvas.landscape === 'arid') {
    for (const x of [90, 760, 930]) drawBoulder(canvas, x, getY(x) + 40, canvas.getRandom(50, 90));
    return;
  }
  for (const [x, height] of [
    [110, 170],
    [30, 260],
    [860, 130],
    [950, 200],
    [1040, 280],
  ] as const)
    drawLocalTree(canvas, x, getY(x) + 30, height, 0.1);
}

const drawHikerLayout: Scene = (canvas) => {
  const { getY } = drawField(canvas, { y: 750, amplitude: 8, hill: { x: 640, radius: 330, height: 115 } });
  drawSlopeTrees(canvas, getY);
  drawPerson(canvas, {
    x: 670,
    y: getY(670) + 10,
    height: 160,
    pose: 'hiking',
    coatColor: '#d03f74',
    isMirrored: true,
  });
  drawPerson(canvas, {
    x: 770,
    y: getY(770) + 10,
    height: 150,
    pose: 'hiking',
    hasHat: true,
    isMirrored: true,
  });
};

const drawHutLayout: Scene = (canvas) => {
  const { getY } = drawField(canvas, {
    y: 730,
    amplitude: 8,
    slope: 0.1,
    hill: { x: 350, radius: 280, height: 75 },
  });
  drawSlopeTrees(canvas, getY);
  (canvas.landscape === 'arid' ? drawTent : drawCabin)(canvas, { x: 370, y: getY(350) + 12, scale: 0.7 });
  drawPerson(canvas, { x: 530, y: getY(530) + 14, height: 80, pose: 'hiking', isMirrored: true });
};

const drawOverlookLayout: Scene = (canvas) => {
  const { isWinter, rock } = canvas.palette;
  drawTerrain(canvas, {
    landform: 'cliff',
    baseY: 900,
    tilt: 0.1,
    peaks: [{ x: 90, height: 300, radius: 520 }],
    rock: {
      lit: mixColor(rock.lit, canvas.getDepthColor(0.6), 0.4),
      shaded: mixColor(rock.shaded, canvas.getDepthColor(0.8), 0.5),
    },
    vegetationSlope: isWinter || canvas.landscape === 'arid' ? undefined : 1.1,
    snowLine: isWinter ? 200 : undefined,
    fogHeight: 220,
    fogColor: canvas.getDepthColor(0.7),
  });
  drawPerson(canvas, {
    x: 300,
    y: 622,
    height: 180,
    pose: canvas.pickItem(['cheering', 'standing'] as const),
    hasPack: true,
    coatColor: '#d03f74',
  });
  drawLocalShrub(canvas, 50, 616, 70, 0.15);
  drawParaglider(canvas, { x: 720, y: 235, scale: 0.8 });
};

const drawCableCarLayout: Scene = (canvas) => {
  drawSlopeTrees(canvas, drawField(canvas, { y: 730, slope: 0.12 }).getY);
  drawCableCar(canvas);
};

/** Draws a high massif with foothills, `drawLayout` and the foreground. */
export function drawPeakView(canvas: Canvas, drawLayout: Scene): void {
  drawSky(canvas, 560);
  drawMountains(
    canvas,
    600,
    canvas.landscape === 'alpine' ? canvas.getRandom(420, 470) : canvas.getRandom(330, 400),
  );
  drawFoothills(canvas);
  drawBirds(canvas, 820, 330);
  drawLayout(canvas);
  drawForeground(canvas, 860);
}

export const drawPeaks: Scene = (canvas) => {
  const layouts = [drawHikerLayout, drawHutLayout, drawOverlookLayout];
  drawPeakView(
    canvas,
    canvas.pickVariant(canvas.landscape === 'alpine' ? [...layouts, drawCableCarLayout] : layouts),
  );
};

export const drawHighlands: Scene = (canvas) => {
  drawSky(canvas, 460, { sunY: 250 });
  drawTerrain(canvas, {
    baseY: 480,
    peaks: createPeakRow(canvas, 4, 190, 520),
    haze: 0.6,
    roughness: 12,
    vegetationSlope: 3,
    fogHeight: 90,
  });
  drawTerrain(canvas, {
    baseY: 590,
    peaks: createPeakRow(canvas, 3, 320, 640),
    haze: 0.06,
    roughness: 15,
    vegetationSlope: 3,
    fogHeight: 110,
  });
  drawFoothills(canvas);
  drawBirds(canvas, 420, 270);
  canvas.pickVariant([drawHikerLayout, drawOverlookLayout, drawHutLayout])(canvas);
  drawForeground(canvas, 860);
};

export const drawCrags: Scene = (canvas) => {
  drawSky(canvas, 540);
  drawHills(canvas, 580, 110);
  for (const [count, height, haze] of [
    [7, 250, 0.5],
    [4, 370, 0.08],
  ] as const) {
    const peaks = createRange(count).map((index) => ({
      x: ((index + canvas.getRandom(0.2, 0.8)) * 1000) / count,
      height: height * canvas.getRandom(0.6, 1),
      radius: canvas.getRandom(75, 125),
    }));
    drawTerrain(canvas, {
      landform: 'cliff',
      baseY: 610,
      tilt: 0.05,
      peaks,
      haze,
      vegetationSlope: 1.8,
      fogHeight: 150,
    });
  }
  drawFoothills(canvas);
  canvas.pickVariant([drawHikerLayout, drawOverlookLayout])(canvas);
  drawForeground(canvas, 860);
};

export const drawVolcano: Scene = (canvas) => {
  const x = canvas.getRandom(420, 540);
  const hasSnow = ['alpine', 'nordic'].includes(canvas.landscape);
  drawSky(canvas, 560);
  drawHills(canvas, 580, 70);
  drawTerrain(canvas, {
    landform: 'volcano',
    baseY: 590,
    tilt: 0.08,
    peaks: [{ x, height: 350, radius: 680 }],
    roughness: 9,
    snowLine: hasSnow ? 250 : undefined,
    fogHeight: 110,
  });
  for (const index of createRange(10))
    canvas.drawGlow(
      x - index ** 1.5 * 6,
      232 - index * 11,
      36 + index * 8,
      20 + index * 3,
      canvas.palette.cloud.lit,
      0.7 - index * 0.05,
    );
  drawFoothills(canvas);
  canvas.pickVariant([drawHikerLayout, drawOverlookLayout])(canvas);
  drawForeground(canvas, 860);
};

/** Draws mountains behind a viaduct whose deck is at y = 560. */
export function drawViaductView(canvas: Canvas, drawVehicle: () => void): void {
  drawSky(canvas, 520);
  if (canvas.landscape === 'alpine') drawBackdrop(canvas, 560);
  else drawMountains(canvas, 560, 290);
  drawFoothills(canvas);
  drawVehicle();
  drawArches(canvas, 560, 900, 180);
  drawRidge(canvas, { y: 700, depth: 0.62, treeHeight: 90, hill: { x: 540, radius: 380, height: -150 } });
  drawForeground(canvas, 880);
}

export const drawRailway: Scene = (canvas) =>
  drawViaductView(canvas, () => drawTrain(canvas, { x: 700, y: 560, scale: 1.55 }, 5));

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
