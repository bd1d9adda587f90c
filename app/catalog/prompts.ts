import type { IconName } from '../constants/icons';
import type journalTexts from '../i18n/locales/en/journal.json';
import type { JournalCategory, JournalTag } from '../types/journal';

export interface Prompt {
  id: keyof typeof journalTexts.prompts;
  category: JournalCategory;
  icon: IconName;
  /** Preselected in an entry that starts from this prompt. */
  tag: JournalTag | null;
}

export const PROMPTS: [Prompt, ...Prompt[]] = [
  { id: 'firstSight', category: 'place', icon: 'eye', tag: null },
  { id: 'worthReturning', category: 'place', icon: 'refresh', tag: 'repeat' },
  { id: 'wrongTurn', category: 'place', icon: 'shuffle', tag: null },
  { id: 'soundOfPlace', category: 'place', icon: 'ear', tag: 'memory' },
  { id: 'missedPhoto', category: 'place', icon: 'camera', tag: 'memory' },
  { id: 'notWorthIt', category: 'place', icon: 'remove-circle', tag: 'avoid' },
  { id: 'windowView', category: 'place', icon: 'home', tag: null },
  { id: 'bestBite', category: 'food', icon: 'restaurant', tag: 'repeat' },
  { id: 'firstTaste', category: 'food', icon: 'sparkles', tag: null },
  { id: 'breakfast', category: 'food', icon: 'cafe', tag: null },
  { id: 'marketFind', category: 'food', icon: 'basket', tag: null },
  { id: 'cookAtHome', category: 'food', icon: 'flame', tag: 'repeat' },
  { id: 'mealToSkip', category: 'food', icon: 'remove-circle', tag: 'avoid' },
  { id: 'longTable', category: 'food', icon: 'wine', tag: 'memory' },
  { id: 'kindness', category: 'people', icon: 'hand-left', tag: 'memory' },
  { id: 'goodConversation', category: 'people', icon: 'chatbubbles', tag: 'memory' },
  { id: 'localTip', category: 'people', icon: 'bulb', tag: null },
  { id: 'newWord', category: 'people', icon: 'language', tag: null },
  { id: 'biggestLaugh', category: 'people', icon: 'happy', tag: 'memory' },
  { id: 'localHabit', category: 'people', icon: 'walk', tag: 'repeat' },
  { id: 'wishYouWereHere', category: 'people', icon: 'mail', tag: null },
  { id: 'quietHour', category: 'feeling', icon: 'moon', tag: 'repeat' },
  { id: 'arrived', category: 'feeling', icon: 'leaf', tag: null },
  { id: 'smallCourage', category: 'feeling', icon: 'flash', tag: 'memory' },
  { id: 'drained', category: 'feeling', icon: 'battery-dead', tag: 'avoid' },
  { id: 'surprise', category: 'feeling', icon: 'gift', tag: null },
  { id: 'threeWords', category: 'feeling', icon: 'text', tag: null },
  { id: 'takeHome', category: 'feeling', icon: 'heart', tag: 'memory' },
  { id: 'gladPacked', category: 'practical', icon: 'bag-check', tag: 'repeat' },
  { id: 'neverUsed', category: 'practical', icon: 'shirt', tag: 'avoid' },
  { id: 'moneyWellSpent', category: 'practical', icon: 'wallet', tag: 'repeat' },
  { id: 'gettingAround', category: 'practical', icon: 'train', tag: null },
  { id: 'rightPace', category: 'practical', icon: 'time', tag: null },
  { id: 'wishKnown', category: 'practical', icon: 'alert-circle', tag: 'avoid' },
  { id: 'friendAdvice', category: 'practical', icon: 'map', tag: null },
];

export function findPrompt(promptId: string | null | undefined): Prompt | undefined {
  return PROMPTS.find((prompt) => prompt.id === promptId);
}
