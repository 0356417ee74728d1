import SelectField from '../../components/forms/SelectField';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useOverlay } from '../../context/OverlayContext';
import { useConfirm } from '../../hooks/useConfirm';
import currencyNames from './currencies.json';
import OptionPickerSheet from './OptionPickerSheet';

/** currencies.json maps each circulating ISO 4217 code to its English name in Unicode CLDR. */
function listCurrencyOptions() {
  return Object.entries(currencyNames).map(([code, name]) => ({ id: code, title: name, subtitle: code }));
}

export default function CurrencyField({ form, isLocked = false }) {
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();

  async function handlePick() {
    const currency = await openOverlay(OptionPickerSheet, {
      title: 'Currency',
      placeholder: 'Name or code',
      options: listCurrencyOptions(),
      selectedId: form.values.currency,
    });
    if (currency) {
      form.setValue('currency', currency);
    }
  }

  function handleLockedPress() {
    askConfirmation({ title: 'The currency is locked', message: ERROR_MESSAGES.currency_locked });
  }

  return (
    <SelectField
      label="Currency"
      text={form.values.currency}
      error={form.getError('currency')}
      icon={isLocked ? 'lock-outline' : undefined}
      onPress={isLocked ? handleLockedPress : handlePick}
    />
  );
}
