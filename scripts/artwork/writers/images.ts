import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderPicture, type Picture } from '../engine/render';

/** While one picture is rasterized on a worker thread, the next is drawn on the main thread. */
const CONCURRENCY = 2;

function getImagePath(directory: string, id: string): string {
  return path.join(directory, `${id}.webp`);
}

export function hasImage(directory: string, id: string): boolean {
  return existsSync(getImagePath(directory, id));
}

export async function writeImages(directory: string, pictures: Picture[], width: number): Promise<void> {
  await mkdir(directory, { recursive: true });
  const queue = [...pictures];
  const drainQueue = async () => {
    for (let picture = queue.shift(); picture; picture = queue.shift()) {
      await writeFile(getImagePath(directory, picture.id), await renderPicture(picture, width));
      console.log(`Rendered ${picture.id} (${queue.length} queued)`);
    }
  };
  await Promise.all(Array.from({ length: CONCURRENCY }, drainQueue));
}

/** Deletes every file in `directory` that is not the image of one of `pictures`. */
export async function removeUnusedImages(directory: string, pictures: Picture[]): Promise<void> {
  const usedPaths = new Set(pictures.map(({ id }) => getImagePath(directory, id)));
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    if (!usedPaths.has(filePath)) await rm(filePath);
  }
}
