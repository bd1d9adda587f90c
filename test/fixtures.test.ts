// The fixtures are what version 1 wrote. Every later release must open them, so never regenerate them.
import { getHomeCity } from '../app/catalog/homeCities';
import { getScenario } from '../app/catalog/scenarios';
import { parseBackup } from '../app/domain/backup/backupFile';
import { mergeBackup } from '../app/domain/backup/mergeBackup';
import { messages } from '../app/i18n/locales/en';
import { EMPTY_USER_DATA } from '../app/types/userData';
import { FakeStore } from './fakes/FakeStore';
import { loadRepository } from './fakes/storedData';
import backupDocument from './fixtures/backup-v1.json';
import storeValues from './fixtures/storage-v1.json';

const { data: expectedData } = backupDocument;

describe('version 1 files', () => {
  it('loads every record of the storage dump without a fault', async () => {
    const snapshot = (await loadRepository(new FakeStore(Object.entries(storeValues)))).getSnapshot();
    expect(snapshot).toMatchObject({ data: expectedData, manifestFault: null });
    expect(snapshot.documentFaults).toEqual({});
  });

  it('restores every record of the backup', () => {
    const { backup } = parseBackup(JSON.stringify(backupDocument));
    expect(mergeBackup(EMPTY_USER_DATA, backup)).toMatchObject(expectedData);
  });
});

describe('content ids that version 1 stored', () => {
  const { trips, checklist, budget, favorites, settings } = expectedData;
  const steps = trips.flatMap((trip) => trip.steps);

  it.each([
    ['sentences', messages.plans.sentences, steps.map((step) => step.sentenceId)],
    ['activities', messages.plans.activities, steps.map((step) => step.heading.activityId)],
    ['day titles', messages.plans.dayTitles, trips.flatMap((trip) => trip.dayTitleIds)],
    ['plan notices', messages.plans.notices, trips.map((trip) => trip.planNoticeId)],
    ['day bags', messages.guides.dayBagPresets, trips.map((trip) => trip.dayBagPresetId)],
    ['challenges', messages.guides.microChallenges, trips.flatMap((trip) => trip.challengeIds)],
    ['checklist labels', messages.checklistItems, checklist.map((item) => item.labelId)],
    ['budget names', messages.preparation.suggestions, budget.map((category) => category.nameId)],
  ])('resolves %s to text', (_, textsById, optionalIds) => {
    const ids = optionalIds.filter(Boolean);
    expect(ids).not.toHaveLength(0);
    expect(ids.filter((id) => !textsById[id])).toEqual([]);
  });

  it('resolves each scenario', () => {
    expect([...trips, ...favorites].filter(({ scenarioId }) => !getScenario(scenarioId))).toEqual([]);
  });

  it('resolves the home city', () => {
    expect(getHomeCity(settings.homeCityId)).toBeDefined();
  });
});
