import type { Canvas } from '../engine/canvas';
import { createRange } from '../engine/math';
import { buildArcade, buildArch, drawHouse } from './house';

// Every landmark stands on the origin and is about 230 units tall.

export const OPENING_COLOR = '#40384c';

/** Right halves of tower caps that are 40 units wide at y = 0. */
const CAPS = {
  spire: 'M0 1H24Q8 -24 0 -88Z',
  cone: 'M0 1H25Q10 -14 0 -44Z',
  pyramid: 'M0 1H25L0 -20Z',
  onion: 'M0 1H20C38 -24 6 -30 6 -40C18 -52 0 -54 0 -76Z',
  dome: 'M0 1H21C21 -18 10 -26 4 -27V-36L0 -44Z',
  battlements: 'M0 1H20L24 -4V-16H16V-10H10V-16H3V-10H0Z',
};

interface Tower {
  x: number;
  width: number;
  height: number;
  wallColor: string;
  capColor: string;
  capType: keyof typeof CAPS;
  hasClock?: boolean;
}

export function drawTower(
  canvas: Canvas,
  { x, width, height, wallColor, capColor, capType, hasClock }: Tower,
): void {
  const scale = width / 40;
  const topY = -height / scale;
  canvas.drawGroup({ x, y: 0, scale }, () => {
    canvas.drawShape(`M-20 6V${topY}h40V6Z`, wallColor);
    canvas.drawShape(`M-20 6V${topY}h12V6Z`, wallColor, 0.36);
    canvas.drawLine(`M-21 ${topY + 2}h42M-21 ${topY + 38}h42`, wallColor, 2.6, 0.2);
    canvas.drawShape(
      buildArch(0, topY + 32, 8, 21) + buildArch(12, topY + 32, 8, 21) + buildArch(6, topY * 0.2, 6, 14),
      OPENING_COLOR,
    );
    if (hasClock) {
      canvas.drawEllipse(6, topY + 55, 11, 11, canvas.tintColor(wallColor, 0.5));
      canvas.drawEllipse(6, topY + 55, 9, 9, '#fff6e0');
      canvas.drawLine(`M6 ${topY + 49}v6l4 2`, OPENING_COLOR, 1.3);
    }
    canvas.drawGroup({ x: 0, y: topY }, () => canvas.drawSymmetric(CAPS[capType], capColor, 0.34));
  });
}

function drawHall(
  canvas: Canvas,
  x: number,
  width: number,
  floorCount: number,
  wallColor: string,
  roofColor: string,
): void {
  canvas.drawGroup({ x, y: 0, scale: 1.2 }, () =>
    drawHouse(canvas, {
      width,
      floorCount,
      wallColor,
      roofColor,
      trimColor: '#6c4430',
      roofType: 'hip',
      trim: 'arches',
    }),
  );
}

export function drawChurch(canvas: Canvas): void {
  const capType = canvas.architecture === 'european' ? canvas.pickItem(['spire', 'onion'] as const) : 'spire';
  const capColor = canvas.pickItem(['#a8443c', '#3c7c70']);
  drawHall(canvas, 48, 62, 2, '#fff4e2', '#b84c38');
  drawTower(canvas, {
    x: -12,
    width: 40,
    height: 150,
    wallColor: '#fff4e2',
    capColor,
    capType,
    hasClock: true,
  });
}

export function drawCathedral(canvas: Canvas): void {
  const wallColor = '#ecd2ac';
  drawHall(canvas, 84, 70, 3, wallColor, '#4c8478');
  canvas.drawShape('M-30 6V-110L0 -146L30 -110V6Z', wallColor, 0.1);
  canvas.drawShape(`${buildArch(0, 4, 22, 48)}M-13 -88a13 13 0 1 0 0 -0.1Z`, OPENING_COLOR);
  canvas.drawLine('M-12 -88H12M0 -100V-76M-9 -97L9 -79M9 -97L-9 -79', wallColor, 1.4);
  for (const x of [-42, 42])
    drawTower(canvas, { x, width: 36, height: 165, wallColor, capColor: '#3c7068', capType: 'spire' });
}

function drawCurtainWall(canvas: Canvas, color: string): void {
  canvas.drawShape(`M-120 8V-44${'h7v-7h8v7'.repeat(16)}V8Z`, color, 0.12);
  canvas.drawShape(buildArch(10, 8, 20, 36), OPENING_COLOR);
}

export function drawCastle(canvas: Canvas): void {
  const [wallColor, capColor] = ['#f8e6c8', canvas.pickItem(['#c0503a', '#48608c'])];
  drawTower(canvas, { x: -40, width: 42, height: 185, wallColor, capColor, capType: 'cone' });
  drawHall(canvas, 30, 84, 4, wallColor, capColor);
  drawTower(canvas, { x: 74, width: 26, height: 150, wallColor, capColor, capType: 'spire' });
  drawCurtainWall(canvas, wallColor);
  for (const x of [-116, 116])
    drawTower(canvas, { x, width: 36, height: 90, wallColor, capColor, capType: 'cone' });
}

export function drawFortress(canvas: Canvas): void {
  const wallColor = canvas.architecture === 'british' ? '#c4bcac' : '#e8c490';
  const towers = { wallColor, capColor: wallColor, capType: 'battlements' } as const;
  drawTower(canvas, { ...towers, x: 44, width: 38, height: 190 });
  drawTower(canvas, { ...towers, x: -20, width: 70, height: 140 });
  drawCurtainWall(canvas, wallColor);
  for (const x of [-116, 116]) drawTower(canvas, { ...towers, x, width: 40, height: 84 });
}

export function drawBellTower(canvas: Canvas): void {
  drawHall(canvas, 50, 64, 2, '#fce4b8', '#c8603a');
  drawTower(canvas, {
    x: -12,
    width: 40,
    height: 195,
    wallColor: '#f6dcac',
    capColor: '#c8603a',
    capType: 'pyramid',
    hasClock: true,
  });
}

export function drawBasilica(canvas: Canvas): void {
  drawTower(canvas, {
    x: 20,
    width: 96,
    height: 130,
    wallColor: '#fcecd0',
    capColor: '#cc5c38',
    capType: 'dome',
  });
  drawHall(canvas, 36, 118, 2, '#fcecd0', '#c8603a');
  drawTower(canvas, {
    x: -82,
    width: 34,
    height: 200,
    wallColor: '#f6d8b0',
    capColor: '#c8603a',
    capType: 'pyramid',
  });
}

export function drawDomedChapel(canvas: Canvas): void {
  drawTower(canvas, {
    x: 10,
    width: 84,
    height: 112,
    wallColor: '#ffffff',
    capColor: '#2068d0',
    capType: 'dome',
  });
  canvas.drawShape('M-52 6V-52H74V6Z', '#ffffff', 0.05);
  canvas.drawShape('M-104 6V-92h10v-22a17 17 0 0 1 34 0v22h10V6Z', '#ffffff');
  canvas.drawShape(
    buildArch(-77, -96, 13, 24) +
      buildArch(-89, -60, 13, 24) +
      buildArch(-65, -60, 13, 24) +
      buildArch(10, 6, 22, 42),
    '#2858a8',
  );
}

export function drawBaroqueChurch(canvas: Canvas): void {
  const wallColor = canvas.pickItem(['#f8c448', '#fff4e0', '#f4a088']);
  const gable = 'M-40 -96Q-22 -98 -18 -118Q0 -142 18 -118Q22 -98 40 -96';
  canvas.drawShape(`${gable}V6H-40Z`, wallColor);
  canvas.drawLine(`${gable}M-40 -94H40M-40 -56H40M-22 -94V4M22 -94V4`, '#fffaf0', 3.5);
  canvas.drawShape(buildArch(0, 6, 24, 48) + buildArch(0, -64, 14, 24), '#5c3428');
  for (const x of [-56, 56])
    drawTower(canvas, { x, width: 38, height: 160, wallColor, capColor: '#c05840', capType: 'dome' });
}

export function drawTownHall(canvas: Canvas): void {
  const wallColor = canvas.pickItem(['#d88c68', '#f0dcb8']);
  drawHall(canvas, 12, 140, 2, wallColor, '#587078');
  drawTower(canvas, {
    x: 0,
    width: 46,
    height: 175,
    wallColor,
    capColor: '#58988a',
    capType: canvas.pickItem(['dome', 'cone'] as const),
    hasClock: true,
  });
  canvas.drawShape(buildArcade(1, 0, 6, 18, 30), OPENING_COLOR);
}

export function drawIronTower(canvas: Canvas): void {
  canvas.drawSymmetric(
    'M0 -46Q30 -44 40 6H66Q14 -80 5 -226H9V-238H3L0 -268ZM0 -66V-108H7L17 -66Z',
    '#846058',
  );
  canvas.drawLine('M-37 -60H37M-23 -114H23', '#846058', 7, 0.2);
  canvas.drawLine(
    'M-13 -124L10 -146L-7 -168L5 -190L-4 -212M13 -124L-10 -146L7 -168L-5 -190L4 -212',
    '#e0bca0',
    1,
  );
}

export function drawWindmill(canvas: Canvas): void {
  canvas.drawSymmetric('M0 6H40L22 -130H0Z', canvas.architecture === 'dutch' ? '#8c6450' : '#ffffff');
  canvas.drawSymmetric('M0 -128H27Q20 -156 0 -162Z', '#5c4c48');
  canvas.drawShape(buildArch(8, 6, 16, 30) + buildArch(6, -62, 9, 16), OPENING_COLOR);
  for (const index of createRange(4)) {
    canvas.drawGroup({ x: 4, y: -136, angle: 32 + index * 90 }, () => {
      canvas.drawShape('M0 -22h22v-84H0Z', '#fff4e0');
      canvas.drawLine('M0 0V-110M0 -22h22v-84H0M0 -43h22M0 -64h22M0 -85h22', '#6c4838', 1.8);
    });
  }
}

export function drawBarn(canvas: Canvas): void {
  canvas.drawGroup({ x: -72, y: 0 }, () => {
    canvas.drawSymmetric('M0 6H22V-130H0Z', '#e4dcd0');
    canvas.drawSymmetric('M0 -129H24Q22 -154 0 -155Z', '#7c8c98');
  });
  const roofline = 'M-58 -56L-38 -100L10 -122L58 -100L78 -56';
  canvas.drawShape(`${roofline}h-4V6H-54V-56Z`, '#c0443c');
  canvas.drawLine(roofline, '#504858', 7);
  canvas.drawLine('M-18 4V-48H38V4ZM-18 -48L38 4M38 -48L-18 4M0 -72v-20h20v20Z', '#fff8ec', 3);
}
