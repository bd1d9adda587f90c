import type { ArchetypeId } from '../../types/catalog';
import type { Trip } from '../../types/userData';

interface ArchetypeGuide {
  /** Closest match first. */
  archetypeIds: readonly ArchetypeId[];
}

/** Returns the guides that suit `archetypeId`, closest match first. */
export function filterByArchetype<Guide extends ArchetypeGuide>(
  guides: Guide[],
  archetypeId: ArchetypeId,
): Guide[] {
  return guides
    .filter((guide) => guide.archetypeIds.includes(archetypeId))
    .sort((left, right) => left.archetypeIds.indexOf(archetypeId) - right.archetypeIds.indexOf(archetypeId));
}

/** Returns every guide, with those that suit `archetypeId` first. */
export function sortByArchetype<Guide extends ArchetypeGuide>(
  guides: Guide[],
  archetypeId: ArchetypeId | undefined,
): Guide[] {
  return archetypeId ? [...new Set([...filterByArchetype(guides, archetypeId), ...guides])] : guides;
}

/** Returns the next trip, then the other open trips, then the completed ones, each group newest first. */
export function sortTripsByRelevance(trips: Trip[], nextTripId: string | undefined): Trip[] {
  function getRank(trip: Trip): number {
    if (trip.id === nextTripId) return 0;
    return trip.status === 'Completed' ? 2 : 1;
  }
  return [...trips].reverse().sort((left, right) => getRank(left) - getRank(right));
}
