import { COLORS } from '../constants/colors';
import { getInitials, joinDetails } from '../utils/textFormat';
import { html, renderText, renderTextLines } from './html';

// Lengths are in points.
const MARGIN = 42;
const PAPER_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };

/** The shop's logo and details, and on the right the document's `label`, `title` and `subtitle`. */
export function renderLetterhead({ shop, logoDataUrl, label, title, subtitle }) {
  const logo = logoDataUrl
    ? html`<img class="logo" src="${logoDataUrl}" alt="" />`
    : html`<div class="initials">${getInitials(shop.name)}</div>`;
  const details = [
    shop.address,
    joinDetails(shop.phone, shop.email),
    joinDetails(shop.taxId && `Tax ID ${shop.taxId}`, shop.registrationNumber && `Reg. no. ${shop.registrationNumber}`),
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

function escapeCssString(text) {
  return text.replace(/[^\w-]/gu, (character) => `\\${character.codePointAt(0).toString(16)} `);
}

/** Returns the `{ html, fileName, page }` that the pdf service takes. `styles` and `body` are `html` results. */
export function buildPdfDocument({ name, paperSize, styles, body }) {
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
          * {
            box-sizing: border-box;
            margin: 0;
            -webkit-print-color-adjust: exact;
            print-color-adjust: exact;
          }
          body {
            font:
              10.5pt/1.45 -apple-system,
              Roboto,
              'Helvetica Neue',
              Arial,
              sans-serif;
            color: ${COLORS.text};
            overflow-wrap: anywhere;
            -webkit-text-size-adjust: none;
          }
          bdi {
            white-space: pre-line;
          }
          h1 {
            font-size: 16pt;
            line-height: 1.25;
          }
          h2 {
            font-size: 9pt;
            color: ${COLORS.secondaryText};
            text-transform: uppercase;
            letter-spacing: 0.3pt;
          }
          .secondary {
            font-size: 9.5pt;
            color: ${COLORS.secondaryText};
          }
          header {
            display: flex;
            gap: 12pt;
            padding-bottom: 15pt;
            margin-bottom: 18pt;
            border-bottom: 2pt solid ${COLORS.primary};
          }
          .logo {
            flex: none;
            align-self: flex-start;
            max-width: 110pt;
            max-height: 54pt;
          }
          .initials {
            flex: none;
            width: 54pt;
            height: 54pt;
            border-radius: 9pt;
            background: ${COLORS.slate};
            color: ${COLORS.white};
            font-size: 19pt;
            font-weight: bold;
            line-height: 54pt;
            text-align: center;
          }
          .shop {
            flex: 1;
          }
          .identity {
            flex: none;
            text-align: right;
          }
          .title {
            font-size: 19pt;
            font-weight: bold;
            line-height: 1.3;
            color: ${COLORS.primary};
          }
        </style>
        ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: markup.text, fileName: `${name}.pdf`, page };
}
