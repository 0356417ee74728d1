import { useDispatch } from 'react-redux';

import { queueOverpaymentMoves } from '../../actions/paymentActions';
import ListRow from '../../components/lists/ListRow';
import { useAmountFormat } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';

/** Offers to move `amount` from the overpaid ones of a customer's `orders` to the unpaid ones. */
export default function OverpaymentRow({ orders, amount }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const formatAmount = useAmountFormat();
  const title = `Use the ${formatAmount(amount)} overpaid`;
  const [handleMove] = useWriteAction(async () => {
    const message = 'It pays the oldest open orders first.';
    if (await askConfirmation({ title: `${title}?`, message, confirmLabel: 'Use it' })) {
      await dispatch(queueOverpaymentMoves(orders));
    }
  });

  return <ListRow icon="swap-horizontal" title={title} onPress={handleMove} />;
}
