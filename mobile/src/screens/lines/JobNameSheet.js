import { jobNameSchema } from '@hoistbook/domain';
import * as z from 'zod';

import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { useForm } from '../../hooks/useForm';

const schema = z.object({ name: jobNameSchema });

/** Asks for a job's name and calls `onSubmit(name)`. `describeName(name)` returns its `{ hint, confirmLabel }`. */
export default function JobNameSheet({ title, initialName, describeName, onSubmit, onClose }) {
  const form = useForm({
    schema,
    initialValues: { name: initialName },
    async onSubmit({ name }) {
      await onSubmit(name);
      onClose();
    },
  });
  const { hint, confirmLabel } = describeName(form.values.name);

  return (
    <Sheet
      title={title}
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form}>{confirmLabel}</SubmitButton>}
    >
      <TextField form={form} name="name" label="Job name" hint={hint} autoFocus submitsForm />
    </Sheet>
  );
}
