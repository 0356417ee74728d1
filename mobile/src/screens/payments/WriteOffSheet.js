import { creditSchema, exceedsAmountDue, getAmountDue, OVERPAYMENT_MESSAGE, subtractAmounts } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { queueWriteOff } from '../../actions/paymentActions';
import SubmitButton from '../../components/forms/SubmitButton';
import Sheet from '../../components/overlays/Sheet';
import { createFieldError } from '../../utils/AppError';
import AmountField from './AmountField';
import BalanceChangeNotice from './BalanceChangeNotice';
import { getCreditReasonHint } from './balanceDisplay';
import BalanceOutcome from './BalanceOutcome';
import ReasonFields from './ReasonFields';
import { useOrderBalanceGuard } from './useBalanceGuard';
import { useTenderForm } from './useTenderForm';

const REASONS = ['Unpaid balance', 'Goodwill', 'Rounding'];

export default function WriteOffSheet({ order: initialOrder, onClose }) {
  const dispatch = useDispatch();
  const { order, hasBalanceChanged, checkBalance } = useOrderBalanceGuard(initialOrder);
  const form = useTenderForm({
    schema: creditSchema,
    defaultAmount: getAmountDue(order),
    defaultTexts: { reason: REASONS[0] },
    async onSubmit(credit) {
      if (exceedsAmountDue(order, credit.amount)) {
        throw createFieldError('amount', OVERPAYMENT_MESSAGE);
      }
      if (await checkBalance()) {
        await dispatch(queueWriteOff(order, credit));
        onClose();
      }
    },
  });

  return (
    <Sheet
      title="Write off the balance"
      hasChanges={form.hasTypedText}
      onClose={onClose}
      footer={<SubmitButton form={form}>Write off</SubmitButton>}
    >
      {hasBalanceChanged && !form.isSubmitting && <BalanceChangeNotice balanceDue={order.balanceDue} />}
      <AmountField form={form} label="Amount written off" />
      <ReasonFields form={form} suggestions={REASONS} hint={getCreditReasonHint(order)} />
      {form.tender && !exceedsAmountDue(order, form.tender.amount) && (
        <BalanceOutcome order={order} balanceDue={subtractAmounts(order.balanceDue, form.tender.amount)} />
      )}
    </Sheet>
  );
}
