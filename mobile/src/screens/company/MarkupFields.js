import Columns from '../../components/Columns';
import MoreFields from '../../components/forms/MoreFields';
import TextField from '../../components/forms/TextField';

/** The parts markup and shop supplies, behind "More" until one is set. The last return key moves to `nextField`. */
export default function MarkupFields({ form, nextField }) {
  const { partsMarkupRate, suppliesRate, suppliesCap } = form.values;

  return (
    <MoreFields isOpen={Boolean(partsMarkupRate || suppliesRate || suppliesCap)}>
      <TextField
        form={form}
        name="partsMarkupRate"
        label="Parts markup"
        kind="decimal"
        suffix="%"
        hint="Type a part’s cost, and its price fills in."
        nextField="suppliesRate"
      />
      <Columns>
        <TextField
          form={form}
          name="suppliesRate"
          label="Shop supplies"
          kind="decimal"
          suffix="%"
          hint="Percent of labor"
          nextField="suppliesCap"
        />
        <TextField
          form={form}
          name="suppliesCap"
          label="Supplies limit"
          kind="decimal"
          hint="The most per order"
          nextField={nextField}
        />
      </Columns>
    </MoreFields>
  );
}
