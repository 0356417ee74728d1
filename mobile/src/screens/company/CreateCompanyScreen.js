import { COMPANY_DEFAULTS, createCompanySchema } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createCompany } from '../../actions/companyActions';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import ChoiceField from '../../components/forms/ChoiceField';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import LegalLinks from '../../components/LegalLinks';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { selectCompanyId, selectUser } from '../../store/sessionSelectors';
import { buildTextValues } from '../../utils/formValues';
import AccountMenuButton from '../account/AccountMenuButton';
import JoinCompanyRow from '../settings/JoinCompanyRow';
import { DISTANCE_UNIT_LABELS, PAPER_SIZE_LABELS, parsePricingValues } from './companyForm';
import { getDeviceDefaults } from './deviceDefaults';
import LogoCard from './LogoCard';
import PricingCard from './PricingCard';
import ShopCard from './ShopCard';
import TimeZoneField from './TimeZoneField';

const EMPTY_VALUES = {
  pickedLogo: null,
  logoStorageKey: null,
  ...buildTextValues(undefined, ['name', 'address', 'phone', 'taxId', 'laborRate', 'partTaxRate', 'laborTaxRate']),
  taxLabel: COMPANY_DEFAULTS.taxLabel,
};

/** The first screen of a user who has no company. Settings also opens it, to add one. */
export default function CreateCompanyScreen() {
  const dispatch = useDispatch();
  const { displayName } = useSelector(selectUser);
  const isFirstScreen = useSelector(selectCompanyId) === null;
  const [idempotencyKey] = useState(randomUUID);
  const [deviceDefaults] = useState(getDeviceDefaults);
  const form = useForm({
    schema: createCompanySchema,
    initialValues: { ...EMPTY_VALUES, ...(isFirstScreen && { displayName }), ...deviceDefaults },
    parseValues: parsePricingValues,
    onSubmit: (data) => dispatch(createCompany({ data, pickedLogo: form.values.pickedLogo, idempotencyKey })),
  });
  useDiscardGuard(form.isDirty);

  return (
    <Screen
      title="Create company"
      leading={isFirstScreen ? 'none' : 'close'}
      actions={isFirstScreen && <AccountMenuButton />}
      footer={<SubmitButton form={form}>Create company</SubmitButton>}
    >
      <ScrollContent>
        {isFirstScreen && (
          <Card isList>
            <JoinCompanyRow />
          </Card>
        )}
        <ShopCard form={form} nextField={isFirstScreen ? 'displayName' : undefined}>
          {isFirstScreen && <TextField form={form} name="displayName" label="Your name" kind="name" />}
        </ShopCard>
        <LogoCard form={form} />
        <PricingCard form={form} />
        <Card title="Region" icon="earth">
          <TimeZoneField form={form} />
          <Columns>
            <ChoiceField form={form} name="distanceUnit" label="Mileage in" labelsByValue={DISTANCE_UNIT_LABELS} />
            <ChoiceField form={form} name="paperSize" label="Paper" labelsByValue={PAPER_SIZE_LABELS} />
          </Columns>
        </Card>
        {isFirstScreen && <LegalLinks />}
      </ScrollContent>
    </Screen>
  );
}
