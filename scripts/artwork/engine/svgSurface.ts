import { formatPoints, type Point } from './math';
import type { Raster } from './raster';

/** Size of the drawing area in canvas units. Output images are scaled from it. */
export const WIDTH = 1080;
export const HEIGHT = 972;

type GradientStop = readonly [offset: number, color: string, opacity?: number];

export interface Transform {
  x: number;
  y: number;
  scale?: number;
  /** Clockwise rotation in degrees. */
  angle?: number;
  isMirrored?: boolean;
}

export interface RasterFragment {
  raster: Raster;
  topY: number;
}

/** SVG markup, or a full-width raster that the renderer embeds as a PNG. */
export type Fragment = string | RasterFragment;

const GLOW_OPACITIES = [1, 0.66, 0.36, 0.16, 0.05, 0];

function formatStops(stops: readonly GradientStop[]): string {
  return stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
}

/** Collects SVG fragments in paint order. Colors are used as given. */
export class SvgSurface {
  readonly definitions: string[] = [];
  fragments: Fragment[] = [];

  drawPath(pathData: string, fill: string, opacity = 1): void {
    this.fragments.push(`<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`);
  }

  drawPolygon(points: readonly Point[], fill: string, opacity = 1): void {
    this.drawPath(`${formatPoints(points)}Z`, fill, opacity);
  }

  drawStroke(pathData: string, color: string, width: number, opacity = 1, dashPattern = 'none'): void {
    this.fragments.push(
      `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-dasharray="${dashPattern}" stroke-linecap="round" stroke-linejoin="round"/>`,
    );
  }

  drawRect(x: number, y: number, width: number, height: number, fill: string, opacity = 1): void {
    this.drawPath(`M${x} ${y}h${width}v${height}h${-width}Z`, fill, opacity);
  }

  drawEllipse(
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
    fill: string,
    opacity = 1,
    angle = 0,
  ): void {
    this.fragments.push(
      `<ellipse rx="${radiusX.toFixed(1)}" ry="${radiusY.toFixed(1)}" transform="translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${Math.round(angle)})" fill="${fill}" fill-opacity="${opacity}"/>`,
    );
  }

  /** Fills an ellipse with `color`, fading from `opacity` at its center to 0 at its edge. */
  drawGlow(x: number, y: number, radiusX: number, radiusY: number, color: string, opacity: number): void {
    const stops = GLOW_OPACITIES.map((stopOpacity, index): GradientStop => [
      index / (GLOW_OPACITIES.length - 1),
      color,
      stopOpacity,
    ]);
    const fill = this.addDefinition('radialGradient', '', formatStops(stops));
    this.drawEllipse(x, y, radiusX, radiusY, fill, opacity);
  }

  drawGroup({ x, y, scale = 1, angle = 0, isMirrored = false }: Transform, drawContent: () => void): void {
    const scaleX = isMirrored ? -scale : scale;
    this.drawWrapped(
      `transform="translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})"`,
      drawContent,
    );
  }

  drawClipped(pathData: string, drawContent: () => void): void {
    const clipPath = this.addDefinition('clipPath', '', `<path d="${pathData}"/>`);
    this.drawWrapped(`clip-path="${clipPath}"`, drawContent);
  }

  drawBlurred(deviation: number, drawContent: () => void): void {
    const filter = this.addDefinition('filter', '', `<feGaussianBlur stdDeviation="${deviation}"/>`);
    this.drawWrapped(`filter="${filter}"`, drawContent);
  }

  /** Draws `raster` scaled to the full canvas width with its top edge at `topY`. */
  drawRaster(raster: Raster, topY: number): void {
    this.fragments.push({ raster, topY });
  }

  createGradient(stops: readonly GradientStop[], [startX, startY]: Point, [endX, endY]: Point): string {
    const attributes = `gradientUnits="userSpaceOnUse" x1="${startX}" y1="${startY}" x2="${endX}" y2="${endY}"`;
    return this.addDefinition('linearGradient', attributes, formatStops(stops));
  }

  /** Creates a vertical gradient of evenly spaced `colors`. */
  createRamp(colors: readonly string[], topY: number, bottomY: number): string {
    const stops = colors.map((color, index): GradientStop => [index / (colors.length - 1), color]);
    return this.createGradient(stops, [0, topY], [0, bottomY]);
  }

  /** Creates a gradient of `color` from opaque at `startY` to transparent at `endY`. */
  createFade(color: string, startY: number, endY: number): string {
    return this.createGradient(
      [
        [0, color],
        [1, color, 0],
      ],
      [0, startY],
      [0, endY],
    );
  }

  private drawWrapped(attributes: string, drawContent: () => void): void {
    this.fragments.push(`<g ${attributes}>`);
    drawContent();
    this.fragments.push('</g>');
  }

  private addDefinition(tagName: string, attributes: string, content: string): string {
    const id = `definition${this.definitions.length}`;
    this.definitions.push(`<${tagName} id="${id}" ${attributes}>${content}</${tagName}>`);
    return `url(#${id})`;
  }
}
