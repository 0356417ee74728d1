import {
  allocateOverpayments,
  allocatePayment,
  compareAmounts,
  getDefaultPaymentMethod,
  OVERPAYMENT_MESSAGE,
  paymentTenderSchema,
  subtractAmounts,
} from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import { queueAccountPayment } from '../../actions/paymentActions';
import SubmitButton from '../../components/forms/SubmitButton';
import Sheet from '../../components/overlays/Sheet';
import { useAmountFormat } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { selectOrders } from '../../store/recordSelectors';
import { createFieldError } from '../../utils/AppError';
import { formatCount } from '../../utils/numberFormat';
import { showToast } from '../../utils/toast';
import AllocationSummary from './AllocationSummary';
import AmountField from './AmountField';
import BalanceChangeNotice from './BalanceChangeNotice';
import { buildOverpaymentPrompt, formatBillTitle } from './balanceDisplay';
import { selectCustomerBalanceDue, selectUnsettledOrders } from './balanceSelectors';
import PaymentDetailFields, { findPaymentDateError } from './PaymentDetailFields';
import PaymentMethodChips from './PaymentMethodChips';
import { useBalanceGuard } from './useBalanceGuard';
import { useTenderForm } from './useTenderForm';

/** Records one payment that settles the customer's unpaid orders, oldest first, after any overpayment has. */
export default function AccountPaymentSheet({ customer, onClose }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const formatAmount = useAmountFormat();
  const selectBalance = (state) => selectCustomerBalanceDue(state, customer.id) ?? '0.00';
  const balanceDue = useSelector(selectBalance);
  const orders = useSelector((state) => selectUnsettledOrders(state, customer.id));
  const { hasBalanceChanged, checkBalance } = useBalanceGuard(selectBalance);
  const paymentMethod = useInitialRecord((state) =>
    getDefaultPaymentMethod(
      selectOrders(state).filter((order) => order.customerId === customer.id),
      customer,
    ),
  );
  const form = useTenderForm({
    schema: paymentTenderSchema,
    defaultAmount: balanceDue,
    defaultTexts: { reference: '' },
    initialChoices: { paymentMethod, paidAt: null },
    onSubmit: handleSubmit,
  });
  const { moves, unpaidOrders } = allocateOverpayments(orders);
  const allocations = form.tender ? allocatePayment(unpaidOrders, form.tender.amount) : [];

  async function handleSubmit(payment) {
    const paidOrders = allocatePayment(unpaidOrders, payment.amount).map(({ order }) => order);
    if (paidOrders.length === 0) {
      throw createFieldError('amount', OVERPAYMENT_MESSAGE);
    }
    if (findPaymentDateError(paidOrders, payment.paidAt) || !(await checkBalance())) {
      return;
    }
    const excessAmount = subtractAmounts(payment.amount, balanceDue);
    const overpaymentPrompt = buildOverpaymentPrompt(formatBillTitle(paidOrders.at(-1)), formatAmount(excessAmount));
    if (compareAmounts(excessAmount, 0) <= 0 || (await askConfirmation(overpaymentPrompt))) {
      await dispatch(queueAccountPayment(orders, payment));
      showToast(`${formatAmount(payment.amount)} recorded on ${formatCount(paidOrders.length, 'order')}`);
      onClose();
    }
  }

  return (
    <Sheet
      title="Record payment"
      hasChanges={form.hasTypedText}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      {hasBalanceChanged && !form.isSubmitting && <BalanceChangeNotice balanceDue={balanceDue} />}
      <PaymentMethodChips form={form} />
      <AmountField form={form} label="Amount paid" />
      <PaymentDetailFields
        form={form}
        orders={allocations.map(({ order }) => order)}
        autoFocus={Boolean(customer.paymentTermDays)}
      />
      {allocations.length > 0 && <AllocationSummary moves={moves} allocations={allocations} balanceDue={balanceDue} />}
    </Sheet>
  );
}
