import { reasonSchema } from '@hoistbook/domain';
import * as z from 'zod';

import { useForm } from '../../hooks/useForm';
import SubmitButton from '../forms/SubmitButton';
import TextField from '../forms/TextField';
import Text from '../Text';
import Sheet from './Sheet';

const schema = z.object({ reason: reasonSchema });

/** Asks for a reason and calls `onSubmit(reason)`. Closes with true when that succeeds. */
export default function ReasonSheet({ title, message, confirmLabel, onSubmit, onClose }) {
  const form = useForm({
    schema,
    initialValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose(true);
    },
  });

  return (
    <Sheet
      title={title}
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form}>{confirmLabel}</SubmitButton>}
    >
      <Text color="secondaryText">{message}</Text>
      <TextField form={form} name="reason" label="Reason" multiline autoFocus />
    </Sheet>
  );
}
