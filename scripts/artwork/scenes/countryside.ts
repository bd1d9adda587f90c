import { drawHouseRow, drawLocalHouse, drawRuralLandmark } from '../buildings/town';
import { drawSheep } from '../elements/animals';
import {
  drawBackdrop,
  drawField,
  drawForeground,
  drawMountains,
  drawRidge,
  drawTrail,
  type Ridge,
} from '../elements/ground';
import { drawPainter, drawPerson } from '../elements/people';
import { drawBirds, drawMist, drawSky } from '../elements/sky';
import { getFoliageTones } from '../elements/trees';
import { drawLocalShrub, drawLocalTree } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { mixColor, sampleRamp } from '../engine/color';
import { computeGaussian, computeSmoothstep, createRange, formatPoints, sampleCurve } from '../engine/math';
import { drawMesas } from './canyons';
import { drawVillageLane, drawVillagePond } from './streets';

function drawCropRows(canvas: Canvas, field: Ridge): void {
  const tones = getFoliageTones(canvas);
  canvas.drawClipped(field.pathData, () => {
    for (let x = -200; x < 1500; x += 44) {
      const buildRow = (offset: number) =>
        `M${x + offset} ${field.getY(x) - offset}q${-130 + (x - 540) * 0.15} 70 ${-190 + (x - 540) * 0.5} 300`;
      canvas.drawStroke(buildRow(0), sampleRamp(tones, 0.2), 14, 0.9, '1 9');
      canvas.drawStroke(buildRow(3), sampleRamp(tones, 0.75), 7, 0.9, '1 11');
    }
  });
}

function drawWheatField(canvas: Canvas, y: number): void {
  const field = drawField(canvas, {
    y,
    slope: -0.1,
    colors: [canvas.tintColor('#f8d46c'), canvas.tintColor('#c89038', 0.15)],
  });
  for (const row of createRange(12)) {
    const furrow = sampleCurve(30, (fraction) => [
      fraction * 1080,
      field.getY(fraction * 1080) + (row + 1) ** 1.4 * 6,
    ]);
    canvas.drawStroke(formatPoints(furrow), canvas.tintColor('#b07c2c'), 1.8, 0.3);
  }
}

export const drawHilltopVillage: Scene = (canvas) => {
  const hillX = canvas.getRandom(430, 620);
  const hasSheep =
    canvas.landscape !== 'tropical' && canvas.architecture !== 'eastAsian' && !canvas.palette.isWinter;
  const crop =
    canvas.palette.isWinter || canvas.landscape === 'nordic' || canvas.landscape === 'alpine'
      ? 'pasture'
      : canvas.pickVariant(['rows', 'pasture', 'wheat']);
  drawSky(canvas, 500, { sunX: 880 });
  drawBackdrop(canvas, 540);
  drawField(canvas, { y: 545, depth: 0.15, slope: -0.04 });
  const hill = drawField(canvas, {
    y: 620,
    amplitude: 6,
    depth: 0.3,
    hill: { x: hillX, radius: 380, height: 105 },
  });
  for (const offsetX of [-390, -330, 320, 380, 450])
    drawLocalTree(canvas, hillX + offsetX, hill.getY(hillX + offsetX) + 12, canvas.getRandom(70, 125));
  drawHouseRow(canvas, {
    getY: (x) => hill.getY(x) + 8,
    scale: 1.05,
    startX: hillX - 240,
    endX: hillX + 240,
    floorCount: 2,
    treeProbability: 0.3,
    haze: 0.08,
  });
  drawRuralLandmark(canvas, { x: hillX, y: 535, scale: 1.15 });
  for (const offsetX of [235, 125, -110, -230]) {
    drawLocalHouse(
      canvas,
      { x: hillX + offsetX, y: hill.getY(hillX + offsetX) + 52, scale: 1.25 },
      { floorCount: canvas.pickItem([1, 1, 2]) },
    );
    drawLocalShrub(canvas, hillX + offsetX + 46, hill.getY(hillX + offsetX) + 62, 26);
  }
  const field = drawField(canvas, { y: 650, slope: 0.09 });
  if (crop !== 'pasture') drawCropRows(canvas, field);
  if (crop === 'wheat') drawWheatField(canvas, 690);
  const getTrailPoint = drawTrail(canvas, {
    x: hillX,
    topY: 560,
    color: canvas.palette.isWinter ? '#c4d0ec' : '#fff0c8',
    endHalfWidth: 95,
    sway: 110,
  });
  if (crop === 'pasture' && hasSheep) {
    for (const x of [150, 250, 310, 830, 920])
      drawSheep(canvas, { x, y: field.getY(x) + canvas.getRandom(24, 70), scale: 1.15, isMirrored: x > 280 });
  }
  const [x, y] = getTrailPoint(0.3);
  drawPerson(canvas, { x, y, height: 84, hasHat: true });
  drawLocalTree(canvas, 1020, 790, 300, 0.1);
  drawBirds(canvas, 240, 310);
  drawForeground(canvas);
};

export const drawVillage: Scene = (canvas) => {
  const layouts =
    canvas.landscape === 'arid' || canvas.landscape === 'mediterranean'
      ? [drawHilltopVillage, drawVillageLane]
      : [drawHilltopVillage, drawVillagePond, drawHilltopVillage, drawVillageLane];
  (canvas.palette.isWinter ? drawHilltopVillage : canvas.pickVariant(layouts))(canvas);
};

export const drawTerraces: Scene = (canvas) => {
  const hillX = canvas.getRandom(300, 460);
  drawSky(canvas, 440, { sunY: 240 });
  drawMountains(canvas, 480, 260);
  drawRidge(canvas, { y: 490, depth: 0.26, treeHeight: 34 });
  drawMist(canvas, 510, 44, 0.8);
  for (const step of createRange(15)) {
    const getY = (x: number) =>
      530 +
      step ** 1.3 * 14 -
      (90 - step * 3) * computeGaussian(x, hillX, 330) +
      (16 + step * 2.4) * canvas.sampleNoise(x / 330, step * 0.11);
    const buildEdge = (offsetY: number) =>
      formatPoints(sampleCurve(90, (fraction) => [fraction * 1080, getY(fraction * 1080) + offsetY]));
    const cropColor =
      step % 4 === 2
        ? sampleRamp(canvas.palette.sky, 0.3)
        : canvas.tintColor(canvas.pickItem(['#b4dc58', '#8cc850', '#d8dc60']));
    const depthWeight = computeSmoothstep(6, 16, step) * 0.75;
    canvas.drawPath(`${buildEdge(0)}V972H0Z`, canvas.tintColor('#3c7c48', depthWeight));
    canvas.drawPath(
      `${buildEdge(5 + step * 0.9)}V972H0Z`,
      mixColor(cropColor, canvas.getDepthColor(0.8), depthWeight),
    );
    canvas.drawStroke(buildEdge(0), canvas.palette.glow, 1.8, 0.5);
    if (step === 1) {
      drawLocalTree(canvas, hillX - 120, getY(hillX - 120) + 10, 130);
      drawLocalHouse(canvas, { x: hillX, y: getY(hillX) + 8, scale: 1.5 }, { floorCount: 1 });
    }
    if (step === 5)
      drawPerson(canvas, { x: 700, y: getY(700) + 8, height: 110, hasHat: true, coatColor: '#d03f74' });
  }
  drawLocalTree(canvas, 1010, 800, 400, 0.1);
  drawBirds(canvas, 700, 330);
};

const FLOWER_TONES = [
  ['#3c2474', '#7448b8', '#a878e0', '#f0b8ec'],
  ['#2c5838', '#c03848', '#f0685c', '#ffc0a0'],
  ['#305830', '#88982c', '#f8c030', '#fff090'],
  ['#345040', '#c04888', '#f488b4', '#ffe0e8'],
];

function drawFlowerRows(canvas: Canvas, horizonY: number): void {
  const tones = canvas.pickVariant(FLOWER_TONES).map((tone) => canvas.tintColor(tone));
  const vanishingX = canvas.getRandom(480, 600);
  for (let distance = 8; distance < 480; distance *= 1.11) {
    const spacing = 24 + distance * 0.62;
    const radius = spacing * 0.38;
    const getTone = (fraction: number) => {
      const hazyColor = mixColor(
        sampleRamp(tones, fraction),
        canvas.getDepthColor(0.1),
        computeSmoothstep(110, 0, distance) * 0.45,
      );
      return mixColor(hazyColor, canvas.getDepthColor(0.88), computeSmoothstep(150, 480, distance) * 0.75);
    };
    const fill = canvas.createRamp([getTone(0.62), getTone(0.02)], -radius * 0.55, radius * 0.4);
    for (let x = ((vanishingX + spacing / 2) % spacing) - spacing; x < 1080 + radius; x += spacing) {
      canvas.drawEllipse(x, horizonY + distance, radius, radius * 0.55, fill);
      for (let index = 0; distance > 30 && index < Math.min(46, radius); index++) {
        const [angle, reach, size] = [
          canvas.getRandom(-1.45, 1.45),
          canvas.getRandom(0.4, 1.05),
          2 + radius * 0.06,
        ];
        const color = getTone(reach * 0.7 + angle * 0.15 + canvas.getRandom(-0.1, 0.2));
        canvas.drawEllipse(
          x + Math.sin(angle) * radius * reach,
          horizonY + distance - Math.cos(angle) * radius * reach * 0.7,
          size * 0.7,
          size * 1.2,
          color,
          1,
          angle * 38,
        );
      }
    }
  }
}

export function drawFlowerLandscape(canvas: Canvas): void {
  const horizonY = 530;
  drawSky(canvas, horizonY, { sunRadius: 74 });
  drawBackdrop(canvas, horizonY);
  drawField(canvas, {
    y: horizonY,
    amplitude: 2,
    colors: [canvas.getDepthColor(0.25), canvas.getDepthColor(0.95)],
    fadeHeight: 340,
  });
  for (const x of [70, 150, 790, 880, 990]) drawLocalTree(canvas, x, horizonY + 6, canvas.getRandom(90, 170));
  drawFlowerRows(canvas, horizonY);
}

export const drawLandscapePainter: Scene = (canvas) => {
  if (canvas.landscape === 'arid') {
    drawMesas(canvas);
    drawForeground(canvas);
  } else {
    drawFlowerLandscape(canvas);
  }
  drawPainter(canvas, canvas.getRandom(460, 560), 700, 1.45);
  drawBirds(canvas, 280, 300);
};
