// Draws the app's icons: a relay baton in flight. Run it after changing the drawing.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './lib/chromium.js';
import { APP_DIR } from './lib/project.js';

const baton = (scale) => `
  <g transform="translate(512 512) scale(${scale}) rotate(-45)">
    <path d="M-330 -70H330V70H-330a32 70 0 0 1 0 -140Z" fill="#FFFFFF"/>
    <path d="M-200 0H-130M-90 0H-20" transform="skewX(-25)" stroke="#4C9AFF" stroke-width="140"/>
    <ellipse cx="330" rx="32" ry="62" fill="#111114" stroke="#FFFFFF" stroke-width="16"/>
    <path d="M-250 -150H-20M-130 150H170" stroke="#4C9AFF" stroke-width="30" stroke-linecap="round"/>
  </g>`;

const ICONS = {
  'assets/icon.png': `<rect width="1024" height="1024" fill="#111114"/>${baton(1)}`,
  // Android crops its icon to a circle, so the mark keeps to the middle.
  'assets/mark.png': baton(0.7),
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [file, drawing] of Object.entries(ICONS)) {
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${drawing}</svg>`,
  );
  await page.screenshot({ path: path.join(APP_DIR, file), omitBackground: true });
}
await browser.close();
