import {
  addDaysToLocalDate,
  compareAmounts,
  getLocalDate,
  omitFields,
  subtractAmounts,
  sumAmounts,
} from '@hoistbook/domain';

import { buildPeriod } from '../models/periodQuery.js';
import * as reportModel from '../models/reportModel.js';
import { buildPage } from '../utils/pagination.js';

const MAX_DAILY_SERIES_LENGTH = 31;

function chooseSeriesInterval({ startDate, endDate }) {
  if (startDate === endDate) {
    return 'hour';
  }
  return endDate < addDaysToLocalDate(startDate, MAX_DAILY_SERIES_LENGTH) ? 'day' : 'month';
}

/** Returns the nonzero rates, lowest first, without those whose entries cancel out. */
function listTaxesByRate(salesByRate) {
  const isNonzero = (amount) => compareAmounts(amount, 0) !== 0;
  return salesByRate
    .filter(({ taxRate, netAmount, taxAmount }) => isNonzero(taxRate) && [netAmount, taxAmount].some(isNonzero))
    .map(({ taxRate, netAmount, taxAmount }) => ({ taxRate, taxableAmount: netAmount, taxAmount }))
    .reverse();
}

async function summarizeSales(db, period) {
  const seriesInterval = chooseSeriesInterval(period);
  const salesByRate = await reportModel.sumLedgerByRate(db, period);
  const { salesTotal, costTotal } = await reportModel.sumCostedParts(db, period);
  return {
    ...(await reportModel.sumLedger(db, period)),
    reversalSubtotal: sumAmounts(salesByRate.map((rate) => rate.reversedAmount)),
    taxTotal: sumAmounts(salesByRate.map((rate) => rate.taxAmount)),
    taxByRate: listTaxesByRate(salesByRate),
    salesByRate,
    partsProfit: salesTotal && { salesTotal, costTotal, profit: subtractAmounts(salesTotal, costTotal) },
    seriesInterval,
    billedSeries: await reportModel.sumLedgerByInterval(db, period, seriesInterval),
  };
}

async function summarizePayments(db, period) {
  const rows = await reportModel.sumPaymentsByMethod(db, period);
  const listMethods = (isRefund) =>
    rows.filter((row) => row.isRefund === isRefund).map((row) => omitFields(row, ['isRefund']));
  const collectedByMethod = listMethods(null);
  const refundedByMethod = listMethods(true);
  return {
    collectedTotal: sumAmounts(collectedByMethod.map((method) => method.amount)),
    collectedByMethod,
    receivedByMethod: listMethods(false),
    refundCount: refundedByMethod.reduce((count, method) => count + method.paymentCount, 0),
    refundTotal: sumAmounts(refundedByMethod.map((method) => method.amount)),
  };
}

/** Reads one database snapshot, so that the figures add up. */
export function getSummary(context) {
  const { company, query } = context;
  const period = buildPeriod(company, query);
  const generatedAt = new Date().toISOString();

  return context.db.readSnapshot(async (db) => ({
    ...query,
    currency: company.currency,
    generatedAt,
    ...(await summarizeSales(db, period)),
    ...(await summarizePayments(db, period)),
    ...(await reportModel.countDeliveries(db, period)),
    ...(await reportModel.sumMissingReceipts(db, period)),
    ...(await reportModel.sumCancellationFees(db, period)),
    ...(await reportModel.sumWriteOffs(db, period)),
    ...(await reportModel.countQuoteDecisions(db, period, getLocalDate(generatedAt, company.timeZone))),
  }));
}

export async function listPayments({ db, company, query }) {
  const rows = await reportModel.listPayments(db, buildPeriod(company, query), {
    ...query,
    rowCount: query.pageSize + 1,
  });
  return buildPage(rows, query.pageSize, (payment) => [payment.paidAt, payment.id]);
}

export async function listMissingReceipts({ db, company, query }) {
  const rows = await reportModel.listMissingReceipts(db, buildPeriod(company, query), {
    ...query,
    rowCount: query.pageSize + 1,
  });
  return buildPage(rows, query.pageSize, (order) => [order.closedAt, order.id]);
}
