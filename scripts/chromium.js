const which = require('which');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** The browser that tests, benchmarks and icons use: CHROMIUM_PATH, or else the first on PATH. */
exports.chromiumPath = function chromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
};
