import { parseArgs } from 'node:util';

import { allocateCards, assignCards, groupScenarios, type SettingGroup } from './catalog/allocation';
import { createCard } from './catalog/cards';
import { readScenarios } from './catalog/scenarios';
import { formatSettingKey } from './catalog/setting';
import type { Picture } from './engine/render';
import { getIllustrationId, ILLUSTRATION_SETS } from './illustrations';
import { CARD_DIRECTORY, ILLUSTRATION_DIRECTORY } from './paths';
import { writeIcons } from './writers/icons';
import { hasImage, removeUnusedImages, writeImages } from './writers/images';
import { writeCardTables, writeIllustrationTable } from './writers/tables';

/** As many cards as the 22 MB artwork budget holds. */
const CARD_COUNT = 284;
const CARD_WIDTH = 1200;

const { values: options } = parseArgs({
  options: {
    /** Rewrites the scenario table from the existing cards, and renders nothing. */
    assignments: { type: 'boolean' },
    /** Renders only the images that have no file yet. */
    missing: { type: 'boolean' },
    /** Renders only the images whose id matches this regular expression. */
    match: { type: 'string' },
  },
});

function selectPictures(directory: string, pictures: Picture[]): Picture[] {
  const pattern = new RegExp(options.match ?? '');
  return pictures.filter(({ id }) => pattern.test(id) && !(options.missing && hasImage(directory, id)));
}

function countExistingCards(group: SettingGroup): SettingGroup {
  let cardCount = 0;
  while (hasImage(CARD_DIRECTORY, createCard(group.setting, cardCount).id)) cardCount++;
  if (cardCount === 0) {
    throw new Error(`No card exists for setting "${formatSettingKey(group.setting)}". Run with --missing.`);
  }
  return { ...group, cardCount };
}

async function generateCards(groups: SettingGroup[]): Promise<void> {
  const assignments = assignCards(allocateCards(groups, CARD_COUNT));
  const cards = assignments.map(({ card }) => card);
  await writeImages(CARD_DIRECTORY, selectPictures(CARD_DIRECTORY, cards), CARD_WIDTH);
  await writeCardTables(assignments);
  await removeUnusedImages(CARD_DIRECTORY, cards);
}

async function generateIllustrations(): Promise<void> {
  for (const { name, width, illustrations } of ILLUSTRATION_SETS) {
    const pictures = Object.entries(illustrations).map(([key, illustration]) => ({
      ...illustration,
      id: getIllustrationId(name, key),
    }));
    await writeImages(ILLUSTRATION_DIRECTORY, selectPictures(ILLUSTRATION_DIRECTORY, pictures), width);
  }
  await writeIllustrationTable();
}

async function generateArtwork(): Promise<void> {
  const groups = groupScenarios(readScenarios());
  if (options.assignments) return writeCardTables(assignCards(groups.map(countExistingCards)));
  await writeIcons();
  await generateIllustrations();
  await generateCards(groups);
}

generateArtwork().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
