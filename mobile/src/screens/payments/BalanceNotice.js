import Notice from '../../components/Notice';
import { useBalanceNotice } from './useBalanceNotice';

/** Shows the result of `useBalanceNotice`, or else `fallback`. */
export default function BalanceNotice({ order, fallback = null }) {
  const notice = useBalanceNotice(order);
  if (!notice) {
    return fallback;
  }
  const { message, ...noticeProps } = notice;
  return <Notice {...noticeProps}>{message}</Notice>;
}
