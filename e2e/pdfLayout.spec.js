import { expect, test } from '@playwright/test';

import { createQuotedOrder, printQuote } from './support/documents.js';
import { findOverlappingTexts, findTextsInMargin } from './support/pdf.js';

const MARGIN = 42;
const LONG_DESCRIPTION = `${'Replace the worn bushings. '.repeat(22)}Align.`;

/** Returns lines named "Item 1." and so on. The 18th, if there is one, has a description of 600 characters. */
function buildNumberedLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => ({
    description: index === 17 ? LONG_DESCRIPTION : `Item ${index + 1}.`,
  }));
}

test.describe('typed text', () => {
  test('prints in Latin, Chinese and Arabic script', async ({ page }) => {
    const { quotes } = await createQuotedOrder({ customer: { name: 'Łukasz 王伟 محمد' } });
    // A PDF stores right-to-left text in visual order.
    const visualArabicName = [...'محمد'].reverse().join('');

    expect((await printQuote(page, quotes[0])).text).toContain(`Łukasz 王伟 ${visualArabicName}`);
  });

  test('that looks like HTML prints as typed in every field', async ({ page }) => {
    const typedText = 'Pads <front> & rotors';
    const { quotes } = await createQuotedOrder({
      company: { name: typedText, taxLabel: typedText, quoteTerms: typedText },
      customer: { name: typedText },
      order: { complaint: typedText },
      lines: [{ description: typedText, taxRate: '0.1' }],
    });

    expect((await printQuote(page, quotes[0])).text.match(/Pads <front> & rotors/g)).toHaveLength(6);
  });

  test('of the greatest length without spaces stays inside the margins', async ({ page }) => {
    const [name, description, longText] = [200, 1000, 5000].map((length) => 'W'.repeat(length));
    const { quotes } = await createQuotedOrder({
      company: { name, address: description, taxLabel: name, quoteTerms: longText, paperSize: 'a4' },
      customer: { name, address: description },
      order: { complaint: longText },
      lines: [{ description, unitPrice: '999999999.99', taxRate: '0.099755' }],
    });

    const { pages } = await printQuote(page, quotes[0]);

    expect(pages.flatMap((pdfPage) => findTextsInMargin(pdfPage, MARGIN))).toEqual([]);
    expect(pages.flatMap(findOverlappingTexts)).toEqual([]);
  });
});

for (const [paperSize, width, height] of [
  ['letter', 612, 792],
  ['a4', 595, 842],
]) {
  test.describe(`on ${paperSize} paper`, () => {
    for (const lineCount of [1, 20, 60]) {
      test(`a quote with a line count of ${lineCount} is complete, with no overlap or blank page`, async ({ page }) => {
        const lines = buildNumberedLines(lineCount);
        const { quotes } = await createQuotedOrder({ company: { paperSize }, lines });

        const { text, pages } = await printQuote(page, quotes[0]);

        expect(lines.filter(({ description }) => !text.includes(description))).toEqual([]);
        expect(text.match(/Total \(USD\)/g)).toHaveLength(1);
        for (const [index, pdfPage] of pages.entries()) {
          expect(pdfPage).toMatchObject({ width, height });
          expect(pdfPage.text).toContain('Description Type Qty Unit price Tax Amount');
          expect(pdfPage.text).toContain(`Q-000001 · Page ${index + 1} of ${pages.length}`);
          expect(findOverlappingTexts(pdfPage)).toEqual([]);
          expect(findTextsInMargin(pdfPage, MARGIN)).toEqual([]);
        }
      });
    }

    test('the last line, the totals and the signature share a page wherever the page ends', async ({ page }) => {
      const company = { paperSize, quoteTerms: 'We call before extra work.' };
      const [quote] = (await createQuotedOrder({ company, lines: Array(24).fill({}) })).quotes;

      for (let lineCount = 10; lineCount <= 24; lineCount += 1) {
        const { pages } = await printQuote(page, { ...quote, lines: quote.lines.slice(0, lineCount) });

        expect(pages.at(-1).text, `${lineCount} lines`).toMatch(/Front brake pads.+Parts.+Total.+Customer approval/);
      }
    });
  });
}
