import { typedConfirmationSchema } from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import { deleteCompany } from '../../actions/accountActions';
import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import ListRow from '../../components/lists/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useCompany } from '../../hooks/useCompany';
import { useForm } from '../../hooks/useForm';
import { selectCompanyUnsyncedCount, selectOwnedCompanyCount } from '../../store/accountSelectors';
import { showToast } from '../../utils/toast';
import ExportRow from '../settings/ExportRow';
import CancelSubscriptionRow from './CancelSubscriptionRow';
import { describeEffect } from './DeletionEffectsCard';
import UnsyncedChangesRow from './UnsyncedChangesRow';

/** Deletes the open company. */
export default function DeleteCompanyScreen() {
  const dispatch = useDispatch();
  const company = useCompany();
  const ownsOtherCompany = useSelector(selectOwnedCompanyCount) > 1;
  const unsyncedCount = useSelector((state) => selectCompanyUnsyncedCount(state, company.id));
  const form = useForm({
    schema: typedConfirmationSchema,
    initialValues: { confirmation: '' },
    async onSubmit(data) {
      await dispatch(deleteCompany(company.id, data));
      showToast(`Deleted ${company.name}.`);
    },
  });

  return (
    <Screen title="Delete company" footer={<SubmitButton form={form}>Delete company</SubmitButton>}>
      <ScrollContent>
        <Card title="What you’ll lose" icon="alert-outline" isList>
          <ListRow {...describeEffect({ role: 'owner', companyName: company.name })} />
          <UnsyncedChangesRow unsyncedCount={unsyncedCount} />
        </Card>
        <Card title="Before you delete it" icon="clipboard-check-outline" isList>
          {!ownsOtherCompany && <CancelSubscriptionRow />}
          <ExportRow />
        </Card>
        <Card>
          <TextField
            form={form}
            name="confirmation"
            label="Type DELETE"
            kind="code"
            hint="This can’t be undone. Your account and other companies stay."
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
