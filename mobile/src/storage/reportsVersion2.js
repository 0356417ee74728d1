// Gives stored summaries the fields that release 1.1.0 added, for use until the next fetch replaces them. Release 1.0.0
// left void receipts out, and counted a refund under its method.

import { subtractAmounts, sumAmounts } from '@hoistbook/domain';

function migrateSummary(summary) {
  const { partsTotal, laborTotal, taxByRate } = summary;
  const untaxedAmount = subtractAmounts(
    sumAmounts([partsTotal, laborTotal]),
    sumAmounts(taxByRate.map((tax) => tax.taxableAmount)),
  );
  const salesByRate = [{ taxRate: '0', taxableAmount: untaxedAmount, taxAmount: '0.00' }, ...taxByRate]
    .filter(({ taxableAmount }) => Number(taxableAmount) > 0)
    .map(({ taxRate, taxableAmount, taxAmount }) => ({
      taxRate,
      salesAmount: taxableAmount,
      reversedAmount: '0.00',
      netAmount: taxableAmount,
      taxAmount,
    }))
    .reverse();
  return {
    ...summary,
    salesByRate,
    receivedByMethod: summary.collectedByMethod,
    partsProfit: null,
    reversalCount: 0,
    reversalSubtotal: '0.00',
    refundCount: 0,
    refundTotal: '0.00',
    missingReceiptCount: 0,
    missingReceiptTotal: '0.00',
    cancellationFeeCount: 0,
    cancellationFeeTotal: '0.00',
    writeOffCount: 0,
    writeOffTotal: '0.00',
  };
}

export function migrateSummariesToVersion2(summaries) {
  return summaries.map(migrateSummary);
}
