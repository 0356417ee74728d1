import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import { selectUploads } from '../../store/mediaSelectors';
import MediaGrid from './MediaGrid';

/** Every upload on this phone, including those whose order was deleted or reassigned. */
export default function UploadsCard() {
  const uploads = useSelector(selectUploads);
  if (uploads.length === 0) {
    return null;
  }
  return (
    <Card title="Photos and videos to upload" icon="cloud-upload-outline">
      <MediaGrid items={uploads} />
    </Card>
  );
}
