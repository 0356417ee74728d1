import { addDaysToLocalDate, getLocalDate, sumAmounts } from '@hoistbook/domain';

import * as reportModel from '../models/reportModel.js';

const MAX_DAILY_SERIES_LENGTH = 31;

function chooseSeriesInterval({ startDate, endDate }) {
  if (startDate === endDate) {
    return 'hour';
  }
  return endDate < addDaysToLocalDate(startDate, MAX_DAILY_SERIES_LENGTH) ? 'day' : 'month';
}

/** Reads one database snapshot, so that the figures add up. */
export function getSummary({ services, companyId, company: { timeZone, currency }, query }) {
  const period = { companyId, timeZone, ...query };
  const seriesInterval = chooseSeriesInterval(period);
  const generatedAt = new Date().toISOString();

  return services.database.readSnapshot(async (db) => {
    const collectedByMethod = await reportModel.sumPaymentsByMethod(db, period);
    const taxByRate = await reportModel.sumTaxesByRate(db, period);
    return {
      ...query,
      currency,
      generatedAt,
      ...(await reportModel.sumReceipts(db, period)),
      taxTotal: sumAmounts(taxByRate.map((tax) => tax.taxAmount)),
      taxByRate,
      collectedTotal: sumAmounts(collectedByMethod.map((method) => method.amount)),
      collectedByMethod,
      ...(await reportModel.countDeliveries(db, period)),
      ...(await reportModel.countQuoteDecisions(db, period, getLocalDate(generatedAt, timeZone))),
      seriesInterval,
      billedSeries: await reportModel.sumReceiptsByInterval(db, period, seriesInterval),
    };
  });
}
