import { canChangeAuthoredItem, isPhotoInDocument, MEDIA_TYPES } from '@hoistbook/domain';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { deleteMediaItem, loadMediaSource } from '../../actions/mediaActions';
import IconButton from '../../components/IconButton';
import { COLORS, TOUCH_SIZE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectOrder } from '../../store/recordSelectors';
import { selectViewer } from '../../store/sessionSelectors';
import { isViewable } from './mediaLabels';

/** "Order-1042-photo-3.jpg" */
function buildFileName({ orderNumber, item, index }) {
  const baseName = ['Order', orderNumber, item.kind, index + 1].filter(Boolean).join('-');
  return `${baseName}.${MEDIA_TYPES[item.contentType].extension}`;
}

/** The viewer's Share and Delete buttons for `item`, which is at `index` in its order's gallery. */
export default function ViewerActions({ item, index }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const { mediaFiles } = useServices();
  const viewer = useSelector(selectViewer);
  const order = useSelector((state) => selectOrder(state, item.orderId));

  const [handleShare, isSharing] = useAction(async () => {
    const { uri } = await dispatch(loadMediaSource(item, 'file'));
    await mediaFiles.shareFile({
      uri,
      fileName: buildFileName({ orderNumber: order?.number, item, index }),
      contentType: item.contentType,
    });
  });

  async function confirmDeletion() {
    const staysInDocument = order && item.uploadState === 'done' && isPhotoInDocument(order, item.id);
    const message = `This can’t be undone.${staysInDocument ? ' A quote or receipt that prints it keeps it.' : ''}`;
    const prompt = { title: `Delete this ${item.kind}?`, message, confirmLabel: 'Delete' };
    if (await askConfirmation(prompt)) {
      await dispatch(deleteMediaItem(item));
    }
  }
  const [handleDelete] = useWriteAction(confirmDeletion);
  // Removing a file from this phone needs no plan.
  const [handleDiscard] = useAction(confirmDeletion);

  return (
    <>
      {canChangeAuthoredItem(viewer, item.createdBy) && (
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${item.kind}`}
          onPress={item.isLocal ? handleDiscard : handleDelete}
        />
      )}
      {isSharing ? (
        <ActivityIndicator color={COLORS.white} aria-label="Preparing to share" style={styles.spinner} />
      ) : (
        isViewable(item) && (
          <IconButton icon="share-variant-outline" label={`Share ${item.kind}`} onPress={handleShare} />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_SIZE },
});
