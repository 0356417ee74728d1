import { isOrderOpen } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import MissingRecordScreen from '../../components/MissingRecordScreen';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { selectOrder, selectOrderVehicle } from '../../store/recordSelectors';
import { formatShortDate } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { countDaysInShop } from '../../utils/orderTiming';
import { formatOrderTitle, formatPlate, joinDetails } from '../../utils/textFormat';
import RepeatJobButton from '../history/RepeatJobButton';
import LinesCard from '../lines/LinesCard';
import MediaCard from '../media/MediaCard';
import NotesCard from '../notes/NotesCard';
import BalanceNotice from '../payments/BalanceNotice';
import PaymentsCard from '../payments/PaymentsCard';
import ApprovalNotice from '../quotes/ApprovalNotice';
import QuotesCard from '../quotes/QuotesCard';
import RemindersCard from '../reminders/RemindersCard';
import NextStepButton from './NextStepButton';
import OrderMenuButton from './OrderMenuButton';
import OrderSummaryCard from './OrderSummaryCard';
import SecondOrderNotice from './SecondOrderNotice';
import TimelineCard from './TimelineCard';

function describeStay(order, now) {
  if (order.closedAt) {
    return `closed ${formatShortDate(order.closedAt)}`;
  }
  const dayCount = countDaysInShop(order, now);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} in shop` : 'arrived today';
}

export default function OrderScreen({ route }) {
  const order = useSelector((state) => selectOrder(state, route.params.orderId));
  const vehicle = useSelector((state) => order && selectOrderVehicle(state, order));
  const now = useNow();
  const canCreateOrder = usePermission('manageOrders');

  if (!order) {
    return <MissingRecordScreen title="Order" recordId={route.params.orderId} />;
  }
  return (
    <Screen
      title={joinDetails(formatPlate(vehicle), `${vehicle.make} ${vehicle.model}`)}
      subtitle={joinDetails(formatOrderTitle(order), describeStay(order, now))}
      actions={<OrderMenuButton order={order} />}
      footer={
        isOrderOpen(order) ? <NextStepButton order={order} /> : canCreateOrder && <RepeatJobButton order={order} />
      }
    >
      <ScrollContent canRefresh>
        <OrderSummaryCard order={order} />
        <SecondOrderNotice order={order} />
        <ApprovalNotice order={order} />
        <BalanceNotice order={order} />
        {!isOrderOpen(order) && <RemindersCard order={order} />}
        <LinesCard order={order} />
        <MediaCard order={order} />
        <QuotesCard order={order} />
        <PaymentsCard order={order} />
        <NotesCard order={order} />
        {isOrderOpen(order) && <RemindersCard order={order} />}
        <TimelineCard order={order} />
      </ScrollContent>
    </Screen>
  );
}
