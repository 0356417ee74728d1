import { foundWorkNoteSchema } from '@hoistbook/domain';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { reportFoundWork } from '../../actions/foundWorkActions';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Checkbox from '../../components/forms/Checkbox';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { useForm } from '../../hooks/useForm';
import { selectOrderMedia } from '../../store/mediaSelectors';
import { selectUserId } from '../../store/sessionSelectors';
import MediaGrid from '../media/MediaGrid';
import { useAddMedia } from '../media/useAddMedia';

/** A photo joins the order's gallery as soon as it is taken, so closing the sheet does not lose it. */
export default function FoundWorkSheet({ orderId, onClose }) {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const { takePhoto, chooseFromLibrary, preparingCount } = useAddMedia(orderId);
  const galleryItems = useSelector((state) => selectOrderMedia(state, orderId));
  const [earlierIds] = useState(() => galleryItems.map((item) => item.id));
  const mediaItems = galleryItems.filter((item) => item.createdBy === userId && !earlierIds.includes(item.id));
  const form = useForm({
    schema: foundWorkNoteSchema,
    initialValues: { text: '', isCustomerVisible: false },
    async onSubmit(data) {
      await dispatch(reportFoundWork(orderId, { ...data, mediaItems }));
      onClose();
    },
  });

  return (
    <Sheet
      title="Found more work"
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={
        <Button icon="flag-outline" isLoading={form.isSubmitting || preparingCount > 0} onPress={form.submitForm}>
          Flag for a quote
        </Button>
      }
    >
      <TextField form={form} name="text" label="What did you find?" multiline autoFocus />
      {mediaItems.length + preparingCount > 0 && (
        <MediaGrid items={mediaItems} preparingCount={preparingCount} canOpen={false} />
      )}
      <Columns>
        <Button variant="secondary" icon="camera-outline" onPress={takePhoto}>
          Take photo
        </Button>
        <Button variant="secondary" icon="image-multiple-outline" onPress={chooseFromLibrary}>
          Library
        </Button>
      </Columns>
      <Checkbox
        label="Show to customer"
        hint="Prints the note and photos on the quote."
        isChecked={form.values.isCustomerVisible}
        onChange={(isChecked) => form.setValue('isCustomerVisible', isChecked)}
      />
    </Sheet>
  );
}
