import type { Canvas } from '../engine/canvas';
import { createRange } from '../engine/math';
import type { Transform } from '../engine/svgSurface';

// Every animal stands on its origin and faces right.

export function drawGiraffe(canvas: Canvas, transform: Transform): void {
  const body =
    'M-40 -84Q-34 -104 8 -114L40 -192L46 -198L68 -184Q68 -178 60 -179L50 -181L30 -104Q30 -78 16 -74Q-14 -68 -36 -72Z';
  canvas.drawGroup(transform, () => {
    canvas.drawLine(
      'M-33 -80L-38 -40L-36 0M-24 -78L-22 -40L-26 0M14 -82L14 0M22 -86L26 -42L28 0',
      '#d8983c',
      6,
      0.15,
    );
    canvas.drawLine('M-39 -88Q-48 -74 -46 -52M44 -196l-2 -10M49 -195v-10', '#6c4024', 2.6);
    canvas.drawShape(body, '#e8ac4c');
    canvas.drawClipped(body, () => {
      for (const index of createRange(110)) {
        const [x, y] = [(index % 10) * 11 - 44, Math.floor(index / 10) * -11 - 70];
        canvas.drawEllipse(
          x + canvas.getRandom(-2, 2),
          y + canvas.getRandom(-2, 2),
          4,
          3.4,
          canvas.tintColor('#8c4c24'),
        );
      }
    });
  });
}

export function drawElephant(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    canvas.drawShape(
      'M-58 0V-54C-62 -104 10 -104 26 -94C50 -108 72 -90 72 -62Q70 -30 80 -16l-8 5Q58 -26 56 -54L36 -52V0H18L14 -34Q-12 -28 -36 -36L-40 0Z',
      '#7c7484',
    );
    canvas.drawShape(
      'M36 -94C4 -104 6 -54 28 -48Q44 -62 36 -94ZM-34 -36L-28 0H-14L-18 -34ZM0 -33V0H12L14 -35Z',
      '#7c7484',
      0.3,
    );
    canvas.drawLine('M54 -56q8 12 24 8', '#fff8ec', 3.4);
  });
}

export function drawDeer(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    canvas.drawLine('M-28 -50L-34 -26L-30 0M-20 -48L-20 0M16 -50V0M22 -52L26 0', '#8c5430', 4.4, 0.2);
    canvas.drawShape(
      'M-36 -62Q-30 -74 14 -70L26 -98L18 -108L32 -104L52 -92Q50 -86 38 -88L30 -56Q24 -40 0 -43Q-36 -38 -36 -62Z',
      '#b06c3c',
    );
    canvas.drawLine(
      'M32 -104Q18 -118 20 -140M24 -116l-12 -6M21 -126l9 -8M35 -104Q46 -120 44 -138M43 -119l10 -6',
      '#5c4030',
      2.2,
    );
    canvas.drawLine('M-36 -64l-3 7', '#fff4e0', 5);
  });
}

export function drawSheep(canvas: Canvas, transform: Transform): void {
  canvas.drawGroup(transform, () => {
    canvas.drawLine('M-12 -10V0M-6 -10V0M8 -10V0M13 -10V0', '#3c3440', 2.6);
    canvas.drawLine('M-11 -20H9M-6 -24H4', '#fff8ec', 21);
    canvas.drawLine('M19 -26l5 5', '#3c3440', 9);
  });
}
