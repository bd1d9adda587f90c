import { drawArches } from '../buildings/bridges';
import { drawCableCar, drawParaglider } from '../elements/aircraft';
import {
  drawBackdrop,
  drawBoulder,
  drawField,
  drawForeground,
  drawHills,
  drawMountains,
  drawRidge,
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

export const drawOverlookLayout: Scene = (canvas) => {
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
  if (canvas.getRandom() < 0.5) drawParaglider(canvas, { x: 720, y: 235, scale: 0.8 });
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
