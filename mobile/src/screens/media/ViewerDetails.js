import { canChangeAuthoredItem, isCustomerPhoto, MAX_DOCUMENT_PHOTO_COUNT } from '@hoistbook/domain';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { editMediaItem } from '../../actions/mediaActions';
import Checkbox from '../../components/forms/Checkbox';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { SPACING, TOUCH_SIZE } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectViewer } from '../../store/sessionSelectors';
import CaptionSheet from './CaptionSheet';

function describeVisibility(item, items) {
  const photoCount = items.filter(isCustomerPhoto).length;
  if (!isCustomerPhoto(item)) {
    return 'Only your team sees this photo.';
  }
  return photoCount > MAX_DOCUMENT_PHOTO_COUNT
    ? `Only the newest ${MAX_DOCUMENT_PHOTO_COUNT} of your ${photoCount} chosen photos print.`
    : 'It prints on the next quote or receipt.';
}

/** The caption and "Show to customer" of `item`, which is one of the gallery's `items`. */
export default function ViewerDetails({ item, items }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const canEdit = canChangeAuthoredItem(useSelector(selectViewer), item.createdBy);
  const [handleEditCaption] = useWriteAction(() => openOverlay(CaptionSheet, { item }));
  const [handleShow] = useWriteAction((isCustomerVisible) => dispatch(editMediaItem(item, { isCustomerVisible })));

  if (!canEdit) {
    return (
      Boolean(item.caption) && (
        <Text color="white" style={styles.readOnlyCaption}>
          {item.caption}
        </Text>
      )
    );
  }
  return (
    <View style={styles.details}>
      <Touchable accessibilityHint="Edits the caption" onPress={handleEditCaption} style={styles.captionRow}>
        <Icon name="pencil-outline" size={24} color="outline" />
        <Text color={item.caption ? 'white' : 'outline'} numberOfLines={2} style={styles.caption}>
          {item.caption ?? 'Add a caption'}
        </Text>
      </Touchable>
      {item.kind === 'photo' && (
        <Checkbox
          label="Show to customer"
          hint={describeVisibility(item, items)}
          isChecked={isCustomerPhoto(item)}
          isOnDark
          onChange={handleShow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.md },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_SIZE },
  caption: { flex: 1 },
  readOnlyCaption: { textAlign: 'center' },
});
