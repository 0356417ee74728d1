import EmptyState from '../../components/EmptyState';
import ListToolbar from '../../components/lists/ListToolbar';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { formatShortDate } from '../../utils/dateFormat';
import { formatOrderTitle, joinDetails } from '../../utils/textFormat';
import ReportList from './ReportList';
import ReportListRow from './ReportListRow';

function renderOrder({ id, orderNumber, customer, vehicle, total, closedAt }) {
  const details = joinDetails(`Delivered ${formatShortDate(closedAt)}`, formatOrderTitle({ number: orderNumber }));
  return <ReportListRow orderId={id} customer={customer} vehicle={vehicle} amount={total} details={details} />;
}

/** The orders that were delivered in `route.params.period` and still need a receipt. */
export default function MissingReceiptsScreen({ route }) {
  const { period } = route.params;
  return (
    <Screen title="Needs a receipt" subtitle={period.title}>
      <ListToolbar>
        <Text variant="small" color="secondaryText">
          Open an order to issue its receipt. The sale and its tax count on the day you issue it.
        </Text>
      </ListToolbar>
      <ReportList
        listName="missing-receipts"
        period={period}
        buildSections={(orders) => [{ key: 'orders', data: orders }]}
        renderRow={renderOrder}
        emptyState={
          <EmptyState
            icon="receipt-text-check-outline"
            title="All caught up"
            message="No order delivered in this period needs a receipt."
          />
        }
      />
    </Screen>
  );
}
