import type { Flow, FlowContext } from '../flow';

async function chooseCountry({ t, tap, fill }: FlowContext, countryName: string) {
  await fill(t('companion.countries.search'), countryName);
  await tap(new RegExp(`^${countryName}\\s`));
}

async function changeCountry(context: FlowContext, countryName: string) {
  await context.tap(new RegExp(`^${context.t('companion.countries.selected')}\\s`, 'iu'));
  await chooseCountry(context, countryName);
}

export const COMPANION_FLOWS: Flow[] = [
  {
    name: 'companion-no-trip',
    async run(context) {
      const { t, tap, fill, capture } = context;
      await tap(t('home.travelTools'));
      await capture('companion-hub-no-trip');
      await tap(t('companion.hints.documents'));
      await capture('companion-trips-empty');
      await tap(t('common.back'));
      await tap(t('companion.hints.dayBag'));
      await capture('companion-day-bag-no-trip');
      await tap(t('common.back'));
      await tap(t('companion.tools.challenges'));
      await capture('companion-challenges-no-trip');
      await tap(t('common.back'));
      await tap(t('companion.hints.phrasebook'));
      await capture('companion-countries');
      await fill(t('companion.countries.search'), 'Atlantis');
      await capture('companion-countries-no-match');
      await chooseCountry(context, t('countries.IN'));
      await tap(t('phrases.languages.ta'));
      await capture('companion-phrases-missing');
    },
  },
  {
    name: 'companion-phrasebook',
    hasSampleData: true,
    async run(context) {
      const { t, tap, fill, scroll, capture } = context;
      await tap(t('home.travelTools'));
      await capture('companion-hub');
      await tap(t('companion.hints.phrasebook'));
      await capture('companion-phrases');
      await tap(t('phrases.meanings.hello'));
      await capture('companion-phrase-short');
      await tap(t('common.close'));
      await changeCountry(context, t('countries.EG'));
      await tap(t('phrases.categories.help'));
      await scroll(200);
      await capture('companion-phrases-arabic-help');
      await scroll(-200);
      await changeCountry(context, t('countries.TH'));
      await tap(t('phrases.categories.food'));
      await fill(t('companion.phrasebook.search'), t('phrases.meanings.treeNutAllergy'));
      await tap(t('phrases.meanings.treeNutAllergy'));
      await capture('companion-phrase-long');
      await tap(t('common.close'));
      await fill(t('companion.phrasebook.search'), 'zzz');
      await capture('companion-phrases-no-match');
    },
  },
  {
    name: 'companion-guides',
    hasSampleData: true,
    async run(context) {
      const { t, tap, scroll, capture } = context;
      await tap(t('home.travelTools'));
      await tap(t('companion.hints.culture'));
      await capture('companion-culture');
      await changeCountry(context, t('countries.JP'));
      await scroll(300);
      await capture('companion-culture-japan');
      await tap(t('common.back'));
      await tap(t('companion.hints.transit'));
      await capture('companion-transit');
      await tap(t('common.back'));
      await tap(t('companion.tools.responsible'));
      await capture('companion-responsible');
      await tap(t('common.back'));
      await tap(t('companion.hints.documents'));
      await capture('companion-trips-documents');
      await tap(t('common.back'));
      await tap(t('companion.hints.budget'));
      await capture('companion-trips-budget');
    },
  },
  {
    name: 'companion-trip',
    hasSampleData: true,
    async run({ t, tap, findControls, capture }) {
      const title = t('guides.dayBagPresets.lakesidePicnic.title');
      await tap(t('home.travelTools'));
      await tap(t('companion.hints.dayBag'));
      await tap(t('companion.dayBag.attachLabel', { title }));
      await capture('companion-day-bag');
      await tap(t('common.back'));
      await tap(t('companion.tools.challenges'));
      await tap(t('companion.challenges.picked'));
      await capture('companion-challenges-none-picked');
      await tap(t('companion.challenges.showSuggestions'));
      await tap(t('guides.microChallenges.sitByWaterInSilence'));
      await tap(t('guides.microChallenges.compareWaterColours'));
      await capture('companion-challenges');
      await tap('Bohinj with Ana');
      await capture('companion-trip-options');
      await tap(t('common.back'));
      await tap(t('companion.trips.open'));
      await findControls(t('companion.challenges.edit')).scrollIntoViewIfNeeded();
      await tap(t('guides.microChallenges.sitByWaterInSilence'));
      await capture('companion-trip-section');
    },
  },
  {
    name: 'companion-region',
    hasSampleData: true,
    async run({ t, tap, findControls, capture }) {
      await tap(t('home.tripCount', { count: 5 }));
      await tap(t('board.favorites'));
      await tap(/\d+\s?%|%\d+/);
      await findControls(t('companion.tools.culture')).scrollIntoViewIfNeeded();
      await capture('companion-region');
    },
  },
];
