// Each test prints the app's template for a document that the server issued, and reads the resulting PDF.

import { expect, test } from '@playwright/test';

import { readBody } from '../dev/testing/apiClient.js';
import {
  addPayment,
  advanceOrder,
  answerQuote,
  changeStatus,
  getOrder,
  issueReceipt,
  sendQuote,
} from '../dev/testing/factories.js';
import { RED_LOGO_DATA_URL } from '../dev/testing/logoImages.js';
import { voidReceipt } from '../dev/testing/receiptFactories.js';
import { createJob, createQuotedOrder, printQuote, printReceipt } from './support/documents.js';

async function issueJobReceipt({ client, order }) {
  return issueReceipt(client, await advanceOrder(client, order, 'ready'));
}

test.describe('a quote', () => {
  test('prints the shop, customer, vehicle and order', async ({ page }) => {
    const { quotes } = await createQuotedOrder({
      company: {
        address: '418 Alder St',
        phone: '555-0142',
        email: 'a@shop.example',
        taxId: '12-34',
        registrationNumber: 'B7',
      },
      customer: { phone: '555-0188', address: '92 Birch Lane', taxId: '98-76' },
      vehicle: { plate: '8XPD917', year: 2019, vin: '2T3W1RFV0KW000000' },
      order: { intakeMileage: 61480 },
    });

    const { text } = await printQuote(page, quotes[0]);

    expect(text).toContain('TM Test Motors 418 Alder St 555-0142 · a@shop.example Tax ID 12-34 · Reg. no. B7');
    expect(text).toContain('QUOTE Q-000001');
    expect(text).toContain('CUSTOMER Marcus Webb 555-0188 92 Birch Lane Tax ID 98-76');
    expect(text).toContain('VEHICLE 2019 Toyota RAV4 8XPD917 · 61,480 mi VIN 2T3W1RFV0KW000000');
    expect(text).toContain('ORDER #1 Grinding noise');
  });

  test('prints its lines, subtotals, tax and total', async ({ page }) => {
    const { quotes } = await createQuotedOrder();

    const { text } = await printQuote(page, quotes[0]);

    expect(text).toContain(
      'Front rotors Part 2 $54.50 8.25% $109.00 Replace pads and rotors Labor 1.5 $110.00 0% $165.00',
    );
    expect(text).toContain(
      'Parts $177.00 Labor $165.00 Subtotal $342.00 Tax 8.25% on $177.00 $14.60 Total (USD) $356.60',
    );
  });

  test('prints its terms above a signature line', async ({ page }) => {
    const { quotes } = await createQuotedOrder({ company: { quoteTerms: 'We call before extra work.' } });

    expect((await printQuote(page, quotes[0])).text).toContain(
      'TERMS We call before extra work. Customer approval Date',
    );
  });

  test('prints its dates in the shop’s time zone', async ({ page }) => {
    const { client, order } = await createJob({
      company: { timeZone: 'America/Los_Angeles' },
      order: { promisedAt: '2099-03-02T07:30:00.000Z' },
    });
    const { quotes } = await sendQuote(client, order, { validUntil: '2099-03-01' });

    const { text } = await printQuote(page, quotes[0]);

    expect(text).toContain('valid until Mar 1, 2099');
    expect(text).toContain('Promised Mar 1, 2099, 11:30 PM');
  });

  test('prints each tax rate in full, with its tax rounded half up', async ({ page }) => {
    const lines = [
      { unitPrice: '140.00', taxRate: '0.09975' },
      { unitPrice: '1000.00', taxRate: '0.08875' },
    ];
    const { quotes } = await createQuotedOrder({ lines });

    expect((await printQuote(page, quotes[0])).text).toContain(
      'Tax 8.875% on $1,000.00 $88.75 Tax 9.975% on $140.00 $13.97',
    );
  });

  test('prints the price before a discount', async ({ page }) => {
    const { quotes } = await createQuotedOrder({ lines: [{ unitPrice: '90.00', listUnitPrice: '100.00' }] });

    expect((await printQuote(page, quotes[0])).text).toContain('$90.00 was $100.00');
  });

  test('prints the sum of its discounts', async ({ page }) => {
    const { quotes } = await createQuotedOrder({
      lines: [{ qty: '2', unitPrice: '90.00', listUnitPrice: '100.00' }, {}],
    });

    expect((await printQuote(page, quotes[0])).text).toContain('Includes a discount of $20.00.');
  });

  test('that is a revision names the quote that it replaces', async ({ page }) => {
    const { client, order } = await createJob();
    const { quotes } = await sendQuote(client, await sendQuote(client, order));

    expect((await printQuote(page, quotes[1])).text).toContain('Replaces quote Q-000001.');
  });

  test('prints the logo instead of the initials', async ({ page }) => {
    const { quotes } = await createQuotedOrder();

    const { text } = await printQuote(page, quotes[0], RED_LOGO_DATA_URL);

    await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1);
    expect(text).not.toContain('TM');
  });

  test('without a number prints as a draft', async ({ page }) => {
    const { quotes } = await createQuotedOrder();

    expect((await printQuote(page, { ...quotes[0], number: null })).text).toContain('QUOTE Draft');
  });

  test('that is accepted in part prints the approval and the approved total', async ({ page }) => {
    const { client, order } = await createJob();
    const answer = { approvedByName: 'Ana Webb', approvalMethod: 'phone', declinedLineIds: [order.lines[1].id] };
    const { quotes } = await answerQuote(client, await sendQuote(client, order), answer);

    const { text } = await printQuote(page, quotes[0]);

    expect(text).toContain('Front rotors DECLINED');
    expect(text).toContain('APPROVED BY Ana Webb By phone');
    expect(text).toContain('Total (USD) $356.60 Declined work -$117.99 Approved total $238.61');
  });

  test('that is rejected says so and has no signature line', async ({ page }) => {
    const { client, order } = await createJob();
    const { quotes } = await answerQuote(client, await sendQuote(client, order), { status: 'rejected' });

    const { text } = await printQuote(page, quotes[0]);

    expect(text).toContain('DECLINED The customer declined this quote.');
    expect(text).not.toContain('Customer approval');
  });

  test('that has a revision is marked as replaced', async ({ page }) => {
    const { client, order } = await createJob();
    const { quotes } = await sendQuote(client, await sendQuote(client, order));

    expect((await printQuote(page, quotes[0])).text).toContain('REPLACED A newer quote replaces this one.');
  });
});

test.describe('a receipt', () => {
  test('prints earlier payments, the method, the amount paid and the balance', async ({ page }) => {
    const { client, order } = await createJob({ company: { timeZone: 'America/Los_Angeles' } });
    await addPayment(client, order, { amount: '100.00', updatedAt: '2026-03-02T07:30:00.000Z' });
    await addPayment(client, order, { amount: '-10.00', updatedAt: '2026-03-05T20:00:00.000Z' });
    const { receipts } = await issueReceipt(client, await advanceOrder(client, order, 'ready'), { amountPaid: '200' });

    const { text } = await printReceipt(page, receipts[0]);

    expect(text).toContain('Paid Mar 1, 2026 · Cash $100.00 Refunded Mar 5, 2026 · Cash -$10.00');
    expect(text).toContain('Amount paid now · Card $200.00 Balance due $66.60');
    expect(text).not.toContain('PAID IN FULL');
  });

  test('without a balance is marked as paid', async ({ page }) => {
    const { receipts } = await issueJobReceipt(await createJob());

    expect((await printReceipt(page, receipts[0])).text).toContain('PAID IN FULL');
  });

  test('after too large a deposit prints the overpaid amount', async ({ page }) => {
    const { client, order } = await createJob();
    await addPayment(client, order, { amount: '400.00' });
    const { receipts } = await issueReceipt(client, await advanceOrder(client, order, 'ready'), { amountPaid: '0' });

    expect((await printReceipt(page, receipts[0])).text).toContain('Cash $400.00 Overpaid $43.40');
  });

  test('prints who approved which quote, and how', async ({ page }) => {
    const { client, order } = await createJob();
    const answer = { approvedByName: 'Ana Webb', approvalMethod: 'in_person' };
    const approvedOrder = await answerQuote(client, await advanceOrder(client, order, 'awaiting_approval'), answer);
    const { receipts } = await issueJobReceipt({
      client,
      order: await changeStatus(client, approvedOrder, 'in_progress'),
    });

    expect((await printReceipt(page, receipts[0])).text).toMatch(
      /APPROVED BY Ana Webb In person · .+ Quote Q-000001 for \$356\.60/,
    );
  });

  test('that is void is marked on every page, and not as paid', async ({ page }) => {
    const job = await createJob({ lines: Array(20).fill({}) });
    const { receipts } = await voidReceipt(job.client, await issueJobReceipt(job), 'Wrong name');

    const { text, pages } = await printReceipt(page, receipts[0]);

    expect(pages.map((pdfPage) => pdfPage.text.includes('VOID'))).toEqual([true, true]);
    expect(text).toMatch(/VOID Voided on .+: Wrong name/);
    expect(text).not.toContain('PAID IN FULL');
  });

  test('prints the same after the customer’s name and the shop’s address change', async ({ page }) => {
    const job = await createJob({ company: { address: '418 Alder St' } });
    const { client, company, order } = job;
    const firstPdf = await printReceipt(page, (await issueJobReceipt(job)).receipts[0]);

    await readBody(client.patch(`/customers/${order.customerId}`, { name: 'Priya Nair' }));
    await readBody(client.patch(`/companies/${company.id}`, { address: '7 Oak Road' }));

    expect(await printReceipt(page, (await getOrder(client, order)).receipts[0])).toEqual(firstPdf);
  });
});
