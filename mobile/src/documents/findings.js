import { html, renderText } from './html';
import { renderDetails } from './sections';

const COLUMN_COUNT = 3;
// Longer notes get the page's width instead of a column beside the first photos.
const MAX_COLUMN_NOTES_LENGTH = 200;
// These keep a PDF under 3 MB. Chromium stores a photo's JPEG, and WebKit its pixels, at up to 3 bytes each.
const MAX_PIXEL_COUNTS_BY_ENGINE = { chromium: 3_300_000, webkit: 820_000 };

/** Returns the greatest side, in pixels, of each photo in a document with `photoCount` photos. */
export function calculatePhotoMaxSide(photoCount, printEngine) {
  return Math.floor(Math.sqrt(MAX_PIXEL_COUNTS_BY_ENGINE[printEngine] / photoCount));
}

function renderPhoto({ dataUrl, caption }) {
  return html`<figure>
    <img src="${dataUrl}" alt="" />
    <figcaption class="secondary">${renderText(caption)}</figcaption>
  </figure>`;
}

function renderRows(cells) {
  return Array.from({ length: Math.ceil(cells.length / COLUMN_COUNT) }, (_, rowIndex) => {
    const startIndex = rowIndex * COLUMN_COUNT;
    return html`<div class="unbroken">
      <div class="thirds">${cells.slice(startIndex, startIndex + COLUMN_COUNT)}</div>
    </div>`;
  });
}

/** Renders the snapshot's notes with the loaded `photos`. A snapshot of release 1.0.0 has no findings. */
export function renderFindings({ snapshot: { findings }, photos = [] }) {
  const notes = findings?.notes ?? [];
  if (notes.length === 0 && photos.length === 0) {
    return null;
  }
  const notesSection = renderDetails({ heading: 'What we found', details: notes });
  const figures = photos.map(renderPhoto);
  if (notes.length === 0) {
    const [firstRow, ...otherRows] = renderRows(figures);
    return [html`<div class="unbroken">${notesSection} ${firstRow}</div>`, otherRows];
  }
  return photos.length > 0 && notes.join('').length <= MAX_COLUMN_NOTES_LENGTH
    ? renderRows([notesSection, ...figures])
    : [html`<div class="full-width">${notesSection}</div>`, renderRows(figures)];
}
