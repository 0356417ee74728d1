import * as fc from 'fast-check';

import { addMember, createShop } from '../../../dev/testing/factories';
import {
  classifyWrites,
  expectNoRefusedValueStored,
  expectNoRepeatedStatusStep,
  expectOneEventPerWrite,
  expectPhoneToEqualServer,
  expectRecordsToMatchWrites,
  isAccepted,
  mayBeApplied,
} from './invariants';
import { CLOCK_ERRORS_MS, operationArbitrary, runOperation } from './operations';
import { fetchServerState } from './shopRecords';
import { createSimulatedPhone, recoverAndSync, restartApp } from './simulatedPhone';
import { classifyValues } from './typedValues';

const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 500);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
// Each run has a new shop. With few records, the phones often change the same one.
const RUN_COUNT = Math.ceil(OPERATION_COUNT / 500);
const OPERATIONS_PER_RUN = Math.ceil(OPERATION_COUNT / RUN_COUNT);
const TIMEOUT_PER_RUN_MS = 180_000;

async function createShopWithPhones() {
  const shop = await createShop({ plan: 'pro' });
  const members = [shop, await addMember(shop, 'manager'), await addMember(shop, 'manager')];
  const phones = await Promise.all(
    members.map((member, index) => createSimulatedPhone(member, CLOCK_ERRORS_MS[index])),
  );
  return { shop, phones };
}

function countOutcomes(items) {
  const countsByOutcome = {};
  for (const { outcome } of items) {
    countsByOutcome[outcome] = (countsByOutcome[outcome] ?? 0) + 1;
  }
  return countsByOutcome;
}

/** Resolves to the run's `writes` and typed `values`, each with its outcome. */
async function runSimulation(operations) {
  const { shop, phones } = await createShopWithPhones();
  for (const [index, operation] of operations.entries()) {
    await runOperation({ shop, phones }, operation, index + 1);
  }
  // The restart proves that storage agrees with memory. The last round pulls what the other phones sent.
  await Promise.all(phones.map(recoverAndSync));
  await Promise.all(phones.map(restartApp));
  await Promise.all(phones.map(recoverAndSync));
  await Promise.all(phones.map(recoverAndSync));

  const serverState = await fetchServerState(shop);
  const writes = phones.flatMap((phone) => classifyWrites(phone, { serverState, phones }));
  const acceptedWrites = writes.filter(isAccepted);
  const appliedWrites = writes.filter(mayBeApplied);
  const values = phones.flatMap((phone) => classifyValues(phone, { serverState, appliedWrites }));
  expect(acceptedWrites.length).toBeGreaterThan(writes.length / 3);
  await Promise.all(phones.map(expectPhoneToEqualServer));
  expect(writes.filter(({ outcome }) => outcome === 'lost' || outcome === 'acceptedAndListed')).toEqual([]);
  expect(values.filter(({ outcome }) => outcome === 'lost')).toEqual([]);
  expectRecordsToMatchWrites(serverState, acceptedWrites);
  expectNoRefusedValueStored(serverState, appliedWrites);
  expectOneEventPerWrite(serverState, appliedWrites);
  expectNoRepeatedStatusStep(serverState, acceptedWrites);
  return { writes, values };
}

test(
  `after ${OPERATION_COUNT} operations, three phones equal the server, no typed value is lost and no write is doubled`,
  async () => {
    const runs = [];
    const operationsArbitrary = fc.array(operationArbitrary, {
      minLength: OPERATIONS_PER_RUN,
      maxLength: OPERATIONS_PER_RUN,
    });
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      runs.push(await runSimulation(operations));
    });

    // The seed fixes the operations but not how requests interleave, so a failure is reported without shrinking.
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });

    console.info(`Outcomes with seed ${SEED}:`, {
      writes: countOutcomes(runs.flatMap((run) => run.writes)),
      values: countOutcomes(runs.flatMap((run) => run.values)),
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
