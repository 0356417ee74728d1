import { joinDetails } from '../utils/textFormat';
import {
  listTotalRows,
  renderAmountTable,
  renderDiscountRemark,
  renderLineTable,
  renderParties,
  renderTerms,
} from './billingSections';
import { BILLING_STYLES } from './billingStyles';
import { formatLocalDate } from './documentFormat';
import { html } from './html';
import { buildPdfDocument, renderLetterhead } from './page';
import { buildQuoteSections } from './quoteSections';
import { buildReceiptSections } from './receiptSections';

// Longer terms can go to the next page without the totals.
const MAX_SHORT_TERMS_LENGTH = 600;

const SECTION_BUILDERS = { quote: buildQuoteSections, receipt: buildReceiptSections };

/**
 * Returns the document that the pdf service takes. `record` is a quote or receipt with its `snapshot`, and `kind` is
 * "quote" or "receipt". A draft has a null `number`. No live record is read, so later edits cannot change a reprint.
 */
export function buildBillingDocument({ kind, record, logoDataUrl }) {
  const { snapshot } = record;
  const { validity, banner, remarks, amountRows, signature } = SECTION_BUILDERS[kind](record);
  const title = record.number ?? 'Draft';
  const subtitle = joinDetails(formatLocalDate(snapshot.issuedOn), validity);
  const summary = html`<section class="summary">
    <div class="remarks">${renderDiscountRemark(record)} ${remarks}</div>
    ${renderAmountTable([...listTotalRows(snapshot), ...amountRows], snapshot.currency)}
  </section>`;
  const agreement = html`<section class="agreement">
    ${snapshot.terms && renderTerms(snapshot.terms)} ${signature}
  </section>`;
  const hasLongTerms = snapshot.terms?.length > MAX_SHORT_TERMS_LENGTH;

  const body = [
    renderLetterhead({ shop: snapshot.shop, logoDataUrl, label: kind, title, subtitle }),
    banner,
    renderParties(snapshot, { showsPromisedTime: kind === 'quote' }),
    renderLineTable(record, [summary, !hasLongTerms && agreement]),
    hasLongTerms && agreement,
  ];
  return buildPdfDocument({ name: title, paperSize: snapshot.paperSize, styles: BILLING_STYLES, body });
}
