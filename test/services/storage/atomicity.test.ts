import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { EMPTY_USER_DATA } from '../../../app/types/userData';
import { FakeStore } from '../../fakes/FakeStore';
import { createContext, createUserData } from '../../fakes/records';
import { createStoreWithData, loadRepository, readStoredData } from '../../fakes/storedData';
import { INITIAL_COLLECTIONS, USER_OPERATIONS } from './userOperations';

const SEQUENCE_COUNT = 1000;
const FAULTS = [false, true].flatMap((isKill) =>
  [false, true].map((isPersisted) => ({ isKill, isPersisted })),
);

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(USER_OPERATIONS), 'deleteAll'),
  choiceIndex: fc.nat(1000),
  // The sequence itself continues from this fault. A number past the step's last write injects none.
  writeNumber: fc.integer({ min: 1, max: 12 }),
  fault: fc.constantFrom(...FAULTS),
});

/** The model: returns the data that `step` must produce from `data`, and the repository call that does it. */
function modelStep({ operationName, choiceIndex }, data) {
  if (operationName === 'deleteAll')
    return { nextData: EMPTY_USER_DATA, commit: (repository) => repository.deleteAll() };
  const change = USER_OPERATIONS[operationName](
    data,
    createContext(),
    (array) => array[choiceIndex % array.length],
  );
  return {
    nextData: JSON.parse(JSON.stringify({ ...data, ...change })),
    commit: (repository) => repository.update(() => change),
  };
}

/** Commits with one injected fault, and checks what a restart would load. Returns false if no write reached the fault. */
async function commitWithFault(store, repository, { nextData, commit }, writeNumber, fault) {
  const previousData = await readStoredData(store);
  const initialWriteCount = store.writeCount;
  store.rejectWrite(writeNumber, fault);
  const isCommitted = await commit(repository).then(
    () => true,
    () => false,
  );
  const writeCount = store.writeCount - initialWriteCount;

  const storedData = await readStoredData(store);
  const allowedStates = isCommitted && writeCount > 0 ? [nextData] : [previousData, nextData];
  if (!allowedStates.some((state) => isDeepStrictEqual(storedData, state)))
    expect(storedData).toEqual(nextData);
  store.writeFault = null;
  return writeCount >= writeNumber;
}

async function injectEveryFault(store, step) {
  const model = modelStep(step, await readStoredData(store));
  for (const fault of FAULTS) {
    for (let writeNumber = 1, isFaultReached = true; isFaultReached; writeNumber++) {
      const storeCopy = new FakeStore(store.values);
      isFaultReached = await commitWithFault(
        storeCopy,
        await loadRepository(storeCopy),
        model,
        writeNumber,
        fault,
      );
    }
  }
}

it('leaves the data wholly before or wholly after each operation, whichever write fails or is killed', async () => {
  const initialStore = await createStoreWithData(INITIAL_COLLECTIONS);
  expect(await readStoredData(initialStore)).toEqual(createUserData(INITIAL_COLLECTIONS));

  const runSequence = async (steps) => {
    const store = new FakeStore(initialStore.values);
    let repository = await loadRepository(store);
    for (const step of steps) {
      await injectEveryFault(store, step);
      await commitWithFault(
        store,
        repository,
        modelStep(step, repository.getSnapshot().data),
        step.writeNumber,
        step.fault,
      );
      if (step.fault.isKill) repository = await loadRepository(store);
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 2, maxLength: 5 }), runSequence), {
    seed: 20270110,
    numRuns: SEQUENCE_COUNT,
  });
});
