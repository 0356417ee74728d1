import { updateNoteSchema } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Checkbox from '../../components/forms/Checkbox';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import { buildDeleteItemWrite, queueEdit, queueWrite, queueWrites } from '../../sync/queueWrites';

const DELETE_PROMPT = { title: 'Delete this note?', message: 'This can’t be undone.', confirmLabel: 'Delete' };

/** Edits `note`, or without it adds one. */
export default function NoteSheet({ orderId, note, onClose }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const form = useForm({
    schema: updateNoteSchema,
    initialValues: { text: note?.text ?? '', isCustomerVisible: note?.isCustomerVisible ?? false },
    async onSubmit(data) {
      await dispatch(
        note
          ? queueEdit('updateNote', { ids: { orderId, id: note.id }, record: note, data })
          : queueWrite('createNote', { orderId, id: randomUUID(), ...data }),
      );
      onClose();
    },
  });

  const [handleDelete] = useAction(async () => {
    if (await askConfirmation(DELETE_PROMPT)) {
      await dispatch(queueWrites([buildDeleteItemWrite('deleteNote', note)]));
      onClose();
    }
  });

  return (
    <Sheet
      title={note ? 'Edit note' : 'Add note'}
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={
        <Columns>
          {note && (
            <Button variant="secondary" onPress={handleDelete}>
              Delete
            </Button>
          )}
          <SubmitButton form={form} />
        </Columns>
      }
    >
      <TextField form={form} name="text" label="Note" multiline autoFocus />
      <Checkbox
        label="Show to customer"
        hint="Prints it on the next quote or receipt."
        isChecked={form.values.isCustomerVisible}
        onChange={(isChecked) => form.setValue('isCustomerVisible', isChecked)}
      />
    </Sheet>
  );
}
