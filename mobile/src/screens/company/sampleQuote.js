import { addDaysToLocalDate, buildQuoteSnapshot, buildRepeatedLine, formatDocumentNumber } from '@hoistbook/domain';

import { presentDocument } from '../../actions/documentActions';
import { buildBillingDocument } from '../../documents/billingDocument';

const SAMPLE_CUSTOMER = { name: 'Sample customer' };
const SAMPLE_VEHICLE = { plate: 'SAMPLE', make: 'Toyota', model: 'RAV4', year: 2019 };
const SAMPLE_INTAKE = { complaint: 'Grinding noise when braking', intakeMileage: 61480 };
const SAMPLE_LINES = [
  { kind: 'part', description: 'Front brake pads', qty: '1', unitPrice: '68.00' },
  { kind: 'part', description: 'Front rotors', qty: '2', unitPrice: '54.50' },
  { kind: 'labor', description: 'Replace pads and rotors', qty: '1.5', unitPrice: '100.00' },
];

function buildSampleQuote(company) {
  const lines = SAMPLE_LINES.map((line) => buildRepeatedLine(company, line));
  const snapshot = buildQuoteSnapshot({
    company,
    customer: SAMPLE_CUSTOMER,
    vehicle: SAMPLE_VEHICLE,
    order: { ...SAMPLE_INTAKE, number: company.nextOrderNo, lines, quotes: [] },
    issuedAt: Date.now(),
  });
  return {
    number: formatDocumentNumber('Q', company.nextQuoteNo),
    validUntil: addDaysToLocalDate(snapshot.issuedOn, company.quoteValidityDays),
    lines,
    snapshot,
  };
}

/** Previews a quote of `company`, which can have unsaved values. `pickedLogo` replaces its saved logo. */
export function previewSampleQuote(company, pickedLogo) {
  const record = buildSampleQuote(company);
  return presentDocument({
    methodName: 'previewPdf',
    logoStorageKey: company.logoStorageKey,
    buildDocument: (savedLogo) => buildBillingDocument({ kind: 'quote', record, logoDataUrl: pickedLogo ?? savedLogo }),
  });
}
