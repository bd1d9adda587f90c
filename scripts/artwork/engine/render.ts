import sharp from 'sharp';

import type { SceneOptions } from '../types';
import { Canvas, type Scene } from './canvas';
import { hashText } from './random';
import { Raster } from './raster';
import { HEIGHT, WIDTH, type Fragment } from './svgSurface';
import { applyWater } from './water';

export interface Picture extends SceneOptions {
  /** The file name without its extension. It also seeds the drawing. */
  id: string;
  drawScene: Scene;
  isMirrored?: boolean;
}

const WEBP_OPTIONS = { quality: 66, effort: 6, smartSubsample: true };

function loadRaster({ pixels, width, height }: Raster) {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

async function formatFragment(fragment: Fragment): Promise<string> {
  if (typeof fragment === 'string') return fragment;
  const { raster, topY } = fragment;
  const png = await loadRaster(raster).png({ compressionLevel: 1 }).toBuffer();
  const height = (raster.height * WIDTH) / raster.width;
  return `<image y="${topY}" width="${WIDTH}" height="${height}" preserveAspectRatio="none" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

async function rasterizeFragments(canvas: Canvas, fragments: Fragment[], width: number): Promise<Raster> {
  const height = Math.round((width * HEIGHT) / WIDTH);
  const content = (await Promise.all(fragments.map(formatFragment))).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${WIDTH} ${HEIGHT}"><defs>${canvas.definitions.join('')}</defs>${content}</svg>`;
  const pixels = await sharp(Buffer.from(svg), { unlimited: true }).ensureAlpha().raw().toBuffer();
  return new Raster(width, height, new Uint8ClampedArray(pixels));
}

async function rasterizeCanvas(canvas: Canvas, width: number): Promise<Raster> {
  if (!canvas.water) return rasterizeFragments(canvas, canvas.fragments, width);
  const background = await rasterizeFragments(canvas, canvas.water.reflectedFragments, width);
  applyWater(background, canvas, canvas.water);
  return rasterizeFragments(canvas, [{ raster: background, topY: 0 }, ...canvas.fragments], width);
}

/** Renders `picture` as a WebP image that is `width` pixels wide. Equal inputs give equal bytes. */
export async function renderPicture(picture: Picture, width: number): Promise<Buffer> {
  const canvas = new Canvas(hashText(picture.id), picture);
  picture.drawScene(canvas);
  const raster = await rasterizeCanvas(canvas, width);
  return loadRaster(raster)
    .flop(picture.isMirrored ?? false)
    .removeAlpha()
    .webp(WEBP_OPTIONS)
    .toBuffer();
}
