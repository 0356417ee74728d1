import { joinDetails } from '../utils/textFormat';
import { listTotalRows, renderAmountTable, renderLineTable, renderParties, renderTerms } from './billingSections';
import { BILLING_STYLES } from './billingStyles';
import { formatLocalDate } from './documentFormat';
import { html } from './html';
import { buildPdfDocument, renderLetterhead } from './page';
import { buildQuoteSections } from './quoteSections';
import { buildReceiptSections } from './receiptSections';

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
  const body = [
    renderLetterhead({ shop: snapshot.shop, logoDataUrl, label: kind, title, subtitle }),
    banner,
    renderParties(snapshot, { showsPromisedTime: kind === 'quote' }),
    renderLineTable(record),
    html`<section class="summary">
      <div>
        <div class="remarks">${remarks}</div>
        ${renderAmountTable([...listTotalRows(snapshot), ...amountRows], snapshot.currency)}
      </div>
    </section>`,
    snapshot.terms && renderTerms(snapshot.terms),
    signature,
  ];
  return buildPdfDocument({ name: title, paperSize: snapshot.paperSize, styles: BILLING_STYLES, body });
}
