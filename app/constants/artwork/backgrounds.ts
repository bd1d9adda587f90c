import adventureDay from '../../assets/artwork/backgrounds/adventure-day.webp';
import adventureNight from '../../assets/artwork/backgrounds/adventure-night.webp';
import cityDay from '../../assets/artwork/backgrounds/city-day.webp';
import cityNight from '../../assets/artwork/backgrounds/city-night.webp';
import coastDay from '../../assets/artwork/backgrounds/coast-day.webp';
import coastNight from '../../assets/artwork/backgrounds/coast-night.webp';
import creativeDay from '../../assets/artwork/backgrounds/creative-day.webp';
import creativeNight from '../../assets/artwork/backgrounds/creative-night.webp';
import familyDay from '../../assets/artwork/backgrounds/family-day.webp';
import familyNight from '../../assets/artwork/backgrounds/family-night.webp';
import forestDay from '../../assets/artwork/backgrounds/forest-day.webp';
import forestNight from '../../assets/artwork/backgrounds/forest-night.webp';
import lakeDay from '../../assets/artwork/backgrounds/lake-day.webp';
import lakeNight from '../../assets/artwork/backgrounds/lake-night.webp';
import mountainDay from '../../assets/artwork/backgrounds/mountain-day.webp';
import mountainNight from '../../assets/artwork/backgrounds/mountain-night.webp';
import oldtownDay from '../../assets/artwork/backgrounds/oldtown-day.webp';
import oldtownNight from '../../assets/artwork/backgrounds/oldtown-night.webp';
import villageDay from '../../assets/artwork/backgrounds/village-day.webp';
import villageNight from '../../assets/artwork/backgrounds/village-night.webp';
import type { ArchetypeId } from '../../types/catalog';

export type SceneId =
  | 'forest'
  | 'mountain'
  | 'city'
  | 'lake'
  | 'coast'
  | 'oldtown'
  | 'village'
  | 'creative'
  | 'adventure'
  | 'family';

export interface Background {
  day: number;
  night: number;
  /** Hex color of the header wash in the light theme. */
  skyColor: string;
  /** Hex color that a sheet fades into in the light theme. */
  tintColor: string;
  /** The fraction of the picture's height at which its subject ends. */
  subjectBottom: number;
}

export const SCENE_BY_ARCHETYPE: Record<ArchetypeId, SceneId> = {
  forestHideaway: 'forest',
  mountainReset: 'mountain',
  cityWander: 'city',
  lakeSilence: 'lake',
  coastalBreak: 'coast',
  oldTownWeekend: 'oldtown',
  villageSlowTrip: 'village',
  creativeEscape: 'creative',
  adventureDay: 'adventure',
  softFamilyTrip: 'family',
};

export const BACKGROUNDS: Record<SceneId, Background> = {
  forest: {
    day: forestDay,
    night: forestNight,
    skyColor: '#BFDFC2',
    tintColor: '#E0EEDC',
    subjectBottom: 0.495,
  },
  mountain: {
    day: mountainDay,
    night: mountainNight,
    skyColor: '#B3C6F2',
    tintColor: '#E2E6F8',
    subjectBottom: 0.44,
  },
  city: { day: cityDay, night: cityNight, skyColor: '#D6B8E6', tintColor: '#EAE0F5', subjectBottom: 0.455 },
  lake: { day: lakeDay, night: lakeNight, skyColor: '#B0DAE0', tintColor: '#DCEBEE', subjectBottom: 0.455 },
  coast: {
    day: coastDay,
    night: coastNight,
    skyColor: '#9BD8F5',
    tintColor: '#DBEEF7',
    subjectBottom: 0.465,
  },
  oldtown: {
    day: oldtownDay,
    night: oldtownNight,
    skyColor: '#F9CF9A',
    tintColor: '#F8E7DA',
    subjectBottom: 0.465,
  },
  village: {
    day: villageDay,
    night: villageNight,
    skyColor: '#DBE4C8',
    tintColor: '#F0F0D6',
    subjectBottom: 0.455,
  },
  creative: {
    day: creativeDay,
    night: creativeNight,
    skyColor: '#F0BCE0',
    tintColor: '#F2E2F4',
    subjectBottom: 0.51,
  },
  adventure: {
    day: adventureDay,
    night: adventureNight,
    skyColor: '#B4DCCB',
    tintColor: '#F8E3DA',
    subjectBottom: 0.48,
  },
  family: {
    day: familyDay,
    night: familyNight,
    skyColor: '#BCE0F8',
    tintColor: '#E2F1E6',
    subjectBottom: 0.48,
  },
};
