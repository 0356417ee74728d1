import { createSessionSchema } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { requestSignInCode } from '../../actions/sessionActions';
import BrandScreen from '../../components/BrandScreen';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import { useForm } from '../../hooks/useForm';
import { formatCount } from '../../utils/numberFormat';

function describeDeletedAccount({ email, unsyncedCount }) {
  const message = `The account ${email} was deleted, so its data was removed from this phone`;
  return unsyncedCount > 0
    ? `${message}, with ${formatCount(unsyncedCount, 'change')} that hadn’t synced.`
    : `${message}.`;
}

function describeExpiredSession({ email, unsyncedCount, isAccountDeleted }) {
  if (isAccountDeleted) {
    return describeDeletedAccount({ email, unsyncedCount });
  }
  const reason = 'You were signed out because your sign-in is no longer valid.';
  return unsyncedCount > 0
    ? `${reason} Sign in as ${email} to sync the ${formatCount(unsyncedCount, 'change')} saved on this phone.`
    : reason;
}

export default function EmailStep({ initialEmail, expiredSession, onCodeSent }) {
  const dispatch = useDispatch();
  const form = useForm({
    schema: createSessionSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      onCodeSent(await dispatch(requestSignInCode(email)));
    },
  });

  return (
    <BrandScreen title="Welcome" message="We’ll email you a code. No password needed.">
      {expiredSession && <Notice>{describeExpiredSession(expiredSession)}</Notice>}
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="email" submitsForm />
      <SubmitButton form={form}>Sign in</SubmitButton>
    </BrandScreen>
  );
}
