import { addDaysToLocalDate, buildQuoteSnapshot, buildRepeatedLines, formatDocumentNumber } from '@hoistbook/domain';

import { loadDocumentContent, presentDocument } from '../../actions/documentActions';
import { DEVICE_LOCALE } from '../../config/deviceLocale';

const SAMPLE_CUSTOMER = { name: 'Sample customer' };
const SAMPLE_VEHICLE = { plate: 'SAMPLE', make: 'Toyota', model: 'RAV4', year: 2019 };
const SAMPLE_INTAKE = { complaint: 'Grinding noise when braking', intakeMileage: 61480 };
const SAMPLE_LINES = [
  { kind: 'part', description: 'Front brake pads', qty: '1', unitPrice: '68.00' },
  { kind: 'part', description: 'Front rotors', qty: '2', unitPrice: '54.50' },
  { kind: 'labor', description: 'Replace pads and rotors', qty: '1.5', unitPrice: '100.00' },
];

function buildSampleSource(company) {
  const lines = buildRepeatedLines({ company, customer: SAMPLE_CUSTOMER }, SAMPLE_LINES);
  const order = { ...SAMPLE_INTAKE, id: 'sample', number: company.nextOrderNo, lines, quotes: [] };
  const snapshot = buildQuoteSnapshot({
    company,
    customer: SAMPLE_CUSTOMER,
    vehicle: SAMPLE_VEHICLE,
    order,
    issuedAt: Date.now(),
    deviceLocale: DEVICE_LOCALE,
  });
  const record = {
    number: formatDocumentNumber('Q', company.nextQuoteNo),
    status: 'sent',
    validUntil: addDaysToLocalDate(snapshot.issuedOn, company.quoteValidityDays),
    lines,
    snapshot,
  };
  return { kind: 'quote', order, record };
}

/** Previews a quote of `company`, which can have unsaved values. `pickedLogo` replaces its saved logo. */
export function previewSampleQuote(company, pickedLogo) {
  return async (dispatch) => {
    const content = await dispatch(loadDocumentContent({ ...buildSampleSource(company), logoDataUrl: pickedLogo }));
    await dispatch(presentDocument('previewPdf', content));
  };
}
