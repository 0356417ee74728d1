import Card from '../../components/Card';
import Columns from '../../components/Columns';
import TextField from '../../components/forms/TextField';
import Text from '../../components/Text';

export default function NumberingCard({ form }) {
  return (
    <Card title="Numbering" icon="pound">
      <Text variant="small" color="secondaryText">
        Coming from paper? Continue where you left off. Numbers can go up, never down.
      </Text>
      <Columns>
        <TextField form={form} name="nextQuoteNo" label="Next quote" kind="integer" nextField="nextReceiptNo" />
        <TextField form={form} name="nextReceiptNo" label="Next receipt" kind="integer" nextField="nextOrderNo" />
      </Columns>
      <Columns>
        <TextField form={form} name="nextOrderNo" label="Next order" kind="integer" nextField="nextCreditNo" />
        <TextField form={form} name="nextCreditNo" label="Next credit note" kind="integer" />
      </Columns>
    </Card>
  );
}
