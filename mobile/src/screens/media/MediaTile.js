import { isCustomerPhoto } from '@hoistbook/domain';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { capitalizeText } from '../../utils/textFormat';
import { describeUploadState, formatDuration } from './mediaLabels';
import MediaThumbnail from './MediaThumbnail';

function UploadStateOverlay({ item }) {
  const { icon, label } = describeUploadState(item);
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered, item.error ? styles.failedOverlay : styles.overlay]}>
      <Icon name={icon} color="white" />
      <Text variant="caption" weight="bold" color="white" numberOfLines={1}>
        {label}
      </Text>
      {item.uploadState === 'uploading' && <View style={[styles.progressBar, { width: `${item.percent}%` }]} />}
    </View>
  );
}

function VideoBadge({ durationSec }) {
  return (
    <Row style={[styles.videoBadge, styles.overlay]}>
      <Icon name="play" size={14} color="white" />
      <Text variant="caption" weight="bold" color="white">
        {formatDuration(durationSec)}
      </Text>
    </Row>
  );
}

/** Takes the position of an item that is still being compressed. */
export function PreparingTile() {
  return (
    <View style={[styles.tile, styles.centered]}>
      <ActivityIndicator color={COLORS.white} aria-label="Preparing" />
    </View>
  );
}

export default function MediaTile({ item, index, disabled, onPress }) {
  const isDone = item.uploadState === 'done';
  const visibility = isCustomerPhoto(item) ? ', shown to customer' : '';
  return (
    <Touchable
      aria-label={`${capitalizeText(item.kind)} ${index + 1}, ${isDone ? 'uploaded' : item.uploadState}${visibility}`}
      style={[styles.tile, styles.centered]}
      disabled={disabled}
      onPress={onPress}
    >
      {isDone && (
        <Icon name={item.kind === 'video' ? 'play-circle-outline' : 'image-outline'} size={26} color="white" />
      )}
      <MediaThumbnail item={item} />
      {isDone && item.kind === 'video' && <VideoBadge durationSec={item.durationSec} />}
      {!isDone && <UploadStateOverlay item={item} />}
      {isCustomerPhoto(item) && (
        <View style={[styles.visibilityBadge, styles.overlay]}>
          <Icon name="eye-outline" size={14} color="white" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: RADII.control, backgroundColor: COLORS.placeholder, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  overlay: { backgroundColor: COLORS.scrim },
  failedOverlay: { backgroundColor: COLORS.dangerScrim },
  progressBar: { position: 'absolute', left: 0, bottom: 0, height: SPACING.xs, backgroundColor: COLORS.primary },
  visibilityBadge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, padding: 3, borderRadius: RADII.round },
  videoBadge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    gap: 0,
    paddingRight: SPACING.xs,
    borderRadius: RADII.plate,
  },
});
