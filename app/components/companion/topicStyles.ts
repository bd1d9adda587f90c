import type { CultureTopic } from '../../catalog/countries';
import type { ReminderCategory } from '../../catalog/guides';
import type { PhraseCategory } from '../../catalog/phrasebook';
import type { GradientName, Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';

export const PHRASE_CATEGORY_STYLES = {
  courtesy: { icon: 'happy', tone: 'success', gradient: 'teal' },
  directions: { icon: 'navigate', tone: 'link', gradient: 'secondary' },
  food: { icon: 'restaurant', tone: 'warning', gradient: 'teal' },
  help: { icon: 'medkit', tone: 'accent', gradient: 'primary' },
} as const satisfies Record<PhraseCategory, { icon: IconName; tone: Tone; gradient: GradientName }>;

export const CULTURE_TOPIC_STYLES: Record<CultureTopic, { icon: IconName; tone: Tone }> = {
  greetings: { icon: 'hand-left', tone: 'accent' },
  dining: { icon: 'restaurant', tone: 'warning' },
  tipping: { icon: 'cash', tone: 'success' },
  sacredPlaces: { icon: 'flower', tone: 'accent' },
  publicLife: { icon: 'people', tone: 'link' },
  homes: { icon: 'home', tone: 'link' },
  nature: { icon: 'leaf', tone: 'success' },
  shopping: { icon: 'basket', tone: 'warning' },
  photography: { icon: 'camera', tone: 'link' },
};

export const REMINDER_CATEGORY_STYLES: Record<ReminderCategory, { icon: IconName; tone: Tone }> = {
  nature: { icon: 'leaf', tone: 'success' },
  community: { icon: 'people', tone: 'accent' },
  resources: { icon: 'water', tone: 'link' },
  transport: { icon: 'train', tone: 'warning' },
};
