import { isOrderBooked, isOrderInCorrection, isOrderOpen } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import MissingRecordScreen from '../../components/MissingRecordScreen';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { selectOrder, selectOrderVehicle } from '../../store/recordSelectors';
import { formatShortDate } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { countDaysInShop, isRecentlyDelivered } from '../../utils/orderTiming';
import { formatOrderTitle, formatPlate, joinDetails } from '../../utils/textFormat';
import RepeatJobButton from '../history/RepeatJobButton';
import LinesCard from '../lines/LinesCard';
import MediaCard from '../media/MediaCard';
import { useAddMedia } from '../media/useAddMedia';
import NotesCard from '../notes/NotesCard';
import PaymentsCard from '../payments/PaymentsCard';
import ApprovalPill from '../quotes/ApprovalPill';
import QuotesCard from '../quotes/QuotesCard';
import RemindersCard from '../reminders/RemindersCard';
import OrderFooter from './OrderFooter';
import OrderMenuButton from './OrderMenuButton';
import OrderNotice from './OrderNotice';
import OrderSummaryCard from './OrderSummaryCard';
import TechnicianWork from './TechnicianWork';
import TimelineCard from './TimelineCard';
import WorkChangesCard from './WorkChangesCard';

function describeStay(order, now) {
  if (order.closedAt) {
    return `closed ${formatShortDate(order.closedAt)}`;
  }
  if (isOrderBooked(order)) {
    return 'booked';
  }
  if (isOrderInCorrection(order)) {
    return `left ${formatShortDate(order.previousDeliveryAt)}`;
  }
  const dayCount = countDaysInShop(order, now);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} in shop` : 'arrived today';
}

function ManagerSections({ order, mediaCapture }) {
  const showsRemindersFirst = isRecentlyDelivered(order, useNow());
  return (
    <>
      <OrderNotice order={order} />
      {showsRemindersFirst && <RemindersCard order={order} />}
      <LinesCard order={order} renderBadge={(lines) => <ApprovalPill order={order} lines={lines} />} />
      <MediaCard order={order} mediaCapture={mediaCapture} />
      <NotesCard order={order} />
      <WorkChangesCard order={order} />
      <QuotesCard order={order} />
      <PaymentsCard order={order} />
      {!showsRemindersFirst && <RemindersCard order={order} />}
    </>
  );
}

function TechnicianSections({ order, mediaCapture }) {
  return (
    <>
      {isOrderOpen(order) ? <TechnicianWork order={order} /> : <LinesCard order={order} />}
      <NotesCard order={order} />
      <WorkChangesCard order={order} />
      <MediaCard order={order} mediaCapture={mediaCapture} />
    </>
  );
}

export default function OrderScreen({ route }) {
  const { orderId } = route.params;
  const order = useSelector((state) => selectOrder(state, orderId));
  const vehicle = useSelector((state) => order && selectOrderVehicle(state, order));
  const now = useNow();
  const canManage = usePermission('manageOrders');
  const mediaCapture = useAddMedia(orderId);
  const Sections = canManage ? ManagerSections : TechnicianSections;

  if (!order) {
    return <MissingRecordScreen title="Order" recordId={orderId} />;
  }
  return (
    <Screen
      title={joinDetails(formatPlate(vehicle), `${vehicle.make} ${vehicle.model}`)}
      subtitle={joinDetails(formatOrderTitle(order), describeStay(order, now))}
      actions={<OrderMenuButton order={order} />}
      footer={
        isOrderOpen(order) ? (
          <OrderFooter order={order} onTakePhoto={mediaCapture.takePhoto} />
        ) : (
          canManage && <RepeatJobButton order={order} />
        )
      }
    >
      <ScrollContent canRefresh>
        <OrderSummaryCard order={order} />
        <Sections order={order} mediaCapture={mediaCapture} />
        <TimelineCard order={order} />
      </ScrollContent>
    </Screen>
  );
}
