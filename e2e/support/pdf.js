import { getDocumentProxy } from 'unpdf';

/** Converts a PDF.js text item to its box in points, from the bottom left corner of the page. */
function convertToTextBox({ str, transform, width, height }) {
  const [left, bottom] = transform.slice(4);
  return { text: str, left, bottom, right: left + width, top: bottom + height };
}

async function readPage(pdf, pageNumber) {
  const pdfPage = await pdf.getPage(pageNumber);
  const { width, height } = pdfPage.getViewport({ scale: 1 });
  const { items } = await pdfPage.getTextContent();
  const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
  return {
    width: Math.round(width),
    height: Math.round(height),
    // NFKC converts ligatures and Arabic presentation forms back to the characters that were typed.
    text: text.normalize('NFKC').replace(/\s+/g, ' '),
    textBoxes: items.filter(({ str }) => str.trim()).map(convertToTextBox),
  };
}

/** Resolves to the PDF's `sizeBytes`, `text` and `pages`, each `{ width, height, text, textBoxes }`. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => readPage(pdf, index + 1)));
  return { sizeBytes: bytes.length, pages, text: pages.map(({ text }) => text).join(' ') };
}

/** Resolves to the bytes of the PDF. */
export async function printWithChromium(page, { html }) {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

/** Returns the pairs of texts on a page whose boxes overlap by more than a point in both directions. */
export function findOverlappingTexts({ textBoxes }) {
  const areOverlapping = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > 1 &&
    Math.min(first.top, second.top) - Math.max(first.bottom, second.bottom) > 1;
  return textBoxes.flatMap((first, index) =>
    textBoxes
      .slice(index + 1)
      .filter((second) => areOverlapping(first, second))
      .map((second) => [first.text, second.text]),
  );
}

/** Returns the texts on a page that extend more than a point into a side margin of `margin` points. */
export function findTextsInMargin({ textBoxes, width }, margin) {
  return textBoxes.filter(({ left, right }) => Math.min(left, width - right) < margin - 1).map(({ text }) => text);
}
