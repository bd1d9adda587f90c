import { allocateCards, assignCards, groupScenarios } from '../../scripts/artwork/catalog/allocation';
import { getArchitecture } from '../../scripts/artwork/catalog/architecture';
import { createCard } from '../../scripts/artwork/catalog/cards';
import { readScenarios } from '../../scripts/artwork/catalog/scenarios';
import { renderPicture } from '../../scripts/artwork/engine/render';
import type { Setting } from '../../scripts/artwork/types';

const PREVIEW_WIDTH = 120;
const SETTING: Setting = { composition: 'dunes', landscape: 'arid' };
const scenarios = readScenarios();

test('a card renders to the same bytes every time', async () => {
  const firstImage = await renderPicture(createCard(SETTING, 0), PREVIEW_WIDTH);
  const secondImage = await renderPicture(createCard(SETTING, 0), PREVIEW_WIDTH);
  expect(firstImage.equals(secondImage)).toBe(true);
});

test('consecutive cards of a setting use different palettes', () => {
  expect(createCard(SETTING, 0).paletteId).not.toBe(createCard(SETTING, 1).paletteId);
});

test('allocation yields the requested card count', () => {
  expect(assignCards(allocateCards(groupScenarios(scenarios), 300))).toHaveLength(300);
});

test('spring and autumn cards are never assigned within 30 degrees of the equator', () => {
  const seasonalScenarios = assignCards(allocateCards(groupScenarios(scenarios), 300))
    .filter(({ card }) => card.paletteId === 'spring' || card.paletteId === 'autumn')
    .flatMap((assignment) => assignment.scenarios);
  expect(seasonalScenarios).not.toHaveLength(0);
  expect(seasonalScenarios.filter(({ latitude }) => Math.abs(latitude) < 30)).toEqual([]);
});

test('getArchitecture throws for a country without a building style', () => {
  const unknownScenarios = scenarios.slice(0, 1).map((scenario) => ({ ...scenario, id: 'xx-unknown' }));
  expect(() => unknownScenarios.map(getArchitecture)).toThrow('no entry for "xx"');
});
