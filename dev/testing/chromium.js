import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright launch options for the browser at CHROMIUM_PATH or on PATH. */
export function getChromiumOptions() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error('Cannot find Chromium. Install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return { executablePath };
}
