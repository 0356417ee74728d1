import { typedConfirmationSchema } from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import { deleteAccount } from '../../actions/accountActions';
import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { usePermission } from '../../hooks/useCompany';
import { useForm } from '../../hooks/useForm';
import { selectOwnerMemberships } from '../../store/accountSelectors';
import { showToast } from '../../utils/toast';
import ExportRow from '../settings/ExportRow';
import CancelSubscriptionRow from './CancelSubscriptionRow';
import DeletionEffectsCard from './DeletionEffectsCard';

/** Also works for a user who has no company. */
export default function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const ownedCompanyIds = useSelector(selectOwnerMemberships).map(({ companyId }) => companyId);
  const ownsOpenCompany = usePermission('manageCompany');
  const form = useForm({
    schema: typedConfirmationSchema,
    initialValues: { confirmation: '' },
    async onSubmit(data) {
      try {
        await dispatch(deleteAccount({ ...data, companyIds: ownedCompanyIds }));
      } catch (error) {
        // The list now has another shop, so a second tap must not be enough.
        if (error.code === 'companies_changed') {
          form.resetForm({ confirmation: '' });
        }
        throw error;
      }
      showToast('Your account was deleted.');
    },
  });

  return (
    <Screen title="Delete account" footer={<SubmitButton form={form}>Delete my account</SubmitButton>}>
      <ScrollContent>
        <DeletionEffectsCard />
        {ownedCompanyIds.length > 0 && (
          <Card title="Before you go" icon="clipboard-check-outline" isList>
            <CancelSubscriptionRow />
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
