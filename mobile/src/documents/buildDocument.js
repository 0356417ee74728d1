import { buildCreditDocument } from './creditDocument';
import { createDocumentFormat } from './documentFormat';
import { buildPdfDocument, renderLetterhead } from './page';
import { buildQuoteDocument } from './quoteDocument';
import { buildReceiptDocument } from './receiptDocument';
import { buildReportDocument } from './reportDocument';
import { buildServiceRecordDocument } from './serviceRecordDocument';
import { buildStatementDocument } from './statementDocument';

// Each returns `{ label, title, subtitle, body }`, and a `name` for the file if that is not the title.
const DOCUMENT_BUILDERS = {
  quote: buildQuoteDocument,
  receipt: buildReceiptDocument,
  credit: buildCreditDocument,
  statement: buildStatementDocument,
  report: buildReportDocument,
  serviceRecord: buildServiceRecordDocument,
};

/**
 * Returns the document that the pdf service takes. `content` has `kind`, `snapshot`, the company's date `today`, the
 * loaded `logoDataUrl` and `photos`, and the records that the builder of that kind reads.
 */
export function buildDocument(content) {
  const { kind, snapshot } = content;
  const document = DOCUMENT_BUILDERS[kind]({ ...content, format: createDocumentFormat(snapshot) });
  return buildPdfDocument({
    name: document.name ?? document.title,
    paperSize: snapshot.paperSize,
    body: [renderLetterhead(content, document), document.body],
  });
}
