import { updateMediaSchema } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { editMediaItem } from '../../actions/mediaActions';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { useForm } from '../../hooks/useForm';
import { buildTextValues } from '../../utils/formValues';

export default function CaptionSheet({ item, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({
    schema: updateMediaSchema,
    initialValues: buildTextValues(item, ['caption']),
    async onSubmit(data) {
      await dispatch(editMediaItem(item, data));
      onClose();
    },
  });

  return (
    <Sheet title="Caption" hasChanges={form.isDirty} onClose={onClose} footer={<SubmitButton form={form} />}>
      <TextField form={form} name="caption" label="What it shows" submitsForm autoFocus />
    </Sheet>
  );
}
