export const PHRASE_CATEGORIES = ['courtesy', 'directions', 'food', 'help'] as const;
export type PhraseCategory = (typeof PHRASE_CATEGORIES)[number];

const PHRASE_IDS_BY_CATEGORY = {
  courtesy: [
    'hello',
    'goodbye',
    'please',
    'thankYou',
    'excuseMe',
    'sorry',
    'yes',
    'no',
    'speakEnglish',
    'notUnderstood',
  ],
  directions: [
    'toilet',
    'trainStation',
    'busStop',
    'showOnMap',
    'walkingDistance',
    'toAddress',
    'oneTicket',
    'price',
  ],
  food: [
    'menu',
    'water',
    'bill',
    'payByCard',
    'noMeatOrFish',
    'peanutAllergy',
    'treeNutAllergy',
    'shellfishAllergy',
    'milkAllergy',
    'eggAllergy',
    'noGluten',
  ],
  help: ['help', 'callAmbulance', 'callPolice', 'allergicReaction', 'needDoctor', 'pharmacy', 'lost'],
} as const;
export type PhraseId = (typeof PHRASE_IDS_BY_CATEGORY)[PhraseCategory][number];

export interface Phrase {
  id: PhraseId;
  category: PhraseCategory;
}

export interface PhraseTranslation {
  /** In the native script. " / " separates gendered or regional alternatives. */
  text: string;
  /** Present only where the script is not Latin. */
  romanization?: string;
}

export const PHRASES: Phrase[] = PHRASE_CATEGORIES.flatMap((category) =>
  PHRASE_IDS_BY_CATEGORY[category].map((id) => ({ id, category })),
);

// Each file is evaluated on first use, to keep it out of the launch time.
const TRANSLATION_LOADERS = new Map<string, () => Record<string, PhraseTranslation>>([
  ['ar', () => require('./phrases/ar.json')],
  ['bg', () => require('./phrases/bg.json')],
  ['cs', () => require('./phrases/cs.json')],
  ['da', () => require('./phrases/da.json')],
  ['de', () => require('./phrases/de.json')],
  ['el', () => require('./phrases/el.json')],
  ['en', () => require('./phrases/en.json')],
  ['es', () => require('./phrases/es.json')],
  ['fi', () => require('./phrases/fi.json')],
  ['fr', () => require('./phrases/fr.json')],
  ['hi', () => require('./phrases/hi.json')],
  ['hr', () => require('./phrases/hr.json')],
  ['hu', () => require('./phrases/hu.json')],
  ['id', () => require('./phrases/id.json')],
  ['is', () => require('./phrases/is.json')],
  ['it', () => require('./phrases/it.json')],
  ['ja', () => require('./phrases/ja.json')],
  ['ko', () => require('./phrases/ko.json')],
  ['nl', () => require('./phrases/nl.json')],
  ['no', () => require('./phrases/no.json')],
  ['pl', () => require('./phrases/pl.json')],
  ['pt', () => require('./phrases/pt.json')],
  ['ro', () => require('./phrases/ro.json')],
  ['si', () => require('./phrases/si.json')],
  ['sk', () => require('./phrases/sk.json')],
  ['sl', () => require('./phrases/sl.json')],
  ['sv', () => require('./phrases/sv.json')],
  ['sw', () => require('./phrases/sw.json')],
  ['th', () => require('./phrases/th.json')],
  ['tr', () => require('./phrases/tr.json')],
  ['vi', () => require('./phrases/vi.json')],
  ['zh', () => require('./phrases/zh.json')],
]);

export const PHRASEBOOK_LANGUAGE_CODES = Array.from(TRANSLATION_LOADERS.keys());

/** Returns the translations by phrase id, or undefined if the phrasebook lacks `languageCode`. */
export function getPhraseTranslations(languageCode: string): Record<string, PhraseTranslation> | undefined {
  return TRANSLATION_LOADERS.get(languageCode)?.();
}
