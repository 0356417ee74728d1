const PAGE_STYLES = `
  html { max-width: 430px; margin: auto; background: darkgray; }
  #root { position: relative; overflow: clip; }`;

/** Shows the app in a column as wide as a phone, which clips the closed drawer and the hidden toast. */
export function applyPhoneLayout() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLES }));
}
