import { Repository } from '../../app/services/storage/repository';
import type { Services } from '../../app/types/services';
import { createSampleData } from './createSampleData';

/** Fills a store that has no trips and no journal entries. It never replaces existing ones. */
export async function seedSampleData({ store, createId, getNow }: Services): Promise<void> {
  await new Repository(store, createId).update((data) =>
    data.trips.length + data.journal.length > 0
      ? {}
      : { ...createSampleData(getNow(), createId), settings: data.settings },
  );
}
