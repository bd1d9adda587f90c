import { drawElephant, drawGiraffe } from '../elements/animals';
import { drawForeground, drawHills, drawRidge } from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawTent } from '../elements/props';
import { drawBirds, drawSky } from '../elements/sky';
import { drawUmbrellaTree, getFoliageTones } from '../elements/trees';
import type { Canvas, Scene } from '../engine/canvas';
import { mixColor } from '../engine/color';
import { createRange } from '../engine/math';

function drawDune(canvas: Canvas, x: number, y: number, size: number, depth: number): void {
  const litColor = mixColor(canvas.tintColor('#f8bc70'), canvas.getDepthColor(depth), 0.45);
  canvas.drawGroup({ x, y, scale: size / 100 }, () => {
    const slipFace = 'M0 0C-60 14 -150 80 -330 110V400H-60C-90 150 60 110 10 62C-20 34 24 22 0 0Z';
    canvas.drawPath(
      'M0 0C70 4 170 76 360 110V400H-330V110C-150 80 -60 14 0 0Z',
      canvas.createRamp([litColor, canvas.getDepthColor(depth + 0.14)], 0, 190),
    );
    canvas.drawPath(
      slipFace,
      canvas.createRamp([canvas.getDepthColor(depth + 0.32), canvas.getDepthColor(depth + 0.2)], 0, 160),
    );
    for (const index of createRange(7))
      canvas.drawStroke(
        `M${40 + index * 9} ${44 + index * 11}q40 -4 ${80 + index * 6} 24`,
        canvas.getDepthColor(depth + 0.3),
        0.7,
        0.3,
      );
  });
}

export const drawDunes: Scene = (canvas) => {
  drawSky(canvas, 500, { sunRadius: 70 });
  drawRidge(canvas, { y: 490, depth: 0.05, amplitude: 24, octaveCount: 1 });
  drawDune(canvas, canvas.getRandom(800, 950), 430, 90, 0.05);
  drawDune(canvas, canvas.getRandom(240, 380), 350, 170, 0.14);
  drawDune(canvas, 1000, 520, 130, 0.2);
  drawDune(canvas, 600, 610, 220, 0.28);
  if (canvas.pickVariant([false, true])) drawTent(canvas, { x: 790, y: 690, scale: 0.9 });
  drawPerson(canvas, {
    x: 610,
    y: 616,
    height: 140,
    pose: 'hiking',
    hasHat: true,
    coatColor: '#1c94a4',
    isMirrored: true,
  });
  drawPerson(canvas, { x: 700, y: 632, height: 130, pose: 'hiking', coatColor: '#fff0dc', isMirrored: true });
  drawDune(canvas, 120, 780, 260, 0.5);
};

export const drawSavanna: Scene = (canvas) => {
  drawSky(canvas, 540, { sunX: 700, sunY: 370, sunRadius: 90 });
  drawHills(canvas, 570, 60);
  drawRidge(canvas, {
    y: 575,
    amplitude: 6,
    colors: [canvas.tintColor('#f0cc70'), canvas.getDepthColor(0.55)],
    fadeHeight: 300,
  });
  canvas.drawHazy(0.4, () => {
    for (const x of [480, 880, 1010])
      drawUmbrellaTree(canvas, {
        x,
        y: 582,
        height: canvas.getRandom(60, 100),
        tones: getFoliageTones(canvas),
      });
  });
  drawUmbrellaTree(canvas, { x: 240, y: 660, height: 390, tones: getFoliageTones(canvas, 0.1) });
  const drawAnimal = canvas.pickVariant([drawGiraffe, drawElephant]);
  drawAnimal(canvas, { x: 600, y: 660, scale: 1.5, isMirrored: true });
  drawAnimal(canvas, { x: 790, y: 655, scale: 0.9, isMirrored: true });
  drawBirds(canvas, 800, 270);
  drawForeground(canvas);
};
