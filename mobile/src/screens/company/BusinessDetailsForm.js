import { formatDocumentNumber } from '@hoistbook/domain';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { saveBusinessDetails } from '../../actions/companyActions';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import ChoiceField from '../../components/forms/ChoiceField';
import TextField from '../../components/forms/TextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { selectCompany } from '../../store/sessionSelectors';
import { getChangedFields } from '../../utils/formValues';
import { showToast } from '../../utils/toast';
import { buildCompanyValues, createCompanyFormSchema, DISTANCE_UNIT_LABELS, parseCompanyValues } from './companyForm';
import DocumentSettingsCard from './DocumentSettingsCard';
import LogoCard from './LogoCard';
import MarkupFields from './MarkupFields';
import NumberingCard from './NumberingCard';
import PricingCard from './PricingCard';
import { previewSampleQuote } from './sampleQuote';
import ShopCard from './ShopCard';
import TimeZoneField from './TimeZoneField';

/** Returns null when `changes` raise no counter. */
function buildRaisePrompt({ nextQuoteNo, nextReceiptNo, nextCreditNo, nextOrderNo }) {
  const sentences = [
    nextQuoteNo && `Your next quote will be ${formatDocumentNumber('Q', nextQuoteNo)}.`,
    nextReceiptNo && `Your next receipt will be ${formatDocumentNumber('R', nextReceiptNo)}.`,
    nextCreditNo && `Your next credit note will be ${formatDocumentNumber('C', nextCreditNo)}.`,
    nextOrderNo && `Your next order will be #${nextOrderNo}.`,
  ].filter(Boolean);
  const message = [...sentences, 'You can’t go back to a lower number.'].join(' ');
  return sentences.length > 0 ? { title: 'Skip ahead?', message, confirmLabel: 'Skip ahead' } : null;
}

export default function BusinessDetailsForm() {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const company = useInitialRecord(selectCompany);
  const form = useForm({
    schema: useMemo(() => createCompanyFormSchema(company), [company]),
    initialValues: buildCompanyValues(company),
    parseValues: parseCompanyValues,
    onSubmit: (data, { isPreview }) => (isPreview ? previewDetails(data) : saveDetails(data)),
  });
  const leaveScreen = useDiscardGuard(form.isDirty);
  const [handlePreview, isPreviewing] = useAction(() => form.submitForm({ isPreview: true }));
  const [handleSave, isSaving] = useAction(() => form.submitForm({ isPreview: false }));

  function previewDetails(data) {
    const { logoStorageKey, pickedLogo } = form.values;
    return dispatch(previewSampleQuote({ ...company, ...data, logoStorageKey }, pickedLogo));
  }

  async function saveDetails(data) {
    const changes = getChangedFields(company, data);
    const raisePrompt = buildRaisePrompt(changes);
    if (raisePrompt && !(await askConfirmation(raisePrompt))) {
      return;
    }
    await dispatch(saveBusinessDetails(company, changes, form.values));
    showToast('Business details saved.');
    leaveScreen();
  }

  return (
    <Screen
      title="Business details"
      footer={
        <Columns>
          <Button variant="secondary" isLoading={isPreviewing} onPress={handlePreview}>
            Preview PDF
          </Button>
          <Button isLoading={isSaving} onPress={handleSave}>
            Save
          </Button>
        </Columns>
      }
    >
      <ScrollContent>
        <LogoCard form={form} />
        <ShopCard form={form} nextField="email">
          <TextField form={form} name="email" label="Email" kind="email" nextField="registrationNumber" />
          <TextField
            form={form}
            name="registrationNumber"
            label="Registration number"
            kind="code"
            nextField="laborRate"
          />
        </ShopCard>
        <PricingCard form={form} savedCurrency={company.currency} nextField="quoteValidityDays">
          <MarkupFields form={form} nextField="quoteValidityDays" />
        </PricingCard>
        <DocumentSettingsCard form={form} />
        <NumberingCard form={form} />
        <Card title="Region" icon="earth">
          <TimeZoneField form={form} />
          <ChoiceField form={form} name="distanceUnit" label="Mileage in" labelsByValue={DISTANCE_UNIT_LABELS} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
