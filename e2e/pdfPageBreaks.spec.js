// `npm test` runs these with Chromium, and webkit/playwright.config.js with WebKit.

import { expect } from '@playwright/test';

import { printWithChromium, readPdf } from './support/pdf.js';
import { test as baseTest } from './support/printTest.js';
import {
  buildDocument,
  buildPhotos,
  buildQuoteContent,
  buildReceiptContent,
  calculatePhotoMaxSide,
  ISSUED_AT,
} from './support/sampleDocuments.js';
import { printWithWebkit } from './webkit/printWithWebkit.js';

// Between 14 and 24 lines, the end of the first page passes through the totals.
const LINE_COUNTS = [1, 10, 14, 16, 18, 20, 22, 24, 60];

const test = baseTest.extend({
  printEngine: ['chromium', { option: true }],

  /** `printContents(contents)` resolves to the result of `readPdf` for each. */
  async printContents({ printEngine, page }, use, testInfo) {
    async function printDocuments(documents) {
      if (printEngine === 'webkit') {
        return printWithWebkit(documents, testInfo.outputDir);
      }
      const files = [];
      for (const document of documents) {
        files.push(await printWithChromium(page, document));
      }
      return files;
    }
    await use(async (contents) => Promise.all((await printDocuments(contents.map(buildDocument))).map(readPdf)));
  },
});

const buildPlainLines = (lineCount) => Array(lineCount).fill({});
const buildNotes = (noteCount) => Array(noteCount).fill({ text: 'The hose is cracked.', isCustomerVisible: true });

/** Matches `phrases` in order, with any spacing, because PDF.js reads WebKit's kerning as spaces. */
function buildPattern(...phrases) {
  return new RegExp(phrases.map((phrase) => [...phrase.replaceAll(' ', '')].join(' *')).join('.+'));
}

function countPhrase(text, phrase) {
  return text.split(buildPattern(phrase)).length - 1;
}

/** Runs in the browser. Returns a 4:3 photo of random pixels, which compresses worse than any real one. */
function createNoisePhoto(width) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height: width * 0.75 });
  const context = canvas.getContext('2d');
  const image = context.createImageData(canvas.width, canvas.height);
  const isAlpha = (index) => index % 4 === 3;
  image.data.set(image.data.map((_, index) => (isAlpha(index) ? 255 : Math.random() * 255)));
  context.putImageData(image, 0, 0);
  return { dataUrl: canvas.toDataURL('image/jpeg', 0.8) };
}

test('the last line, the name and state of a quote, its total and its signature share a page', async ({
  printContents,
}) => {
  const pdfs = await printContents(
    LINE_COUNTS.map((lineCount) => buildQuoteContent({ lines: buildPlainLines(lineCount) })),
  );

  for (const { pages } of pdfs) {
    expect(pages.at(-1).text).toMatch(
      buildPattern('Brake pads', 'Test Motors · Quote Q-000001 · Awaiting approval', 'Total', 'Customer approval'),
    );
  }
});

test('the page with the total of a void receipt prints the void label', async ({ printContents }) => {
  const receipt = { voidedAt: ISSUED_AT, voidReason: 'Wrong name' };

  const pdfs = await printContents(
    LINE_COUNTS.map((lineCount) => buildReceiptContent({ receipt, lines: buildPlainLines(lineCount) })),
  );

  for (const { pages } of pdfs) {
    expect(pages.at(-1).text).toMatch(buildPattern('Brake pads', 'R-000001 VOID', 'Total'));
  }
});

test('the page with the balance after later payments names the receipt and its state', async ({ printContents }) => {
  const buildContent = (lineCount) =>
    buildReceiptContent({
      lines: buildPlainLines(lineCount),
      laterPayments: [{ amount: `${lineCount}00.00`, paymentMethod: 'cash', paidAt: '2027-02-01T16:00:00.000Z' }],
    });

  for (const { pages } of await printContents(LINE_COUNTS.map(buildContent))) {
    expect(pages.at(-1).text).toMatch(buildPattern('Payment · Cash', 'R-000001 PAID IN FULL Balance due'));
  }
});

test('the table header shares a page with the first line', async ({ printContents }) => {
  const contents = [1, 10].flatMap((lineCount) =>
    [32, 35, 36, 37, 38, 40].map((noteCount) =>
      buildQuoteContent({ order: { notes: buildNotes(noteCount) }, lines: buildPlainLines(lineCount) }),
    ),
  );

  for (const { pages } of await printContents(contents)) {
    expect(pages.find(({ text }) => countPhrase(text, 'Description') > 0).text).toMatch(buildPattern('Brake pads'));
  }
});

test('no row is split across pages', async ({ printContents }) => {
  const lines = Array(60).fill({ description: `Start ${'replace the worn bushings '.repeat(6)} finish` });

  const [{ pages, text }] = await printContents([buildQuoteContent({ lines })]);

  expect(countPhrase(text, 'Start')).toBe(60);
  for (const pdfPage of pages) {
    expect(countPhrase(pdfPage.text, 'finish')).toBe(countPhrase(pdfPage.text, 'Start'));
  }
});

test('the name of a job shares a page with its first line', async ({ printContents }) => {
  const lines = Array.from({ length: 60 }, (_, index) => ({ jobName: `Axle ${index}` }));

  const [{ pages }] = await printContents([buildQuoteContent({ lines })]);

  for (const { text } of pages) {
    expect(countPhrase(text, 'Brake pads')).toBe(countPhrase(text, 'Axle'));
  }
});

test('a photo is whole and on the page of its caption', async ({ printContents }) => {
  const buildContent = (noteCount) =>
    buildQuoteContent({
      order: { notes: buildNotes(noteCount) },
      photos: buildPhotos(8),
    });

  for (const { pages, text } of await printContents([0, 14, 17, 20, 23].map(buildContent))) {
    expect(countPhrase(text, 'Coolant')).toBe(8);
    for (const pdfPage of pages) {
      expect(countPhrase(pdfPage.text, 'Top edge')).toBe(countPhrase(pdfPage.text, 'Coolant'));
    }
  }
});

test('a quote with 8 photos and 60 lines is under 3 MB', async ({ page, printEngine, printContents }) => {
  const photos = await Promise.all(
    Array.from({ length: 8 }, () => page.evaluate(createNoisePhoto, calculatePhotoMaxSide(8, printEngine))),
  );

  const [{ sizeBytes }] = await printContents([buildQuoteContent({ photos, lines: buildPlainLines(60) })]);

  expect(sizeBytes).toBeLessThan(3_000_000);
});
