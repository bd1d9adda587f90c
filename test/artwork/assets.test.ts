import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { CARD_IMAGES } from '../../app/constants/artwork/cardImages.generated';
import { QUIZ_OPTION_IDS_BY_QUESTION } from '../../app/types/quiz';
import { getIllustrationId } from '../../scripts/artwork/illustrations';
import {
  ARTWORK_DIRECTORY,
  CARD_DIRECTORY,
  ICON_DIRECTORY,
  ILLUSTRATION_DIRECTORY,
} from '../../scripts/artwork/paths';

const MAX_TOTAL_BYTES = 22_000_000;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => statSync(filePath).isFile());
}

test('artwork and icons stay within 22 MB', () => {
  const filePaths = [ARTWORK_DIRECTORY, ICON_DIRECTORY].flatMap(listFiles);
  const totalBytes = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

test('the card table lists exactly the card files', () => {
  const cardIds = listFiles(CARD_DIRECTORY).map((filePath) => path.basename(filePath, '.webp'));
  expect(cardIds.sort()).toEqual(Object.keys(CARD_IMAGES).sort());
});

test('every card is 1200 by 1080 pixels', async () => {
  for (const filePath of listFiles(CARD_DIRECTORY)) {
    expect(await sharp(filePath).metadata()).toMatchObject({ width: 1200, height: 1080 });
  }
});

test('every quiz answer has its own picture', () => {
  const optionIds = Object.values(QUIZ_OPTION_IDS_BY_QUESTION).flat();
  const contents = optionIds.map((optionId) =>
    readFileSync(path.join(ILLUSTRATION_DIRECTORY, `${getIllustrationId('quiz', optionId)}.webp`), 'base64'),
  );
  expect(new Set(contents).size).toBe(optionIds.length);
});

test('the app icon is 1024 pixels square and has no alpha channel', async () => {
  const metadata = await sharp(path.join(ICON_DIRECTORY, 'icon.png')).metadata();
  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
