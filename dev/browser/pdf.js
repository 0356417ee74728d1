const PIXELS_PER_POINT = 96 / 72;

const DIALOG_HTML = `
  <form method="dialog" style="display: flex; gap: 8px; align-items: center; padding: 8px 12px; font: bold 16px sans-serif">
    <span style="flex: 1"></span>
    <button type="button" style="padding: 12px">Print or save</button>
    <button style="padding: 12px">Done</button>
  </form>
  <iframe title="Document" style="display: block; border: 0; background: white"></iframe>`;

/** Shows the document in a dialog in place of the share sheet, and resolves when the dialog closes. */
function showDocument({ html, fileName, page }) {
  const dialog = document.createElement('dialog');
  dialog.innerHTML = DIALOG_HTML;
  dialog.ariaLabel = fileName;
  dialog.style.cssText = 'max-width: none; padding: 0; border: 0; border-radius: 12px; background: gainsboro';
  dialog.querySelector('span').textContent = fileName;

  const frame = dialog.querySelector('iframe');
  frame.srcdoc = html;
  Object.assign(frame.style, {
    width: `${page.width - 2 * page.margin}pt`,
    height: `${page.height - 2 * page.margin}pt`,
    padding: `${page.margin}pt`,
    zoom: Math.min((window.innerWidth - 16) / (page.width * PIXELS_PER_POINT), 1),
  });
  dialog.querySelector('button').onclick = () => frame.contentWindow.print();

  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => resolve(dialog.remove());
  });
}

export const pdf = { sharePdf: showDocument, previewPdf: showDocument };
