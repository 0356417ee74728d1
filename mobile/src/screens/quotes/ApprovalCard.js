import { areLinesLocked } from '@hoistbook/domain';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { correctApprovalTime } from '../../actions/quoteActions';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import LabeledValue from '../../components/LabeledValue';
import { APPROVAL_METHOD_LABELS } from '../../constants/labels';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectMemberName } from '../../store/sessionSelectors';
import { formatDate, formatTime } from '../../utils/dateFormat';
import Signature from './Signature';
import { useApprovalTimePicker } from './useApprovalTimePicker';

/** The record of an accepted quote: who approved it, how and when, and who in the shop took the answer. */
export default function ApprovalCard({ order, quote }) {
  const dispatch = useDispatch();
  const pickApprovalTime = useApprovalTimePicker(order);
  const event = order.events.find(
    ({ eventType, eventPayload }) => eventType === 'quote_accepted' && eventPayload.number === quote.number,
  );
  const recorderName = useSelector((state) => event && selectMemberName(state, event.actorId));

  const [handleCorrectTime] = useWriteAction(async () => {
    const approvedAt = await pickApprovalTime(quote.approvedAt);
    if (approvedAt) {
      await dispatch(correctApprovalTime(order, quote, approvedAt));
    }
  });

  return (
    <Card
      title="Approval"
      icon="check-decagram-outline"
      action={!areLinesLocked(order) && { label: 'Correct time', onPress: handleCorrectTime }}
    >
      <Columns>
        <LabeledValue label="Approved by" value={quote.approvedByName} />
        <LabeledValue label="How" value={APPROVAL_METHOD_LABELS[quote.approvalMethod]} />
      </Columns>
      <Columns>
        <LabeledValue label="When" value={`${formatDate(quote.approvedAt)}\n${formatTime(quote.approvedAt)}`} />
        <LabeledValue label="Recorded by" value={recorderName} />
      </Columns>
      <LabeledValue label="Contacted at" value={quote.approvalContact} />
      {quote.signaturePath && (
        <View accessible role="img" aria-label="Customer’s signature" style={styles.signature}>
          <Signature path={quote.signaturePath} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  signature: { maxWidth: 240 },
});
