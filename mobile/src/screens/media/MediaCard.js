import { canAttachToOrder } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import { selectOrderMedia } from '../../store/mediaSelectors';
import { selectViewer } from '../../store/sessionSelectors';
import MediaGrid from './MediaGrid';

/** `mediaCapture` is the result of `useAddMedia`. */
export default function MediaCard({ order, mediaCapture }) {
  const items = useSelector((state) => selectOrderMedia(state, order.id));
  const canAdd = canAttachToOrder(useSelector(selectViewer), order);
  const { openAddMenu, preparingCount } = mediaCapture;
  const isEmpty = items.length + preparingCount === 0;

  if (isEmpty && !canAdd) {
    return null;
  }
  return (
    <Card
      title="Photos and videos"
      icon="camera-outline"
      isList={isEmpty}
      action={canAdd && { label: '+ Add', name: 'Add photo or video', onPress: openAddMenu }}
    >
      {!isEmpty && <MediaGrid items={items} preparingCount={preparingCount} />}
    </Card>
  );
}
