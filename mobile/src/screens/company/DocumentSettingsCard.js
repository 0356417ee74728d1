import Card from '../../components/Card';
import Columns from '../../components/Columns';
import ChoiceField from '../../components/forms/ChoiceField';
import TextField from '../../components/forms/TextField';
import { PAPER_SIZE_LABELS } from './companyForm';

export default function DocumentSettingsCard({ form }) {
  return (
    <Card title="Quotes and receipts" icon="file-document-outline">
      <Columns>
        <TextField
          form={form}
          name="quoteValidityDays"
          label="Quotes valid for"
          kind="integer"
          suffix="days"
          nextField="quoteTerms"
        />
        <ChoiceField form={form} name="paperSize" label="Paper" labelsByValue={PAPER_SIZE_LABELS} />
      </Columns>
      <TextField form={form} name="quoteTerms" label="Terms on quotes" multiline />
      <TextField
        form={form}
        name="receiptTerms"
        label="Terms on receipts"
        hint="Such as your warranty or bank details."
        multiline
      />
    </Card>
  );
}
