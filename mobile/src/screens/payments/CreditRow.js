import { negateAmount } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { queueCreditVoid } from '../../actions/paymentActions';
import ListRow from '../../components/lists/ListRow';
import ActionSheet from '../../components/overlays/ActionSheet';
import PendingBadge from '../../components/PendingBadge';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useAmountFormat } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { useShareDocument } from '../../hooks/useShareDocument';
import { useWriteAction } from '../../hooks/useWriteAction';
import { formatDay } from '../../utils/dateFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import { VOID_DISPLAY } from './balanceDisplay';
import RowAmount from './RowAmount';

/** A credit note or write-off. A credit note gets its number, and so its PDF, when it syncs. */
export default function CreditRow({ order, credit }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const formatAmount = useAmountFormat();
  const { shareDocument, previewDocument } = useShareDocument();
  const noun = credit.receiptId ? 'credit note' : 'write-off';
  const title = capitalizeText(noun);
  const source = { kind: 'credit', order, record: credit };

  const [handleShare] = useAction(() => shareDocument(source));
  const [handlePrint] = useAction(() => previewDocument(source));
  const [handleVoid] = useWriteAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Void this ${noun}?`,
      message: `The price goes back up by ${formatAmount(credit.amount)}.`,
      confirmLabel: `Void ${noun}`,
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) {
      await dispatch(queueCreditVoid(order, credit));
    }
  });

  function openMenu() {
    const actions = [
      credit.number && { icon: 'file-pdf-box', label: 'Share credit note', onPress: handleShare },
      credit.number && { icon: 'printer-outline', label: 'View or print', onPress: handlePrint },
      !credit.voidedAt && { icon: 'cancel', label: `Void this ${noun}`, onPress: handleVoid },
    ];
    return openOverlay(ActionSheet, { title: joinDetails(title, credit.number), actions });
  }

  return (
    <ListRow
      icon="receipt-text-minus-outline"
      title={title}
      subtitle={capitalizeText(joinDetails(credit.number, formatDay(credit.issuedAt), credit.reason))}
      trailing={
        <RowAmount value={formatAmount(negateAmount(credit.amount))} status={credit.voidedAt && VOID_DISPLAY} />
      }
      onPress={credit.number || !credit.voidedAt ? openMenu : undefined}
    >
      <PendingBadge record={credit} />
    </ListRow>
  );
}
