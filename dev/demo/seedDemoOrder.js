import { randomUUID } from 'node:crypto';

import { applyDiscount, listStatusSteps } from '@hoistbook/domain';
import { createCredit } from '@hoistbook/server/src/controllers/creditController.js';
import { countJobTemplateUse } from '@hoistbook/server/src/controllers/jobTemplateController.js';
import { createLine } from '@hoistbook/server/src/controllers/lineController.js';
import { createOrder, getOrder, updateOrder } from '@hoistbook/server/src/controllers/orderController.js';
import { createPayment } from '@hoistbook/server/src/controllers/paymentController.js';
import { answerQuote } from '@hoistbook/server/src/controllers/quoteAnswerController.js';
import { createQuote, sendQuote } from '@hoistbook/server/src/controllers/quoteController.js';
import { issueReceipt } from '@hoistbook/server/src/controllers/receiptController.js';
import { changeStatus } from '@hoistbook/server/src/controllers/statusController.js';
import { format } from 'date-fns';

import { getTimeOnDay, getTimestampOnDay } from './demoTime.js';
import { seedFindings, seedFoundWork } from './seedDemoFindings.js';

const MAX_WRITE_COUNT = 18;
const HOUR_MS = 60 * 60 * 1000;

function calculateMileage(vehicle, dayOffset) {
  const dailyMiles = 22 + (vehicle.index % 9);
  return ((new Date().getFullYear() - vehicle.year) * 365 + dayOffset) * dailyMiles;
}

/** `writeAs` in the result spreads the order's writes over the visit's days, and dates none in the future. */
function createOrderContext(shop, visit) {
  const openedAt = Math.min(getTimeOnDay(visit.openedDay, 8), Date.now() - HOUR_MS);
  const endedAt = Math.min(getTimeOnDay(visit.endedDay, 18), Date.now());
  let writeCount = 0;

  function writeAs(user, controller, id, body) {
    const writtenAt = new Date(openedAt + ((endedAt - openedAt) * writeCount) / MAX_WRITE_COUNT).toISOString();
    writeCount += 1;
    return shop.write(controller, { user, params: { id }, body, writtenAt });
  }

  const vehicle = shop.vehicles.find(({ plate }) => plate === visit.plate);
  return {
    ...shop,
    visit,
    vehicle,
    orderId: randomUUID(),
    quoteId: randomUUID(),
    declinedLineId: randomUUID(),
    writeAs,
  };
}

async function openOrder(context) {
  const { visit, vehicle, orderId, manager, writeAs } = context;
  const arrival = visit.bookedDay
    ? { arrivedAt: null, bookedFor: getTimestampOnDay(visit.bookedDay, 9) }
    : { intakeMileage: calculateMileage(vehicle, visit.openedDay) };
  await writeAs(manager, createOrder, null, {
    ...arrival,
    id: orderId,
    customerId: vehicle.customerId,
    vehicleId: vehicle.id,
    complaint: visit.job.complaint,
    assignedTo: visit.assignee && context[visit.assignee].id,
    promisedAt: visit.promisedDay === undefined ? null : getTimestampOnDay(visit.promisedDay, 17),
    purchaseOrderNumber: visit.purchaseOrderNumber,
  });
}

async function addJob(context) {
  const { visit, orderId, declinedLineId, manager, templateIdsByName, write, writeAs } = context;
  const { job, photos, discountRate } = visit;
  if (job.note && visit.assignee === 'technician') {
    await seedFindings(context, { note: job.note, photos });
  }
  for (const line of discountRate ? applyDiscount(job.lines, { discountRate }) : job.lines) {
    await writeAs(manager, createLine, orderId, { jobName: job.name, ...line });
  }
  if (job.declinedLine) {
    await writeAs(manager, createLine, orderId, { id: declinedLineId, ...job.declinedLine });
  }
  await write(countJobTemplateUse, { params: { id: templateIdsByName[job.name] } });
}

async function sendNewQuote({ orderId, quoteId, manager, writeAs }) {
  await writeAs(manager, createQuote, null, { id: quoteId, orderId });
  await writeAs(manager, sendQuote, quoteId, {});
}

async function acceptQuote({ visit, vehicle: { customer }, quoteId, declinedLineId, manager, writeAs }) {
  const { job, signaturePath } = visit;
  const approval = signaturePath
    ? { approvalMethod: 'in_person', signaturePath }
    : { approvalMethod: 'phone', approvalContact: customer.phone };
  await writeAs(manager, answerQuote, quoteId, {
    ...approval,
    status: 'accepted',
    approvedByName: customer.name,
    declinedLineIds: job.declinedLine ? [declinedLineId] : [],
  });
}

async function billOrder({ visit, orderId, manager, write, writeAs }) {
  const { total } = await write(getOrder, { params: { id: orderId } });
  const { paymentMethod, amountPaid = total } = visit;
  await writeAs(manager, issueReceipt, null, { orderId, paymentMethod, amountPaid });
}

const PREREQUISITES_BY_STATUS = {
  diagnosing: addJob,
  awaiting_approval: sendNewQuote,
  in_progress: acceptQuote,
  delivered: billOrder,
};

async function sendRevision(context, line) {
  const { visit, orderId, manager, writeAs } = context;
  await writeAs(manager, createLine, orderId, { jobName: visit.job.name, ...line });
  await sendNewQuote({ ...context, quoteId: randomUUID() });
}

async function holdOrder({ orderId, manager, writeAs }, { reason, untilDay }) {
  const holdUntil = format(getTimeOnDay(untilDay, 12), 'yyyy-MM-dd');
  await writeAs(manager, updateOrder, orderId, { holdReason: reason, holdUntil });
}

async function takeDeposit({ visit: { paymentMethod }, orderId, manager, writeAs }, amount) {
  await writeAs(manager, createPayment, null, { orderId, paymentMethod, amount });
}

async function deliverAtNoCharge({ orderId, manager, write, writeAs }, reason) {
  const { total } = await write(getOrder, { params: { id: orderId } });
  await writeAs(manager, createCredit, null, { orderId, amount: total, reason });
  await writeAs(manager, changeStatus, orderId, { fromStatus: 'ready', status: 'delivered', overrideReason: reason });
}

/** The server dates a credit note at the current time, so its refund gets that time too. */
async function refundOrder({ visit: { paymentMethod }, orderId, write }, { amount, reason }) {
  const refundId = randomUUID();
  const writtenAt = new Date().toISOString();
  await write(createPayment, { body: { id: refundId, orderId, paymentMethod, amount: `-${amount}` }, writtenAt });
  await write(createCredit, { body: { orderId, refundId, amount, reason }, writtenAt });
}

/** Takes one order to `visit.status` through the real controllers, and then applies the visit's optional steps. */
export async function seedDemoOrder(shop, visit) {
  const context = createOrderContext(shop, visit);
  const { orderId, quoteId, manager, writeAs } = context;
  const { status } = visit;

  await openOrder(context);
  for (const step of listStatusSteps({ status: 'received' }, status === 'cancelled' ? 'awaiting_approval' : status)) {
    await PREREQUISITES_BY_STATUS[step.status]?.(context);
    await writeAs(manager, changeStatus, orderId, step);
  }
  if (visit.revisionLine) {
    await sendRevision(context, visit.revisionLine);
  }
  if (visit.foundWork) {
    await seedFoundWork(context, visit.foundWork);
  }
  if (visit.depositAmount) {
    await takeDeposit(context, visit.depositAmount);
  }
  if (visit.hold) {
    await holdOrder(context, visit.hold);
  }
  if (visit.noChargeReason) {
    await deliverAtNoCharge(context, visit.noChargeReason);
  }
  if (visit.refund) {
    await refundOrder(context, visit.refund);
  }
  if (visit.isQuoteRejected) {
    await writeAs(manager, answerQuote, quoteId, { status: 'rejected', declinedLineIds: [] });
  }
  if (status === 'cancelled') {
    await writeAs(manager, changeStatus, orderId, { fromStatus: 'awaiting_approval', status });
  }
}
