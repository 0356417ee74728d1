import {
  calculateTender,
  hasFinalBalanceDue,
  isOrderOverpaid,
  isTotalFinal,
  negateAmount,
  paymentTenderSchema,
} from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { queuePayment } from '../../actions/paymentActions';
import SubmitButton from '../../components/forms/SubmitButton';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import TenderFields from './TenderFields';
import { useTenderForm } from './useTenderForm';

/**
 * Records a deposit or payment, and closes with its method. With `splitDefaults`, which has `defaultAmount` and
 * `defaultMethod`, it records the first part of a split payment.
 */
export default function PaymentSheet({ order, splitDefaults, onClose }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const formatAmount = useAmountFormat();
  const isSplit = Boolean(splitDefaults);
  const settlesBalance = !isSplit && hasFinalBalanceDue(order);
  const form = useTenderForm({
    order,
    schema: paymentTenderSchema,
    defaultAmount: settlesBalance ? order.balanceDue : '',
    ...splitDefaults,
    onSubmit: handleSubmit,
  });

  async function handleSubmit(tender) {
    const { amountPaid, balanceDue } = calculateTender(order, tender);
    const overpaymentPrompt = {
      title: 'More than the balance?',
      message: `The order will be overpaid by ${formatAmount(negateAmount(balanceDue))}.`,
      confirmLabel: 'Save anyway',
    };
    if (!isOrderOverpaid({ ...order, balanceDue }) || (await askConfirmation(overpaymentPrompt))) {
      await dispatch(queuePayment(order, { ...tender, amount: amountPaid }));
      onClose(tender.paymentMethod);
    }
  }

  return (
    <Sheet
      title={isTotalFinal(order) ? 'Record payment' : 'Record deposit'}
      hasChanges={form.hasTypedAmount}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      {isSplit && <Text color="secondaryText">Enter the first part. The rest goes on the receipt.</Text>}
      <TenderFields form={form} order={order} showsRoundAmounts={!isSplit} autoFocus={!settlesBalance} />
    </Sheet>
  );
}
