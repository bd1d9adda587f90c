import type { Canvas } from '../engine/canvas';
import { createRange } from '../engine/math';

export type RoofType =
  'gable' | 'chalet' | 'stepped' | 'hip' | 'mansard' | 'flat' | 'banded' | 'parapet' | 'curved' | 'thatch';

interface Roof {
  halfWidth: number;
  sideWidth: number;
  wallColor: string;
  roofColor: string;
}

type DrawRoof = (canvas: Canvas, roof: Roof) => void;

const ATTIC_COLOR = '#3c4460';

function drawGable(
  canvas: Canvas,
  { halfWidth, sideWidth, wallColor, roofColor }: Roof,
  pitch: number,
  overhang: number,
): void {
  const rise = halfWidth * pitch;
  const eave = halfWidth + overhang;
  canvas.drawShape(`M${-sideWidth * 0.7} ${-rise + 4}v-12h6v12Z`, wallColor, 0.4);
  canvas.drawShape(`M${-halfWidth} 1L0 ${-rise}L${halfWidth} 1Z`, wallColor);
  canvas.drawShape(`M${-eave - sideWidth} 3L${-sideWidth} ${-rise}H0L${-eave} 3Z`, roofColor, 0.14);
  const courses = [0.25, 0.5, 0.75].map(
    (fraction) => `M${-eave * fraction} ${-rise * (1 - fraction)}h${-sideWidth + 1}`,
  );
  canvas.drawLine(courses.join(''), roofColor, 0.7, 0.34);
  canvas.drawLine(`M${-eave} 3L0 ${-rise}L${eave} 3`, roofColor, 3.2);
  canvas.drawShape(`M-3 ${-rise * 0.2}v-5a3 3 0 0 1 6 0v5Z`, ATTIC_COLOR);
}

function drawHip(
  canvas: Canvas,
  { halfWidth, sideWidth, roofColor }: Roof,
  rise: number,
  inset: number,
): void {
  const [eave, ridge] = [halfWidth + 4, halfWidth - inset];
  canvas.drawRect(-halfWidth, 0, halfWidth * 2, 4, canvas.palette.shadow, 0.22);
  canvas.drawShape(`M${-eave - sideWidth} 1L${-ridge - sideWidth * 0.6} ${-rise}H0V1Z`, roofColor, 0.36);
  canvas.drawShape(`M${-eave + 2} 1L${-ridge} ${-rise}H${ridge}L${eave} 1Z`, roofColor);
  const tiles = createRange(9).map(
    (index) => `M${ridge * (index / 5 - 0.8)} ${1 - rise}L${eave * (index / 5 - 0.8)} 0`,
  );
  canvas.drawLine(tiles.join(''), roofColor, 0.7, 0.2);
}

/** Draws a tiled roof with upturned eaves, centered on x = 0 with its eaves at `y`. */
export function drawCurvedRoof(
  canvas: Canvas,
  y: number,
  halfWidth: number,
  rise: number,
  color: string,
): void {
  const tileColor = canvas.palette.isWinter ? '#ffffff' : color;
  const [eave, ridge] = [halfWidth + rise * 0.75, halfWidth * 0.62];
  const tipY = y - rise * 0.28;
  canvas.drawSymmetric(`M0 ${y + 4}H${halfWidth}L${eave - 2} ${tipY + 3}H0Z`, '#4a2c28', 0.1);
  canvas.drawSymmetric(
    `M0 ${y - rise}H${ridge}Q${halfWidth * 0.9} ${y - rise * 0.25} ${eave} ${tipY}Q${eave - rise * 0.4} ${y + 1} ${halfWidth * 0.7} ${y + 1}H0Z`,
    tileColor,
    0.12,
  );
  const tiles = createRange(11).map(
    (index) => `M${ridge * (index / 5 - 1)} ${y - rise + 1}L${halfWidth * (index / 5 - 1)} ${y - 0.5}`,
  );
  canvas.drawLine(tiles.join(''), tileColor, 0.8, 0.3);
  canvas.drawLine(`M${-ridge - 3} ${y - rise - 3}l3 3H${ridge}l3 -3`, color, 2.4, 0.3);
}

const drawFlat: DrawRoof = (canvas, { halfWidth, sideWidth, wallColor }) => {
  canvas.drawShape(`M${-halfWidth - sideWidth} 1v-5h${sideWidth + 1}v5Z`, wallColor, 0.34);
  canvas.drawShape(`M${-halfWidth} 1v-8h5v3H${halfWidth - 5}v-3h5v8Z`, wallColor);
  canvas.drawStroke(`M${-halfWidth + 5} 2H${halfWidth}`, canvas.tintColor(wallColor, 0.35), 1.6, 1, '0.1 6');
};

const ROOFS: Record<RoofType, DrawRoof> = {
  gable: (canvas, roof) => drawGable(canvas, roof, 1.25, 2),
  chalet: (canvas, roof) => drawGable(canvas, roof, 0.7, 7),
  hip: (canvas, roof) => drawHip(canvas, roof, 15, 10),
  thatch: (canvas, roof) =>
    drawHip(canvas, { ...roof, halfWidth: roof.halfWidth + 4 }, 32, roof.halfWidth * 0.85),
  flat: drawFlat,
  curved: (canvas, { halfWidth, sideWidth, roofColor }) =>
    canvas.drawGroup({ x: -sideWidth / 2, y: 0 }, () =>
      drawCurvedRoof(canvas, 0, halfWidth + sideWidth / 2, 19, roofColor),
    ),
  mansard: (canvas, roof) => {
    canvas.drawShape(`M${roof.halfWidth * 0.4} -20v-10h7v10Z`, roof.wallColor, 0.25);
    drawHip(canvas, roof, 23, 6);
    for (const x of [-roof.halfWidth * 0.42, roof.halfWidth * 0.42]) {
      canvas.drawShape(`M${x - 5} -3v-10l5 -4l5 4v10Z`, roof.wallColor);
      canvas.drawShape(`M${x - 2.8} -4v-8h5.6v8Z`, ATTIC_COLOR);
    }
  },
  stepped: (canvas, { halfWidth, sideWidth, wallColor, roofColor }) => {
    const step = halfWidth / 4;
    const outline = `M${-halfWidth} 1${`v-9h${step}`.repeat(4)}${`h${step}v9`.repeat(4)}`;
    canvas.drawShape(`M${-halfWidth - sideWidth - 2} 1L${-sideWidth - 4} -29H0V1Z`, roofColor, 0.2);
    canvas.drawShape(`${outline}Z`, wallColor);
    canvas.drawLine(outline, '#fff4e0', 1.4);
    canvas.drawShape('M-4 -6v-9a4 4 0 0 1 8 0v9Z', ATTIC_COLOR);
  },
  parapet: (canvas, { halfWidth, sideWidth, wallColor }) => {
    const outline = `M${-halfWidth} -7H-14Q0 -21 14 -7H${halfWidth}`;
    canvas.drawShape(`M${-halfWidth - sideWidth} 1v-7h${sideWidth + 1}v7Z`, wallColor, 0.4);
    canvas.drawShape(`${outline}V1H${-halfWidth}Z`, wallColor);
    canvas.drawLine(`${outline}M${-halfWidth} 0H${halfWidth}`, '#fff4e0', 2.2);
  },
  banded: (canvas, { halfWidth, sideWidth, roofColor }) => {
    canvas.drawShape(`M${-halfWidth - sideWidth} 3v-8H${halfWidth}v8Z`, roofColor);
    canvas.drawLine(`M${-halfWidth - sideWidth - 2} -6H${halfWidth + 2}`, '#f0c060', 2.2);
  },
};

/** Draws a roof whose eaves lie on y = 0. */
export function drawRoof(canvas: Canvas, roofType: RoofType, roof: Roof): void {
  ROOFS[roofType](canvas, roof);
}
