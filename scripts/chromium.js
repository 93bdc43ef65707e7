import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const path =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return path;
};

/** Playwright's launch options for the installed Chromium. */
export const chromiumOptions = () => ({ executablePath: findChromium() });
