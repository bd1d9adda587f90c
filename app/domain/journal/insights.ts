import { ARCHETYPE_IDS, type ArchetypeId } from '../../types/catalog';
import type { JournalCategory, JournalTag } from '../../types/journal';
import type { JournalEntry, Trip } from '../../types/userData';
import { compareEntries } from './sortEntries';

export const MIN_INSIGHT_ENTRY_COUNT = 3;
const MAX_PATTERN_COUNT = 3;
const MAX_MEMORY_COUNT = 3;

export interface ArchetypePattern {
  archetypeId: ArchetypeId;
  entryCount: number;
}

export interface Insights {
  tagCounts: Record<JournalTag, number>;
  categoryCounts: Record<JournalCategory, number>;
  /** Most frequent first. */
  repeatPatterns: ArchetypePattern[];
  avoidPatterns: ArchetypePattern[];
  /** Completed trips that have a memory note, latest first. */
  memoryTrips: Trip[];
  /** Entries tagged `memory`, latest first. */
  memoryEntries: JournalEntry[];
}

/** A tie goes to the archetype listed first. */
function findPatterns(entries: JournalEntry[]): ArchetypePattern[] {
  const counts = new Map<ArchetypeId | null, number>();
  for (const { archetypeId } of entries) counts.set(archetypeId, (counts.get(archetypeId) ?? 0) + 1);
  return ARCHETYPE_IDS.map((archetypeId, index) => ({
    archetypeId,
    index,
    entryCount: counts.get(archetypeId) ?? 0,
  }))
    .filter(({ entryCount }) => entryCount > 0)
    .sort((left, right) => right.entryCount - left.entryCount || left.index - right.index)
    .slice(0, MAX_PATTERN_COUNT)
    .map(({ archetypeId, entryCount }) => ({ archetypeId, entryCount }));
}

/** Returns the first MAX_MEMORY_COUNT records in the order of `compare`, in linear time. */
function selectLatest<Item>(records: Item[], compare: (left: Item, right: Item) => number): Item[] {
  let latest: Item[] = [];
  // Records are stored oldest first, so in reverse few of them displace a selected one.
  for (const record of [...records].reverse()) {
    const lastSelected = latest[MAX_MEMORY_COUNT - 1];
    if (lastSelected && compare(record, lastSelected) >= 0) continue;
    latest = [...latest, record].sort(compare).slice(0, MAX_MEMORY_COUNT);
  }
  return latest;
}

function compareTrips(left: Trip, right: Trip): number {
  const leftDate = left.startDate ?? left.updatedAt;
  const rightDate = right.startDate ?? right.updatedAt;
  if (leftDate === rightDate) return 0;
  return leftDate < rightDate ? 1 : -1;
}

/** Returns null for fewer than MIN_INSIGHT_ENTRY_COUNT entries. */
export function getInsights(entries: JournalEntry[], trips: Trip[]): Insights | null {
  if (entries.length < MIN_INSIGHT_ENTRY_COUNT) return null;

  const categoryCounts = { place: 0, food: 0, people: 0, feeling: 0, practical: 0 };
  const entriesByTag: Record<JournalTag, JournalEntry[]> = { repeat: [], avoid: [], memory: [] };
  for (const entry of entries) {
    categoryCounts[entry.category] += 1;
    if (entry.tag) entriesByTag[entry.tag].push(entry);
  }
  const { repeat, avoid, memory } = entriesByTag;
  const tripsWithNote = trips.filter((trip) => trip.status === 'Completed' && trip.memoryNote.trim() !== '');
  return {
    tagCounts: { repeat: repeat.length, avoid: avoid.length, memory: memory.length },
    categoryCounts,
    repeatPatterns: findPatterns(repeat),
    avoidPatterns: findPatterns(avoid),
    memoryTrips: selectLatest(tripsWithNote, compareTrips),
    memoryEntries: selectLatest(memory, compareEntries),
  };
}
