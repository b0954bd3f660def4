const which = require('which');

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright launch options for the Chromium at `CHROMIUM_PATH` or on `PATH`. */
function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found on PATH. Install it or set CHROMIUM_PATH.');
  return { executablePath };
}

module.exports = { getLaunchOptions };
