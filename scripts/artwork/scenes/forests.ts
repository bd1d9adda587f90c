import { drawFootbridge } from '../buildings/bridges';
import { drawDeer } from '../elements/animals';
import {
  drawBoulder,
  drawField,
  drawForeground,
  drawHills,
  drawMountains,
  drawRidge,
  drawTrail,
} from '../elements/ground';
import { drawPerson } from '../elements/people';
import { drawCabin, drawCampfire, drawLookoutTower, drawTent } from '../elements/props';
import { drawBirds, drawMist, drawSky, drawSunRays } from '../elements/sky';
import { drawCrown, getFoliageTones } from '../elements/trees';
import { drawFramingTrees, drawLocalShrub, drawLocalTree, drawReeds } from '../elements/vegetation';
import type { Canvas, Scene } from '../engine/canvas';
import { mixColor } from '../engine/color';
import { createRange } from '../engine/math';

/** Draws wooded ridges and a clearing at y = 620 with trees behind it. */
function drawClearing(canvas: Canvas): void {
  drawSky(canvas, 440, { sunY: canvas.getRandom(200, 250) });
  if (canvas.landscape === 'alpine') drawMountains(canvas, 460, 290);
  else drawHills(canvas, 450, 100);
  for (const layer of createRange(3)) {
    drawRidge(canvas, {
      y: 460 + layer * 62,
      depth: 0.22 + layer * 0.11,
      treeHeight: 40 + layer * 28,
      slope: layer % 2 ? 0.08 : -0.08,
      fadeHeight: 130,
    });
    drawMist(canvas, 520 + layer * 62, 44, 0.5);
  }
  for (const x of [190, 300, 800, 900])
    drawLocalTree(canvas, x + canvas.getRandom(-40, 40), 630, canvas.getRandom(220, 340));
  drawField(canvas, { y: 615, amplitude: 10, depth: 0.5 });
}

function drawClearingFrame(canvas: Canvas): void {
  drawLocalTree(canvas, canvas.getRandom(20, 70), 830, canvas.getRandom(560, 680), 0.28);
  drawLocalTree(canvas, canvas.getRandom(1020, 1080), 850, canvas.getRandom(520, 700), 0.32);
  drawForeground(canvas);
}

const drawClearingLayout: Scene = (canvas) => {
  const x = canvas.getRandom(520, 620);
  drawClearing(canvas);
  if (canvas.pickVariant(['cabin', 'camp', 'cabin']) === 'camp' && !canvas.palette.isWinter) {
    drawTent(canvas, { x: x - 70, y: 640, scale: 1.4 });
    drawCampfire(canvas, { x: x + 130, y: 665, scale: 0.75 });
    drawPerson(canvas, { x: x + 220, y: 672, height: 150, pose: 'sitting', isMirrored: true });
  } else {
    drawTrail(canvas, { x, topY: 640, color: canvas.palette.isWinter ? '#c4d0ec' : '#e0c888' });
    drawCabin(canvas, { x, y: 618, scale: canvas.getRandom(1.05, 1.3) });
  }
  for (const shrubX of [230, 880]) drawLocalShrub(canvas, shrubX, 665, canvas.getRandom(60, 85));
  drawSunRays(canvas, 0.3);
  drawClearingFrame(canvas);
};

const drawLookoutLayout: Scene = (canvas) => {
  drawSky(canvas, 440);
  drawHills(canvas, 440, 90);
  for (const layer of createRange(5)) {
    if (layer === 3) drawLookoutTower(canvas, { x: canvas.getRandom(400, 480), y: 790, scale: 1.4 });
    drawRidge(canvas, {
      y: 460 + layer ** 1.3 * 66,
      depth: 0.22 + layer * 0.14,
      treeHeight: 40 + layer * 30,
      slope: layer % 2 ? 0.1 : -0.1,
    });
    if (layer < 3) drawMist(canvas, 510 + layer * 76, 46, 0.55);
  }
  drawBirds(canvas, 700, 350);
  drawSunRays(canvas, 0.3);
};

const drawStreamLayout: Scene = (canvas) => {
  drawClearing(canvas);
  drawFootbridge(canvas, 560, 650);
  for (const x of [380, 740]) drawBoulder(canvas, x, 650, 80);
  for (const x of [80, 250, 870, 1020]) drawLocalShrub(canvas, x, 640, canvas.getRandom(64, 90));
  drawSunRays(canvas, 0.3);
  canvas.startWater(650);
  drawFramingTrees(canvas);
  drawReeds(canvas);
};

export const drawForestCabin: Scene = (canvas) => {
  const drawLayout = canvas.pickVariant([
    drawClearingLayout,
    drawLookoutLayout,
    drawClearingLayout,
    drawStreamLayout,
  ]);
  (canvas.palette.isWinter ? drawClearingLayout : drawLayout)(canvas);
};

type DrawStem = (canvas: Canvas, x: number, baseY: number, depth: number) => void;

const drawTrunk: DrawStem = (canvas, x, baseY, depth) => {
  const width = (5 + depth ** 2 * 62) * canvas.getRandom(0.7, 1.25);
  const lean = canvas.getRandom(-22, 22);
  const color = mixColor(canvas.getDepthColor(depth), canvas.tintColor('#6c3c2c'), depth * 0.6);
  const buildTrunk = (leftRatio: number) =>
    `M${x + width * leftRatio * 1.7} ${baseY}Q${x + width * leftRatio} ${baseY - 20} ${x + width * leftRatio} ${baseY - 110}L${x + lean + width * leftRatio * 0.7} 0H${x + lean + width * 0.35}L${x + width / 2} ${baseY - 110}Q${x + width / 2} ${baseY - 20} ${x + width * 0.85} ${baseY}Z`;
  canvas.drawPath(buildTrunk(-0.5), color);
  canvas.drawPath(buildTrunk(0.24), mixColor(color, canvas.palette.glow, 0.26));
  const side = canvas.pickItem([-1, 1]);
  canvas.drawStroke(
    `M${x + lean / 2} ${canvas.getRandom(230, 340)}q${side * 60} -50 ${side * 90} -210`,
    color,
    width * 0.24,
  );
};

const drawCulm: DrawStem = (canvas, x, baseY, depth) => {
  const [width, lean] = [5 + depth * 20, canvas.getRandom(-50, 50)];
  const color = mixColor(canvas.getDepthColor(depth * 0.75), canvas.palette.leaf, 0.3);
  canvas.drawStroke(`M${x} ${baseY}l${lean} ${-baseY - 20}`, color, width);
  canvas.drawStroke(
    `M${x + width * 0.25} ${baseY}l${lean} ${-baseY - 20}`,
    canvas.palette.glow,
    width * 0.25,
    0.45,
  );
  for (let y = baseY - canvas.getRandom(20, 60); y > 0; y -= 50 + depth * 50) {
    const nodeX = x + lean * (1 - y / baseY);
    canvas.drawStroke(`M${nodeX - width / 2} ${y}h${width}`, canvas.getDepthColor(depth + 0.1), 2.5);
    if (y > 380) continue;
    const side = canvas.pickItem([-1, 1]);
    for (const index of createRange(3))
      canvas.drawEllipse(nodeX + side * 38, y + index * 13 - 8, 32, 4.5, color, 1, side * (index * 24 - 14));
  }
};

function drawForestInterior(canvas: Canvas, drawStem: DrawStem, stemsPerLayer: number): void {
  const { glow, sun } = canvas.palette;
  const gapX = canvas.getRandom(500, 600);
  const drawStems = (depth: number, baseY: number, count: number) => {
    for (const index of createRange(count)) {
      const x = ((index + canvas.getRandom(0.15, 0.85)) * 1080) / count;
      if (Math.abs(x - gapX) > 40 + depth * 260) drawStem(canvas, x, baseY + canvas.getRandom(0, 24), depth);
    }
  };
  canvas.sun = { x: gapX + 190, y: 90 };
  canvas.drawRect(
    0,
    0,
    1080,
    972,
    canvas.createRamp([canvas.getDepthColor(0.1), canvas.palette.mist, canvas.getDepthColor(0.1)], 0, 600),
  );
  canvas.drawGlow(gapX + 40, 330, 520, 460, glow, 0.9);
  canvas.drawGlow(gapX + 40, 330, 240, 300, sun, 0.9);
  drawStems(0.1, 540, stemsPerLayer * 2);
  drawRidge(canvas, { y: 540, depth: 0.18, amplitude: 14, treeHeight: 60 });
  drawStems(0.26, 560, stemsPerLayer);
  drawMist(canvas, 540, 60, 0.6);
  drawField(canvas, { y: 565, amplitude: 12, depth: 0.42 });
  const getTrailPoint = drawTrail(canvas, {
    x: gapX,
    topY: 572,
    color: '#ecd49c',
    sway: 80,
    endHalfWidth: 170,
  });
  drawStems(0.5, 610, stemsPerLayer * 0.75);
  for (const x of [60, 190, 320, 790, 900, 1020])
    drawLocalShrub(canvas, x, 650 + canvas.getRandom(-14, 14), canvas.getRandom(50, 84));
  const [x, y] = getTrailPoint(0.2);
  if (drawStem === drawTrunk && canvas.landscape !== 'tropical' && canvas.pickVariant([false, true]))
    drawDeer(canvas, { x, y, scale: 1.4 });
  else drawPerson(canvas, { x, y, height: 170, hasPack: true, coatColor: '#d03f74', hasHat: true });
  drawSunRays(canvas, 0.55);
  drawStems(0.85, 830, stemsPerLayer / 2);
  if (drawStem === drawTrunk) {
    canvas.drawHazy(0.3, () =>
      [300, 800].forEach((crownX) => drawCrown(canvas, [crownX, 90], 230, 110, getFoliageTones(canvas))),
    );
    for (const crownX of [40, 1040]) drawCrown(canvas, [crownX, 150], 190, 170, getFoliageTones(canvas, 0.1));
  }
  drawForeground(canvas);
}

export const drawForestTrail: Scene = (canvas) => drawForestInterior(canvas, drawTrunk, 12);

export const drawBambooGrove: Scene = (canvas) => drawForestInterior(canvas, drawCulm, 24);
