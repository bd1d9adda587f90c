import type { Flow, FlowContext } from '../flow';

const PLANNED_TRIP_TITLE = 'Bohinj with Ana';
const COMPLETED_TRIP_TITLE = 'İstanbul by ferry';
const LONG_LABEL = 'Donaudampfschifffahrtsgesellschaftskapitänsmützenaufbewahrungsschachteldeckel';
const LONG_CATEGORY_NAME = 'Chartered seaplane over the Julian Alps';

async function openTrip({ t, tap }: FlowContext, name: string) {
  await tap(t('home.tripCount', { count: 5 }));
  await tap(name);
}

/** The sample trip with the weekend variant and no date has no budget and no ticks. */
function openUnpreparedTrip(context: FlowContext) {
  return openTrip(context, context.t('board.noDate'));
}

/** A tile's name starts with its title. The next best action may contain the same word. */
function openTile({ page }: FlowContext, title: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${title}\\s`) })
    .first()
    .click();
}

export const PREPARATION_FLOWS: Flow[] = [
  {
    name: 'preparation-packing',
    hasSampleData: true,
    async run(context) {
      const { t, tap, fill, scroll, capture } = context;
      const addField = t('preparation.checklist.packing.addField');
      await openTrip(context, PLANNED_TRIP_TITLE);
      await capture('preparation-section');
      await openTile(context, t('preparation.parts.packing'));
      await capture('packing');
      await fill(addField, `• ${LONG_LABEL}${LONG_LABEL}\n• Binoculars`);
      await tap(t('preparation.checklist.add'));
      await capture('packing-add-error');
      await fill(addField, `• ${LONG_LABEL}\n• Binoculars`);
      await tap(t('preparation.checklist.add'));
      await tap(t('preparation.checklist.deleteItem', { name: 'Binoculars' }));
      await capture('packing-long-text');
      await tap(t('preparation.checklist.editItem', { name: LONG_LABEL }));
      await fill(t('preparation.name'), ' ');
      await tap(t('common.save'));
      await capture('packing-edit-error');
      await tap(t('common.cancel'));
      await scroll(2000);
      await capture('packing-scrolled');
      await tap(t('preparation.checklist.importTitle'));
      await capture('packing-import');
    },
  },
  {
    name: 'preparation-complete',
    hasSampleData: true,
    async run(context) {
      const { t, tap, capture } = context;
      await openTrip(context, COMPLETED_TRIP_TITLE);
      await openTile(context, t('preparation.tiles.audit'));
      await capture('audit-all-done');
      await tap(t('common.back'));
      await openTile(context, t('preparation.parts.documents'));
      await capture('documents-complete');
    },
  },
  {
    name: 'preparation-budget',
    hasSampleData: true,
    async run(context) {
      const { t, tap, fill, scroll, capture } = context;
      await openTrip(context, PLANNED_TRIP_TITLE);
      await openTile(context, t('preparation.parts.budget'));
      await capture('budget');
      await tap(t('preparation.expense.title'));
      await fill(t('preparation.expense.amount'), '39,99');
      await capture('budget-expense');
      await tap(t('preparation.expense.confirm'));
      await tap(t('preparation.suggestions.transport'));
      await fill(t('preparation.budget.planned'), '-5');
      await tap(t('common.save'));
      await capture('budget-category-error');
      await tap(t('common.cancel'));
      await tap(new RegExp(`^${t('preparation.budget.currency')}.*EUR`));
      await capture('budget-currency');
      await tap(t('common.cancel'));
      await tap(t('preparation.budget.addCategory'));
      await fill(t('preparation.name'), LONG_CATEGORY_NAME);
      await fill(t('preparation.budget.planned'), '1500');
      await fill(t('preparation.budget.spent'), '999999999.99');
      await fill(t('preparation.budget.currency'), 'PLN');
      await tap(t('common.save'));
      await scroll(160);
      await capture('budget-long-text');
    },
  },
  {
    name: 'preparation-unprepared',
    hasSampleData: true,
    async run(context) {
      const { t, tap, scroll, capture, findControls } = context;
      await openUnpreparedTrip(context);
      await openTile(context, t('preparation.tiles.audit'));
      await capture('audit');
      await scroll(600);
      await capture('audit-essentials');
      await tap(t('preparation.nextAction.budget'));
      await capture('budget-empty');
      await tap(t('preparation.expense.title'));
      await tap(t('preparation.expense.confirm'));
      await capture('budget-first-expense');
      await tap(t('common.cancel'));
      await tap(t('preparation.suggestions.stay'));
      await tap(t('preparation.suggestions.food'));
      await capture('budget-suggested');
      await tap(t('common.back'));
      await tap(t('preparation.nextAction.documents'));
      const deleteButtons = findControls(t('preparation.checklist.deleteItem', { name: '' }).trim());
      for (let index = (await deleteButtons.count()) - 1; index >= 0; index--)
        await deleteButtons.nth(index).click();
      await capture('documents-empty');
    },
  },
];
