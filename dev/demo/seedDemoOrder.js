import { randomUUID } from 'node:crypto';

import { calculateTotals, getDefaultTaxRate, listStatusSteps } from '@hoistbook/domain';
import { countJobTemplateUse } from '@hoistbook/server/src/controllers/jobTemplateController.js';
import { createLine } from '@hoistbook/server/src/controllers/lineController.js';
import { createNote } from '@hoistbook/server/src/controllers/noteController.js';
import { createOrder } from '@hoistbook/server/src/controllers/orderController.js';
import { answerQuote } from '@hoistbook/server/src/controllers/quoteAnswerController.js';
import { createQuote, sendQuote } from '@hoistbook/server/src/controllers/quoteController.js';
import { issueReceipt } from '@hoistbook/server/src/controllers/receiptController.js';
import { changeStatus } from '@hoistbook/server/src/controllers/statusController.js';

const MAX_WRITE_COUNT = 16;

/** Takes one order to `visit.status` through the real controllers, between `visit.openedAt` and `visit.endedAt`. */
export async function seedDemoOrder({ company, manager, technician, templateIdsByName, write }, visit) {
  const { vehicle, job, status, openedAt, endedAt } = visit;
  const orderId = randomUUID();
  const quoteId = randomUUID();
  const declinedLines = job.declinedLine ? [{ ...job.declinedLine, id: randomUUID() }] : [];
  let writeCount = 0;

  function writeAs(user, controller, id, body) {
    const writtenAt = new Date(openedAt + ((endedAt - openedAt) * writeCount) / MAX_WRITE_COUNT).toISOString();
    writeCount += 1;
    return write(controller, { user, params: { id }, body, writtenAt });
  }

  async function sendNewQuote(id) {
    await writeAs(manager, createQuote, null, { id, orderId });
    await writeAs(manager, sendQuote, id, {});
  }

  const prerequisitesByStatus = {
    async diagnosing() {
      if (job.note && visit.assignedTo === technician.id) {
        await writeAs(technician, createNote, null, { orderId, text: job.note });
      }
      for (const line of [...job.lines, ...declinedLines]) {
        await writeAs(manager, createLine, orderId, { jobName: job.name, ...line });
      }
      await write(countJobTemplateUse, { params: { id: templateIdsByName[job.name] } });
    },
    async awaiting_approval() {
      await sendNewQuote(quoteId);
    },
    async in_progress() {
      const declinedLineIds = declinedLines.map((line) => line.id);
      const approval = { approvedByName: vehicle.customerName, approvalMethod: 'phone', declinedLineIds };
      await writeAs(manager, answerQuote, quoteId, { status: 'accepted', ...approval });
    },
    async delivered() {
      const lines = job.lines.map((line) => ({ taxRate: getDefaultTaxRate({ company }, line.kind), ...line }));
      const amountPaid = visit.amountPaid ?? calculateTotals(lines).total;
      await writeAs(manager, issueReceipt, null, { orderId, paymentMethod: visit.paymentMethod, amountPaid });
    },
  };

  await writeAs(manager, createOrder, null, {
    id: orderId,
    customerId: vehicle.customerId,
    vehicleId: vehicle.id,
    complaint: job.complaint,
    intakeMileage: visit.intakeMileage,
    assignedTo: visit.assignedTo,
    promisedAt: visit.promisedAt,
    holdReason: visit.holdReason,
  });
  for (const step of listStatusSteps({ status: 'received' }, status === 'cancelled' ? 'awaiting_approval' : status)) {
    await prerequisitesByStatus[step.status]?.();
    await writeAs(manager, changeStatus, orderId, step);
  }
  if (job.revisionLine) {
    await writeAs(manager, createLine, orderId, job.revisionLine);
    await sendNewQuote(randomUUID());
  }
  if (status === 'cancelled') {
    await writeAs(manager, answerQuote, quoteId, { status: 'rejected', declinedLineIds: [] });
    await writeAs(manager, changeStatus, orderId, { fromStatus: 'awaiting_approval', status });
  }
  return orderId;
}
