const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value || value === 0 ? String(value).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]) : '';
}

/** A template tag that escapes every value except nested `html` results. Arrays are joined; empty values print nothing. */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

/** Renders a user's text with its line breaks. Right-to-left text does not reorder the text around it. */
export function renderText(text) {
  return html`<bdi>${text}</bdi>`;
}

/** Renders each non-empty text on a line of its own. */
export function renderTextLines(texts) {
  return texts.filter(Boolean).map((text) => html`<div>${renderText(text)}</div>`);
}
