// A release with no address for its two pages would never show them.
const { existsSync } = require('node:fs');

if (existsSync('.env')) process.loadEnvFile('.env');
const address = process.env.EXPO_PUBLIC_SITE_URL ?? '';

if (URL.parse(address)?.protocol !== 'https:') {
  console.error(
    'A release needs the https address at which site/ is hosted.\n' +
      'Set EXPO_PUBLIC_SITE_URL in .env, as docs/releasing.md describes.',
  );
  process.exit(1);
}
