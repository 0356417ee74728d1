import { buildStatement, compareAmounts, getLowerAmount, negateAmount } from '@hoistbook/domain';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow, { RowFrame } from '../../components/lists/ListRow';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useAmountFormat, useCompany, useCompanyToday } from '../../hooks/useCompany';
import { useShareDocument } from '../../hooks/useShareDocument';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectCustomer } from '../../store/recordSelectors';
import AccountPaymentSheet from './AccountPaymentSheet';
import { selectUnsettledOrders } from './balanceSelectors';
import OverpaymentRow from './OverpaymentRow';
import StatementRow from './StatementRow';

const COLLAPSED_ROW_COUNT = 5;

/** The customer's open and overdue orders. It renders nothing when all are settled, or for staff. */
export default function CustomerBalanceCard({ customerId }) {
  const openOverlay = useOverlay();
  const formatAmount = useAmountFormat();
  const { shareDocument } = useShareDocument();
  const [isExpanded, setIsExpanded] = useState(false);
  const customer = useSelector((state) => selectCustomer(state, customerId));
  const orders = useSelector((state) => selectUnsettledOrders(state, customerId));
  const today = useCompanyToday();
  const { timeZone } = useCompany();
  const statement = useMemo(() => buildStatement(orders, today, timeZone), [orders, today, timeZone]);
  const [handleShare] = useAction(() => shareDocument({ kind: 'statement', customer, statement }));
  const [handlePayment] = useWriteAction(() => openOverlay(AccountPaymentSheet, { customer }));

  if (orders.length === 0) {
    return null;
  }
  const { items, unpaidTotal, overpaidTotal, balanceDue } = statement;
  const movableAmount = getLowerAmount(unpaidTotal, overpaidTotal);
  const isOverpaid = compareAmounts(balanceDue, 0) < 0;
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card
      title={isOverpaid ? `Overpaid ${formatAmount(negateAmount(balanceDue))}` : `Owes ${formatAmount(balanceDue)}`}
      icon="cash-clock"
      isList
      action={{ label: 'Statement', name: 'Share statement', onPress: handleShare }}
    >
      {visibleItems.map((item) => (
        <StatementRow key={item.order.id} item={item} />
      ))}
      {visibleItems.length < items.length && (
        <ListRow title={`Show all ${items.length}`} onPress={() => setIsExpanded(true)} />
      )}
      {compareAmounts(movableAmount, 0) > 0 && <OverpaymentRow orders={orders} amount={movableAmount} />}
      {compareAmounts(balanceDue, 0) > 0 && (
        <RowFrame>
          <Button variant="secondary" icon="cash" onPress={handlePayment}>
            Record payment
          </Button>
        </RowFrame>
      )}
    </Card>
  );
}
