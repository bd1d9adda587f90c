import { PROMPTS } from '../../../app/catalog/prompts';
import { SAMPLE_ENTRIES } from '../../../dev/sampleData/sampleEntries';
import type { Flow, FlowContext } from '../flow';

const LONG_TITLE = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch'.repeat(2);
const LONG_SENTENCE = 'The rain stopped at four and the whole harbour came out to look at the light. ';

async function openSampleJournal({ t, tap }: FlowContext) {
  await tap(t('home.entryCount', { count: SAMPLE_ENTRIES.length }));
}

export const JOURNAL_FLOWS: Flow[] = [
  {
    name: 'journal-first-entry',
    async run({ t, tap, fill, scroll, capture }) {
      await tap(t('home.startWriting'));
      await capture('journal-empty');
      await tap(t('journal.insights.title'));
      await capture('journal-insights-empty');
      await tap(t('common.back'));
      await tap(t('journal.newEntry'));
      await tap(t('journal.editor.save'));
      await capture('journal-editor-error');
      await fill(t('journal.editor.titleLabel'), LONG_TITLE);
      await fill(t('journal.editor.bodyLabel'), LONG_SENTENCE.repeat(70));
      await capture('journal-editor-too-long');
      await fill(t('journal.editor.bodyLabel'), LONG_SENTENCE.repeat(10));
      await scroll(2000);
      await tap(t('journal.editor.trip'));
      await capture('journal-editor-no-trips');
      await tap(t('common.close'));
      await tap(t('journal.editor.save'));
      await capture('journal-long-text');
    },
  },
  {
    name: 'journal-list',
    hasSampleData: true,
    async run(context) {
      const { t, tap, fill, scroll, capture } = context;
      await openSampleJournal(context);
      await capture('journal');
      await fill(t('journal.search'), 'istanbul');
      await capture('journal-search');
      await tap(t('journal.categories.practical'));
      await capture('journal-no-match');
      await tap(t('journal.showAllEntries'));
      await tap(t('journal.deck.promptCount', { count: PROMPTS.length }));
      await tap(t('journal.categories.food'));
      await capture('journal-prompt-deck');
      await tap(t('journal.prompts.firstTaste.question'));
      await capture('journal-editor-prompt');
      await fill(t('journal.editor.bodyLabel'), LONG_SENTENCE);
      await tap(t('common.back'));
      await capture('journal-draft');
      await tap(t('journal.insights.title'));
      await capture('journal-insights');
      await scroll(2000);
      await capture('journal-insights-scrolled');
    },
  },
  {
    name: 'journal-edit',
    hasSampleData: true,
    async run(context) {
      const { t, tap, scroll, capture } = context;
      await openSampleJournal(context);
      await tap('The early ferry');
      await capture('journal-editor');
      await scroll(2000);
      await capture('journal-editor-scrolled');
      await tap(t('journal.editor.trip'));
      await capture('journal-editor-trips');
      await tap(t('common.close'));
      await tap(t('journal.editor.delete'));
      await capture('journal-deleted');
    },
  },
  {
    name: 'journal-trip',
    hasSampleData: true,
    async run({ t, tap, findControls, capture }) {
      await tap(t('home.tripCount', { count: 5 }));
      await tap('İstanbul by ferry');
      await findControls(t('journal.trip.write')).scrollIntoViewIfNeeded();
      await capture('journal-trip');
      await tap(t('common.back'));
      await tap('Bohinj with Ana');
      await findControls(t('journal.trip.write')).scrollIntoViewIfNeeded();
      await capture('journal-trip-empty');
    },
  },
];
