import { drawHouseRow, drawTownLandmark } from '../buildings/town';
import { drawBackdrop } from '../elements/ground';
import { drawPainter, drawPerson } from '../elements/people';
import { drawGarland } from '../elements/props';
import { drawBirds, drawSky } from '../elements/sky';
import { drawLocalShrub, drawLocalTree } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { createRange, getCyclicItem } from '../engine/math';
import { drawHillside, drawPaving } from './towns';

const PAINT_COLORS = ['#e0507c', '#ffc440', '#20a0a8', '#ff7c54', '#3860b8'];

const drawTerraceLayout: Scene = (canvas) => {
  drawHillside(canvas, canvas.getRandom(640, 720), 620, 740);
  canvas.drawRect(0, 626, 1080, 66, canvas.getDepthColor(0.6));
  drawPaving(canvas, 690);
  for (const index of createRange(30)) {
    canvas.drawShape(
      `M${index * 37} 632h14q-3 12 3 30q2 14 -3 26h-14q-5 -12 -3 -26q6 -18 3 -30Z`,
      '#f8e4c8',
      0.1,
    );
  }
  canvas.drawLine('M0 628H1080M0 690H1080', '#fcecd4', 13);
  drawLocalTree(canvas, 20, 760, 520, 0.1);
  drawPainter(canvas, canvas.getRandom(310, 370), 730, 1.5);
  drawLocalShrub(canvas, 1030, 760, 130, 0.1);
};

function drawStreetBackdrop(canvas: Canvas, landmarkX: number): void {
  canvas.drawHazy(0.2, () => drawTownLandmark(canvas, { x: landmarkX, y: 570, scale: 1.35 }));
  drawHouseRow(canvas, { getY: () => 612, scale: 1.3, haze: 0.16, floorCount: 2, treeProbability: 0.25 });
  drawPaving(canvas, 610);
}

/** Fills the 480 by 340 wall above the origin with a random geometric mural. */
function drawMural(canvas: Canvas): void {
  const motifs = [
    'M0 0H120A120 120 0 0 1 0 120Z',
    'M14 60a46 46 0 1 0 0 -0.1Z',
    'M0 120L60 0L120 120Z',
    'M0 120Q0 0 120 0Q120 120 0 120Z',
    'M0 120V60a60 60 0 0 1 120 0V120Z',
  ];
  for (const index of createRange(12)) {
    canvas.drawGroup({ x: (index % 4) * 120, y: Math.floor(index / 4) * 120 - 360 }, () => {
      const colorIndex = index * 2 + canvas.variantIndex;
      canvas.drawShape(
        'M0 0H121V121H0Z',
        index % 3 === 1 ? '#fff4e0' : getCyclicItem(PAINT_COLORS, colorIndex),
      );
      canvas.drawShape(canvas.pickItem(motifs), getCyclicItem(PAINT_COLORS, colorIndex + 1));
    });
  }
}

const drawMuralLayout: Scene = (canvas) => {
  drawStreetBackdrop(canvas, 830);
  canvas.drawGroup({ x: 150, y: 670 }, () => {
    canvas.drawShape('M-16 4V-380H-90V-6Z', '#c87858', 0.4);
    canvas.drawShape('M-16 4V-380H496V4Z', '#d88c68');
    canvas.drawLine('M-94 -382H502', '#fcecd4', 12);
    drawMural(canvas);
    canvas.drawLine('M300 22L330 -110H360L392 22M308 -12H384M316 -46H376M323 -80H368', '#fff8ec', 6);
    drawPerson(canvas, { x: 345, y: -110, height: 150, pose: 'waving', coatColor: '#fff8ec', hasHat: true });
    PAINT_COLORS.slice(0, 3).forEach((color, index) =>
      canvas.drawShape(`M${190 + index * 32} 30v-26h24v26Z`, color),
    );
  });
  drawPerson(canvas, { x: 760, y: 715, height: 170, hasDress: true });
  drawLocalTree(canvas, 1050, 730, 360, 0.1);
};

/** Right halves of vases that stand on the origin. */
const VASE_PROFILES = [
  'M0 0H14C50 -40 34 -66 11 -76V-92L18 -100H0Z',
  'M0 0H20C52 -20 48 -56 20 -62V-70H0Z',
  'M0 0H16Q34 -50 8 -84V-116H0Z',
  'M0 0H16Q44 -10 48 -40H0Z',
];

function drawVase(canvas: Canvas, x: number, y: number, scale: number): void {
  const profile = canvas.pickItem(VASE_PROFILES);
  canvas.drawGroup({ x, y, scale }, () => {
    canvas.drawSymmetric(
      profile,
      canvas.pickItem(['#d8703c', '#3860b8', '#20a0a8', '#ffc440', '#e0507c']),
      0.16,
    );
    canvas.drawStroke('M-19 -30H21', canvas.tintColor('#fff8ec'), 5, 1, '0.1 9.4');
    canvas.drawLine('M-19 -20H19', '#fff8ec', 2);
  });
}

const drawCraftLayout: Scene = (canvas) => {
  drawStreetBackdrop(canvas, 260);
  canvas.drawShape('M470 350H940V680H470Z', '#fcecd4', 0.1);
  canvas.drawShape('M470 350H940V384H470Z', '#fcecd4', 0.34);
  canvas.drawShape('M500 300H910L976 356H434Z', canvas.architecture === 'eastAsian' ? '#505c70' : '#c8603a');
  canvas.drawLine('M470 360V684M940 360V684M470 480H940M470 580H940M470 680H940', '#8a5434', 11);
  for (const shelfY of [475, 575, 675]) {
    for (const index of createRange(6)) drawVase(canvas, 518 + index * 75, shelfY, 0.7);
  }
  drawGarland(canvas, [-20, 300], [470, 360], canvas.architecture === 'eastAsian' ? 'lanterns' : 'pennants');
  drawPerson(canvas, { x: 390, y: 720, height: 240, pose: 'reaching', hasHat: true, hasDress: true });
  drawVase(canvas, 170, 725, 1.7);
  drawVase(canvas, 250, 740, 1);
  drawLocalShrub(canvas, 1040, 730, 120, 0.1);
};

const drawSculptureLayout: Scene = (canvas) => {
  drawStreetBackdrop(canvas, 220);
  canvas.drawGroup({ x: 420, y: 630 }, () => {
    const facade = 'M0 0L30 -170Q220 -150 330 -260Q470 -340 680 -250V0Z';
    canvas.drawShape(facade, '#fff8ec');
    canvas.drawPath(
      'M70 0Q110 -110 300 -130T680 -170V0Z',
      canvas.createRamp([canvas.tintColor('#2c5890'), canvas.tintColor('#68b8d0')], -200, 10),
    );
    canvas.drawClipped(facade, () =>
      canvas.drawLine(
        createRange(13)
          .map((index) => `M${100 + index * 46} 0l14 -230`)
          .join(''),
        '#fff8ec',
        4,
      ),
    );
    canvas.drawLine('M28 -170Q220 -150 330 -260Q470 -340 680 -250', '#fff8ec', 10, 0.2);
  });
  canvas.drawGroup({ x: 440, y: 700 }, () => {
    canvas.drawShape('M-90 0v-26H90V0Z', '#e8dccc', 0.2);
    canvas.drawShape('M-70 -26L-10 -170L60 -26Z', getCyclicItem(PAINT_COLORS, canvas.variantIndex + 4));
    canvas.drawLine('M-120 -146L100 -196M-104 -150v36', '#343858', 7);
    canvas.drawLine('M2 -258a60 60 0 1 0 0 -0.1Z', getCyclicItem(PAINT_COLORS, canvas.variantIndex), 26);
    canvas.drawShape(
      'M-108 -192a34 34 0 1 0 0 -0.1ZM-128 -114h48l-24 44Z',
      getCyclicItem(PAINT_COLORS, canvas.variantIndex + 1),
    );
  });
  drawPerson(canvas, { x: 650, y: 715, height: 150, pose: 'reaching', isMirrored: true });
  drawPerson(canvas, { x: 720, y: 715, height: 142, hasDress: true });
  drawLocalTree(canvas, 20, 730, 340, 0.1);
};

const CRAFT_ARCHITECTURES = ['eastAsian', 'ottoman', 'southAsian', 'tropicalAsian'];

export const drawAtelier: Scene = (canvas) => {
  const isCraftTown = CRAFT_ARCHITECTURES.includes(canvas.architecture ?? '');
  const layouts = isCraftTown
    ? [drawCraftLayout, drawTerraceLayout]
    : [drawMuralLayout, drawTerraceLayout, drawSculptureLayout];
  drawSky(canvas, 520, { sunX: 920, sunY: 220 });
  drawBackdrop(canvas, 550);
  drawBirds(canvas, 520, 230);
  (canvas.landscape === 'mediterranean' ? drawTerraceLayout : canvas.pickVariant(layouts))(canvas);
};
