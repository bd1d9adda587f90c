import type { Rgb } from './color';

/** An RGBA pixel buffer. */
export class Raster {
  constructor(
    readonly width: number,
    readonly height: number,
    readonly pixels = new Uint8ClampedArray(width * height * 4),
  ) {}

  getPixel(x: number, y: number): Rgb {
    const offset = (y * this.width + x) * 4;
    return [this.pixels[offset] ?? 0, this.pixels[offset + 1] ?? 0, this.pixels[offset + 2] ?? 0];
  }

  setPixel(x: number, y: number, rgb: Rgb, opacity = 1): void {
    const offset = (y * this.width + x) * 4;
    this.pixels[offset] = rgb[0];
    this.pixels[offset + 1] = rgb[1];
    this.pixels[offset + 2] = rgb[2];
    this.pixels[offset + 3] = opacity * 255;
  }
}
