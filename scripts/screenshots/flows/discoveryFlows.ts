import type { Flow, FlowContext } from '../flow';

async function pickHomeCity({ t, tap, fill }: FlowContext, cityId: 'pl-krakow' | 'au-perth'): Promise<void> {
  await tap(t('discovery.scope.nearHome'));
  await fill(t('discovery.homeCity.placeholder'), t(`cities.${cityId}`));
  await tap(t(`cities.${cityId}`));
}

export const DISCOVERY_FLOWS: Flow[] = [
  {
    name: 'discovery-explore',
    async run({ t, tap, fill, scroll, capture }) {
      await tap(t('home.hubs.explore'));
      await capture('explore');
      await scroll(9000);
      await capture('explore-scrolled');
      await tap(t('discovery.search.placeholder'));
      await capture('search');
      await fill(t('discovery.search.placeholder'), 'wawel');
      await capture('search-results');
      await fill(t('discovery.search.placeholder'), 'x'.repeat(60));
      await capture('search-empty');
    },
  },
  {
    name: 'discovery-filters',
    async run({ t, tap, capture }) {
      await tap(t('home.hubs.explore'));
      await tap(t('discovery.explore.filtersHint'));
      await capture('filters');
      await tap(t('discovery.filters.names.period'));
      await capture('filters-period');
      await tap(t('discovery.seasons.names.autumn'));
      await tap(t('discovery.filters.names.region'));
      await capture('filters-region');
      await tap(t('discovery.continents.europe'));
      await tap(t('discovery.filters.names.archetypeId'));
      await capture('filters-mood');
      await tap(t('catalog.archetypes.lakeSilence'));
      await tap(t('catalog.familyFriendly'));
      await tap(t('discovery.filters.names.crowd'));
      await tap(t('catalog.crowds.high'));
      await capture('filters-empty');
    },
  },
  {
    name: 'discovery-studios',
    async run({ t, tap, scroll, capture }) {
      await tap(t('home.hubs.explore'));
      await tap(t('discovery.explore.seasonsHint'));
      await capture('seasons');
      await scroll(420);
      await capture('seasons-pack');
      await tap(t('common.back'));
      await tap(t('discovery.explore.weekendHint'));
      await capture('weekend');
      await tap(t('discovery.weekend.energies.high'));
      await scroll(520);
      await capture('weekend-plan');
      await tap(t('common.back'));
      await tap(t('home.shortcuts.surprise'));
      await capture('surprise');
    },
  },
  {
    name: 'discovery-near-home',
    hasSampleData: true,
    async run(context) {
      const { t, tap, fill, scroll, capture } = context;
      await tap(t('home.shortcuts.quietNature'));
      await capture('list');
      await tap(t('discovery.scope.nearHome'));
      await capture('home-city');
      await fill(t('discovery.homeCity.placeholder'), 'xyz');
      await capture('home-city-empty');
      await tap(t('common.back'));
      await pickHomeCity(context, 'pl-krakow');
      await capture('list-near-home');
      await tap(t('cities.pl-krakow'));
      await capture('home-city-selected');
      await tap(t('common.back'));
      await tap(t('common.back'));
      await tap(t('home.yourMatches'));
      await scroll(300);
      await capture('results-near-home');
      await tap(t('cities.pl-krakow'));
      await tap(t('discovery.homeCity.clearLabel'));
      await tap(t('common.back'));
      await pickHomeCity(context, 'au-perth');
      await scroll(9000);
      await capture('results-few');
      await tap(t('common.back'));
      await tap(t('home.shortcuts.cityEnergy'));
      await capture('list-nothing-near');
    },
  },
];
