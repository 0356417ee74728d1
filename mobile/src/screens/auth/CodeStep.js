import { SHORT_CODE_LENGTH, signInCodeSchema } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';
import * as z from 'zod';

import { requestSignInCode, signIn } from '../../actions/sessionActions';
import BrandScreen from '../../components/BrandScreen';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useAction } from '../../hooks/useAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useForm } from '../../hooks/useForm';
import { createFieldError } from '../../utils/AppError';
import { showToast } from '../../utils/toast';

const schema = z.object({ code: signInCodeSchema });
const WRONG_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or get a new one.';

export default function CodeStep({ email, codeLength = SHORT_CODE_LENGTH, onCodeSent, onBack }) {
  const dispatch = useDispatch();
  const form = useForm({
    schema,
    initialValues: { code: '' },
    async onSubmit({ code }) {
      try {
        await dispatch(signIn({ email, code }));
      } catch (error) {
        throw error.code === 'unauthorized' ? createFieldError('code', WRONG_CODE_MESSAGE) : error;
      }
    },
  });
  const [handleResend, isResending] = useAction(async () => {
    onCodeSent(await dispatch(requestSignInCode(email)));
    form.resetForm();
    showToast('Sent. Use the code in the newest email.');
  });
  useBackButton(onBack);

  return (
    <BrandScreen title="Check your email" message={`We sent a ${codeLength}-digit code to ${email}.`}>
      <TextField
        form={form}
        name="code"
        label="Code"
        kind="integer"
        autoComplete="one-time-code"
        autoFocus
        submitsForm
      />
      <SubmitButton form={form}>Continue</SubmitButton>
      <Columns minWidth={100}>
        <Button variant="link" onPress={onBack}>
          Change email
        </Button>
        <Button variant="link" isLoading={isResending} onPress={handleResend}>
          Get a new code
        </Button>
      </Columns>
    </BrandScreen>
  );
}
