// Each test prints the app's template for a document that the server issued, and reads the resulting PDF.

import { buildIssuerSnapshot, groupBalancesByAge } from '@hoistbook/domain';
import { expect } from '@playwright/test';

import { readBody } from '../dev/testing/apiClient.js';
import {
  addMember,
  addPayment,
  advanceOrder,
  answerQuote,
  changeStatus,
  getOrder,
  issueReceipt,
  sendQuote,
} from '../dev/testing/factories.js';
import { addCredit, voidReceipt } from '../dev/testing/receiptFactories.js';
import {
  createQuotedOrder,
  createShopWithOrder,
  printContent,
  printCreditNote,
  printQuote,
  printReceipt,
} from './support/documents.js';
import { test } from './support/printTest.js';

async function billOrder({ client, order }, fields) {
  return issueReceipt(client, await advanceOrder(client, order, 'ready'), fields);
}

test.describe('a quote', () => {
  test('prints the shop, customer, vehicle and order', async ({ page }) => {
    const quotedOrder = await createQuotedOrder({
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

    const { text } = await printQuote(page, quotedOrder);

    expect(text).toContain('TM Test Motors 418 Alder St 555-0142 · a@shop.example · Tax ID 12-34 · Reg. no. B7');
    expect(text).toContain('QUOTE Q-000001');
    expect(text).toContain('CUSTOMER Marcus Webb 555-0188 92 Birch Lane Tax ID 98-76');
    expect(text).toContain('VEHICLE 2019 Toyota RAV4 8XPD917 · 61,480 mi VIN 2T3W1RFV0KW000000');
    expect(text).toContain('ORDER #1 Grinding noise');
  });

  test('prints its lines, subtotals, tax and total', async ({ page }) => {
    const quotedOrder = await createQuotedOrder();

    const { text } = await printQuote(page, quotedOrder);

    expect(text).toContain(
      'Front rotors Part 2 $54.50 8.25% $109.00 Replace pads and rotors Labor 1.5 $110.00 0% $165.00',
    );
    expect(text).toContain('Parts $177.00, labor $165.00 $342.00 Tax 8.25% on $177.00 $14.60 Total (USD) $356.60');
  });

  test('prints its terms above a signature line', async ({ page }) => {
    const quotedOrder = await createQuotedOrder({ company: { quoteTerms: 'We call before extra work.' } });

    expect((await printQuote(page, quotedOrder)).text).toMatch(
      /TERMS We call before extra work\..+Customer approval Date/,
    );
  });

  test('prints its dates in the shop’s time zone', async ({ page }) => {
    const { client, order } = await createShopWithOrder({
      company: { timeZone: 'America/Los_Angeles' },
      order: { promisedAt: '2099-03-02T07:30:00.000Z' },
    });
    const quotedOrder = await sendQuote(client, order, { validUntil: '2099-03-01' });

    const { text } = await printQuote(page, quotedOrder);

    expect(text).toContain('valid until Mar 1, 2099');
    expect(text).toContain('Promised Mar 1, 2099, 11:30 PM');
  });

  test('prints each tax rate in full, with its tax rounded half up', async ({ page }) => {
    const lines = [
      { unitPrice: '140.00', taxRate: '0.09975' },
      { unitPrice: '1000.00', taxRate: '0.08875' },
    ];
    const quotedOrder = await createQuotedOrder({ lines });

    expect((await printQuote(page, quotedOrder)).text).toContain(
      'Tax 8.875% on $1,000.00 $88.75 Tax 9.975% on $140.00 $13.97',
    );
  });

  test('that is a revision names the quote that it replaces', async ({ page }) => {
    const { client, order } = await createShopWithOrder();
    const quotedOrder = await sendQuote(client, await sendQuote(client, order));

    expect((await printQuote(page, quotedOrder, 1)).text).toContain('Replaces quote Q-000001.');
  });

  test('that is accepted in part prints the approval and the approved total', async ({ page }) => {
    const { client, order } = await createShopWithOrder();
    const answer = { approvedByName: 'Ana Webb', approvalMethod: 'phone', declinedLineIds: [order.lines[1].id] };
    const quotedOrder = await answerQuote(client, await sendQuote(client, order), answer);

    const { text } = await printQuote(page, quotedOrder);

    expect(text).toContain('Front rotors DECLINED');
    expect(text).toContain('APPROVED BY Ana Webb By phone');
    expect(text).toContain('Declined work -$117.99 Approved total $238.61');
  });

  test('that is rejected prints its status and no signature line', async ({ page }) => {
    const { client, order } = await createShopWithOrder();
    const quotedOrder = await answerQuote(client, await sendQuote(client, order), { status: 'rejected' });

    const { text } = await printQuote(page, quotedOrder);

    expect(text).toContain('DECLINED The customer declined this quote.');
    expect(text).not.toContain('Customer approval');
  });

  test('that has a revision is marked as replaced', async ({ page }) => {
    const { client, order } = await createShopWithOrder();
    const quotedOrder = await sendQuote(client, await sendQuote(client, order));

    expect((await printQuote(page, quotedOrder)).text).toContain('REPLACED A newer quote replaces this one.');
  });
});

test.describe('a receipt', () => {
  test('prints earlier payments, the method, the amount paid and the balance', async ({ page }) => {
    const { client, order } = await createShopWithOrder({
      company: { timeZone: 'America/Los_Angeles' },
      order: { updatedAt: '2026-03-01T16:00:00.000Z' },
    });
    await addPayment(client, order, { amount: '100.00', updatedAt: '2026-03-02T07:30:00.000Z' });
    await addPayment(client, order, { amount: '-10.00', updatedAt: '2026-03-05T20:00:00.000Z' });
    const billedOrder = await issueReceipt(client, await advanceOrder(client, order, 'ready'), { amountPaid: '200' });

    const { text } = await printReceipt(page, billedOrder);

    expect(text).toContain('Paid Mar 1, 2026 · Cash $100.00 Refunded Mar 5, 2026 · Cash -$10.00');
    expect(text).toContain('Amount paid now · Card $200.00 Balance due $66.60');
    expect(text).not.toContain('PAID IN FULL');
  });

  test('without a balance is marked as paid', async ({ page }) => {
    const billedOrder = await billOrder(await createShopWithOrder());

    expect((await printReceipt(page, billedOrder)).text).toContain('PAID IN FULL');
  });

  test('after too large a deposit prints the overpaid amount', async ({ page }) => {
    const { client, order } = await createShopWithOrder();
    await addPayment(client, order, { amount: '400.00' });
    const billedOrder = await issueReceipt(client, await advanceOrder(client, order, 'ready'), { amountPaid: '0' });

    expect((await printReceipt(page, billedOrder)).text).toContain('Cash $400.00 Overpaid $43.40');
  });

  test('prints who approved which quote, and how', async ({ page }) => {
    const { client, order } = await createShopWithOrder();
    const answer = { approvedByName: 'Ana Webb', approvalMethod: 'in_person' };
    const approvedOrder = await answerQuote(client, await advanceOrder(client, order, 'awaiting_approval'), answer);
    const billedOrder = await billOrder({
      client,
      order: await changeStatus(client, approvedOrder, 'in_progress'),
    });

    expect((await printReceipt(page, billedOrder)).text).toMatch(
      /APPROVED Q-000001 for \$356\.60 by Ana Webb In person · /,
    );
  });

  test('prints the same after the customer’s name and the shop’s address change', async ({ page }) => {
    const shop = await createShopWithOrder({ company: { address: '418 Alder St' } });
    const { client, company, order } = shop;
    const firstPdf = await printReceipt(page, await billOrder(shop));

    await readBody(client.patch(`/customers/${order.customerId}`, { name: 'Priya Nair' }));
    await readBody(client.patch(`/companies/${company.id}`, { address: '7 Oak Road' }));

    expect((await printReceipt(page, await getOrder(client, order))).pages).toEqual(firstPdf.pages);
  });

  test('names the technician', async ({ page }) => {
    const shop = await createShopWithOrder();
    const { user } = await addMember(shop, 'staff', 'Diego Alvarez');
    await readBody(shop.client.patch(`/orders/${shop.order.id}`, { assignedTo: user.id }));

    expect((await printReceipt(page, await billOrder(shop))).text).toContain('Technician: Diego Alvarez');
  });

  test('prints a later payment, and nothing due', async ({ page }) => {
    const shop = await createShopWithOrder();
    const billedOrder = await billOrder(shop, { amountPaid: '300.00' });

    const { text } = await printReceipt(page, await addPayment(shop.client, billedOrder, { amount: '56.60' }));

    expect(text).toMatch(
      /Balance when issued \$56\.60 .+ Payment · Cash -\$56\.60 .+ PAID IN FULL Balance due \$0\.00/,
    );
  });

  test('prints the void of its payment, and the balance', async ({ page }) => {
    const shop = await createShopWithOrder();
    const { payments } = await billOrder(shop);

    const { text } = await printReceipt(page, await readBody(shop.client.post(`/payments/${payments[0].id}/void`)));

    expect(text).toMatch(/Payment voided · Card \$356\.60 .+ Balance due \$356\.60/);
    expect(text).not.toContain('PAID IN FULL');
  });

  test('prints a later credit note', async ({ page }) => {
    const shop = await createShopWithOrder();
    const creditedOrder = await addCredit(shop.client, await billOrder(shop, { amountPaid: '0' }));

    const { text } = await printReceipt(page, creditedOrder);

    expect(text).toMatch(/Credit note C-000001 · Goodwill -\$10\.00 .+ Balance due \$346\.60/);
  });
});

test.describe('a credit note', () => {
  test('prints its reason, its receipt and its share of the tax', async ({ page }) => {
    const shop = await createShopWithOrder();
    const creditedOrder = await addCredit(shop.client, await billOrder(shop), { amount: '178.30' });

    const { text } = await printCreditNote(page, creditedOrder);

    expect(text).toMatch(/CREDIT NOTE C-000001 .+ Goodwill Credit against R-000001/);
    expect(text).toContain('Tax 8.25% on $88.50 $7.30 Total credit (USD) $178.30');
  });

  test('of a void receipt is marked as void', async ({ page }) => {
    const shop = await createShopWithOrder();
    const voidedOrder = await voidReceipt(shop.client, await addCredit(shop.client, await billOrder(shop)));

    expect((await printCreditNote(page, voidedOrder)).text).toContain('Credit note C-000001 VOID');
  });
});

test('a report prints the server’s figures and the balances by age', async ({ page }) => {
  const shop = await createShopWithOrder();
  const billedOrder = await billOrder(shop, { amountPaid: '300.00' });
  const snapshot = buildIssuerSnapshot({ company: shop.company, issuedAt: billedOrder.receipts[0].issuedAt });
  const { issuedOn, timeZone } = snapshot;
  const figures = await readBody(shop.client.get(`/reports/summary?startDate=${issuedOn}&endDate=${issuedOn}`));
  const summary = { ...figures, balances: groupBalancesByAge([billedOrder], issuedOn, timeZone) };

  const { text } = await printContent(page, { kind: 'report', title: 'Today', summary, snapshot });

  expect(text).toContain('BILLED (USD) $356.60 COLLECTED $300.00');
  expect(text).toContain('Taxed at 8.25% $177.00 $0.00 $177.00 $14.60 Not taxed $165.00');
  expect(text).toContain('Card 1 $300.00');
  expect(text).toContain('Up to 30 days 1 $56.60');
});
