import { drawRaft } from '../elements/boats';
import { drawBackdrop, drawBoulder, drawRidge } from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawSky } from '../elements/sky';
import { drawTerrain } from '../elements/terrain';
import { drawLocalShrub, drawLocalTree } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { createRange } from '../engine/math';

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
