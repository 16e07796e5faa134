// Fails if a phone bundle in dist/ holds what must not ship, and prints each one's size.
import { readFileSync, statSync } from 'node:fs';

const BANNED = /^\/?(dev|test|bench)\/|node_modules\/moment\//;

const read = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

for (const [platform, { bundle, assets }] of Object.entries(read('metadata.json').fileMetadata)) {
  const { sources } = read(`${bundle}.map`);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list the app's files as expected.`);
  }
  const banned = sources.filter((source) => BANNED.test(source));
  if (banned.length > 0) throw new Error(`The ${platform} bundle holds ${banned.join(', ')}`);

  const files = new Set([bundle, ...assets.map(({ path }) => path)]);
  const bytes = [...files].reduce((total, path) => total + statSync(`dist/${path}`).size, 0);
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of bytecode and assets`);
}
