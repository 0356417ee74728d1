import { COLORS } from '../constants/colors';
import { getInitials, joinDetails } from '../utils/textFormat';
import { html, renderText, renderTextLines } from './html';
import { STYLES } from './styles';

// Lengths are in points.
const MARGIN = 42;
const PAPER_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

/** The shop's logo and details, and on the right the document's `label`, `title` and `subtitle`. */
export function renderLetterhead({ snapshot: { shop }, logoDataUrl }, { label, title, subtitle }) {
  const logo = logoDataUrl
    ? html`<img class="logo" src="${logoDataUrl}" alt="" />`
    : html`<div class="initials">${getInitials(shop.name)}</div>`;
  const details = [
    shop.address,
    joinDetails(
      shop.phone,
      shop.email,
      shop.taxId && `Tax ID ${shop.taxId}`,
      shop.registrationNumber && `Reg. no. ${shop.registrationNumber}`,
    ),
  ];
  return html`<header>
    ${logo}
    <div class="shop">
      <h1>${renderText(shop.name)}</h1>
      <div class="secondary">${renderTextLines(details)}</div>
    </div>
    <div class="identity">
      <h2>${label}</h2>
      <div class="title">${title}</div>
      <div class="secondary">${subtitle}</div>
    </div>
  </header>`;
}

function sanitizeFileName(name) {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu);
  return [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
}

function escapeCssString(text) {
  return text.replace(/[^\w-]/gu, (character) => `\\${character.codePointAt(0).toString(16)} `);
}

/** Returns the `{ html, fileName, page }` that the pdf service takes. `name` is for the file and the page footer. */
export function buildPdfDocument({ name, paperSize, body }) {
  const page = { ...PAPER_SIZES[paperSize], margin: MARGIN };
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        <style>
          @page {
            size: ${page.width}pt ${page.height}pt;
            margin: ${page.margin}pt;
            @bottom-right {
              content: '${escapeCssString(name)} · Page ' counter(page) ' of ' counter(pages);
              font:
                8pt Roboto,
                Arial,
                sans-serif;
              color: ${COLORS.secondaryText};
            }
          }
        </style>
        ${STYLES}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: markup.text, fileName: `${sanitizeFileName(name)}.pdf`, page };
}
