import { CARD_IMAGES } from './cardImages.generated';
import { COLLECTION_ARTWORK } from './illustrations.generated';
import scenarioCards from './scenarioCards.generated.json';

export { BACKGROUNDS, SCENE_BY_ARCHETYPE, type Background, type SceneId } from './backgrounds';
export {
  ARCHETYPE_ARTWORK,
  COLLECTION_ARTWORK,
  QUIZ_ARTWORK,
  SEASON_ARTWORK,
} from './illustrations.generated';

const CARD_ID_BY_SCENARIO_ID: Record<string, string> = scenarioCards;

/** Shows a journey and no region, so it suits a destination that is unknown. */
const FALLBACK_CARD = COLLECTION_ARTWORK.longer;

/** Returns the scenario's card image without loading the catalog, or a neutral card for an unknown id. */
export function getScenarioArtwork(scenarioId: string): number {
  const cardId = CARD_ID_BY_SCENARIO_ID[scenarioId] ?? '';
  return CARD_IMAGES[cardId] ?? FALLBACK_CARD;
}
