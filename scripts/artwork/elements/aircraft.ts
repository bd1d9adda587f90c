import type { Canvas } from '../engine/canvas';
import { createRange, formatPoints, type Point } from '../engine/math';
import type { Transform } from '../engine/svgSurface';

export function drawBalloon(canvas: Canvas, transform: Transform, color: string): void {
  const { shadow, sun } = canvas.palette;
  const buildEnvelope = (ratio: number) =>
    `M0 -54C${66 * ratio} -54 ${62 * ratio} 12 ${11 * ratio} 60H${-11 * ratio}C${-62 * ratio} 12 ${-66 * ratio} -54 0 -54Z`;
  canvas.drawGroup(transform, () => {
    [1, 0.76, 0.46, 0.16].forEach((ratio, index) =>
      canvas.drawShape(buildEnvelope(ratio), index % 2 ? '#fff4e0' : color),
    );
    canvas.drawPath(
      buildEnvelope(1),
      canvas.createGradient(
        [
          [0, sun, 0.3],
          [0.45, shadow, 0],
          [1, shadow, 0.45],
        ],
        [50, -20],
        [-50, 20],
      ),
    );
    canvas.drawLine('M-10 60L-6 74M10 60L6 74', '#5a4038', 1);
    canvas.drawShape('M-8 73h16l-2 11h-12Z', '#7a5038');
  });
}

export function drawParaglider(canvas: Canvas, transform: Transform): void {
  const getPoint = (position: number, radius: number): Point => {
    const angle = position * 0.22 - 0.99;
    return [Math.sin(angle) * radius * 1.25, 70 - Math.cos(angle) * radius];
  };
  canvas.drawGroup({ angle: 12, ...transform }, () => {
    for (const index of createRange(9)) {
      canvas.drawStroke(
        formatPoints([getPoint(index + 0.5, 68), [0, 104]]),
        canvas.getDepthColor(0.9),
        0.7,
        0.6,
      );
      const panel = [
        getPoint(index, 90),
        getPoint(index + 1.04, 90),
        getPoint(index + 1.04, 66),
        getPoint(index, 66),
      ];
      canvas.drawPolygon(panel, canvas.tintColor(index % 3 === 1 ? '#ffd060' : '#d03f74'));
    }
    canvas.drawLine('M1 122l13 2l5 10', '#343858', 6);
    canvas.drawLine('M0 110v11', '#1c94a4', 9);
    canvas.drawLine('M1 101h0.1', '#fff4e0', 9);
  });
}

/** Draws a kite at `position` with its line running to `handPosition`. */
export function drawKite(canvas: Canvas, [x, y]: Point, [handX, handY]: Point, scale: number): void {
  canvas.drawLine(`M${handX} ${handY}Q${x} ${(y + handY) / 2 + 40} ${x} ${y}`, '#5c6c84', 1.5);
  canvas.drawGroup({ x, y, scale, angle: 24 }, () => {
    canvas.drawShape('M0 -42L28 -8H0Z', '#ffc440');
    canvas.drawShape('M0 -42L-28 -8H0Z', '#e0507c');
    canvas.drawShape('M0 44L28 -8H0Z', '#3185fc');
    canvas.drawShape('M0 44L-28 -8H0Z', '#ff8c5c');
    canvas.drawStroke('M0 44q24 14 20 34t30 34', canvas.tintColor('#e0507c'), 3, 1, '9 6');
  });
}

export function drawCableCar(canvas: Canvas): void {
  canvas.drawLine('M0 520L1080 250M0 530L1080 260', '#2c3654', 2);
  canvas.drawGroup({ x: 660, y: 360, scale: 1.25 }, () => {
    canvas.drawLine('M-16 4L16 -4M0 0q10 18 0 36', '#2c3654', 5);
    canvas.drawSymmetric('M0 34H28Q40 36 40 66Q40 102 28 102H0Z', '#dc3c48', 0.14);
    canvas.drawShape('M-33 70Q-33 46 -26 44H-12V70ZM-8 44H8V70H-8ZM12 44H26Q33 46 33 70H12Z', '#d8f0fc');
    canvas.drawLine('M-38 82H38', '#fff8ec', 3);
  });
}
