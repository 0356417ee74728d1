import { canAttachToOrder, canChangeAuthoredItem } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import { RowFrame } from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import PendingBadge from '../../components/PendingBadge';
import Text from '../../components/Text';
import { useOverlay } from '../../context/OverlayContext';
import { useWriteAction } from '../../hooks/useWriteAction';
import { findMemberName, selectMembers, selectViewer } from '../../store/sessionSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import NoteSheet from './NoteSheet';

export default function NotesCard({ order }) {
  const openOverlay = useOverlay();
  const members = useSelector(selectMembers);
  const viewer = useSelector(selectViewer);
  const [handleOpen] = useWriteAction((note) => openOverlay(NoteSheet, { orderId: order.id, note }));

  return (
    <Card
      title="Notes"
      icon="note-text-outline"
      isList
      action={canAttachToOrder(viewer, order) && { label: '+ Add', name: 'Add note', onPress: handleOpen }}
    >
      {order.notes.map((note) => (
        <RowFrame
          key={note.id}
          onPress={canChangeAuthoredItem(viewer, note.authorId) ? () => handleOpen(note) : undefined}
        >
          <Text>{note.text}</Text>
          <Text variant="small" color="secondaryText">
            {joinDetails(findMemberName(members, note.authorId), formatDayAndTime(note.createdAt))}
          </Text>
          <PendingBadge record={note} />
        </RowFrame>
      ))}
      {order.notes.length === 0 && <MessageRow>Notes are for your team. The customer never sees them.</MessageRow>}
    </Card>
  );
}
