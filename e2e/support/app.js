import { getSignInCode } from '../../dev/testing/factories.js';

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses the list row that contains `text`. */
export function pressRow(page, text) {
  return page.getByRole('button').filter({ hasText: text }).first().click();
}

/** Presses the chip or radio row whose name starts with `name`. */
export function pressOption(page, name) {
  return page.getByRole('radio', { name }).first().click();
}

/** The browser's stand-in for the share sheet, with the document `fileName`. */
export function getShareDialog(page, fileName) {
  return page.getByRole('dialog', { name: fileName });
}

export function closeShareDialog(page, fileName) {
  return pressButton(getShareDialog(page, fileName), 'Done');
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Replaces the text of each field. `textsByLabel` is an object such as `{ Plate: 'ab-123' }`. */
export async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page
      .getByRole('textbox', { name, exact: true })
      .or(page.getByRole('searchbox', { name, exact: true }))
      .fill(text);
  }
}

export async function openDrawerItem(page, label) {
  await pressButton(page, 'Open menu');
  await pressButton(page, label);
}

export async function pickFromLibrary(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo or video');
  await pressRow(page, 'Choose from library');
  await (await chooserPromise).setFiles(file);
}

export async function launchApp(page) {
  await page.addInitScript((port) => (globalThis.TEST_API_PORT = port), new URL(process.env.TEST_API_URL).port);
  await page.goto(process.env.TEST_APP_URL);
}

/** Launches the app and signs in through its screens. */
export async function signIn(page, email) {
  await fetch(`${process.env.TEST_API_URL}/dev/rate-limits`, { method: 'DELETE' });
  await launchApp(page);
  await fillFields(page, { Email: email });
  await pressButton(page, 'Sign in');
  await getHeading(page, 'Check your email').waitFor();
  await fillFields(page, { Code: await getSignInCode(email) });
  await pressButton(page, 'Continue');
}
