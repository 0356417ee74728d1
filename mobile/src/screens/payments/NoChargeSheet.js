import { calculatePaidTotal, creditSchema, hasRefundableAmount } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { queueNoChargeDelivery } from '../../actions/paymentActions';
import SubmitButton from '../../components/forms/SubmitButton';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { useForm } from '../../hooks/useForm';
import BalanceChangeNotice from './BalanceChangeNotice';
import ReasonFields from './ReasonFields';
import { useOrderBalanceGuard } from './useBalanceGuard';

const REASONS = ['Warranty', 'Goodwill', 'Shop vehicle'];
const schema = creditSchema.pick({ reason: true });

/** Delivers a ready order with nothing owed and no receipt. */
export default function NoChargeSheet({ order: initialOrder, onClose }) {
  const dispatch = useDispatch();
  const formatAmount = useAmountFormat();
  const { order, hasBalanceChanged, checkBalance } = useOrderBalanceGuard(initialOrder);
  const paidTotal = calculatePaidTotal(order);
  const form = useForm({
    schema,
    initialValues: { reason: REASONS[0] },
    async onSubmit({ reason }) {
      if (await checkBalance()) {
        await dispatch(queueNoChargeDelivery(order, reason));
        onClose();
      }
    },
  });

  return (
    <Sheet
      title="No charge"
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form}>Deliver at no charge</SubmitButton>}
    >
      {hasBalanceChanged && !form.isSubmitting && <BalanceChangeNotice balanceDue={order.balanceDue} />}
      <Text color="secondaryText">
        The customer owes nothing for this {formatAmount(order.total)} of work.
        {hasRefundableAmount(order) && ` The ${formatAmount(paidTotal)} they paid is left to refund.`}
      </Text>
      <ReasonFields form={form} suggestions={REASONS} />
    </Sheet>
  );
}
