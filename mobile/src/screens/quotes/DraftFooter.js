import { isOrderBooked } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { acceptQuote, advanceOrder, sendDraft } from '../../actions/quoteActions';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import { useOverlay } from '../../context/OverlayContext';
import { useShareDocument } from '../../hooks/useShareDocument';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectIsOffline } from '../../store/sessionSelectors';
import { showToast } from '../../utils/toast';
import ApprovalSheet from './ApprovalSheet';

export default function DraftFooter({ order, draft }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const { shareDocument } = useShareDocument();
  const isOffline = useSelector(selectIsOffline);
  const isEmpty = draft.lines.length === 0;

  const [handleSend, isSending] = useWriteAction(async () => {
    const quote = await dispatch(sendDraft(order, draft));
    // The order moves first: another phone can change its status while the share sheet is open.
    await dispatch(advanceOrder(order.id, 'awaiting_approval'));
    await shareDocument({ kind: 'quote', order, record: quote });
  });

  const [handleApprove] = useWriteAction(async () => {
    const isRecorded = await openOverlay(ApprovalSheet, {
      quote: draft,
      initialValues: { approvalMethod: 'in_person' },
      onSubmit: (quote, approval) => dispatch(acceptQuote(quote, approval, { startsWork: !isOrderBooked(order) })),
    });
    if (isRecorded) {
      showToast('Approval recorded.');
      navigation.popTo('Order', { orderId: order.id });
    }
  });

  return (
    <Columns>
      <Button variant="secondary" disabled={isEmpty || isSending} onPress={handleApprove}>
        Approved in person
      </Button>
      <Button
        icon={isOffline ? undefined : 'send-outline'}
        disabled={isEmpty || isOffline}
        isLoading={isSending}
        onPress={handleSend}
      >
        {isOffline ? 'Connect to issue' : 'Send'}
      </Button>
    </Columns>
  );
}
