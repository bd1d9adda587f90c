import { drawField, drawForeground, drawHills, drawRidge } from '../elements/ground';
import { drawFamily, drawPerson } from '../elements/people';
import { drawCampfire, drawGarland, drawTent } from '../elements/props';
import { drawBirds, drawMist, drawSky } from '../elements/sky';
import { createPeakRow, drawTerrain } from '../elements/terrain';
import { drawPalm, getFoliageTones } from '../elements/trees';
import { drawLocalTree } from '../elements/vegetation';
import type { Scene } from '../engine/canvas';
import { createRange } from '../engine/math';
import { drawBeachVegetation, drawShore } from './beaches';
import { drawOpenSea } from './coasts';
import { drawMountainShore } from './lakes';
import { drawPeakView } from './mountains';
import { drawParkland } from './parks';

// Quiz answers are shown at about 170 points, so their subjects are larger than those of the cards.

export const drawSoloTraveler: Scene = (canvas) => {
  drawMountainShore(canvas);
  canvas.startWater(580);
  drawField(canvas, { y: 790, amplitude: 6, depth: 0.6, hill: { x: 560, radius: 420, height: 110 } });
  drawPerson(canvas, { x: 560, y: 700, height: 400, hasPack: true, hasHat: true, coatColor: '#d03f74' });
  drawForeground(canvas, 880);
};

export const drawCouple: Scene = (canvas) => {
  drawSky(canvas, 600, { sunX: 540, sunY: 380, sunRadius: 190 });
  drawHills(canvas, 640, 110);
  drawField(canvas, { y: 720, amplitude: 6, depth: 0.7, hill: { x: 540, radius: 420, height: 60 } });
  drawLocalTree(canvas, 60, 730, 620, 0.1);
  drawPerson(canvas, { x: 444, y: 685, height: 400, pose: 'holdingHands', coatColor: '#3870c0' });
  drawPerson(canvas, {
    x: 632,
    y: 685,
    height: 384,
    pose: 'holdingHands',
    coatColor: '#e0507c',
    hasDress: true,
  });
  drawForeground(canvas, 860);
};

export const drawFriends: Scene = (canvas) => {
  drawOpenSea(canvas);
  drawField(canvas, { y: 700, amplitude: 6, hill: { x: 540, radius: 520, height: 56 } });
  drawPerson(canvas, { x: 260, y: 690, height: 350, pose: 'waving', coatColor: '#ffc440', isMirrored: true });
  drawPerson(canvas, { x: 445, y: 682, height: 336, pose: 'cheering', coatColor: '#e0507c', hasDress: true });
  drawPerson(canvas, { x: 635, y: 682, height: 364, hasPack: true, hasHat: true, coatColor: '#fff0dc' });
  drawPerson(canvas, { x: 820, y: 690, height: 340, pose: 'waving', coatColor: '#ff7c54', hasDress: true });
  drawForeground(canvas, 860);
};

export const drawFamilyWalk: Scene = (canvas) => {
  drawParkland(canvas);
  drawLocalTree(canvas, 40, 690, 480);
  drawFamily(canvas, 540, 690, 390);
  canvas.drawLine('M847 444Q866 370 858 300', '#5c6c84', 2.5);
  canvas.drawEllipse(858, 250, 46, 56, '#f0485c');
  canvas.drawEllipse(874, 230, 9, 16, '#ffffff', 0.5, -25);
  drawForeground(canvas, 860);
};

export const drawHammock: Scene = (canvas) => {
  drawOpenSea(canvas);
  drawShore(canvas, 590);
  canvas.drawEllipse(520, 740, 280, 20, canvas.palette.shadow, 0.16);
  drawPalm(canvas, { x: 170, y: 760, height: 730, tones: getFoliageTones(canvas) }, -0.06);
  drawPalm(canvas, { x: 920, y: 830, height: 800, tones: getFoliageTones(canvas) }, 0.06);
  canvas.drawLine('M160 420L270 500M930 430L820 505', '#7a5840', 6);
  canvas.drawShape('M270 500Q540 590 820 505Q540 720 270 500Z', '#e0507c', 0.35);
  canvas.drawLine('M550 570L640 506L730 520l14 -22', '#d9a07c', 27);
  canvas.drawLine('M520 572L580 546', '#3870c0', 50);
  canvas.drawLine('M410 520L505 570', '#fff8ec', 62);
  canvas.drawLine('M414 506L392 446L352 466M366 480h0.1', '#d9a07c', 20);
  canvas.drawEllipse(366, 482, 30, 32, canvas.tintColor('#d9a07c'));
  canvas.drawGroup({ x: 356, y: 466, angle: -38 }, () =>
    canvas.drawShape('M-58 0a58 10 0 1 0 0 -0.1ZM-30 0C-32 -42 32 -42 30 0Z', '#f6dfa4'),
  );
  canvas.drawShape('M270 500Q540 640 820 505Q540 790 270 500Z', '#e0507c');
  canvas.drawLine('M290 516Q540 690 800 520M300 528Q540 736 790 532', '#fff4e0', 7);
};

export const drawSummit: Scene = (canvas) => {
  drawSky(canvas, 600, { sunY: 330 });
  drawTerrain(canvas, { baseY: 680, peaks: createPeakRow(canvas, 5, 270, 330), haze: 0.4, snowLine: 110 });
  drawRidge(canvas, { y: 680, depth: 0.02, amplitude: 14 });
  drawMist(canvas, 680, 70, 1);
  drawTerrain(canvas, {
    baseY: 960,
    tilt: 0.05,
    peaks: [{ x: 520, height: 560, radius: 760 }],
    roughness: 22,
    snowLine: 280,
    fogHeight: 260,
    fogColor: canvas.getDepthColor(0.6),
  });
  drawRidge(canvas, { y: 900, depth: 0.8 });
  drawPerson(canvas, { x: 520, y: 470, height: 290, pose: 'cheering', hasPack: true, coatColor: '#d03f74' });
};

export const drawRidgeWalk: Scene = (canvas) =>
  drawPeakView(canvas, () => {
    const { getY } = drawField(canvas, { y: 690, amplitude: 6, slope: -0.22 });
    drawPerson(canvas, { x: 690, y: getY(690) + 14, height: 310, pose: 'hiking', coatColor: '#d03f74' });
    drawPerson(canvas, {
      x: 450,
      y: getY(450) + 14,
      height: 300,
      pose: 'hiking',
      coatColor: '#3185fc',
      hasHat: true,
    });
  });

export const drawStargazing: Scene = (canvas) => {
  drawSky(canvas, 620, { sunX: 880, sunY: 170 });
  drawHills(canvas, 620, 90);
  drawRidge(canvas, { y: 610, depth: 0.5, amplitude: 10, treeHeight: 80 });
  drawField(canvas, { y: 640, amplitude: 6, depth: 0.7 });
  for (const x of [30, 1060]) drawLocalTree(canvas, x, 760, 560, 0.4);
  drawTent(canvas, { x: 320, y: 660, scale: 1.6 });
  drawCampfire(canvas, { x: 620, y: 670, scale: 2 });
  drawPerson(canvas, {
    x: 810,
    y: 685,
    height: 320,
    pose: 'sitting',
    isMirrored: true,
    coatColor: '#ff7c54',
  });
};

export const drawLongTable: Scene = (canvas) => {
  drawSky(canvas, 520, { sunX: 560, sunY: 400 });
  drawHills(canvas, 530, 90);
  drawField(canvas, { y: 560, amplitude: 6, depth: 0.75 });
  for (const x of [0, 1080]) drawLocalTree(canvas, x, 680, 640, 0.25);
  drawGarland(canvas, [60, 130], [1020, 150], 'bulbs');
  drawGarland(canvas, [60, 240], [1020, 220], 'bulbs');
  canvas.drawGlow(540, 540, 620, 220, '#ffc060', 0.7);
  for (const index of createRange(5)) {
    drawPerson(canvas, {
      x: 220 + index * 160,
      y: 560,
      height: 290,
      pose: 'sitting',
      hasDress: index % 2 === 1,
      isMirrored: index > 2,
    });
  }
  canvas.drawLine('M170 620V730M540 620V730M910 620V730', '#6c4430', 16);
  canvas.drawShape('M150 530H930L970 574H110Z', '#fffaf0');
  canvas.drawShape('M110 573H970V640H110Z', '#fff0e0', 0.14);
  canvas.drawLine('M114 622H966', '#d84858', 7);
  for (const index of createRange(5)) {
    const x = 220 + index * 160;
    canvas.drawEllipse(x, 553, 42, 11, canvas.tintColor('#c8d8e8'));
    canvas.drawEllipse(x, 548, 24, 9, canvas.tintColor(canvas.pickItem(['#f0783c', '#78b840', '#f8c030'])));
    if (index === 4) continue;
    canvas.drawShape(`M${x + 69} 552v-42l7 -12v-20h8v20l7 12v42Z`, index % 2 ? '#802848' : '#387048');
  }
  drawForeground(canvas, 860);
};

export const drawBeachSunset: Scene = (canvas) => {
  drawOpenSea(canvas, 420);
  drawShore(canvas, 610);
  drawPerson(canvas, { x: 390, y: 700, height: 300, pose: 'sitting', coatColor: '#fff0dc' });
  drawPerson(canvas, { x: 500, y: 706, height: 286, pose: 'sitting', coatColor: '#d03f74', hasDress: true });
  drawBirds(canvas, 820, 240);
  drawBeachVegetation(canvas);
};
