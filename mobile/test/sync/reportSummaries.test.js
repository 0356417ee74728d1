import { createShop } from '../../../dev/testing/factories';
import { listLatestSummaries, refreshSummary } from '../../src/actions/reportActions';
import { openStore } from '../support/syncedStore';

const JANUARY = { startDate: '2026-01-01', endDate: '2026-01-31' };

test('a response that arrives late does not replace a newer summary of its period', () => {
  const olderSummary = { ...JANUARY, generatedAt: '2026-01-20T10:00:00.000Z' };
  const newerSummary = { ...JANUARY, generatedAt: '2026-01-20T10:00:01.000Z' };

  expect(listLatestSummaries([olderSummary, newerSummary])).toEqual([newerSummary]);
});

test('a phone with full storage still gets the summary', async () => {
  const { phone, store } = await openStore(await createShop());
  phone.storage.isFull = true;

  expect(await store.dispatch(refreshSummary(JANUARY))).toMatchObject({ ...JANUARY, billedTotal: '0.00' });
});
