import { expect } from '@playwright/test';

import { printContent } from './support/documents.js';
import { findOverlappingTexts, findTextsInMargin } from './support/pdf.js';
import { test } from './support/printTest.js';
import { buildPhotos, buildQuoteContent } from './support/sampleDocuments.js';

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
    const content = buildQuoteContent({ customer: { name: 'Łukasz 王伟 محمد' } });
    // A PDF stores right-to-left text in visual order.
    const visualArabicName = [...'محمد'].reverse().join('');

    expect((await printContent(page, content)).text).toContain(`Łukasz 王伟 ${visualArabicName}`);
  });

  test('that looks like HTML prints as typed in every field', async ({ page }) => {
    const typedText = 'Pads <front> & rotors';
    const content = buildQuoteContent({
      company: { name: typedText, taxLabel: typedText, quoteTerms: typedText },
      customer: { name: typedText },
      order: {
        complaint: typedText,
        purchaseOrderNumber: typedText,
        notes: [{ text: typedText, isCustomerVisible: true }],
      },
      photos: [{ ...buildPhotos(1)[0], caption: typedText }],
      lines: [{ description: typedText, jobName: typedText, partNumber: typedText, taxRate: '0.1' }],
    });

    expect((await printContent(page, content)).text.match(/Pads <front> & rotors/g)).toHaveLength(12);
  });

  test('of the greatest length without spaces stays inside the margins', async ({ page }) => {
    const [name, description, longText] = [200, 1000, 5000].map((length) => 'W'.repeat(length));
    const content = buildQuoteContent({
      company: { name, address: description, taxLabel: name, quoteTerms: longText, paperSize: 'a4' },
      customer: { name, address: description },
      order: { complaint: longText },
      lines: [{ description, jobName: name, partNumber: name, unitPrice: '999999999.99', taxRate: '0.099755' }],
    });

    const { pages } = await printContent(page, content);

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
        const content = buildQuoteContent({ company: { paperSize }, lines });

        const { text, pages } = await printContent(page, content);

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
  });
}
