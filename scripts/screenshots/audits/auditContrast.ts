// axe cannot judge text over a picture or a gradient. This measures the pixels behind each line.
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { findVisibleTextLines } from './visibleText';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** The part of a line's box, at its top and at its bottom, that glyphs do not reach. */
const LEADING_FRACTION = 0.2;

/** Relative luminance as WCAG defines it. */
function getLuminance(color: ArrayLike<number>): number {
  return LUMINANCE_WEIGHTS.reduce((total, weight, index) => {
    const channel = (color[index] ?? 0) / 255;
    return total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(firstLuminance: number, secondLuminance: number): number {
  return (
    (Math.max(firstLuminance, secondLuminance) + 0.05) / (Math.min(firstLuminance, secondLuminance) + 0.05)
  );
}

export async function auditContrast(page: Page): Promise<string[]> {
  const lines = await findVisibleTextLines(page);
  const screenshot = await page.screenshot({ scale: 'css', style: '* { color: transparent !important }' });
  const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });

  return lines.flatMap(({ text, color, left, top, width, height }) => {
    const textLuminance = getLuminance(color);
    let worstRatio = Infinity;
    for (let y = Math.ceil(top + height * LEADING_FRACTION); y < top + height * (1 - LEADING_FRACTION); y++) {
      for (let x = Math.ceil(left); x < left + width - 1; x++) {
        const offset = (y * info.width + x) * info.channels;
        worstRatio = Math.min(
          worstRatio,
          getContrastRatio(textLuminance, getLuminance(data.subarray(offset, offset + 3))),
        );
      }
    }
    return worstRatio < MIN_CONTRAST_RATIO ? [`contrast ${worstRatio.toFixed(2)}: ${text.slice(0, 60)}`] : [];
  });
}
