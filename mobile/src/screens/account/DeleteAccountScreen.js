import { deleteAccountSchema } from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import { deleteAccount } from '../../actions/accountActions';
import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Icon from '../../components/Icon';
import ListRow from '../../components/lists/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { usePermission } from '../../hooks/useCompany';
import { useForm } from '../../hooks/useForm';
import { selectOwnerMemberships } from '../../store/accountSelectors';
import { showToast } from '../../utils/toast';
import { openSubscriptionPage } from '../plan/storeLinks';
import ExportRow from '../settings/ExportRow';
import DeletionEffectsCard from './DeletionEffectsCard';

/** Also works for a user who has no company. */
export default function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const ownsCompany = useSelector(selectOwnerMemberships).length > 0;
  const ownsOpenCompany = usePermission('manageCompany');
  const form = useForm({
    schema: deleteAccountSchema,
    initialValues: { confirmation: '' },
    async onSubmit(data) {
      await dispatch(deleteAccount(data));
      showToast('Your account was deleted.');
    },
  });

  return (
    <Screen title="Delete account" footer={<SubmitButton form={form}>Delete my account</SubmitButton>}>
      <ScrollContent>
        <DeletionEffectsCard />
        {ownsCompany && (
          <Card title="Before you go" icon="clipboard-check-outline" isList>
            <ListRow
              icon="credit-card-off-outline"
              title="Cancel your subscription"
              subtitle="The store keeps billing you until you cancel it there."
              role="link"
              trailing={<Icon name="open-in-new" />}
              onPress={openSubscriptionPage}
            />
            {ownsOpenCompany && <ExportRow />}
          </Card>
        )}
        <Card>
          <TextField form={form} name="confirmation" label="Type DELETE" kind="code" hint="This can’t be undone." />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
