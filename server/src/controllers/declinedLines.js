import { listDeclinedLines } from '@hoistbook/domain';

import * as declinedLineModel from '../models/declinedLineModel.js';

/** Recalculates `vehicle.declinedLines`. Call it after a quote is answered, and after an order is closed or reopened. */
export async function refreshDeclinedLines({ db, companyId, syncVersion }, vehicleId) {
  const orders = await declinedLineModel.listOrdersSinceFirstRefusal(db, { companyId, vehicleId });
  const declinedLines = listDeclinedLines(orders);
  await declinedLineModel.saveDeclinedLines(db, { companyId, vehicleId, declinedLines, syncVersion });
}
