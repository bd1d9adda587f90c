import type { JournalEntry } from '../../app/types/userData';

type SampleEntry = Pick<JournalEntry, 'title' | 'body' | 'category' | 'tag' | 'rating'> & {
  /** An index into the sample trips. */
  tripIndex: number | null;
};

export const SAMPLE_ENTRIES: SampleEntry[] = [
  {
    title: 'The early ferry to Kadıköy',
    body: 'Tea in a tulip glass, gulls keeping pace, and the whole skyline still half asleep.',
    category: 'feeling',
    tag: 'repeat',
    rating: 5,
    tripIndex: 3,
  },
  {
    title: 'Simit on the bridge',
    body: 'Still warm, eaten while watching the anglers argue about bait.',
    category: 'food',
    tag: 'repeat',
    rating: 4,
    tripIndex: 3,
  },
  {
    title: 'The man who mended radios',
    body: 'He made us sit down and listen to a whole football match.',
    category: 'people',
    tag: 'memory',
    rating: 5,
    tripIndex: 3,
  },
  {
    title: 'The main square at noon',
    body: 'Too loud, too tight. Next time go at sunrise and leave before ten.',
    category: 'practical',
    tag: 'avoid',
    rating: 2,
    tripIndex: 4,
  },
  {
    title: 'Courtyards in Kazimierz',
    body: 'Every second gate hides a table under a tree.',
    category: 'place',
    tag: 'repeat',
    rating: 4,
    tripIndex: 4,
  },
  {
    title: '',
    body: 'I travel better with one plan a day and nothing after it.',
    category: 'feeling',
    tag: null,
    rating: null,
    tripIndex: null,
  },
];
