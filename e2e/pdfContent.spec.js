// Each test prints a document that the rules in `domain` built, and reads the resulting PDF.

import { buildIssuerSnapshot, buildStatement } from '@hoistbook/domain';
import { expect } from '@playwright/test';

import { RED_LOGO_DATA_URL } from '../dev/testing/logoImages.js';
import { printContent } from './support/documents.js';
import { test } from './support/printTest.js';
import {
  buildPhotos,
  buildQuoteContent,
  buildReceiptContent,
  buildSources,
  ISSUED_AT,
} from './support/sampleDocuments.js';

const TIRES = { jobName: 'Tires', description: 'Tire', qty: '2' };
const ALIGNMENT = { jobName: 'Alignment', description: 'Align wheels', kind: 'labor', unitPrice: '80.00' };
const APPROVAL = {
  status: 'accepted',
  approvedByName: 'Ana Webb',
  approvalMethod: 'phone',
  approvedAt: '2027-01-07T20:00:00.000Z',
};

const printText = async (page, content) => (await printContent(page, content)).text;

/** Returns the content of a revision with `lines`, after an accepted quote for TIRES. */
function buildRevisionContent(lines, quote) {
  const { quotes } = buildQuoteContent({ lines: [TIRES], quote: APPROVAL }).order;
  return buildQuoteContent({ lines, order: { quotes }, quote });
}

test.describe('lines', () => {
  const printLines = (page, lines) => printText(page, buildQuoteContent({ lines }));

  test('print under their job, with its subtotal', async ({ page }) => {
    expect(await printLines(page, [TIRES, {}, { ...TIRES, description: 'Valve', unitPrice: '5.00' }])).toMatch(
      /Tires \$210\.00 Tire .+ Valve .+ Other items \$100\.00 Brake pads/,
    );
  });

  test('print a part’s number and condition', async ({ page }) => {
    expect(await printLines(page, [{ partNumber: 'PD-1210', partCondition: 'rebuilt' }])).toContain(
      'Brake pads · PD-1210 Rebuilt part',
    );
  });

  test('print no cost', async ({ page }) => {
    expect(await printLines(page, [{ unitCost: '41.37' }])).not.toContain('41.37');
  });

  test('print no hours for flat labor', async ({ page }) => {
    expect(await printLines(page, [{ ...ALIGNMENT, hasFlatPrice: true }])).toContain('Align wheels Labor Flat $80.00');
  });

  test('print the list price and the discount', async ({ page }) => {
    expect(await printLines(page, [{ qty: '40', unitPrice: '0.135', listUnitPrice: '0.15' }])).toContain(
      '$6.00 less $0.60 discount Part 40 $0.15 0% $5.40',
    );
  });

  test('sum their discounts in the totals', async ({ page }) => {
    expect(await printLines(page, [{ qty: '2', unitPrice: '90.00', listUnitPrice: '100.00' }, {}])).toContain(
      'At list prices $300.00 Discount -$20.00',
    );
  });
});

test.describe('a quote', () => {
  const printQuote = (page, options) => printText(page, buildQuoteContent(options));

  test('prints its time', async ({ page }) => {
    expect(await printQuote(page)).toContain('Jan 8, 2027, 10:20 AM · valid until Jan 22, 2027');
  });

  test('prints numbers and dates in the locale of its snapshot', async ({ page }) => {
    const text = await printQuote(page, { company: { locale: 'de-DE' }, lines: [{ unitPrice: '12345.67' }] });

    expect(text).toMatch(/8\. Jan\. 2027, 10:20 .+ 12\.345,67 \$/);
  });

  test('prints the logo instead of the initials', async ({ page }) => {
    const text = await printText(page, { ...buildQuoteContent(), logoDataUrl: RED_LOGO_DATA_URL });

    await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1);
    expect(text).not.toContain('TM');
  });

  test('without a number prints as a draft', async ({ page }) => {
    expect(await printQuote(page, { quote: { number: null, status: 'draft' }, lines: [] })).toContain('QUOTE Draft');
  });

  test('marks a tax-exempt customer', async ({ page }) => {
    expect(await printQuote(page, { customer: { isTaxExempt: true } })).toContain('Marcus Webb Tax exempt');
  });

  test('prints its findings with their captions', async ({ page }) => {
    const notes = [{ text: 'The pump leaks.', isCustomerVisible: true }];

    expect(await printQuote(page, { order: { notes }, photos: buildPhotos(1) })).toContain(
      'WHAT WE FOUND The pump leaks. Top edge Coolant under the pump',
    );
  });

  test('past its validity date is marked as expired, and has no signature line', async ({ page }) => {
    const text = await printText(page, { ...buildQuoteContent(), today: '2027-01-23' });

    expect(text).toContain('EXPIRED This quote is no longer valid.');
    expect(text).not.toContain('Customer approval');
  });

  test('that is accepted prints the contact and the time', async ({ page }) => {
    expect(await printQuote(page, { quote: { ...APPROVAL, approvalContact: '555-0188' } })).toContain(
      'APPROVED BY Ana Webb By phone · 555-0188 · Jan 7, 2027, 2:00 PM',
    );
  });

  test('that is signed draws the signature', async ({ page }) => {
    await printQuote(page, { quote: { ...APPROVAL, signaturePath: 'M10 80L290 30' } });

    await expect(page.locator('path[d="M10 80L290 30"]')).toBeVisible();
  });
});

test.describe('a revised quote', () => {
  test('separates approved jobs from those that need approval', async ({ page }) => {
    expect(await printText(page, buildRevisionContent([TIRES, ALIGNMENT]))).toMatch(
      /Tires · approved Jan 7, 2027 on Q-000001 .+ Alignment · needs your approval/,
    );
  });

  test('asks only for the increase of an approved line', async ({ page }) => {
    expect(await printText(page, buildRevisionContent([{ ...TIRES, qty: '5' }]))).toMatch(
      /Tire 2 for \$200\.00 approved before .+ Approved before \$200\.00 To approve now \$300\.00/,
    );
  });

  for (const quote of [APPROVAL, { status: 'rejected' }, { status: 'replaced' }]) {
    test(`with status ${quote.status} no longer asks for approval`, async ({ page }) => {
      expect(await printText(page, buildRevisionContent([TIRES, ALIGNMENT], quote))).toMatch(
        /Alignment · added in this quote .+ Added in this quote \$80\.00/,
      );
    });
  }

  test('that only lowers a price ends with its total', async ({ page }) => {
    expect(await printText(page, buildRevisionContent([{ ...TIRES, unitPrice: '90.00' }]))).toContain(
      'Total (USD) $180.00 Customer approval',
    );
  });

  test('with a declined increase counts the approved quantity in its approved total', async ({ page }) => {
    const content = buildRevisionContent([{ ...TIRES, qty: '4' }, ALIGNMENT], {
      ...APPROVAL,
      declinedLineIds: ['line-0'],
    });

    expect(await printText(page, content)).toContain('Declined work -$200.00 Approved total $280.00');
  });

  test('that is accepted marks the earlier quote as replaced', async ({ page }) => {
    const content = buildRevisionContent([TIRES, ALIGNMENT], APPROVAL);
    const [record] = content.order.quotes;

    expect(await printText(page, { ...content, record, snapshot: record.snapshot })).toContain('Q-000001 REPLACED');
  });
});

test.describe('a receipt', () => {
  const printReceipt = (page, options) => printText(page, buildReceiptContent(options));

  test('lists every approval', async ({ page }) => {
    const { quotes } = buildRevisionContent([TIRES, ALIGNMENT], APPROVAL).order;

    expect(await printReceipt(page, { order: { quotes } })).toMatch(/Q-000001 for \$200\.00 .+ Q-000002 for \$280\.00/);
  });

  test('prints the mileage in and out', async ({ page }) => {
    expect(await printReceipt(page, { order: { intakeMileage: 61480, exitMileage: 61492 } })).toContain(
      'In 61,480 mi · Out 61,492 mi',
    );
  });

  test('with a balance prints as an invoice with its due date', async ({ page }) => {
    expect(await printReceipt(page, { customer: { paymentTermDays: 30 } })).toContain(
      'INVOICE R-000001 Jan 8, 2027 · due Feb 7, 2027',
    );
  });

  test('prints the purchase order number', async ({ page }) => {
    expect(await printReceipt(page, { order: { purchaseOrderNumber: '7781' } })).toContain('PO number: 7781');
  });
});

test.describe('a statement', () => {
  function printStatement(page, orders) {
    const sources = buildSources();
    const statement = buildStatement(orders, '2027-01-20', 'UTC');
    return printText(page, {
      kind: 'statement',
      customer: sources.customer,
      statement,
      snapshot: buildIssuerSnapshot(sources),
    });
  }

  test('lists an open invoice with its days overdue', async ({ page }) => {
    expect(await printStatement(page, [buildReceiptContent().order])).toContain(
      'R-000001 8XPD917 · 2019 Toyota RAV4 Due Jan 8, 2027 · 12 days overdue $100.00 $0.00 $100.00',
    );
  });

  test('subtracts overpayments from the balance', async ({ page }) => {
    const { order } = buildReceiptContent();

    expect(await printStatement(page, [order, { ...order, balanceDue: '-20.00' }])).toContain(
      'Unpaid $100.00 Overpayments -$20.00 Balance due $80.00',
    );
  });
});

test.describe('a service record', () => {
  function printServiceRecord(page, options) {
    const sources = buildSources({ ...options, order: { closedAt: ISSUED_AT } });
    const { vehicle, order } = sources;
    return printText(page, { kind: 'serviceRecord', vehicle, orders: [order], snapshot: buildIssuerSnapshot(sources) });
  }

  test('lists the work by job, without prices', async ({ page }) => {
    expect(await printServiceRecord(page, { lines: [TIRES, ALIGNMENT] })).toContain(
      'Tires Tire Part 2 Alignment Align wheels Labor',
    );
  });

  test('omits a generated plate', async ({ page }) => {
    expect(await printServiceRecord(page, { vehicle: { hasPlate: false } })).not.toContain('8XPD917');
  });
});
