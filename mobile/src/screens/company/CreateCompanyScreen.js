import { COMPANY_DEFAULTS, createCompanySchema } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useForm } from '../../hooks/useForm';
import { selectUser } from '../../store/sessionSelectors';
import { sendRequest } from '../../sync/directRequests';
import { refreshAccount } from '../../sync/session';
import { useSignOut } from '../auth/useSignOut';

export default function CreateCompanyScreen() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const handleSignOut = useSignOut();
  const [idempotencyKey] = useState(randomUUID);
  const form = useForm({
    schema: createCompanySchema,
    initialValues: {
      name: '',
      displayName: user.displayName,
      currency: getLocales()[0].currencyCode ?? COMPANY_DEFAULTS.currency,
      timeZone: getCalendars()[0].timeZone ?? COMPANY_DEFAULTS.timeZone,
    },
    async onSubmit(data) {
      const company = await dispatch(sendRequest({ method: 'POST', url: '/companies', data, idempotencyKey }));
      await dispatch(refreshAccount(company.id));
    },
  });

  return (
    <Screen
      title="Create company"
      leading="none"
      actions={<IconButton icon="logout" label="Sign out" onPress={handleSignOut} />}
      footer={<SubmitButton form={form}>Create company</SubmitButton>}
    >
      <ScrollContent>
        <Card title="Shop" icon="storefront-outline">
          <TextField form={form} name="name" label="Shop name" kind="name" nextField="displayName" autoFocus />
          <TextField form={form} name="displayName" label="Your name" kind="name" submitsForm />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
