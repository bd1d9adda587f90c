import type { Flow, FlowContext } from '../flow';

const TRIP_TITLE = 'Bohinj with Ana';
const LONG_TITLE = 'Wanderweg'.repeat(7).slice(0, 60);

async function openRouteStudio({ t, tap }: FlowContext) {
  await tap(t('home.tripCount', { count: 5 }));
  await tap(t('board.openRouteStudio'));
}

export const PLANNING_FLOWS: Flow[] = [
  {
    name: 'planning-trip',
    hasSampleData: true,
    async run({ t, tap, fill, scroll, capture }) {
      await capture('planning-home-countdown');
      await tap(TRIP_TITLE);
      await capture('planning-trip');
      await tap(t('catalog.statuses.Packed'));
      await capture('planning-packing-warning');
      await tap(t('common.cancel'));
      await scroll(640);
      await capture('planning-trip-details');
      await tap(t('planning.status.label'));
      await capture('planning-status-sheet');
      await tap(t('common.close'));
      await tap(t('planning.variant.label'));
      await capture('planning-variant-sheet');
      await tap(t('common.close'));
      await tap(t('catalog.timesOfDay.afternoon'));
      await scroll(420);
      await capture('planning-trip-plan');
      await fill(t('planning.notes.title'), 'Ask about the early boat.\nGuesthouse key is in the blue box.');
      await scroll(200);
      await capture('planning-trip-notes');
    },
  },
  {
    name: 'planning-editor',
    hasSampleData: true,
    async run({ t, tap, capture }) {
      await tap(TRIP_TITLE);
      await tap(t('planning.plan.edit'));
      await tap(t('catalog.timesOfDay.afternoon'));
      await capture('planning-editor');
      await tap(t('planning.editor.swap'));
      await capture('planning-swap-sheet');
      await tap(t('common.close'));
      await tap(t('planning.editor.edit'));
      await capture('planning-step-dialog');
      await tap(t('common.cancel'));
      await tap(t('common.delete'));
      await capture('planning-step-deleted');
      await tap(t('planning.editor.addStepLabel', { day: 1 }));
      await tap(t('common.save'));
      await capture('planning-step-error');
      await tap(t('common.cancel'));
      await tap(t('planning.editor.reset'));
      await capture('planning-reset-dialog');
    },
  },
  {
    name: 'planning-studio',
    hasSampleData: true,
    async run(context) {
      const { t, tap, fill, capture } = context;
      await openRouteStudio(context);
      await tap(t('planning.studio.sortOrders.date'));
      await capture('planning-studio');
      await tap(t('planning.menu.openNamed', { title: TRIP_TITLE }));
      await capture('planning-menu');
      await tap(t('planning.menu.rename'));
      await fill(t('planning.rename.label'), `${LONG_TITLE}!`);
      await capture('planning-rename-error');
      await fill(t('planning.rename.label'), LONG_TITLE);
      await tap(t('common.save'));
      await capture('planning-studio-long-title');
      await tap(t('planning.menu.openNamed', { title: LONG_TITLE }));
      await tap(t('planning.menu.delete'));
      await capture('planning-delete-dialog');
      await tap(t('common.cancel'));
      await tap('İstanbul by ferry');
      await capture('planning-trip-completed');
    },
  },
  {
    name: 'planning-today',
    hasSampleData: true,
    async run({ t, tap, capture }) {
      await tap(TRIP_TITLE);
      await tap(t('common.clearDate'));
      await tap(t('planning.menu.open'));
      await tap(t('planning.menu.shareCalendar'));
      await capture('planning-date-sheet');
      await tap(new RegExp(t('common.useDate', { date: '.*2027.*' })));
      await tap(t('common.close'));
      await tap(t('common.back'));
      await tap(t('catalog.timesOfDay.afternoon'));
      await capture('planning-home-today');
      await tap(t('planning.nextTrip.addNote'));
      await capture('planning-quick-note');
      await tap(t('common.cancel'));
      await tap(t('planning.nextTrip.addExpense'));
      await capture('planning-quick-expense');
    },
  },
];
