import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import Columns from '../../components/Columns';
import LabeledValue from '../../components/LabeledValue';
import { APPROVAL_METHOD_LABELS } from '../../constants/labels';
import { selectMemberName } from '../../store/sessionSelectors';
import { formatDate, formatTime } from '../../utils/dateFormat';

/** The record of an accepted quote: who approved it, how and when, and who in the shop took the answer. */
export default function ApprovalCard({ order, quote }) {
  const event = order.events.find(
    ({ eventType, eventPayload }) => eventType === 'quote_accepted' && eventPayload.number === quote.number,
  );
  const recorderName = useSelector((state) => event && selectMemberName(state, event.actorId));

  return (
    <Card title="Approval" icon="check-decagram-outline">
      <Columns>
        <LabeledValue label="Approved by" value={quote.approvedByName} />
        <LabeledValue label="How" value={APPROVAL_METHOD_LABELS[quote.approvalMethod]} />
      </Columns>
      <Columns>
        <LabeledValue label="When" value={`${formatDate(quote.approvedAt)}\n${formatTime(quote.approvedAt)}`} />
        <LabeledValue label="Recorded by" value={recorderName} />
      </Columns>
    </Card>
  );
}
