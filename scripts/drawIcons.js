// Draws the app's icons: a relay baton in flight. Run it after changing the drawing.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './lib/chromium.js';
import { APP_DIR } from './lib/project.js';

const baton = (scale) => `
  <g transform="translate(512 512) scale(${scale}) rotate(-45)">
    <path d="M-270 -90H110V90H-270a90 90 0 0 1 0 -180Z" fill="#FFFFFF"/>
    <path d="M142 -90H270a90 90 0 0 1 0 180H142Z" fill="#4C9AFF"/>
    <path d="M-250 -170H-40M-190 170H90" stroke="#FFFFFF" stroke-opacity=".4" stroke-width="36" stroke-linecap="round"/>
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
