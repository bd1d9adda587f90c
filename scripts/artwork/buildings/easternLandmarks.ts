import type { Canvas } from '../engine/canvas';
import { createRange } from '../engine/math';
import { buildArcade, drawHouse } from './house';
import { drawCurvedRoof } from './roofs';
import { drawTower, OPENING_COLOR } from './westernLandmarks';

// Every landmark stands on the origin and is about 230 units tall.

const GOLD_COLOR = '#f8c040';
const LACQUER_COLOR = '#d0442c';

function drawPillaredStorey(canvas: Canvas, baseY: number, halfWidth: number, height: number): void {
  const bayCount = Math.max(3, Math.round(halfWidth / 11));
  canvas.drawSymmetric(`M0 ${baseY}H${halfWidth}v${-height}H0Z`, '#fcecd0', 0.2);
  canvas.drawShape(`M${-halfWidth * 0.3} ${baseY}v${-height}h${halfWidth * 0.6}v${height}Z`, OPENING_COLOR);
  const pillars = createRange(bayCount + 1).map(
    (index) => `M${halfWidth * ((2 * index) / bayCount - 1)} ${baseY}v${-height}`,
  );
  canvas.drawLine(`${pillars.join('')}M${-halfWidth - 4} ${baseY - 7}H${halfWidth + 4}`, LACQUER_COLOR, 3.2);
}

export function drawPagoda(canvas: Canvas): void {
  canvas.drawSymmetric('M0 8H56V-8H0Z', '#c8c0b0');
  for (const tier of createRange(5)) {
    const [baseY, halfWidth] = [-8 - tier * 39, 36 - tier * 4];
    drawPillaredStorey(canvas, baseY, halfWidth, 26);
    drawCurvedRoof(canvas, baseY - 25, halfWidth + 9, 16, '#4c5c6c');
  }
  canvas.drawLine('M0 -205v-40M-6 -214H6M-5 -221H5M-4 -228H4', GOLD_COLOR, 2.6);
}

export function drawTempleHall(canvas: Canvas): void {
  const roofColor = canvas.pickItem(['#4c5c6c', '#4c7c70']);
  canvas.drawSymmetric('M0 8H112L104 -28H0Z', '#d0c8b8', 0.14);
  canvas.drawShape('M-24 8L-18 -28H18L24 8Z', '#f0e8d8');
  drawPillaredStorey(canvas, -28, 80, 46);
  drawCurvedRoof(canvas, -72, 90, 30, roofColor);
  drawPillaredStorey(canvas, -101, 54, 28);
  drawCurvedRoof(canvas, -127, 64, 42, roofColor);
}

export function drawMosque(canvas: Canvas): void {
  const isOttoman = canvas.architecture === 'ottoman';
  const [wallColor, domeColor] = ['#fcecd4', isOttoman ? '#7c94ac' : '#28a8b0'];
  const drawDome = (x: number, y: number, scale: number) =>
    canvas.drawGroup({ x, y, scale }, () => {
      canvas.drawSymmetric('M0 40H48V0H0Z', wallColor);
      canvas.drawShape(buildArcade(7, 13, 16, 5, 11), OPENING_COLOR);
      canvas.drawSymmetric(
        isOttoman ? 'M0 1H50C48 -30 24 -44 0 -45Z' : 'M0 1H46C62 -36 22 -52 0 -72Z',
        domeColor,
      );
      canvas.drawLine(`M0 ${isOttoman ? -45 : -70}v-16`, GOLD_COLOR, 2.6);
    });
  drawDome(0, -92, 1.05);
  for (const side of [-1, 1]) {
    drawDome(side * 62, -64, 0.5);
    canvas.drawGroup({ x: side * 104, y: 0 }, () => {
      canvas.drawSymmetric('M0 6H9L7 -116L13 -124V-131H6V-160L11 -166V-172H5V-194H0Z', wallColor, 0.34);
      canvas.drawSymmetric(isOttoman ? 'M0 -193H7L0 -236Z' : 'M0 -193H7Q11 -204 0 -216Z', domeColor);
    });
  }
  canvas.drawShape('M-92 6V-54H92V6Z', wallColor, 0.06);
  canvas.drawShape(buildArcade(7, 25, 6, 15, 42), wallColor, 0.62);
}

export function drawKasbah(canvas: Canvas): void {
  const wallColor = '#e8a068';
  canvas.drawShape(`M-110 6V-70${'l5 -9l5 9'.repeat(22)}V6Z`, wallColor, 0.1);
  for (const [x, width, height] of [
    [-10, 50, 185],
    [-100, 42, 112],
    [96, 44, 124],
  ] as const) {
    drawTower(canvas, { x, width, height, wallColor, capColor: wallColor, capType: 'battlements' });
  }
  canvas.drawShape('M32 6V-24C20 -42 36 -54 44 -58C52 -54 68 -42 56 -24V6Z', OPENING_COLOR);
}

export function drawStupa(canvas: Canvas): void {
  for (const [x, scale] of [
    [-86, 0.46],
    [86, 0.46],
    [0, 1],
  ] as const) {
    canvas.drawGroup({ x, y: 0, scale }, () => {
      canvas.drawSymmetric('M0 8H76V-16H66V-34H0Z', '#fff8ec');
      canvas.drawSymmetric(
        'M0 -33H58V-44H50V-54H44C36 -70 40 -116 14 -126V-138H17V-146H11Q3 -200 0 -250Z',
        GOLD_COLOR,
      );
      canvas.drawLine(
        'M-56 -44H56M-43 -55H43M-36 -78H36M-14 -127H14M-9 -158H9M-7 -170H7',
        GOLD_COLOR,
        1.8,
        0.36,
      );
    });
  }
}

export function drawTieredTemple(canvas: Canvas): void {
  canvas.drawSymmetric('M0 8H92V-58H0Z', '#fff8ec', 0.18);
  canvas.drawShape(buildArcade(5, 34, 0, 16, 42), '#8c2c24');
  for (const [y, halfWidth] of [
    [-50, 116],
    [-82, 84],
    [-112, 54],
  ] as const) {
    canvas.drawSymmetric(
      `M0 ${y}H${halfWidth}Q${halfWidth - 30} ${y - 14} ${halfWidth - 38} ${y - 42}H0Z`,
      '#dc5c2c',
      0.2,
    );
    canvas.drawLine(`M${-halfWidth - 6} ${y - 13}q-1 11 6 13H${halfWidth}q7 -2 6 -13`, GOLD_COLOR, 3.4);
  }
  canvas.drawSymmetric('M0 -108H42Q14 -140 0 -200Z', GOLD_COLOR, 0.14);
  canvas.drawSymmetric('M0 -115H27Q10 -136 0 -168Z', '#8c2c24', 0.1);
  canvas.drawLine('M0 -196q-2 -14 6 -24', GOLD_COLOR, 3);
}

export function drawDomedPalace(canvas: Canvas): void {
  const wallColor = canvas.pickItem(['#f4a888', '#fcdca0']);
  const drawPavilion = (x: number, y: number, scale: number) =>
    canvas.drawGroup({ x, y, scale }, () => {
      canvas.drawSymmetric('M0 2H16V-22H0Z', wallColor);
      canvas.drawShape(buildArcade(3, 10, 0, 6, 17), OPENING_COLOR);
      canvas.drawSymmetric('M0 -20H24L15 -26C22 -42 6 -46 1 -52L0 -62Z', '#fff4e0');
    });
  for (const tier of createRange(3)) {
    const [y, halfWidth] = [-tier * 44, 124 - tier * 42];
    canvas.drawSymmetric(`M0 ${y + 6}H${halfWidth}V${y - 44}H0Z`, wallColor, 0.12);
    canvas.drawShape(buildArcade(11 - tier * 4, 21, y - 8, 11, 25), wallColor, 0.62);
    canvas.drawLine(`M${-halfWidth - 3} ${y - 43}H${halfWidth + 3}`, '#fff4e0', 3);
    if (tier < 2) for (const side of [-1, 1]) drawPavilion(side * (halfWidth - 18), y - 45, 1);
  }
  drawPavilion(0, -134, 1.7);
}

export function drawMonastery(canvas: Canvas): void {
  const drawWing = (x: number, width: number, floorCount: number, wallColor: string) =>
    canvas.drawGroup({ x, y: 0, scale: 1.2 }, () =>
      drawHouse(canvas, {
        width,
        floorCount,
        wallColor,
        roofColor: '#802c28',
        trimColor: '#50302c',
        roofType: 'banded',
        trim: 'arches',
      }),
    );
  drawCurvedRoof(canvas, -160, 38, 22, GOLD_COLOR);
  drawWing(8, 70, 5, '#b84838');
  drawWing(84, 60, 3, '#fff8ec');
  drawWing(-60, 76, 3, '#fff8ec');
}
