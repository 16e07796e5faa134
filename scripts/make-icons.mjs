// Draws every icon from assets/mark.svg.
import { copyFile, readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { chromiumPath } from './chromium.js';

// Android crops an adaptive icon to its middle two thirds.
const PACKS_ONLY = '#ground { display: none } svg { scale: 0.64 }';
const ICONS = {
  icon: { size: 1024, css: '#ground { rx: 0 }', isOpaque: true },
  'adaptive-icon': { size: 1024, css: PACKS_ONLY },
  'monochrome-icon': { size: 1024, css: `${PACKS_ONLY} rect { fill: white }` },
  splash: { size: 512 },
};

const mark = await readFile('assets/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const [name, { size, css = '', isOpaque }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${mark}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !isOpaque });
}
await browser.close();
// The pages use the mark itself as their favicon.
await copyFile('assets/mark.svg', 'site/mark.svg');
