import type { Canvas } from '../engine/canvas';
import { mixColor, mixRgb, parseColor, sampleRamp } from '../engine/color';
import { clampValue, computeSmoothstep, createRange } from '../engine/math';
import { Raster } from '../engine/raster';
import { HEIGHT, WIDTH } from '../engine/svgSurface';

interface SkyOptions {
  sunX?: number;
  sunY?: number;
  sunRadius?: number;
}

function drawStars(canvas: Canvas, horizonY: number): void {
  for (const index of createRange(900)) {
    const x = canvas.getRandom(0, WIDTH);
    const bandY = 400 - x * 0.35 + canvas.getRandom(-90, 90) + canvas.getRandom(-90, 90);
    const y = index % 2 ? bandY : canvas.getRandom(0, horizonY);
    const radius = 0.9 + canvas.getRandom() ** 7 * 3.2;
    canvas.drawEllipse(
      x,
      y,
      radius,
      radius,
      '#eef2ff',
      canvas.getRandom(0.4, 1) * computeSmoothstep(horizonY, horizonY - 260, y),
    );
  }
  for (const index of createRange(9))
    canvas.drawGlow(index * 135, 400 - index * 47, 230, 130, canvas.palette.cloud.lit, 0.15);
}

function drawStratus(canvas: Canvas, horizonY: number, threshold: number): void {
  const { palette, sun } = canvas;
  const topY = 60;
  const raster = new Raster(WIDTH, Math.round(horizonY) - topY);
  const [litRgb, shadedRgb, sunRgb] = [
    parseColor(palette.cloud.lit),
    parseColor(palette.cloud.shaded),
    parseColor(palette.sun),
  ];
  const noiseOffset = canvas.getRandom(0, 90);
  const sampleDensity = (x: number, y: number) =>
    canvas.sampleFractal(x / 640 + noiseOffset, (y + x * 0.05) / 88, 3) +
    0.05 * canvas.sampleNoise(x / 60, y / 26) -
    0.9 * computeSmoothstep(topY + 190, topY - 40, y);

  for (let row = 0; row < raster.height; row++) {
    for (let x = 0; x < WIDTH; x++) {
      const y = topY + row;
      const density = sampleDensity(x, y) - threshold;
      if (density < -0.22) continue;
      const edgeWeight = computeSmoothstep(0.03, 0.075, density + threshold - sampleDensity(x + 5, y + 9));
      const sunWeight = computeSmoothstep(520, 60, Math.sqrt((x - sun.x) ** 2 + (y - sun.y) ** 2)) * 0.5;
      const rgb = mixRgb(mixRgb(shadedRgb, litRgb, 0.25 + edgeWeight * 0.75), sunRgb, sunWeight);
      raster.setPixel(
        x,
        row,
        rgb,
        computeSmoothstep(0, 0.03, density) * 0.62 + computeSmoothstep(-0.22, 0.1, density) * 0.2,
      );
    }
  }
  canvas.drawRaster(raster, topY);
}

function drawCumulus(canvas: Canvas, x: number, baseY: number, halfWidth: number, height: number): void {
  const { cloud, sky } = canvas.palette;
  const baseColor = sampleRamp(sky, 0.85);
  const litFill = canvas.createRamp(
    [cloud.lit, mixColor(cloud.lit, baseColor, 0.3), baseColor],
    baseY - height,
    baseY,
  );
  const shadedFill = canvas.createRamp(
    [mixColor(cloud.lit, cloud.shaded, 0.5), cloud.shaded, baseColor],
    baseY - height,
    baseY,
  );
  const lobes = createRange(130).map(() => {
    const side = canvas.getRandom(-1, 1);
    const maxRise = (1 - Math.abs(side)) ** 1.15 * (0.75 + 0.3 * canvas.sampleNoise(side * 3 + x, baseY));
    const radius = canvas.getRandom(0.06, 0.17) * height * (1.25 - Math.abs(side) * 0.8);
    return { side, rise: maxRise * Math.sqrt(canvas.getRandom()), radius };
  });
  const buildLobe = (lobeX: number, lobeY: number, radius: number) =>
    `M${lobeX - radius * 1.25} ${lobeY}a${radius * 1.25} ${radius} 0 1 0 0 -0.1Z`;
  for (const { side, rise, radius } of lobes.sort((first, second) => second.rise - first.rise)) {
    const [lobeX, lobeY] = [x + side * halfWidth, baseY - rise * height];
    canvas.drawPath(buildLobe(lobeX, lobeY, radius), litFill);
    canvas.drawPath(
      buildLobe(lobeX - radius * 0.2, lobeY + radius * 0.3, radius * 0.87),
      shadedFill,
      clampValue(0.6 - side * 0.6 - rise * 0.6),
    );
  }
}

/** Draws the sky gradient, the sun or moon and the clouds, and records the sun position. */
export function drawSky(canvas: Canvas, horizonY: number, options: SkyOptions = {}): void {
  const { glow, hasCumulus, isNight, sky, sun } = canvas.palette;
  const {
    sunX = canvas.getRandom(730, 930),
    sunY = hasCumulus || isNight ? canvas.getRandom(220, 260) : canvas.getRandom(260, 350),
    sunRadius = canvas.getRandom(40, hasCumulus ? 46 : 64),
  } = options;
  canvas.sun = { x: sunX, y: sunY };
  canvas.drawRect(0, 0, WIDTH, HEIGHT, canvas.createRamp(sky, 0, horizonY));
  if (isNight) drawStars(canvas, horizonY);
  canvas.drawGlow(sunX, sunY, 760, 520, glow, isNight ? 0.25 : 0.7);
  canvas.drawGlow(sunX, sunY, sunRadius * 4, sunRadius * 4, sun, isNight ? 0.4 : 0.85);
  canvas.drawEllipse(sunX, sunY, sunRadius, sunRadius, sun);
  if (isNight) return;
  drawStratus(canvas, horizonY, hasCumulus ? 0.38 : canvas.getRandom(0.14, 0.3));
  if (!hasCumulus) return;
  drawCumulus(canvas, canvas.getRandom(120, 380), horizonY - 40, 340, canvas.getRandom(220, 310));
  drawCumulus(canvas, canvas.getRandom(760, 1040), horizonY - 40, 290, canvas.getRandom(160, 230));
}

export function drawMist(canvas: Canvas, y: number, height: number, opacity = 0.6): void {
  for (const index of createRange(6)) {
    const [x, centerY] = [
      index * 216 + canvas.getRandom(-100, 100),
      y + canvas.getRandom(-0.4, 0.4) * height,
    ];
    canvas.drawGlow(
      x,
      centerY,
      canvas.getRandom(260, 480),
      height * canvas.getRandom(0.5, 1),
      canvas.palette.mist,
      opacity * canvas.getRandom(0.4, 0.8),
    );
  }
}

export function drawSunRays(canvas: Canvas, opacity: number): void {
  const { x, y } = canvas.sun;
  const fill = canvas.createFade(canvas.palette.sun, y, y + 640);
  canvas.drawBlurred(5, () => {
    for (const index of createRange(9)) {
      const endX = x + 200 - index * 150 + canvas.getRandom(-40, 40);
      canvas.drawPath(`M${x} ${y}L${endX} ${y + 700}h${canvas.getRandom(30, 90)}Z`, fill, opacity);
    }
  });
}

export function drawBirds(canvas: Canvas, x: number, y: number): void {
  if (canvas.palette.isNight) return;
  for (const index of createRange(5)) {
    const lift = canvas.getRandom(3, 9);
    const transform = {
      x: x + (index - 2) * 38 + canvas.getRandom(-14, 14),
      y: y + canvas.getRandom(-36, 36),
      scale: canvas.getRandom(0.6, 1.1),
      angle: canvas.getRandom(-18, 18),
    };
    const wings = `M-15 ${-lift}Q-6 ${-lift - 2} 0 0Q6 ${-lift - 3} 15 ${1 - lift}Q6 ${2 - lift} 0 3.5Q-6 ${2 - lift} -15 ${-lift}Z`;
    canvas.drawGroup(transform, () => canvas.drawPath(wings, canvas.getDepthColor(0.7), 0.85));
  }
}
