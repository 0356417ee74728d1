import { updateAccountSchema } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { renameUser } from '../../actions/accountActions';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { useForm } from '../../hooks/useForm';

export default function NameSheet({ initialName, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({
    schema: updateAccountSchema,
    initialValues: { displayName: initialName },
    async onSubmit({ displayName }) {
      await dispatch(renameUser(displayName));
      onClose();
    },
  });

  return (
    <Sheet title="Change your name" hasChanges={form.isDirty} onClose={onClose} footer={<SubmitButton form={form} />}>
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        kind="name"
        hint="Your team sees it on orders and notes."
        autoFocus
        submitsForm
      />
    </Sheet>
  );
}
