import { drawAwning } from '../buildings/house';
import type { Canvas } from '../engine/canvas';
import { createRange, getCyclicItem } from '../engine/math';
import type { Transform } from '../engine/svgSurface';
import { COAT_COLORS } from './people';

// Every vehicle and ride stands on its origin. Vehicles face right.

const TYRE_COLOR = '#2c2c40';
const GLASS_COLOR = '#cce8f4';

function buildCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 0 -0.1Z`;
}

export function drawTrain(canvas: Canvas, transform: Transform, carriageCount: number): void {
  const color = canvas.pickItem(['#d8383c', '#d8383c', '#2870c0']);
  canvas.drawGroup(transform, () => {
    for (const index of createRange(carriageCount)) {
      canvas.drawGroup({ x: -index * 126, y: 0 }, () => {
        canvas.drawStroke('M-46 -5h0.1M-32 -5h0.1M32 -5h0.1M46 -5h0.1M-66 -14h8', TYRE_COLOR, 11);
        canvas.drawShape(index === 0 ? 'M-60 -8V-50H40Q62 -46 68 -20V-8Z' : 'M-60 -8V-50H60V-8Z', color);
        canvas.drawLine(`M-57 -50H${index === 0 ? 38 : 57}`, '#e8e4e0', 6);
        canvas.drawLine('M-59 -17H60', '#fff4e0', 2.4);
        canvas.drawShape(
          createRange(5)
            .map((bay) => `M${bay * 21 - 52} -42h16v18h-16Z`)
            .join(''),
          GLASS_COLOR,
        );
      });
    }
    canvas.drawEllipse(64, -22, 3, 3, '#fff4c0');
  });
}

export function drawCamperVan(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    canvas.drawEllipse(-8, 0, 118, 7, canvas.palette.shadow, 0.3);
    canvas.drawShape('M-62 -116v-17h46v17Z', '#d03f74');
    canvas.drawShape('M-10 -116v-12h50v12Z', '#ffc440');
    canvas.drawLine('M-70 -115H54M-60 -115v8M44 -115v8', TYRE_COLOR, 2.4);
    canvas.drawShape('M-98 -58V-88Q-98 -108 -76 -108H62Q84 -106 96 -58Z', '#fff8ec');
    canvas.drawShape('M-98 -60H96Q102 -40 98 -16H-98Z', '#20a0a8');
    canvas.drawShape(
      'M-86 -68v-28h34v28ZM-45 -68v-28h34v28ZM-4 -68v-28h34v28ZM40 -68v-28H68Q78 -90 84 -68Z',
      '#486c8c',
    );
    canvas.drawLine('M-8 -58V-20M35 -58V-20M24 -50h6M42 -50h6', '#20a0a8', 1.6, 0.4);
    canvas.drawLine('M-102 -18H102', '#f0ece4', 6);
    canvas.drawEllipse(96, -44, 4, 7, '#fff0b0');
    for (const x of [-56, 60]) {
      canvas.drawShape(buildCircle(x, -17, 18), TYRE_COLOR);
      canvas.drawShape(buildCircle(x, -17, 9), '#f0ece4');
    }
  });
}

export function drawCyclist(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    canvas.drawEllipse(-6, 1, 80, 4, canvas.palette.shadow, 0.25);
    canvas.drawLine('M-14 -76L4 -56L-10 -34', '#343858', 9, 0.3);
    for (const x of [-42, 44]) {
      canvas.drawLine(buildCircle(x, -27, 26), TYRE_COLOR, 3.6);
      canvas.drawLine(
        `M${x - 25} -27h50M${x} -52v50M${x - 18} -45l36 36M${x + 18} -45l-36 36`,
        '#f0ece4',
        0.7,
      );
    }
    canvas.drawLine(
      'M-42 -27L-14 -62L-4 -26ZM-14 -62H32L-4 -26M44 -27L29 -78h-8M-14 -62l-2 -8',
      '#d03f74',
      3.4,
    );
    canvas.drawStroke('M40 -80h18', '#ffb0c8', 9, 1, '0.1 8');
    canvas.drawShape('M35 -77h26l-3 18h-20Z', '#d8a060');
    canvas.drawLine('M-15 -76L12 -58L4 -24h7', '#3c4878', 9);
    canvas.drawLine('M-15 -80L-3 -110', '#ffc440', 19);
    canvas.drawLine('M8 -92L23 -80M3 -128h0.1', '#d9a07c', 5);
    canvas.drawLine('M-1 -110L8 -93', '#ffc440', 7, 0.14);
    canvas.drawShape(buildCircle(4, -128, 9), '#d9a07c');
    canvas.drawShape('M-7 -127C-9 -143 14 -143 17 -131Z', '#d03f74');
  });
}

export function drawFerrisWheel(canvas: Canvas, transform: Transform): void {
  const [hubY, radius] = [-190, 150];
  canvas.drawGroup(transform, () => {
    canvas.drawLine(buildCircle(0, hubY, radius) + buildCircle(0, hubY, radius * 0.72), '#fffaf0', 4);
    for (const index of createRange(12)) {
      const angle = (index * Math.PI) / 6;
      const [x, y] = [Math.cos(angle) * radius, hubY + Math.sin(angle) * radius];
      canvas.drawLine(`M0 ${hubY}L${x} ${y}`, '#fffaf0', 2.4);
      canvas.drawShape(
        `M${x - 14} ${y + 8}q14 -16 28 0v12q0 9 -14 9t-14 -9Z`,
        getCyclicItem(COAT_COLORS.slice(0, 4), index),
      );
      canvas.drawShape(`M${x - 10} ${y + 9}h20v8h-20Z`, GLASS_COLOR);
    }
    canvas.drawLine(`M-70 0L0 ${hubY}L70 0`, '#d03f74', 9);
    canvas.drawShape(buildCircle(0, hubY, 14), '#ffc440');
  });
}

export function drawCircusTent(canvas: Canvas, transform: Transform, color: string): void {
  canvas.drawGroup(transform, () => {
    canvas.drawSymmetric('M0 0H76L70 -60H0Z', '#fff4e0', 0.18);
    canvas.drawPath('M0 -56Q-6 -20 -26 0H26Q6 -20 0 -56Z', '#f8b048');
    [80, 54, 20].forEach((radius, index) =>
      canvas.drawSymmetric(
        `M0 -134Q${radius * 0.3} -88 ${radius} -66H0Z`,
        index % 2 ? '#fff8ec' : color,
        0.14,
      ),
    );
    drawAwning(canvas, -68, 176, 9, color);
    canvas.drawShape('M-1 -130v-28l24 8l-22 7v13Z', '#ffc440');
  });
}
