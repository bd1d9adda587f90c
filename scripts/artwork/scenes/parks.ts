import { drawFootbridge } from '../buildings/bridges';
import { drawTownLandmark } from '../buildings/town';
import { drawBalloon, drawKite } from '../elements/aircraft';
import {
  drawBackdrop,
  drawBoulder,
  drawField,
  drawForeground,
  drawRidge,
  drawTrail,
} from '../elements/ground';
import { drawFamily } from '../elements/people';
import { drawGarland } from '../elements/props';
import { drawCircusTent, drawFerrisWheel } from '../elements/rides';
import { drawBirds, drawSky } from '../elements/sky';
import { BLOSSOM_TONES, drawShrub } from '../elements/trees';
import {
  drawFramingTrees,
  drawGrass,
  drawLocalShrub,
  drawLocalTree,
  FLOWER_COLORS,
} from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { createRange } from '../engine/math';

/** Draws the sky, distant relief, wooded fields and a lawn whose crest is near y = 630. */
export function drawParkland(canvas: Canvas): void {
  drawSky(canvas, 520);
  drawBackdrop(canvas, 540);
  for (const layer of createRange(2)) {
    const { getY } = drawField(canvas, {
      y: 545 + layer * 42,
      depth: 0.1 + layer * 0.16,
      slope: layer ? -0.05 : 0.04,
    });
    canvas.drawHazy(0.4 - layer * 0.22, () => {
      for (const index of createRange(7)) {
        const x = index * 160 + canvas.getRandom(0, 130);
        drawLocalTree(canvas, x, getY(x) + 10, canvas.getRandom(36, 56) + layer * 26);
      }
    });
  }
  drawField(canvas, { y: 665, amplitude: 6, hill: { x: 540, radius: 520, height: 46 } });
  if (canvas.landscape === 'arid') return;
  drawGrass(canvas, {
    getY: () => 660,
    count: 200,
    height: 16,
    color: canvas.getDepthColor(0.42),
    spreadY: 100,
    flowerColors: FLOWER_COLORS,
  });
}

const drawKiteMeadow: Scene = (canvas) => {
  drawParkland(canvas);
  drawLocalTree(canvas, canvas.getRandom(130, 190), 670, 430);
  drawFamily(canvas, 540, 670, 180);
  drawKite(canvas, [760, 320], [682, 556], 1.4);
  drawForeground(canvas);
};

const drawBalloonMeadow: Scene = (canvas) => {
  drawParkland(canvas);
  drawBalloon(
    canvas,
    { x: canvas.getRandom(560, 660), y: 330, scale: 1.75 },
    canvas.pickItem(['#f0688c', '#ff8c44']),
  );
  drawBalloon(canvas, { x: 300, y: 340, scale: 0.75 }, '#58a4f0');
  drawBalloon(canvas, { x: 830, y: 430, scale: 0.45 }, '#ffc440');
  drawLocalTree(canvas, 990, 690, 320);
  drawFamily(canvas, 380, 675, 160);
  drawForeground(canvas);
};

export const drawMeadow: Scene = (canvas) => canvas.pickVariant([drawKiteMeadow, drawBalloonMeadow])(canvas);

export const drawFairground: Scene = (canvas) => {
  const wheelX = canvas.getRandom(380, 480);
  drawParkland(canvas);
  drawTrail(canvas, { x: 620, topY: 632, color: '#fcecc8', endHalfWidth: 190, sway: 50 });
  drawFerrisWheel(canvas, { x: wheelX, y: 630, scale: 1.2 });
  drawGarland(canvas, [wheelX + 40, 500], [830, 452], 'pennants');
  drawCircusTent(canvas, { x: 830, y: 645, scale: 1.4 }, '#e0445c');
  drawCircusTent(canvas, { x: wheelX - 240, y: 650, scale: 0.85 }, '#2c8cc8');
  drawFamily(canvas, 620, 700, 120);
  drawForeground(canvas);
};

export const drawGarden: Scene = (canvas) => {
  const waterY = 630;
  const blossomTones = BLOSSOM_TONES.map((tone) => canvas.tintColor(tone));
  drawSky(canvas, 520);
  drawBackdrop(canvas, 540);
  drawRidge(canvas, { y: 555, depth: 0.34, amplitude: 14, treeHeight: 70 });
  drawField(canvas, { y: 585, amplitude: 6 });
  for (const x of [200, 620, 1010]) drawLocalTree(canvas, x, 600, canvas.getRandom(200, 270));
  drawTownLandmark(canvas, { x: 410, y: 592, scale: 1.45 });
  for (const index of createRange(11)) {
    const [x, height] = [index * 104 + canvas.getRandom(-20, 20), canvas.getRandom(40, 62)];
    if (index % 3 === 1 && !canvas.palette.isWinter)
      drawShrub(canvas, { x, y: waterY - 6, height, tones: blossomTones });
    else drawLocalShrub(canvas, x, waterY - 4, height);
  }
  drawFootbridge(canvas, 780, waterY);
  for (const x of [600, 960]) drawBoulder(canvas, x, waterY, 54);
  drawBirds(canvas, 720, 300);
  canvas.startWater(waterY);
  for (const index of createRange(22)) {
    const [x, y] = [canvas.getRandom(420, 1060), 690 + index * 9];
    canvas.drawEllipse(x, y, 18 + index, 5 + index * 0.3, canvas.tintColor('#68a858', index * 0.02));
    if (index % 4 === 0)
      canvas.drawShape(`M${x} ${y}q-16 -2 -16 -14l10 5l6 -12l6 12l10 -5q0 12 -16 14Z`, '#ffc8d8');
  }
  if (canvas.pickVariant([true, false])) drawFramingTrees(canvas);
};
