import {
  calculateTender,
  exceedsAmountDue,
  findActiveReceipt,
  getAmountDue,
  getDefaultPaymentMethod,
  isPaymentExpectedAtIssue,
  OVERPAYMENT_MESSAGE,
  parseTypedInteger,
  pickFields,
  receiptTenderSchema,
} from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { issueReceipt } from '../../actions/receiptActions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMileageConfirmation } from '../../hooks/useMileageConfirmation';
import { useShareDocument } from '../../hooks/useShareDocument';
import { selectCustomer, selectVehicle } from '../../store/recordSelectors';
import { queueEdit } from '../../sync/queueWrites';
import { createFieldError } from '../../utils/AppError';
import { buildTextValues, getChangedFields } from '../../utils/formValues';
import { useTenderForm } from '../payments/useTenderForm';
import { useUnapprovedWorkConfirmation } from './useUnapprovedWorkConfirmation';

const HANDOVER_FIELD_NAMES = ['purchaseOrderNumber', 'exitMileage'];

/**
 * Returns a `useTenderForm` form that issues and shares the order's receipt. The Receipt screen then replaces it.
 * After `markPaymentTaken()`, the amount defaults to 0.
 */
export function useIssueReceiptForm(order) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirmMileage = useMileageConfirmation();
  const confirmUnapprovedWork = useUnapprovedWorkConfirmation(order);
  const { shareDocument } = useShareDocument();
  const customer = useSelector((state) => selectCustomer(state, order.customerId));
  const vehicle = useSelector((state) => selectVehicle(state, order.vehicleId));
  const [id] = useState(() => randomUUID());
  const [change, setChange] = useState();
  const [isPaymentTaken, setIsPaymentTaken] = useState(false);
  const form = useTenderForm({
    schema: receiptTenderSchema,
    defaultAmount: !isPaymentTaken && isPaymentExpectedAtIssue(order, customer) ? getAmountDue(order) : '0.00',
    defaultTexts: buildTextValues(order, HANDOVER_FIELD_NAMES),
    initialChoices: { paymentMethod: getDefaultPaymentMethod([order], customer) },
    parseTexts: ({ exitMileage }) => ({ exitMileage: parseTypedInteger(exitMileage) }),
    onSubmit: handleSubmit,
  });

  function markPaymentTaken() {
    setIsPaymentTaken(true);
    form.resetAmount();
  }

  /** Resolves to false when the user wants to correct the mileage. */
  async function saveHandoverFields(tender) {
    const changes = getChangedFields(order, pickFields(tender, HANDOVER_FIELD_NAMES));
    const confirmation = await confirmMileage(changes.exitMileage, vehicle);
    if (confirmation) {
      await dispatch(
        queueEdit('updateOrder', { ids: { id: order.id }, record: order, data: { ...changes, ...confirmation } }),
      );
    }
    return Boolean(confirmation);
  }

  async function handleSubmit(tender) {
    const { amountPaid, change: tenderChange } = calculateTender(order, tender);
    if (exceedsAmountDue(order, amountPaid)) {
      throw createFieldError('amount', OVERPAYMENT_MESSAGE);
    }
    if (!(await saveHandoverFields(tender)) || !(await confirmUnapprovedWork())) {
      return;
    }
    setChange(tenderChange);
    try {
      const receipt = await dispatch(issueReceipt(order, { id, paymentMethod: tender.paymentMethod, amountPaid }));
      await shareDocument({ kind: 'receipt', order, record: receipt });
    } catch (error) {
      if (error.code === 'receipt_unconfirmed') {
        markPaymentTaken();
      }
      throw error;
    }
  }

  // The receipt can also arrive by sync: after a lost response, or from another phone.
  const leaveScreen = useDiscardGuard(form.hasTypedText);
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

  return { ...form, markPaymentTaken };
}
