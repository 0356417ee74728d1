import { buildNewOrder, buildNewRecord } from '@hoistbook/domain';

import { createEmptyCache } from '../../src/store/cacheSlice';
import { OPERATIONS } from '../../src/store/operations';
import { createTablesEditor } from '../../src/store/recordTable';

const VISIT_TIME = '2026-01-05T10:00:00.000Z';
const WRITE_TIME = '2026-09-01T10:00:00.000Z';

/** Returns the vehicle's `lastVisitAt` after a pending step of its only cached order to `status`. */
function getPendingLastVisit(orderFields, status) {
  const editor = createTablesEditor(createEmptyCache().tables);
  const order = buildNewOrder({ id: 'order', vehicleId: 'vehicle', ...orderFields }, VISIT_TIME);
  editor.putRecord('vehicles', buildNewRecord('vehicle', { id: 'vehicle', lastVisitAt: VISIT_TIME }, VISIT_TIME));
  editor.putRecord('orders', order);
  const payload = { orderId: order.id, fromStatus: order.status, status };
  OPERATIONS.changeStatus.applyWrite(editor, payload, { updatedAt: WRITE_TIME });
  return editor.getRecord('vehicles', 'vehicle').lastVisitAt;
}

test('a pending cancellation keeps a last visit whose order is not cached', () => {
  expect(getPendingLastVisit({ status: 'received' }, 'cancelled')).toBe(VISIT_TIME);
});

test('reopening the order of the last visit removes that visit', () => {
  expect(getPendingLastVisit({ status: 'delivered', closedAt: VISIT_TIME }, 'ready')).toBeNull();
});
