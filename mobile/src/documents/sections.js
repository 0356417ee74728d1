// The sections that several documents share.

import { joinDetails } from '../utils/textFormat';
import { html, renderText, renderTextLines } from './html';

export function renderDetails({ heading, name, details = [] }) {
  return html`<section>
    <h2>${heading}</h2>
    ${name && html`<b>${renderText(name)}</b>`} ${renderTextLines(details)}
  </section>`;
}

export function renderTile(label, valueText) {
  return html`<div class="tile">
    <h2>${label}</h2>
    <b>${valueText}</b>
  </div>`;
}

export function renderBanner(label, message) {
  return html`<div class="banner"><strong>${label.toUpperCase()}</strong> ${renderText(message)}</div>`;
}

export function renderStamp(label, { isWarning = false } = {}) {
  return html`<div><strong class="stamp ${isWarning && 'warning'}">${label.toUpperCase()}</strong></div>`;
}

/** Names the document beside its totals, which can be on a later page. WebKit prints no page footer. */
export function renderReference({ shop }, ...details) {
  return html`<p class="secondary">${renderText(shop.name)} · ${joinDetails(...details)}</p>`;
}

/** Renders `remarks` beside the optional `amountRows`, each of which is `{ label, amount, className? }`. */
export function renderSummary({ remarks, amountRows }, format) {
  const renderRow = ({ label, amount, className }) =>
    html`<div class="${className}">
      <div>${label}</div>
      <div class="number">${format.formatAmount(amount)}</div>
    </div>`;
  return html`<section class="summary">
    <div class="remarks">${remarks}</div>
    ${amountRows && html`<div class="amounts">${amountRows.map(renderRow)}</div>`}
  </section>`;
}
