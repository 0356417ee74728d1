import TextField from '../../components/forms/TextField';
import { useCompany } from '../../hooks/useCompany';

/** The `amount` of a `useTenderForm` form. It takes the props of TextField. */
export default function AmountField(props) {
  const { currency } = useCompany();
  return <TextField name="amount" kind="decimal" suffix={currency} {...props} />;
}
