import { acceptInviteSchema } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { joinCompany } from '../../actions/teamActions';
import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { selectCompanyId, selectUser } from '../../store/sessionSelectors';
import { refreshAccount } from '../../sync/account';
import { createFieldError } from '../../utils/AppError';

/** Keyed by the error's `code`, or for a plan limit by its `limit`. */
const REFUSAL_MESSAGES = {
  not_found: 'That code is wrong, used or expired. Check it, or ask for a new one.',
  already_member: 'You’re already on this shop’s team.',
  rate_limited: 'Too many wrong codes. Try again in an hour.',
  members: 'This shop’s team is full. Ask the owner to make room, then try the same code.',
  read_only: 'This shop has no active plan. Ask the owner to renew it, then try the same code.',
};

export default function AcceptInviteScreen() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const openCompanyId = useSelector(selectCompanyId);
  const [formId] = useState(randomUUID);
  const form = useForm({
    schema: acceptInviteSchema,
    initialValues: { code: '', displayName: user.displayName },
    onSubmit: async (data) => dispatch(refreshAccount(await acceptInvite(data))),
  });
  useDiscardGuard(form.isDirty);

  /** Resolves to the id of the company to open. */
  async function acceptInvite(data) {
    // A code works once, so submitting it again after a lost response must repeat the key.
    const idempotencyKey = `${formId}:${data.code}`;
    try {
      const membership = await dispatch(joinCompany({ data, idempotencyKey }));
      return membership.companyId;
    } catch (error) {
      if (error.code === 'already_member' && error.details.companyId !== openCompanyId) {
        return error.details.companyId;
      }
      const message = REFUSAL_MESSAGES[error.code === 'limit' ? error.details.limit : error.code];
      throw message ? createFieldError('code', message) : error;
    }
  }

  return (
    <Screen title="Accept invite" footer={<SubmitButton form={form}>Join shop</SubmitButton>}>
      <ScrollContent>
        <Card title="Join your team" icon="ticket-confirmation-outline">
          <Text variant="small" color="secondaryText">
            Ask the shop’s owner or a manager for a 6-character code. They make one under Team.
          </Text>
          <TextField form={form} name="code" label="Invite code" kind="code" nextField="displayName" autoFocus />
          <TextField
            form={form}
            name="displayName"
            label="Your name"
            kind="name"
            hint="Your team sees this on orders and notes."
            submitsForm
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
