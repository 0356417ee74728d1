import { diagnosisFeeSchema } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { addLines } from '../../actions/lineActions';
import Button from '../../components/Button';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { parseDecimalInput } from '../../utils/numberFormat';

const DIAGNOSIS_LINE = { kind: 'labor', description: 'Diagnosis', qty: '1', hasFlatPrice: true };

/** Adds a diagnosis fee to the order. It closes with true once the order has one. */
export default function DiagnosisFeeSheet({ orderId, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({
    schema: diagnosisFeeSchema,
    initialValues: { unitPrice: '' },
    parseValues: ({ unitPrice }) => ({ unitPrice: parseDecimalInput(unitPrice) }),
    async onSubmit({ unitPrice }) {
      await dispatch(addLines(orderId, [{ ...DIAGNOSIS_LINE, unitPrice }]));
      onClose(true);
    },
  });

  return (
    <Sheet
      title="Bill the diagnosis"
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form}>Add fee</SubmitButton>}
    >
      <Text color="secondaryText">The rejected work leaves the order, and is kept for the next visit.</Text>
      <TextField form={form} name="unitPrice" label="Diagnosis fee" kind="decimal" autoFocus submitsForm />
      <Button variant="link" onPress={() => onClose(true)}>
        It’s already one of the lines
      </Button>
    </Sheet>
  );
}
