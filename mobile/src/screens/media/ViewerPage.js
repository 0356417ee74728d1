import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { selectIsOffline } from '../../store/sessionSelectors';
import DarkMessage from './DarkMessage';
import { isViewable } from './mediaLabels';
import MediaThumbnail from './MediaThumbnail';
import { useMediaSource } from './useMediaSource';
import ZoomablePhoto from './ZoomablePhoto';

/** The item's thumbnail, under a spinner or the reason why the item did not load. */
function Placeholder({ item, hasFailed, onRetry }) {
  const isOffline = useSelector(selectIsOffline);
  return (
    <>
      <MediaThumbnail item={item} contentFit="contain" />
      {hasFailed ? (
        <DarkMessage icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'} onRetry={onRetry}>
          {isOffline ? `Connect to see this ${item.kind}.` : `This ${item.kind} didn’t load.`}
        </DarkMessage>
      ) : (
        <ActivityIndicator size="large" color={COLORS.white} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}

function PhotoContent({ item, ...zoomProps }) {
  const { source, hasFailed, reload, reportFailure } = useMediaSource(item, 'file');
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {!(source && isLoaded) && <Placeholder item={item} hasFailed={hasFailed} onRetry={reload} />}
      {source && (
        <ZoomablePhoto {...zoomProps} source={source} onLoad={() => setIsLoaded(true)} onError={reportFailure} />
      )}
    </>
  );
}

function VideoContent({ item, pageSize }) {
  const { VideoPlayer } = useServices();
  const { source, hasFailed, reload, reportFailure } = useMediaSource(item, 'file');
  return source ? (
    <VideoPlayer uri={source.uri} style={pageSize} onError={reportFailure} />
  ) : (
    <Placeholder item={item} hasFailed={hasFailed} onRetry={reload} />
  );
}

function PageContent({ item, isActive, ...props }) {
  if (!isViewable(item)) {
    return (
      <DarkMessage icon="cloud-upload-outline">{`This ${item.kind} is still uploading from another phone.`}</DarkMessage>
    );
  }
  if (item.kind === 'photo') {
    return <PhotoContent item={item} {...props} />;
  }
  // Only the active page has a player, so a swipe stops the video.
  return isActive ? <VideoContent item={item} {...props} /> : <MediaThumbnail item={item} contentFit="contain" />;
}

/** Props: `item`, `pageSize`, `isActive`, `isZoomed` and `onZoomChange`. */
export default function ViewerPage(props) {
  return (
    <View style={[styles.page, props.pageSize]} aria-hidden={!props.isActive}>
      <PageContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
});
