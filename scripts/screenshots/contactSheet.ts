import sharp from 'sharp';

const GAP = 12;
const BACKGROUND = '#E9E6EE';

/** Places screenshots side by side, each scaled to `cellSize`. */
export async function writeContactSheet(
  imagePaths: string[],
  cellSize: { width: number; height: number },
  outputPath: string,
): Promise<void> {
  const cells = await Promise.all(
    imagePaths.map(async (imagePath, index) => ({
      input: await sharp(imagePath).resize(cellSize).toBuffer(),
      left: GAP + index * (cellSize.width + GAP),
      top: GAP,
    })),
  );
  const width = GAP + imagePaths.length * (cellSize.width + GAP);
  await sharp({ create: { width, height: cellSize.height + 2 * GAP, channels: 3, background: BACKGROUND } })
    .composite(cells)
    .toFile(outputPath);
}
