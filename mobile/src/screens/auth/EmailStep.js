import { createSessionSchema } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import BrandScreen from '../../components/BrandScreen';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { requestSignInCode } from '../../sync/session';

export default function EmailStep({ initialEmail, onCodeSent }) {
  const dispatch = useDispatch();
  const form = useForm({
    schema: createSessionSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await dispatch(requestSignInCode(email));
      onCodeSent(email);
    },
  });

  return (
    <BrandScreen title="Welcome" message="We’ll email you a code. No password needed.">
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="email" submitsForm />
      <SubmitButton form={form}>Sign in</SubmitButton>
    </BrandScreen>
  );
}
