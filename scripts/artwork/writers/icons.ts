import path from 'node:path';
import sharp from 'sharp';

import { ICON_DIRECTORY } from '../paths';

const ICON_SIZE = 1024;
const BRAND_COLOR = '#D03F74';

// The mark is a map pin whose window shows an M-shaped ridge and a path. Its origin is the image center.
const PIN_PATH = 'M0 372C-22 372 -290 150 -290 -70A290 290 0 0 1 290 -70C290 150 22 372 0 372Z';
const RIDGE_PATH = 'M-250 40L-112 -142Q-100 -156 -88 -142L0 -40L76 -112Q88 -122 100 -110L250 50V200H-250Z';
const RIDGE_SHADE_PATH =
  'M-250 40L-112 -142Q-106 -149 -100 -149L-118 -70L-92 -30L-150 70ZM0 -40L76 -112Q82 -117 88 -117L70 -56L88 -24L40 50Z';
const HILL_PATH = 'M-250 10Q-120 10 0 34Q120 4 250 20V200H-250Z';
const TRAIL_PATH =
  'M2 33C-70 52 -66 72 -24 92C10 110 -30 132 -80 170H60C110 120 70 92 16 74C-16 62 -20 50 10 32Z';
const WINDOW_CIRCLE = 'cx="0" cy="-70" r="228"';
const SUN_CIRCLE = 'cx="22" cy="-184" r="50"';

const DEFINITIONS = `
  <linearGradient id="ground" x2="0.7" y2="1">
    <stop stop-color="#F0728A"/><stop offset="0.5" stop-color="${BRAND_COLOR}"/><stop offset="1" stop-color="#A0246A"/>
  </linearGradient>
  <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="#F57F94"/><stop offset="1" stop-color="#FFD08E"/></linearGradient>
  <clipPath id="window"><circle ${WINDOW_CIRCLE}/></clipPath>`;

const GROUND = '<rect x="-512" y="-512" width="1024" height="1024" fill="url(#ground)"/>';

function buildMark(scale: number, pinColor: string): string {
  return `<g transform="scale(${scale})">
    <path d="${PIN_PATH}" fill="${pinColor}"/>
    <g clip-path="url(#window)">
      <circle ${WINDOW_CIRCLE} fill="url(#sky)"/>
      <circle ${SUN_CIRCLE} fill="#FFF8E4"/>
      <path d="${RIDGE_PATH}" fill="#B8377A"/>
      <path d="${RIDGE_SHADE_PATH}" fill="#7E2A70"/>
      <path d="${HILL_PATH}" fill="#45205C"/>
    </g>
    <path d="${TRAIL_PATH}" fill="${pinColor}"/>
  </g>`;
}

function buildMonochromeMark(scale: number): string {
  return `<g transform="scale(${scale})">
    <mask id="cutout">
      <path d="${PIN_PATH}" fill="#fff"/>
      <circle ${WINDOW_CIRCLE} fill="#000"/>
      <circle ${SUN_CIRCLE} fill="#fff"/>
      <path d="${RIDGE_PATH}" fill="#fff"/>
      <path d="${TRAIL_PATH}" fill="#000" clip-path="url(#window)"/>
    </mask>
    <path d="${PIN_PATH}" fill="#fff" mask="url(#cutout)"/>
  </g>`;
}

/** Keeps the mark inside the 66 dp safe circle of a 108 dp Android adaptive icon. */
const ADAPTIVE_SCALE = 0.7;

const ICONS = [
  { name: 'icon', content: GROUND + buildMark(1.04, '#fff'), isOpaque: true },
  { name: 'adaptive-background', content: GROUND, isOpaque: true },
  { name: 'adaptive-foreground', content: buildMark(ADAPTIVE_SCALE, '#fff'), isOpaque: false },
  { name: 'adaptive-monochrome', content: buildMonochromeMark(ADAPTIVE_SCALE), isOpaque: false },
  { name: 'splash-light', content: buildMark(1.2, BRAND_COLOR), isOpaque: false },
  { name: 'splash-dark', content: buildMark(1.2, '#FCE6EE'), isOpaque: false },
];

export async function writeIcons(): Promise<void> {
  for (const { name, content, isOpaque } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}" viewBox="-512 -512 1024 1024"><defs>${DEFINITIONS}</defs>${content}</svg>`;
    const image = sharp(Buffer.from(svg));
    // The App Store rejects an icon that has an alpha channel.
    if (isOpaque) image.removeAlpha();
    await image
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(ICON_DIRECTORY, `${name}.png`));
  }
}
