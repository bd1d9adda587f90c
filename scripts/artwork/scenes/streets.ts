import { AWNING_COLORS, drawLocalHouse, drawRuralLandmark, drawTownLandmark } from '../buildings/town';
import { drawBackdrop, drawField, drawRidge } from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawStreetLamp } from '../elements/props';
import { drawCyclist } from '../elements/rides';
import { drawBirds, drawSky } from '../elements/sky';
import { drawLocalShrub, drawLocalTree, drawReeds } from '../elements/vegetation';
import type { Scene } from '../engine/canvas';
import { drawCafeSquare, drawMarketSquare, drawPaving } from './towns';

export const drawVillageLane: Scene = (canvas) => {
  drawSky(canvas, 500, { sunX: 720, sunY: 230 });
  drawBackdrop(canvas, 530);
  drawField(canvas, { y: 530, amplitude: 6 });
  drawRuralLandmark(canvas, { x: 520, y: 540, scale: 1.2 });
  const laneColors = [canvas.tintColor('#fcecc8'), canvas.tintColor('#d8b088', 0.5)];
  canvas.drawPath(
    'M490 544H590Q640 680 1040 972H140Q480 700 490 544Z',
    canvas.createRamp(laneColors, 544, 972),
  );
  for (const [x, y, scale] of [
    [740, 580, 1.9],
    [350, 585, 2],
    [960, 680, 3.4],
    [170, 690, 3.6],
  ] as const) {
    drawLocalTree(canvas, x + Math.sign(x - 540) * scale * 26, y - 20, scale * 110);
    drawLocalHouse(canvas, { x, y, scale }, { floorCount: 2, width: 58 });
    drawLocalShrub(canvas, x + Math.sign(540 - x) * scale * 26, y + 16, scale * 18);
  }
  drawStreetLamp(canvas, { x: 720, y: 670, scale: 1.2 });
  drawPerson(canvas, { x: 540, y: 690, height: 190, hasDress: true, hasHat: true, coatColor: '#d03f74' });
};

export const drawVillagePond: Scene = (canvas) => {
  const waterY = 650;
  drawSky(canvas, 500);
  drawBackdrop(canvas, 530);
  drawRidge(canvas, { y: 550, depth: 0.34, amplitude: 14, treeHeight: 54 });
  drawField(canvas, { y: 580, amplitude: 8 });
  canvas.drawHazy(0.16, () => drawRuralLandmark(canvas, { x: 740, y: 585, scale: 1.05 }));
  drawLocalTree(canvas, 130, 620, 360);
  drawLocalTree(canvas, 960, 620, 210);
  drawLocalHouse(canvas, { x: 530, y: 615, scale: 2 }, { floorCount: 1 });
  drawLocalHouse(canvas, { x: 340, y: 628, scale: 2.6 }, { floorCount: 2, width: 62 });
  drawCyclist(canvas, { x: 680, y: 634, scale: 0.72 });
  canvas.drawShape(`M0 ${waterY - 14}H1080v16H0Z`, '#c8b498', 0.25);
  for (const x of [30, 200, 450, 860, 1040]) drawLocalShrub(canvas, x, waterY - 8, canvas.getRandom(36, 60));
  drawBirds(canvas, 560, 290);
  canvas.startWater(waterY);
  drawReeds(canvas);
};

/** Draws a street that recedes between shop fronts towards a landmark. */
const drawAvenue: Scene = (canvas) => {
  drawSky(canvas, 540, { sunX: 690, sunY: 250 });
  drawRidge(canvas, { y: 560, depth: 0.2, amplitude: 10, treeHeight: 50 });
  canvas.drawHazy(0.14, () => drawTownLandmark(canvas, { x: 540, y: 570, scale: 1.4 }));
  drawPaving(canvas, 572);
  for (const scale of [1.2, 1.8, 2.7, 4]) {
    for (const side of [1, -1]) {
      const transform = {
        x: 540 + side * (scale * 112 + 10),
        y: 530 + scale * 44,
        scale,
        isMirrored: side < 0,
      };
      canvas.drawHazy(0.3 - scale * 0.09, () =>
        drawLocalHouse(canvas, transform, {
          width: 58,
          floorCount: 3,
          awningColor: canvas.pickItem(AWNING_COLORS),
        }),
      );
    }
  }
  for (const x of [330, 750]) drawStreetLamp(canvas, { x, y: 700, scale: 1.15 });
  drawPerson(canvas, { x: 630, y: 620, height: 70 });
  drawPerson(canvas, { x: 662, y: 620, height: 66, hasDress: true });
  drawCyclist(canvas, { x: 500, y: 700, scale: 1.25 });
};

export const drawSquare: Scene = (canvas) => {
  const drawLayout = canvas.pickVariant([drawAvenue, drawCafeSquare, drawMarketSquare]);
  (canvas.palette.isWinter ? drawMarketSquare : drawLayout)(canvas);
};
