import type { Canvas } from '../engine/canvas';

// A figure is 100 units tall and stands on the origin. Hikers face right; the others face away.

type Pose = 'standing' | 'hiking' | 'sitting' | 'waving' | 'cheering' | 'reaching' | 'holdingHands';

interface Person {
  x: number;
  y: number;
  height: number;
  pose?: Pose;
  coatColor?: string;
  hasHat?: boolean;
  hasDress?: boolean;
  hasPack?: boolean;
  isChild?: boolean;
  isMirrored?: boolean;
}

type Arm = readonly [elbowX: number, elbowY: number, handX: number, handY: number];

const LOWERED_ARM: Arm = [14, -64, 13.5, -48];
const RAISED_ARM: Arm = [20, -88, 24, -105];
const EXTENDED_ARM: Arm = [15, -64, 24, -52];

/** The left and right arm of each pose. The left arm is mirrored. */
const ARMS: Record<Pose, readonly [Arm, Arm]> = {
  standing: [LOWERED_ARM, LOWERED_ARM],
  hiking: [LOWERED_ARM, [14, -64, 25, -62]],
  sitting: [
    [16, -64, 19, -48],
    [16, -64, 19, -48],
  ],
  waving: [LOWERED_ARM, RAISED_ARM],
  cheering: [RAISED_ARM, RAISED_ARM],
  reaching: [LOWERED_ARM, [20, -68, 33, -76]],
  holdingHands: [EXTENDED_ARM, EXTENDED_ARM],
};

const STANDING_LEGS = 'M-9.5 -52Q-11 -30 -8.5 -3h5.5Q-2 -24 0 -40Q2 -24 3 -3h5.5Q11 -30 9.5 -52Z';
const STRIDING_LEGS = 'M-9 -52L-9 -28L-18 -5l5.5 2L0 -27L1 -36L7 -25L8 -3h6L16 -28L9 -52Z';
const CROSSED_LEGS = 'M-10 -54Q-24 -58 -24 -49Q-20 -43 0 -43Q20 -43 24 -49Q24 -58 10 -54Z';
const SITTING_DROP = 44;

export const COAT_COLORS = ['#d03f74', '#3185fc', '#ffc440', '#ff7c54', '#1c94a4', '#fff0dc'];
const SKIN_COLORS = ['#f0bc98', '#d9a07c', '#a86c48', '#805038'];
const HAIR_COLORS = ['#2b2438', '#54342c', '#8c5030'];

function drawHead(canvas: Canvas, { hasDress, hasHat, isChild }: Person, skinColor: string): void {
  canvas.drawGroup({ x: 0, y: -83, scale: isChild ? 1.45 : 1.08 }, () => {
    canvas.drawShape('M-2.2 2v-6h4.4v6ZM-5.6 -9a6 7 0 1 0 0 -0.1Z', skinColor);
    const hair = hasDress
      ? 'M6 -11C6 -19 -7 -19 -7 -9Q-7 -2 -9 5Q-2 10 5 5Q2 -4 6 -11Z'
      : 'M6.4 -11C6 -19 -7 -19 -6.6 -9Q-6 -3 -2 -2.5Q3 -3 3 -8Z';
    canvas.drawShape(hair, canvas.pickItem(HAIR_COLORS));
    if (!hasHat) return;
    canvas.drawShape('M-13 -12a13 3 0 1 0 0 -0.1ZM-6.5 -12C-7 -22 7 -22 6.5 -12Z', '#f6dfa4');
    canvas.drawLine('M-6 -14Q0 -12.6 6 -14', '#b84858', 1.5);
  });
}

function drawLegs(canvas: Canvas, { pose, hasDress }: Person, skinColor: string): void {
  if (pose === 'sitting') return canvas.drawShape(CROSSED_LEGS, '#343858');
  canvas.drawEllipse(-8, 0, 24, 2.6, canvas.palette.shadow, 0.22);
  if (hasDress) canvas.drawLine('M-5 -32L-5.5 -3M5 -32L5.5 -3', skinColor, 4.2);
  else canvas.drawShape(pose === 'hiking' ? STRIDING_LEGS : STANDING_LEGS, '#343858');
  canvas.drawLine(pose === 'hiking' ? 'M-16 -4l5 3M10 -2h7' : 'M-7.5 -2h3M4.5 -2h3', '#4a3030', 4);
}

export function drawPerson(canvas: Canvas, person: Person): void {
  const {
    x,
    height,
    pose = 'standing',
    coatColor = canvas.pickItem(COAT_COLORS),
    hasDress,
    isMirrored,
  } = person;
  const scale = height / 100;
  const y = pose === 'sitting' ? person.y + SITTING_DROP * scale : person.y;
  const skinColor = canvas.pickItem(SKIN_COLORS);
  canvas.drawGroup({ x, y, scale, isMirrored }, () => {
    drawLegs(canvas, person, skinColor);
    ARMS[pose].forEach(([elbowX, elbowY, handX, handY], index) => {
      const side = index === 0 ? -1 : 1;
      canvas.drawLine(`M${side * elbowX} ${elbowY}L${side * handX} ${handY}`, skinColor, 3.8);
      canvas.drawLine(
        `M${side * 8} -78L${side * elbowX} ${elbowY}l${side * (handX - elbowX) * 0.55} ${(handY - elbowY) * 0.55}`,
        coatColor,
        5.4,
        index === 0 ? 0.26 : 0.08,
      );
    });
    const hasSkirt = hasDress && pose !== 'sitting';
    canvas.drawSymmetric(
      hasSkirt
        ? 'M0 -83Q8 -83 9.5 -79L7 -62Q14 -46 17 -28Q8 -24 0 -25Z'
        : 'M0 -83Q9 -83 10.5 -79L9.5 -62L10.5 -48Q5 -46 0 -46Z',
      coatColor,
      0.13,
    );
    drawHead(canvas, person, skinColor);
    if (pose === 'hiking') canvas.drawLine('M25 -66L31 0', '#2b2740', 1.4);
    if (pose !== 'hiking' && !person.hasPack) return;
    canvas.drawGroup({ x: pose === 'hiking' ? -9 : 0, y: 0 }, () => {
      canvas.drawSymmetric('M0 -80Q8 -80 8 -72V-57Q8 -53 0 -53Z', '#f2a834', 0.14);
      canvas.drawLine('M-7 -71Q0 -68 7 -71M-4 -63h8v6h-8Z', '#a8601c', 1);
    });
  });
}

/** Draws two adults and two children centered on `x`; the last child has a hand raised. */
export function drawFamily(canvas: Canvas, x: number, y: number, height: number): void {
  canvas.drawGroup({ x, y, scale: height / 100 }, () => {
    drawPerson(canvas, { x: -58, y: 0, height: 100, coatColor: '#3185fc', pose: 'holdingHands' });
    drawPerson(canvas, {
      x: 14,
      y: 0,
      height: 95,
      coatColor: '#e0507c',
      pose: 'holdingHands',
      hasDress: true,
      hasHat: true,
    });
    drawPerson(canvas, { x: -21, y: 1, height: 51, coatColor: '#ffc440', pose: 'cheering', isChild: true });
    drawPerson(canvas, { x: 64, y: 2, height: 62, coatColor: '#ff7c54', pose: 'waving', isChild: true });
  });
}

export function drawPainter(canvas: Canvas, x: number, y: number, scale: number): void {
  const { palette } = canvas;
  canvas.drawGroup({ x, y, scale }, () => {
    canvas.drawLine('M52 -196L16 0M52 -196L96 0M52 -190L62 -14', '#6c4038', 5);
    canvas.drawShape('M6 -178h104v84H6Z', '#fffaf0');
    canvas.drawRect(11, -173, 94, 60, canvas.createRamp(palette.sky, -173, -130));
    canvas.drawEllipse(84, -152, 9, 9, palette.sun);
    canvas.drawPath('M11 -128L40 -154L62 -134L76 -140L105 -124V-99H11Z', canvas.getDepthColor(0.3));
    canvas.drawPath('M11 -118Q50 -132 105 -114V-99H11Z', canvas.getDepthColor(0.55));
    canvas.drawStroke('M20 -108h76', '#ffb0c8', 4, 1, '0.1 9');
    canvas.drawShape('M0 -95h116v6H0Z', '#6c4038');
    drawPerson(canvas, {
      x: -52,
      y: 0,
      height: 180,
      coatColor: canvas.pickItem(['#ffd060', '#f0688c', '#fff4e0']),
      pose: 'reaching',
      hasHat: true,
      hasDress: true,
    });
    canvas.drawLine('M4 -136l22 -8', '#6c4038', 2.4);
  });
}
