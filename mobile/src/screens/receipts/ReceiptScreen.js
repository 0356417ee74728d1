import { compareAmounts } from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import { shareBillingDocument } from '../../actions/documentActions';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { listPaymentRows } from '../../documents/receiptSections';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { selectOrder } from '../../store/recordSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { isRecentlyDelivered } from '../../utils/orderTiming';
import { formatOrderTitle } from '../../utils/textFormat';
import DocumentSummaryCard from '../orders/DocumentSummaryCard';
import AmountLine from '../payments/AmountLine';
import { getReceiptDisplay } from '../payments/balanceDisplay';
import BalanceNotice from '../payments/BalanceNotice';
import SuggestedReminderRow from '../reminders/SuggestedReminderRow';
import ReceiptActionsCard from './ReceiptActionsCard';
import ReceiptFooterButton from './ReceiptFooterButton';
import ReceiptLinesCard from './ReceiptLinesCard';

function ReceiptNotices({ order, receipt, change = 0 }) {
  if (receipt.voidedAt) {
    return (
      <Notice tone="danger" icon="cancel">
        Voided {formatDayAndTime(receipt.voidedAt)}: {receipt.voidReason}
      </Notice>
    );
  }
  return (
    <>
      {order.status === 'delivered' && (
        <Notice tone="success" icon="check-circle-outline">
          Vehicle delivered {formatDayAndTime(order.closedAt)}
        </Notice>
      )}
      {compareAmounts(change, 0) > 0 && (
        <Notice tone="info" icon="cash">
          Change to give: {formatMoney(change, receipt.snapshot.currency)}
        </Notice>
      )}
      <BalanceNotice order={order} />
      {order.balanceDue !== receipt.snapshot.balanceDue && (
        <Notice tone="neutral">
          Payments have changed since this receipt was issued. For an up-to-date one, void it and issue a new one.
        </Notice>
      )}
    </>
  );
}

function ReceiptDetails({ order, receipt, change }) {
  const dispatch = useDispatch();
  const now = useNow();
  const { snapshot } = receipt;
  const { currency, taxLabel, totals } = snapshot;
  const [handleShare] = useAction(() => dispatch(shareBillingDocument('receipt', receipt)));

  return (
    <Screen
      title={`Receipt ${receipt.number}`}
      subtitle={formatOrderTitle(order)}
      actions={<IconButton icon="share-variant-outline" label="Share PDF" onPress={handleShare} />}
      footer={<ReceiptFooterButton order={order} receipt={receipt} onShare={handleShare} />}
    >
      <ScrollContent canRefresh>
        <ReceiptNotices order={order} receipt={receipt} change={change} />
        <DocumentSummaryCard
          order={order}
          snapshot={snapshot}
          totalText={formatMoney(receipt.total, currency)}
          status={getReceiptDisplay(order, receipt)}
        >
          <Text variant="small" color="secondaryText">
            Issued {formatDayAndTime(receipt.issuedAt)}
          </Text>
        </DocumentSummaryCard>
        {!receipt.voidedAt && isRecentlyDelivered(order, now) && (
          <Card isList>
            <SuggestedReminderRow order={order} kind="nextService" />
          </Card>
        )}
        <ReceiptLinesCard lines={receipt.lines} totals={totals} currency={currency} taxLabel={taxLabel} />
        <Card title="Payments when issued" icon="cash-multiple">
          {listPaymentRows(receipt).map(({ label, amount }, index) => (
            <AmountLine key={index} label={label} value={formatMoney(amount, currency)} />
          ))}
        </Card>
        <ReceiptActionsCard receipt={receipt} onShare={handleShare} />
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
