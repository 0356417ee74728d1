import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { APPROVAL_METHOD_LABELS } from '../../constants/labels';
import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText } from '../../utils/textFormat';
import SignatureField from './SignatureField';
import { useApprovalTimePicker } from './useApprovalTimePicker';

const METHOD_OPTIONS = buildOptions(APPROVAL_METHOD_LABELS);

const CONTACT_FIELD_PROPS = {
  phone: { label: 'Number called', kind: 'phone' },
  message: { label: 'Number or email', kind: 'email' },
};

/** Keeps the signature of an in-person approval, and the contact and time of any other. */
export function parseApprovalValues({ approvalContact, approvedAt, signaturePath, ...values }) {
  return CONTACT_FIELD_PROPS[values.approvalMethod]
    ? { ...values, approvalContact, approvedAt }
    : { ...values, signaturePath };
}

/** The fields of an approval `form` for the approver, the method and the time. */
export default function ApprovalFields({ form, order }) {
  const pickApprovalTime = useApprovalTimePicker(order);
  const { approvalMethod, approvedAt, signaturePath } = form.values;
  const contactFieldProps = CONTACT_FIELD_PROPS[approvalMethod];

  async function handlePickTime() {
    form.setValue('approvedAt', (await pickApprovalTime(approvedAt)) ?? approvedAt);
  }

  function handleSign(path) {
    if (path !== signaturePath) {
      form.setValues({ signaturePath: path, approvalMethod: 'in_person' });
    }
  }

  return (
    <>
      <TextField form={form} name="approvedByName" label="Approved by" kind="name" />
      <ChipGroup
        fillsWidth
        label="How it was approved"
        options={METHOD_OPTIONS}
        value={approvalMethod}
        onChange={(method) => form.setValue('approvalMethod', method)}
      />
      {contactFieldProps ? (
        <>
          <TextField form={form} name="approvalContact" {...contactFieldProps} />
          <SelectField
            label="When"
            icon="clock-outline"
            text={approvedAt ? capitalizeText(formatDayAndTime(approvedAt)) : 'Now'}
            onPress={handlePickTime}
          />
        </>
      ) : (
        <SignatureField initialPath={signaturePath} onChange={handleSign} />
      )}
    </>
  );
}
