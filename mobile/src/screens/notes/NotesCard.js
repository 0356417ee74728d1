import { canAttachToOrder, canChangeAuthoredItem } from '@hoistbook/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { RowFrame } from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { COLORS, SPACING } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectMemberName, selectViewer } from '../../store/sessionSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import NoteSheet from './NoteSheet';

const COLLAPSED_NOTE_COUNT = 2;

function NoteRow({ note, onPress }) {
  const authorName = useSelector((state) => selectMemberName(state, note.authorId));
  return (
    <RowFrame onPress={onPress}>
      <Text>{note.text}</Text>
      <Row style={styles.details}>
        <Text variant="small" color="secondaryText">
          {joinDetails(authorName, formatDayAndTime(note.createdAt))}
        </Text>
        {note.isCustomerVisible && (
          <Row style={styles.visibility}>
            <Icon name="eye-outline" size={15} />
            <Text variant="small" color="secondaryText">
              Shown to customer
            </Text>
          </Row>
        )}
      </Row>
      <PendingBadge record={note} />
    </RowFrame>
  );
}

/** The order's notes, newest first. */
export default function NotesCard({ order }) {
  const openOverlay = useOverlay();
  const viewer = useSelector(selectViewer);
  const [isExpanded, setIsExpanded] = useState(false);
  const [handleOpen] = useWriteAction((note) => openOverlay(NoteSheet, { orderId: order.id, note }));
  const visibleNotes = order.notes.slice(isExpanded ? 0 : -COLLAPSED_NOTE_COUNT).reverse();
  const hiddenCount = order.notes.length - visibleNotes.length;
  const canAdd = canAttachToOrder(viewer, order);

  if (!canAdd && order.notes.length === 0) {
    return null;
  }
  return (
    <Card
      title="Notes"
      icon="note-text-outline"
      isList
      action={canAdd && { label: '+ Add', name: 'Add note', onPress: handleOpen }}
    >
      {visibleNotes.map((note) => (
        <NoteRow
          key={note.id}
          note={note}
          onPress={canChangeAuthoredItem(viewer, note.authorId) ? () => handleOpen(note) : undefined}
        />
      ))}
      {hiddenCount > 0 && (
        <Button variant="link" onPress={() => setIsExpanded(true)} style={styles.expandButton}>
          {`Show ${formatCount(hiddenCount, 'earlier note')}`}
        </Button>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexWrap: 'wrap', rowGap: 0 },
  visibility: { gap: SPACING.xs },
  expandButton: { borderTopWidth: 1, borderTopColor: COLORS.border, borderRadius: 0 },
});
