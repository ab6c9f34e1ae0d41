const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, else the one on PATH. Undefined means Playwright's own. */
function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap((name) =>
      folders.map((folder) => path.join(folder, name))
    ).find(existsSync)
  );
}

module.exports = { findChromium };
