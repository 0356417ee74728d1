import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectOrderMedia } from '../../store/mediaSelectors';
import { selectOrder } from '../../store/recordSelectors';
import { capitalizeText, formatOrderTitle } from '../../utils/textFormat';
import DarkScreen from './DarkScreen';
import FailedUploadsNotice from './FailedUploadsNotice';
import MediaPager from './MediaPager';
import ViewerActions from './ViewerActions';
import ViewerDetails from './ViewerDetails';
import ViewerNavigation from './ViewerNavigation';

export default function MediaViewerScreen({ navigation, route }) {
  const { orderId, mediaId } = route.params;
  const order = useSelector((state) => selectOrder(state, orderId));
  const items = useSelector((state) => selectOrderMedia(state, orderId));
  const pagerRef = useRef(null);
  const [scrolledIndex, setScrolledIndex] = useState(() => items.findIndex(({ id }) => id === mediaId));
  const index = Math.max(Math.min(scrolledIndex, items.length - 1), 0);
  const item = items[index];
  const isEmpty = !item;
  const handlePrevious = () => pagerRef.current.scrollToIndex({ index: index - 1 });
  const handleNext = () => pagerRef.current.scrollToIndex({ index: index + 1 });

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  if (isEmpty) {
    return <DarkScreen />;
  }
  return (
    <DarkScreen
      title={`${capitalizeText(item.kind)} ${index + 1} of ${items.length}`}
      subtitle={order && formatOrderTitle(order)}
      actions={<ViewerActions item={item} index={index} />}
      footer={
        <>
          <FailedUploadsNotice items={[item]} />
          <ViewerDetails item={item} items={items} />
          <ViewerNavigation
            item={item}
            onPrevious={index > 0 && handlePrevious}
            onNext={index < items.length - 1 && handleNext}
          />
        </>
      }
    >
      <MediaPager ref={pagerRef} items={items} activeIndex={index} onIndexChange={setScrolledIndex} />
    </DarkScreen>
  );
}
