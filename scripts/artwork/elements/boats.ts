import type { Canvas } from '../engine/canvas';
import { createRange } from '../engine/math';
import type { Transform } from '../engine/svgSurface';
import { COAT_COLORS, drawPerson } from './people';

// Every boat's waterline passes through its origin.

function drawWake(canvas: Canvas, halfWidth: number): void {
  for (const index of createRange(7)) {
    canvas.drawEllipse(
      canvas.getRandom(-6, 6),
      6 + index * 4.4,
      halfWidth * (1 - index / 8),
      1.7,
      canvas.palette.shadow,
      0.34,
    );
  }
  for (const radius of [halfWidth * 1.6, halfWidth * 2.3]) {
    canvas.drawStroke(
      `M${-radius} 3q${radius} ${radius * 0.17} ${radius * 2} 0`,
      canvas.palette.mist,
      1.2,
      0.4,
    );
  }
}

function drawHull(canvas: Canvas, color: string): void {
  canvas.drawShape('M-56 -15Q0 -3 58 -16Q50 5 34 5H-36Q-50 4 -56 -15Z', color);
  canvas.drawLine('M-56 -15Q0 -3 58 -16', '#ffe9d2', 2);
}

export function drawSailboat(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    drawWake(canvas, 46);
    canvas.drawShape('M0 -14V-112Q30 -62 44 -16Z', '#fffaf0');
    canvas.drawShape(
      'M-4 -102Q-34 -56 -42 -15L-4 -17Q-11 -56 -4 -102Z',
      canvas.pickItem(['#f08a7c', '#ffc440', '#e0507c']),
    );
    canvas.drawLine('M-1 -116V-6', '#4a3840', 2);
    drawHull(canvas, '#26406a');
  });
}

export function drawRowboat(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    drawWake(canvas, 46);
    drawPerson(canvas, { x: 2, y: -3, height: 76, pose: 'sitting', hasHat: true, coatColor: '#fff1dc' });
    drawHull(canvas, '#c23f55');
    canvas.drawLine('M14 -16L-30 10', '#8c5c3c', 2);
    canvas.drawLine('M-28 9l-12 7', '#8c5c3c', 4.5);
  });
}

export function drawRaft(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    drawWake(canvas, 58);
    COAT_COLORS.slice(0, 3).forEach((coatColor, index) => {
      drawPerson(canvas, { x: index * 32 - 32, y: -8, height: 70, pose: 'sitting', coatColor });
    });
    canvas.drawLine('M-58 -9Q0 0 60 -12', '#ffb428', 19);
    canvas.drawLine('M-58 -6Q0 3 60 -9', '#c85c1c', 2);
    canvas.drawLine('M-18 -30L-44 10M46 -30L22 12', '#343858', 2.6);
    canvas.drawStroke('M-76 5Q0 18 82 0', '#ffffff', 7, 0.9, '14 9 2 9');
  });
}

export function drawFerry(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    drawWake(canvas, 76);
    canvas.drawShape('M-10 -50l2 -22h14l2 22Z', '#f0a030');
    canvas.drawShape('M-66 -14V-36H-44V-53H34L42 -36H54L64 -14Z', '#fffaf0');
    canvas.drawStroke('M-56 -26H50M-34 -44H30', canvas.tintColor('#3c5478'), 7, 1, '3 11');
    canvas.drawShape('M-82 -16H60L92 -22Q82 4 66 5H-72Z', '#c23f55');
  });
}

export function drawTallShip(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    drawWake(canvas, 84);
    canvas.drawLine('M-92 -26L-44 -150L24 -178L128 -40', '#4a3840', 0.7);
    canvas.drawShape('M36 -158Q84 -96 120 -42L58 -40Q58 -100 36 -158Z', '#f08a7c');
    for (const [x, scale] of [
      [-44, 0.84],
      [24, 1],
    ] as const) {
      canvas.drawGroup({ x, y: -14, scale }, () => {
        canvas.drawLine('M0 0V-178', '#4a3840', 2.6);
        canvas.drawShape('M0 -178l-20 5l20 6Z', '#d03f74');
        for (const [y, width] of [
          [-72, 33],
          [-120, 26],
          [-158, 18],
        ] as const) {
          canvas.drawSymmetric(
            `M0 ${y}H${width}q${width * 0.4} ${width * 0.8} 3 ${width * 1.2 + 12}Q${width / 2} ${y + width * 1.2 + 5} 0 ${y + width * 1.2 + 5}Z`,
            '#fffaf0',
            0.12,
          );
        }
      });
    }
    canvas.drawShape('M-96 -30Q0 -12 96 -30L130 -41L96 -24Q84 4 66 5H-76Q-92 -4 -96 -30Z', '#26406a');
    canvas.drawStroke('M-78 -14Q0 -4 80 -14', '#ffe9d2', 3.4, 1, '0.1 13');
  });
}

/** Draws a rowboat or a sailboat. */
export function drawSmallBoat(canvas: Canvas, transform: Transform): void {
  canvas.pickItem([drawRowboat, drawSailboat])(canvas, transform);
}

/** Draws a pier from the bottom edge to (`x`, `y`), with a person at its end. */
export function drawPier(canvas: Canvas, x: number, y: number): void {
  const getOffset = (index: number) => index ** 1.42 * 5.2;
  for (const index of createRange(22)) {
    const [plankY, plankHeight] = [y + getOffset(index), getOffset(index + 1) - getOffset(index)];
    const halfWidth = 42 + getOffset(index) / 2;
    if (index % 5 === 0) {
      const buildPost = (side: number) =>
        `M${x + side * (halfWidth + 3)} ${plankY - 22 - index * 2}v${44 + index * 5}`;
      canvas.drawLine(buildPost(-1) + buildPost(1), '#b8845c', 8 + index * 0.6, 0.6);
    }
    const plank = `M${x - halfWidth} ${plankY}h${halfWidth * 2}l${plankHeight / 2} ${plankHeight - 1.2}H${x - halfWidth - plankHeight / 2}Z`;
    canvas.drawShape(plank, '#c89464', canvas.getRandom(0.05, 0.22) + index * 0.022);
  }
  drawPerson(canvas, { x, y: y + 14, height: 150, hasHat: true, coatColor: '#d03f74' });
}
