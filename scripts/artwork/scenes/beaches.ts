import { drawKite } from '../elements/aircraft';
import { drawRowboat, drawSailboat } from '../elements/boats';
import { drawBoulder } from '../elements/ground';
import { drawFamily, drawPerson } from '../elements/people';
import { drawParasol } from '../elements/props';
import { drawBirds } from '../elements/sky';
import { drawTerrain } from '../elements/terrain';
import { drawPalm, getFoliageTones } from '../elements/trees';
import { drawGrass, drawLocalShrub, drawLocalTree } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { createRange, formatPoints, getCyclicItem, sampleCurve } from '../engine/math';
import { drawOpenSea } from './coasts';

/** Draws shallows, foam and sand below a shoreline that starts near `y`. */
export function drawShore(canvas: Canvas, y: number): void {
  const buildEdge = (offsetY: number, seed: number) =>
    formatPoints(
      sampleCurve(120, (fraction) => [
        fraction * 1080,
        y +
          offsetY +
          fraction ** 2 * 190 +
          canvas.sampleNoise(fraction * 3, seed * 0.3) * 16 +
          Math.abs(canvas.sampleNoise(fraction * 10, seed)) * 8,
      ]),
    );
  ['#38c4cc', '#7ce0d4', '#c4f0e0'].forEach((color, index) => {
    const edge = buildEdge(index * 26 - 72, index);
    canvas.drawPath(`${edge}V972H0Z`, canvas.tintColor(color), canvas.palette.hasCumulus ? 0.55 : 0.25);
    canvas.drawStroke(edge, '#ffffff', 2 + index * 2, 0.45 + index * 0.2, index < 2 ? '90 24 30 16' : 'none');
  });
  const shoreline = buildEdge(0, 3);
  canvas.drawPath(`${shoreline}V972H0Z`, canvas.tintColor('#e0c090', 0.08));
  canvas.drawStroke(shoreline, '#ffffff', 8, 0.95);
  const sandColor = canvas.tintColor('#fce4b0', canvas.palette.hasCumulus ? 0 : 0.12);
  canvas.drawPath(
    `${buildEdge(22, 3.4)}V972H0Z`,
    canvas.createRamp([sandColor, sandColor, canvas.tintColor('#e0b080', 0.4)], y, 972),
  );
}

export function drawBeachVegetation(canvas: Canvas): void {
  if (canvas.landscape === 'tropical') {
    drawPalm(canvas, { x: 60, y: 700, height: 380, tones: getFoliageTones(canvas) }, -0.08);
    drawPalm(canvas, { x: 120, y: 740, height: 580, tones: getFoliageTones(canvas, 0.08) }, 0.24);
  } else if (canvas.landscape === 'mediterranean') {
    drawLocalTree(canvas, 70, 720, 430, 0.1);
  } else {
    drawBoulder(canvas, 110, 660, 130);
    drawBoulder(canvas, 200, 680, 60);
  }
  drawLocalShrub(canvas, 40, 790, 110, 0.2);
  drawGrass(canvas, {
    getY: (x) => 800 + x * 0.2,
    count: 150,
    height: 70,
    color: canvas.getDepthColor(0.7),
    spreadY: 120,
  });
}

const drawHeadlandLayout: Scene = (canvas) => {
  const peaks = [
    { x: 0, height: canvas.getRandom(130, 200), radius: 300 },
    { x: canvas.getRandom(330, 420), height: 80, radius: 70 },
  ];
  drawTerrain(canvas, {
    landform: 'cliff',
    baseY: 505,
    tilt: 0.08,
    peaks,
    haze: 0.2,
    vegetationSlope: canvas.landscape === 'arid' ? undefined : 1.9,
    fogHeight: 0,
  });
  drawSailboat(canvas, { x: canvas.getRandom(780, 900), y: 540, scale: 0.9 });
  drawShore(canvas, 585);
  if (canvas.getRandom() < 0.65) {
    canvas.drawShape('M400 690l30 -22h130l-14 22Z', '#3185fc');
    drawParasol(canvas, { x: 320, y: 650, scale: 0.9, angle: -6 }, '#f0a030');
    drawParasol(canvas, { x: 450, y: 684, scale: 1.35, angle: 8 }, '#e0507c');
    drawPerson(canvas, { x: 510, y: 682, height: 150, pose: 'sitting', hasHat: true, hasDress: true });
  } else {
    drawFamily(canvas, 450, 690, 165);
  }
  drawBirds(canvas, 620, 290);
  drawBeachVegetation(canvas);
};

const drawCoveLayout: Scene = (canvas) => {
  const vegetationSlope = canvas.landscape === 'arid' ? undefined : 1.7;
  const peaks = [
    { x: 40, height: 290, radius: 330 },
    { x: 1090, height: 190, radius: 260 },
    { x: 760, offsetZ: 120, height: 120, radius: 60 },
  ];
  canvas.drawGlow(560, 660, 620, 150, canvas.tintColor('#7fe8d6'), 0.8);
  drawTerrain(canvas, { landform: 'cliff', baseY: 570, tilt: 0.16, peaks, vegetationSlope, fogHeight: 0 });
  if (vegetationSlope)
    for (const [x, y] of [
      [40, 296],
      [140, 306],
      [1040, 396],
    ] as const)
      drawLocalTree(canvas, x, y, canvas.getRandom(90, 120));
  drawSailboat(canvas, { x: 560, y: 600, scale: 1.35 });
  drawShore(canvas, 700);
  drawPerson(canvas, { x: 300, y: 770, height: 160, pose: 'holdingHands', coatColor: '#fff0dc' });
  drawPerson(canvas, {
    x: 376,
    y: 770,
    height: 152,
    pose: 'holdingHands',
    coatColor: '#e0507c',
    hasDress: true,
    hasHat: true,
  });
  drawBirds(canvas, 520, 300);
};

const HUT_COLORS = ['#e0507c', '#3890d8', '#ffc440', '#20a898'];

const drawBeachHutLayout: Scene = (canvas) => {
  drawSailboat(canvas, { x: 900, y: 530, scale: 0.7 });
  drawShore(canvas, 560);
  for (const index of createRange(4)) {
    const color = getCyclicItem(HUT_COLORS, index + canvas.variantIndex);
    canvas.drawGroup({ x: 90 + index * 140, y: 640 + index * 10, scale: 1.2 }, () => {
      canvas.drawEllipse(-16, 2, 66, 6, canvas.palette.shadow, 0.2);
      canvas.drawShape('M-46 0V-92L0 -126L46 -92V0Z', color);
      canvas.drawLine('M-32 -2V-98M-16 -78V-110M0 -78V-120M16 -78V-110M32 -2V-98', '#fff8ec', 5);
      canvas.drawShape('M-19 0V-74H19V0Z', color, 0.3);
      canvas.drawLine('M-54 -88L0 -128L54 -88M-50 0H50', '#fff8ec', 7);
    });
  }
  drawPerson(canvas, { x: 650, y: 720, height: 130, pose: 'waving', isChild: true, coatColor: '#ff7c54' });
  drawKite(canvas, [720, 330], [681, 584], 1.2);
  drawGrass(canvas, {
    getY: (x) => 800 + x * 0.2,
    count: 150,
    height: 70,
    color: canvas.getDepthColor(0.7),
    spreadY: 120,
  });
};

const drawIsletLayout: Scene = (canvas) => {
  canvas.drawGlow(460, 630, 720, 190, canvas.tintColor('#8cf4dc'), 1);
  canvas.drawStroke('M110 622Q460 690 820 620', '#ffffff', 5, 0.8, '90 16 30 12');
  canvas.drawShape('M130 616Q280 566 460 566T800 614Q460 668 130 616Z', '#fce8b8');
  for (const [x, height, lean] of [
    [350, 330, -0.26],
    [560, 290, 0.3],
    [440, 410, 0.06],
  ] as const) {
    drawPalm(canvas, { x, y: 596, height, tones: getFoliageTones(canvas) }, lean);
  }
  for (const x of [330, 410, 500]) drawLocalShrub(canvas, x, 600, 46);
  drawParasol(canvas, { x: 660, y: 618, scale: 0.62, angle: 8 }, '#e0507c');
  drawRowboat(canvas, { x: 850, y: 690, scale: 1.2 });
  drawBirds(canvas, 820, 330);
};

function getBeachLayouts({ landscape }: Canvas): Scene[] {
  if (landscape === 'tropical') return [drawHeadlandLayout, drawIsletLayout, drawCoveLayout];
  if (landscape === 'temperate') return [drawBeachHutLayout, drawHeadlandLayout, drawCoveLayout];
  return [drawHeadlandLayout, drawCoveLayout];
}

export const drawBeach: Scene = (canvas) => {
  drawOpenSea(canvas, canvas.palette.hasCumulus ? undefined : 390);
  canvas.pickVariant(getBeachLayouts(canvas))(canvas);
};
