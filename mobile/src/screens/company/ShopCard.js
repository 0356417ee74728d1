import Card from '../../components/Card';
import Columns from '../../components/Columns';
import TextField from '../../components/forms/TextField';

/** The fields that Create company and Business details share. `children` follow them, starting with `nextField`. */
export default function ShopCard({ form, nextField, children }) {
  return (
    <Card title="Shop" icon="storefront-outline">
      <TextField form={form} name="name" label="Shop name" kind="name" nextField="address" />
      <TextField form={form} name="address" label="Address" kind="name" nextField="phone" />
      <Columns minWidth={150}>
        <TextField form={form} name="phone" label="Phone" kind="phone" nextField="taxId" />
        <TextField form={form} name="taxId" label="Tax ID" kind="code" nextField={nextField} />
      </Columns>
      {children}
    </Card>
  );
}
