import { useDispatch } from 'react-redux';

import Notice from '../../components/Notice';
import { uploadRequeued } from '../../store/uploadsSlice';
import { formatCount } from '../../utils/numberFormat';
import { describeUploadError } from './mediaLabels';

/** Explains the failed uploads among `items`, if there are any, and offers Retry. */
export default function FailedUploadsNotice({ items }) {
  const dispatch = useDispatch();
  const failedItems = items.filter((item) => item.uploadState === 'failed');
  const handleRetry = () => failedItems.forEach(({ id }) => dispatch(uploadRequeued({ id })));

  if (failedItems.length === 0) {
    return null;
  }
  return (
    <Notice tone="danger" icon="alert-circle-outline" action={{ label: 'Retry', onPress: handleRetry }}>
      {`${formatCount(failedItems.length, 'upload')} failed. ${describeUploadError(failedItems[0].error)}`}
    </Notice>
  );
}
