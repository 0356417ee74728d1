/** Opens the browser's file dialog. Resolves to the chosen Files, of which there are none when it is cancelled. */
export async function chooseFiles(inputProperties) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...inputProperties });
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  return [...input.files];
}
