import {
  calculateTender,
  getDefaultPaymentMethod,
  hasFinalBalanceDue,
  isOrderOverpaid,
  isTotalFinal,
  negateAmount,
  paymentTenderSchema,
} from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { queuePayment } from '../../actions/paymentActions';
import MoreFields from '../../components/forms/MoreFields';
import SubmitButton from '../../components/forms/SubmitButton';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import BalanceChangeNotice from './BalanceChangeNotice';
import { buildOverpaymentPrompt } from './balanceDisplay';
import PaymentDetailFields, { findPaymentDateError } from './PaymentDetailFields';
import TenderFields from './TenderFields';
import { useOrderBalanceGuard } from './useBalanceGuard';
import { useTenderForm } from './useTenderForm';

/**
 * Records a deposit or payment, and closes with its method. With `splitDefaults`, which has `amount` and
 * `paymentMethod`, it records the first part of a split payment.
 */
export default function PaymentSheet({ order: initialOrder, splitDefaults, onClose }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const formatAmount = useAmountFormat();
  const { order, hasBalanceChanged, checkBalance } = useOrderBalanceGuard(initialOrder);
  const isSplit = Boolean(splitDefaults);
  const settlesBalance = !isSplit && hasFinalBalanceDue(order);
  const form = useTenderForm({
    schema: paymentTenderSchema,
    defaultAmount: settlesBalance ? order.balanceDue : (splitDefaults?.amount ?? ''),
    defaultTexts: { reference: '' },
    initialChoices: { paymentMethod: splitDefaults?.paymentMethod ?? getDefaultPaymentMethod([order]), paidAt: null },
    onSubmit: handleSubmit,
  });

  async function handleSubmit(tender) {
    if (findPaymentDateError([order], tender.paidAt) || !(await checkBalance())) {
      return;
    }
    const { amountPaid, balanceDue } = calculateTender(order, tender);
    const overpaymentPrompt = buildOverpaymentPrompt('The order', formatAmount(negateAmount(balanceDue)));
    if (!isOrderOverpaid({ ...order, balanceDue }) || (await askConfirmation(overpaymentPrompt))) {
      await dispatch(queuePayment(order, { ...tender, amount: amountPaid }));
      onClose(tender.paymentMethod);
    }
  }

  return (
    <Sheet
      title={isTotalFinal(order) ? 'Record payment' : 'Record deposit'}
      hasChanges={form.hasTypedText}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      {hasBalanceChanged && !form.isSubmitting && <BalanceChangeNotice balanceDue={order.balanceDue} />}
      {isSplit && <Text color="secondaryText">Enter the first part. The rest goes on the receipt.</Text>}
      <TenderFields form={form} order={order} showsRoundAmounts={!isSplit} autoFocus={!settlesBalance} />
      <MoreFields>
        <PaymentDetailFields form={form} orders={[order]} />
      </MoreFields>
    </Sheet>
  );
}
