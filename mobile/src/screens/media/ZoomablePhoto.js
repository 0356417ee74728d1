import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 4;

/** Zooms on pinch and double tap. It pans only while `isZoomed`, so that a swipe otherwise reaches the pager. */
export default function ZoomablePhoto({ source, pageSize, isZoomed, onZoomChange, onLoad, onError }) {
  const zoomRef = useRef(null);
  const [aspectRatio, setAspectRatio] = useState(null);

  useEffect(() => {
    if (!isZoomed) {
      zoomRef.current.reset(false);
    }
  }, [isZoomed]);

  function handleLoad({ source: { width, height } }) {
    setAspectRatio(width / height);
    onLoad();
  }

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      panEnabled={isZoomed}
      onGestureEnd={() => onZoomChange(zoomRef.current?.getState().scale > 1)}
    >
      <Image
        source={source}
        accessibilityLabel="Photo"
        contentFit="contain"
        allowDownscaling={false}
        style={aspectRatio ? fitContainer(aspectRatio, pageSize) : pageSize}
        onLoad={handleLoad}
        onError={onError}
      />
    </ResumableZoom>
  );
}
