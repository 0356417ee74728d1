import {
  calculateTender,
  exceedsAmountDue,
  findActiveReceipt,
  getAmountDue,
  OVERPAYMENT_MESSAGE,
  receiptTenderSchema,
} from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { shareBillingDocument } from '../../actions/documentActions';
import { issueReceipt } from '../../actions/receiptActions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { createFieldError } from '../../utils/AppError';
import { useTenderForm } from '../payments/useTenderForm';

/** Returns a `useTenderForm` form that issues and shares the order's receipt. The Receipt screen then replaces it. */
export function useIssueReceiptForm(order) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [id] = useState(() => randomUUID());
  const [change, setChange] = useState();
  const form = useTenderForm({
    order,
    schema: receiptTenderSchema,
    defaultAmount: getAmountDue(order),
    async onSubmit(tender) {
      const { amountPaid, change: tenderChange } = calculateTender(order, tender);
      if (exceedsAmountDue(order, amountPaid)) {
        throw createFieldError('amount', OVERPAYMENT_MESSAGE);
      }
      setChange(tenderChange);
      const receipt = await dispatch(issueReceipt(order, { id, paymentMethod: tender.paymentMethod, amountPaid }));
      await dispatch(shareBillingDocument('receipt', receipt));
    },
  });

  // The receipt can also arrive by sync: after a lost response, or from another phone.
  const leaveScreen = useDiscardGuard(form.hasTypedAmount);
  const activeReceiptId = findActiveReceipt(order)?.id;
  const openReceipt = useEffectEvent((receiptId) =>
    leaveScreen(() =>
      navigation.replace('Receipt', { orderId: order.id, receiptId, change: receiptId === id ? change : undefined }),
    ),
  );
  useEffect(() => {
    if (activeReceiptId) {
      openReceipt(activeReceiptId);
    }
  }, [activeReceiptId]);

  return form;
}
