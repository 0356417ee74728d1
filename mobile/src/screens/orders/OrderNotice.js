import { hasFoundWork, isBookingMissed } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';

import Notice from '../../components/Notice';
import { useNow } from '../../hooks/useNow';
import { useWriteAction } from '../../hooks/useWriteAction';
import { formatDayAndTime } from '../../utils/dateFormat';
import { useBalanceNotice } from '../payments/useBalanceNotice';
import { useApprovalNotice } from '../quotes/useApprovalNotice';
import FoundWorkNotice from './FoundWorkNotice';
import { useSecondOrderNotice } from './useSecondOrderNotice';

function useMissedBookingNotice(order) {
  const navigation = useNavigation();
  const now = useNow();
  const [handleRebook] = useWriteAction(() => navigation.navigate('IntakeForm', { orderId: order.id }));
  if (!isBookingMissed(order, now)) {
    return null;
  }
  return {
    icon: 'calendar-alert',
    message: `Missed the booking for ${formatDayAndTime(order.bookedFor)}.`,
    action: { label: 'Rebook', onPress: handleRebook },
  };
}

/** The one notice of `order` that a manager should act on first. */
export default function OrderNotice({ order }) {
  const notices = [
    useSecondOrderNotice(order),
    useMissedBookingNotice(order),
    useApprovalNotice(order),
    useBalanceNotice(order),
  ];
  const { message, icon = 'alert-outline', ...noticeProps } = notices.find(Boolean) ?? {};

  if (hasFoundWork(order)) {
    return <FoundWorkNotice order={order} />;
  }
  return (
    Boolean(message) && (
      <Notice icon={icon} {...noticeProps}>
        {message}
      </Notice>
    )
  );
}
