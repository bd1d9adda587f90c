import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import type { JournalCategory, JournalTag } from '../../types/journal';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_APPEARANCES: Record<JournalCategory, Appearance> = {
  place: { icon: 'location', tone: 'link' },
  food: { icon: 'restaurant', tone: 'warning' },
  people: { icon: 'people', tone: 'success' },
  feeling: { icon: 'sparkles', tone: 'accent' },
  practical: { icon: 'bulb', tone: 'link' },
};

export const TAG_APPEARANCES: Record<JournalTag, Appearance> = {
  repeat: { icon: 'repeat', tone: 'success' },
  avoid: { icon: 'close-circle', tone: 'warning' },
  memory: { icon: 'heart', tone: 'accent' },
};
