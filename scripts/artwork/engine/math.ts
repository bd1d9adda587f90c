export type Point = readonly [x: number, y: number];

export function clampValue(value: number, min = 0, max = 1): number {
  return Math.min(max, Math.max(min, value));
}

/** Eases from 0 at `startEdge` to 1 at `endEdge`; the edges may be in either order. */
export function computeSmoothstep(startEdge: number, endEdge: number, value: number): number {
  const fraction = clampValue((value - startEdge) / (endEdge - startEdge));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns a Gaussian curve that is 1 at `center`. */
export function computeGaussian(value: number, center: number, radius: number): number {
  return Math.exp(-(((value - center) / radius) ** 2));
}

export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_element, index) => index);
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`);
  return item;
}

/** Returns SVG path data for the polyline through `points`. */
export function formatPoints(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Samples `getPoint` at `segmentCount + 1` evenly spaced fractions from 0 to 1. */
export function sampleCurve(segmentCount: number, getPoint: (fraction: number) => Point): Point[] {
  return createRange(segmentCount + 1).map((index) => getPoint(index / segmentCount));
}
