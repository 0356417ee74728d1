import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { isViewable } from './mediaLabels';
import { useMediaSource } from './useMediaSource';

function ThumbnailImage({ item, contentFit }) {
  const { source, reportFailure } = useMediaSource(item, item.hasThumbnail ? 'thumbnail' : 'file');
  return (
    source && <Image source={source} contentFit={contentFit} style={StyleSheet.absoluteFill} onError={reportFailure} />
  );
}

/** Fills its parent with the item's thumbnail. A photo without one shows its own file, and a video shows nothing. */
export default function MediaThumbnail({ item, contentFit = 'cover' }) {
  const hasImage = isViewable(item) && (item.hasThumbnail || item.kind === 'photo');
  return hasImage && <ThumbnailImage item={item} contentFit={contentFit} />;
}
