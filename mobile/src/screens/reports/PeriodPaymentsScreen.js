import { isRefund, subtractAmounts } from '@hoistbook/domain';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { PAYMENT_METHOD_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { formatDay, formatTime } from '../../utils/dateFormat';
import { formatOrderTitle, joinDetails } from '../../utils/textFormat';
import AmountRow from './AmountRow';
import ReportList from './ReportList';
import ReportListRow from './ReportListRow';
import { useReportSummary } from './useReportSummary';

function buildDaySections(payments) {
  const sections = [];
  for (const payment of payments) {
    const title = formatDay(payment.paidAt);
    if (sections.at(-1)?.title !== title) {
      sections.push({ key: title, title, data: [] });
    }
    sections.at(-1).data.push(payment);
  }
  return sections;
}

function renderPayment(payment) {
  const details = joinDetails(
    formatTime(payment.paidAt),
    formatOrderTitle({ number: payment.orderNumber }),
    isRefund(payment) && `${PAYMENT_METHOD_LABELS[payment.paymentMethod]} refund`,
    payment.reference,
  );
  return <ReportListRow {...payment} details={details} />;
}

/** The last row is what the till or the card terminal should show. */
function MethodTotals({ summary, paymentMethod }) {
  const findTotals = (methods) =>
    methods.find((method) => method.paymentMethod === paymentMethod) ?? { paymentCount: 0, amount: '0.00' };
  const collected = findTotals(summary.collectedByMethod);
  const received = findTotals(summary.receivedByMethod);
  const refundCount = collected.paymentCount - received.paymentCount;
  return (
    <>
      {refundCount > 0 && (
        <>
          <AmountRow label="Payments" count={received.paymentCount} amount={received.amount} />
          <AmountRow label="Refunds" count={refundCount} amount={subtractAmounts(collected.amount, received.amount)} />
        </>
      )}
      <AmountRow isTotal label="Total collected" amount={collected.amount} />
    </>
  );
}

/** The payments behind a row of "Collected". `route.params` has `period`, and a `filter` by `paymentMethod` or `isRefund`. */
export default function PeriodPaymentsScreen({ route }) {
  const { period, filter } = route.params;
  const { summary } = useReportSummary(period);
  return (
    <Screen
      title={filter.isRefund ? 'Refunds' : `${PAYMENT_METHOD_LABELS[filter.paymentMethod]} payments`}
      subtitle={period.title}
    >
      <ReportList
        listName="payments"
        period={period}
        filter={filter}
        header={
          summary && (
            <Card isList style={styles.totals}>
              {filter.isRefund ? (
                <AmountRow isTotal label="Total refunded" amount={summary.refundTotal} />
              ) : (
                <MethodTotals summary={summary} paymentMethod={filter.paymentMethod} />
              )}
            </Card>
          )
        }
        buildSections={buildDaySections}
        renderRow={renderPayment}
        emptyState={<EmptyState icon="cash-register" title="No payments" message="There are none in this period." />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { marginTop: SPACING.md },
});
