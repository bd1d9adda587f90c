import { clampValue, getCyclicItem } from './math';

export type Rgb = readonly [red: number, green: number, blue: number];

/** Parses a `#rrggbb` color. */
export function parseColor(color: string): Rgb {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function formatColor(rgb: Rgb): string {
  const channels = rgb.map((channel) => Math.round(clampValue(channel, 0, 255)));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function mixRgb(start: Rgb, end: Rgb, fraction: number): Rgb {
  if (fraction === 0) return start;
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
    start[2] + (end[2] - start[2]) * fraction,
  ];
}

export function mixColor(start: string, end: string, fraction: number): string {
  return formatColor(mixRgb(parseColor(start), parseColor(end), fraction));
}

/** Interpolates evenly spaced color `stops` at `fraction`, clamped to [0, 1]. */
export function sampleRamp(stops: readonly string[], fraction: number): string {
  const position = clampValue(fraction) * (stops.length - 1);
  const index = Math.min(stops.length - 2, Math.floor(position));
  return mixColor(getCyclicItem(stops, index), getCyclicItem(stops, index + 1), position - index);
}
