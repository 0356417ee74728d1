import MediaGrid from '../media/MediaGrid';
import EntryFrame from './EntryFrame';

export default function UploadsRow({ uploads }) {
  return (
    <EntryFrame
      icon="cloud-upload-outline"
      title="Photos and videos to upload"
      details="Open one to share or delete it"
    >
      <MediaGrid items={uploads} />
    </EntryFrame>
  );
}
