import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import ViewerPage from './ViewerPage';

/** Shows one of `items` at a time, and swipes between them. `ref` is the list's. */
export default function MediaPager({ ref, items, activeIndex, onIndexChange }) {
  const { width } = useSafeAreaFrame();
  const [height, setHeight] = useState(0);
  const [initialIndex] = useState(activeIndex);
  const [zoomedId, setZoomedId] = useState(null);
  const activeId = items[activeIndex].id;

  if (zoomedId && zoomedId !== activeId) {
    setZoomedId(null);
  }

  return (
    <FlatList
      ref={ref}
      testID="mediaPager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={!zoomedId}
      data={items}
      initialScrollIndex={Math.min(initialIndex, items.length - 1)}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(data, index) => ({ index, length: width, offset: index * width })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      renderItem={({ item }) => (
        <ViewerPage
          item={item}
          pageSize={{ width, height }}
          isActive={item.id === activeId}
          isZoomed={item.id === zoomedId}
          onZoomChange={(isZoomed) => setZoomedId(isZoomed ? item.id : null)}
        />
      )}
    />
  );
}
