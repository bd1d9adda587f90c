import { drawAwning, LAMP_COLOR } from '../buildings/house';
import type { Canvas } from '../engine/canvas';
import { createRange, formatPoints, getCyclicItem, sampleCurve, type Point } from '../engine/math';
import type { Transform } from '../engine/svgSurface';
import { COAT_COLORS, drawPerson } from './people';

const IRON_COLOR = '#2c3048';
const WOOD_COLOR = '#8a5434';

export function drawBulb(canvas: Canvas, x: number, y: number, radius: number): void {
  canvas.drawGlow(x, y, radius * 5.5, radius * 5.5, '#ffc060', 0.85);
  canvas.drawEllipse(x, y, radius, radius, '#fff4cc');
}

export function drawStreetLamp(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    canvas.drawGlow(0, -176, 70, 70, '#ffc060', 0.7);
    canvas.drawPath('M-13 -190h26l-5 28h-16Z', '#fff0c0');
    canvas.drawShape('M-17 -189L0 -204L17 -189ZM-9 -163H9L2.5 -152V-36L8 0H-8L-2.5 -36V-152Z', IRON_COLOR);
  });
}

/** Draws a sagging cord from `start` to `end` that carries bulbs, paper lanterns or pennants. */
export function drawGarland(
  canvas: Canvas,
  [startX, startY]: Point,
  [endX, endY]: Point,
  kind: 'bulbs' | 'lanterns' | 'pennants',
): void {
  const span = endX - startX;
  const points = sampleCurve(Math.round(span / (kind === 'lanterns' ? 76 : 46)), (fraction) => [
    startX + span * fraction,
    startY + (endY - startY) * fraction + span * 0.34 * fraction * (1 - fraction),
  ]);
  canvas.drawLine(formatPoints(points), IRON_COLOR, 1.6);
  points.slice(1, -1).forEach(([x, y], index) => {
    if (kind === 'bulbs') return drawBulb(canvas, x, y + 7, 6);
    if (kind === 'pennants')
      return canvas.drawShape(`M${x - 14} ${y}h28l-14 32Z`, getCyclicItem(COAT_COLORS, index));
    canvas.drawGlow(x, y + 20, 46, 46, '#ffb060', 0.5);
    canvas.drawEllipse(x, y + 20, 18, 16, index % 3 === 1 ? '#f8a838' : '#e4443c');
    canvas.drawEllipse(x + 2, y + 20, 8, 14, LAMP_COLOR, 0.45);
    canvas.drawLine(`M${x - 6} ${y + 4}h12M${x - 6} ${y + 36}h12M${x} ${y + 36}v10`, '#803020', 3);
  });
}

export function drawParasol(canvas: Canvas, transform: Transform, color: string): void {
  canvas.drawGroup(transform, () => {
    canvas.drawLine('M0 0V-150', '#6c5040', 3.4);
    [84, 54, 20].forEach((radius, index) => {
      canvas.drawSymmetric(
        `M0 -152Q${radius * 0.75} -148 ${radius} -114Q${radius * 0.5} -119 0 -113Z`,
        index % 2 ? '#fff8ec' : color,
        0.14,
      );
    });
  });
}

export function drawCafeTable(canvas: Canvas, transform: Transform, color: string): void {
  canvas.drawGroup(transform, () => {
    canvas.drawEllipse(-14, 2, 92, 8, canvas.palette.shadow, 0.2);
    drawParasol(canvas, { x: 0, y: 0 }, color);
    for (const side of [-1, 1]) {
      canvas.drawLine(`M${side * 46} -32v30M${side * 52} -32v30`, '#343858', 6);
      drawPerson(canvas, {
        x: side * 48,
        y: -30,
        height: 112,
        pose: 'sitting',
        hasDress: side > 0,
        isMirrored: side > 0,
      });
      canvas.drawLine(
        `M${side * 36} 2L${side * 38} -28H${side * 62}L${side * 65} 2M${side * 38} -28v-20q${side * 12} -9 ${side * 24} 0v20`,
        WOOD_COLOR,
        2.6,
      );
    }
    canvas.drawLine('M-26 -46H26M-13 -53h1M12 -53h1', '#fff8ec', 6);
    canvas.drawLine('M-14 0H14', IRON_COLOR, 3);
  });
}

export function drawMarketStall(canvas: Canvas, transform: Transform, color: string): void {
  canvas.drawGroup(transform, () => {
    canvas.drawEllipse(-14, 2, 100, 8, canvas.palette.shadow, 0.2);
    canvas.drawRect(-70, -124, 140, 80, canvas.tintColor(color, 0.6), 0.75);
    drawPerson(canvas, { x: 20, y: 0, height: 104, coatColor: '#fff0dc' });
    canvas.drawLine('M-70 0V-130M70 0V-130', WOOD_COLOR, 4);
    drawAwning(canvas, -152, 168, 28, color);
    for (const crateX of [-51, -17, 17, 51]) {
      const produceColor = canvas.pickItem(['#f04c3c', '#ffa428', '#ffd840', '#78b840', '#a04898']);
      for (const [offsetX, offsetY] of [
        [0, -16],
        [-5, -9],
        [5, -9],
        [-10, -2],
        [0, -2],
        [10, -2],
      ] as const) {
        canvas.drawLine(
          `M${crateX + offsetX} ${offsetY - 48}h0.1`,
          produceColor,
          10,
          canvas.getRandom(0, 0.16),
        );
      }
      canvas.drawShape(`M${crateX - 16} -48h32v14h-32Z`, '#e0b078');
    }
    canvas.drawShape('M-74 -35H74V0H-74Z', WOOD_COLOR);
    canvas.drawLine('M-73 -23H73M-73 -11H73', WOOD_COLOR, 1, 0.3);
  });
}

export function drawCabin(canvas: Canvas, transform: Transform): void {
  const { isWinter, mist } = canvas.palette;
  const roofColor = isWinter
    ? '#f0f4ff'
    : canvas.landscape === 'tropical'
      ? '#a88448'
      : canvas.pickItem(['#33403e', '#8c3c34']);
  canvas.drawGroup(transform, () => {
    canvas.drawGlow(0, -30, 260, 190, '#ffb454', 0.42);
    if (canvas.landscape !== 'tropical') {
      canvas.drawShape('M-88 -120v-64h-3v-6h21v6h-3v64Z', '#5c5450');
      for (const index of createRange(14)) {
        canvas.drawGlow(
          -80 + Math.sin(index * 0.5) * index * 1.6 - index * 2,
          -196 - index * 9,
          12 + index * 2,
          12 + index * 1.3,
          mist,
          0.6 - index * 0.04,
        );
      }
    }
    canvas.drawShape('M0 -190L-105 -172L-188 -6L-92 2Z', roofColor);
    canvas.drawLine(
      createRange(7)
        .map((index) => `M${-13 * (index + 1)} ${-186 + index * 2.3}l-87 180`)
        .join(''),
      roofColor,
      1.2,
      0.25,
    );
    canvas.drawShape('M0 -186L-90 0H90Z', WOOD_COLOR);
    canvas.drawPath('M0 -152L-68 -8H68Z', canvas.createRamp(['#ff9e48', LAMP_COLOR, '#fff0b8'], -150, 0));
    canvas.drawPath(
      'M-56 -8v-18q0 -5 6 -5h22v23ZM34 -8v-12h-5q-4 -22 9 -26q12 6 8 26h-4v12Z',
      '#a85c30',
      0.7,
    );
    canvas.drawLine('M0 -152V-74M-38 -74H38M-22 -74V-8M22 -74V-8M-20 -112H20', WOOD_COLOR, 5);
    canvas.drawLine('M-96 4L0 -192L96 4M-116 5H140M-26 15H26M-32 25H32', '#c88850', 8);
    canvas.drawLine('M56 -28H140M70 -28V24M94 -28V0M117 -28V0M140 -28V26M-112 8V24', '#5c3624', 3.5);
  });
}

export function drawTent(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    canvas.drawGlow(0, -20, 190, 110, '#ffb454', 0.4);
    canvas.drawShape('M0 -112L-96 -100L-160 -4L-70 2Z', '#e06834', 0.2);
    canvas.drawPath('M0 -112Q-28 -44 -72 2H76Q30 -44 0 -112Z', '#f8a03c');
    canvas.drawPath(
      'M0 -92Q-8 -34 -32 2H36Q10 -34 0 -92Z',
      canvas.createRamp(['#ffc860', '#fff4c4'], -90, 0),
    );
    canvas.drawLine('M0 -120V-110L118 4', '#5c4030', 1.6);
  });
}

export function drawCampfire(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    canvas.drawGlow(0, -20, 190, 130, '#ff9c40', 0.75);
    canvas.drawStroke('M-32 4L28 -8M32 4L-28 -8', '#54301c', 9);
    ['#f0602c', '#ffa838', '#fff0b0'].forEach((color, index) => {
      canvas.drawGroup({ x: 0, y: -5, scale: 1 - index * 0.29 }, () =>
        canvas.drawPath(
          'M0 0C-34 0 -30 -30 -18 -48Q-16 -36 -10 -34Q-14 -62 4 -84Q4 -60 16 -46Q20 -50 20 -58C36 -30 32 0 0 0Z',
          color,
        ),
      );
    });
    for (const index of createRange(7))
      canvas.drawEllipse(canvas.getRandom(-22, 26), -84 - index * 10, 1.5, 1.5, LAMP_COLOR);
  });
}

export function drawLighthouse(canvas: Canvas, transform: Transform): void {
  const tower = 'M-31 8L-19 -190H19L31 8Z';
  const bandColor = canvas.pickItem(['#d8404c', '#d8404c', '#30446c']);
  canvas.drawGroup(transform, () => {
    canvas.drawShape('M20 8V-36H92V8Z', '#fffaf0', 0.06);
    canvas.drawShape('M20 -34V-58H82L99 -34ZM44 -24h9v13h-9ZM68 -24h9v13h-9Z', bandColor, 0.15);
    canvas.drawShape(tower, '#fffaf0');
    canvas.drawClipped(tower, () => {
      for (const y of [-160, -84]) canvas.drawShape(`M-40 ${y}q40 7 80 0v38q-40 7 -80 0Z`, bandColor);
      canvas.drawPath('M-5 -190H-40V8H-9Z', canvas.palette.shadow, 0.28);
    });
    canvas.drawGlow(0, -212, 90, 90, '#ffe08c', 0.85);
    canvas.drawRect(-14, -228, 28, 34, '#ffeaa8');
    canvas.drawLine('M-14 -228v34M0 -228v34M14 -228v34M-27 -193v-13H27v13M0 -246v-12', IRON_COLOR, 2);
    canvas.drawLine('M-26 -191H26M4 -110v7M4 -14v18', IRON_COLOR, 7);
    canvas.drawSymmetric('M0 -227H20Q14 -246 0 -248Z', bandColor);
  });
}

export function drawLookoutTower(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    canvas.drawLine('M-58 0L-34 -240M58 0L34 -240', WOOD_COLOR, 7, 0.2);
    canvas.drawLine(
      'M-56 -10L50 -90H-50L42 -170H-42L34 -240M56 -10L-50 -90M50 -90L-42 -170M42 -170L-34 -240',
      WOOD_COLOR,
      3.4,
      0.2,
    );
    canvas.drawGlow(0, -280, 120, 90, '#ffb454', 0.5);
    canvas.drawSymmetric('M0 -240H40V-308H0Z', WOOD_COLOR);
    canvas.drawPath('M-33 -300h19v30h-19ZM-9 -300H9v30H-9ZM14 -300H33v30H14Z', LAMP_COLOR);
    canvas.drawSymmetric('M0 -306H64L0 -346Z', '#b8443c');
    canvas.drawLine('M-62 -240H62V-262H-62ZM-31 -240v-22M0 -240v-22M31 -240v-22', '#d8a060', 3.4);
  });
}
