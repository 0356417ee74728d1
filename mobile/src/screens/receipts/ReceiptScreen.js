import { compareAmounts, getDueDate, isOrderUnpaid } from '@hoistbook/domain';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { useShareDocument } from '../../hooks/useShareDocument';
import { selectOrder } from '../../store/recordSelectors';
import { formatDay, formatDayAndTime, parseLocalDate } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { isRecentlyDelivered } from '../../utils/orderTiming';
import { formatOrderTitle, joinDetails } from '../../utils/textFormat';
import DocumentSummaryCard from '../orders/DocumentSummaryCard';
import { getReceiptDisplay } from '../payments/balanceDisplay';
import BalanceNotice from '../payments/BalanceNotice';
import PaymentsCard from '../payments/PaymentsCard';
import SuggestedReminderRow from '../reminders/SuggestedReminderRow';
import ReceiptActionsCard from './ReceiptActionsCard';
import ReceiptFooterButton from './ReceiptFooterButton';
import ReceiptLinesCard from './ReceiptLinesCard';

/** The `change` is shown until the order's status changes. */
function ReceiptNotice({ order, receipt, change = 0 }) {
  const [initialStatus] = useState(order.status);
  if (receipt.voidedAt) {
    return (
      <Notice tone="danger" icon="cancel">
        Voided {formatDayAndTime(receipt.voidedAt)}: {receipt.voidReason}
      </Notice>
    );
  }
  if (compareAmounts(change, 0) > 0 && order.status === initialStatus) {
    return (
      <Notice tone="info" icon="cash">
        Change to give: {formatMoney(change, receipt.snapshot.currency)}
      </Notice>
    );
  }
  const deliveryNotice = order.status === 'delivered' && (
    <Notice tone="success" icon="check-circle-outline">
      Vehicle delivered {formatDayAndTime(order.closedAt)}
    </Notice>
  );
  return <BalanceNotice order={order} fallback={deliveryNotice} />;
}

function ReceiptDetails({ order, receipt, change }) {
  const { shareDocument } = useShareDocument();
  const now = useNow();
  const { snapshot } = receipt;
  const { currency, taxLabel } = snapshot;
  const dueText = !receipt.voidedAt && isOrderUnpaid(order) && `due ${formatDay(parseLocalDate(getDueDate(order)))}`;
  const [handleShare] = useAction(() => shareDocument({ kind: 'receipt', order, record: receipt }));

  return (
    <Screen
      title={`Receipt ${receipt.number}`}
      subtitle={formatOrderTitle(order)}
      actions={<IconButton icon="share-variant-outline" label="Share PDF" onPress={handleShare} />}
      footer={<ReceiptFooterButton order={order} receipt={receipt} onShare={handleShare} />}
    >
      <ScrollContent canRefresh>
        <DocumentSummaryCard
          order={order}
          snapshot={snapshot}
          totalText={formatMoney(receipt.total, currency)}
          status={getReceiptDisplay(order, receipt)}
        >
          <Text variant="small" color="secondaryText">
            {joinDetails(`Issued ${formatDayAndTime(receipt.issuedAt)}`, dueText)}
          </Text>
        </DocumentSummaryCard>
        <ReceiptNotice order={order} receipt={receipt} change={change} />
        {!receipt.voidedAt && isRecentlyDelivered(order, now) && (
          <Card isList>
            <SuggestedReminderRow order={order} kind="nextService" />
          </Card>
        )}
        <ReceiptLinesCard lines={receipt.lines} currency={currency} taxLabel={taxLabel} />
        {!receipt.voidedAt && <PaymentsCard order={order} listsReceipts={false} />}
        <ReceiptActionsCard order={order} receipt={receipt} onShare={handleShare} />
      </ScrollContent>
    </Screen>
  );
}

/** `route.params` has `orderId` and `receiptId`, and right after issuing also the cash `change`. */
export default function ReceiptScreen({ route: { params } }) {
  const order = useSelector((state) => selectOrder(state, params.orderId));
  const receipt = order?.receipts.find(({ id }) => id === params.receiptId);
  const canView = usePermission('manageDocuments');
  return receipt && canView ? (
    <ReceiptDetails order={order} receipt={receipt} change={params.change} />
  ) : (
    <MissingRecordScreen title="Receipt" />
  );
}
