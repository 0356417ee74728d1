import { calculateTender, hasFinalBalanceDue, isTotalFinal, paymentTenderSchema } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import SubmitButton from '../../components/forms/SubmitButton';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { queuePayment } from './paymentWrites';
import TenderFields from './TenderFields';
import { useTenderForm } from './useTenderForm';

/** Records a deposit or payment, or with `isSplit` one part of a split payment. Closes with true after saving. */
export default function PaymentSheet({ order, isSplit = false, onClose }) {
  const dispatch = useDispatch();
  const settlesBalance = !isSplit && hasFinalBalanceDue(order);
  const form = useTenderForm({
    order,
    schema: paymentTenderSchema,
    defaultAmount: settlesBalance ? order.balanceDue : '',
    async onSubmit(tender) {
      await dispatch(queuePayment(order, { ...tender, amount: calculateTender(order, tender).amountPaid }));
      onClose(true);
    },
  });

  return (
    <Sheet
      title={isTotalFinal(order) ? 'Record payment' : 'Record deposit'}
      hasChanges={form.hasTypedAmount}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      {isSplit && <Text color="secondaryText">Enter the first part. The rest goes on the receipt.</Text>}
      <TenderFields form={form} order={order} autoFocus={!settlesBalance} />
    </Sheet>
  );
}
