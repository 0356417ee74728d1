import { MAX_DOCUMENT_PHOTO_COUNT } from '@hoistbook/domain';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { setFindingsVisibility } from '../../actions/foundWorkActions';
import Card from '../../components/Card';
import Checkbox from '../../components/forms/Checkbox';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectOrderMedia } from '../../store/mediaSelectors';
import { formatCount } from '../../utils/numberFormat';
import MediaThumbnail from '../media/MediaThumbnail';

const CARD_PROPS = { title: 'What we found', icon: 'magnify' };

function describeSelection(noteCount, photoCount) {
  if (noteCount + photoCount === 0) {
    return 'These are private. Check what the PDF should show.';
  }
  const photoText =
    photoCount > MAX_DOCUMENT_PHOTO_COUNT
      ? `the newest ${MAX_DOCUMENT_PHOTO_COUNT} of the checked photos`
      : formatCount(photoCount, 'photo');
  const parts = [noteCount > 0 && formatCount(noteCount, 'note'), photoCount > 0 && photoText];
  return `The PDF shows ${parts.filter(Boolean).join(' and ')}.`;
}

function PhotoGrid({ photos, renderPhoto }) {
  return (
    photos.length > 0 && (
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            {renderPhoto(photo, photo.caption ?? `Photo ${index + 1}`)}
          </View>
        ))}
      </View>
    )
  );
}

/** The order's notes and photos, with a checkbox for each one's "Show to customer". It renders nothing without any. */
export function DraftFindingsCard({ order }) {
  const dispatch = useDispatch();
  const photos = useSelector((state) => selectOrderMedia(state, order.id)).filter((item) => item.kind === 'photo');
  const [handleChange] = useWriteAction((items, isVisible) => dispatch(setFindingsVisibility(items, isVisible)));
  const countVisibleItems = (items) => items.filter((item) => item.isCustomerVisible).length;
  const showAllAction = { label: 'Show all photos', onPress: () => handleChange({ mediaItems: photos }, true) };

  function renderPhoto(photo, label) {
    const isChecked = Boolean(photo.isCustomerVisible);
    return (
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        style={styles.tile}
        onPress={() => handleChange({ mediaItems: [photo] }, !isChecked)}
      >
        <MediaThumbnail item={photo} />
        <View style={styles.checkbox}>
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'primary' : 'secondaryText'}
          />
        </View>
      </Touchable>
    );
  }

  if (order.notes.length + photos.length === 0) {
    return null;
  }
  return (
    <Card {...CARD_PROPS} action={countVisibleItems(photos) < photos.length && showAllAction}>
      <Text variant="small" color="secondaryText">
        {describeSelection(countVisibleItems(order.notes), countVisibleItems(photos))}
      </Text>
      {order.notes.map((note) => (
        <Checkbox
          key={note.id}
          label={note.text}
          isChecked={note.isCustomerVisible}
          onChange={(isChecked) => handleChange({ notes: [note], mediaItems: [] }, isChecked)}
        />
      ))}
      <PhotoGrid photos={photos} renderPhoto={renderPhoto} />
    </Card>
  );
}

/** The notes and photos that the PDF of an issued quote prints. It renders nothing without any. */
export function QuoteFindingsCard({ order, quote }) {
  const galleryItems = useSelector((state) => selectOrderMedia(state, order.id));
  const { notes = [], photos = [] } = quote.snapshot?.findings ?? {};

  function renderPhoto({ id }, label) {
    // A document keeps the file of a photo that has left the gallery.
    const item = galleryItems.find((media) => media.id === id) ?? { id, kind: 'photo', uploadState: 'done' };
    return (
      <View accessible role="img" aria-label={label} style={styles.tile}>
        <MediaThumbnail item={item} />
      </View>
    );
  }

  if (notes.length + photos.length === 0) {
    return null;
  }
  return (
    <Card {...CARD_PROPS}>
      {notes.map((text, index) => (
        <Text key={index}>{text}</Text>
      ))}
      <PhotoGrid photos={photos} renderPhoto={renderPhoto} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
  tile: { aspectRatio: 1, borderRadius: RADII.control, backgroundColor: COLORS.placeholder, overflow: 'hidden' },
  checkbox: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    borderRadius: RADII.plate,
    backgroundColor: COLORS.card,
  },
});
