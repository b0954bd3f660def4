// Renders the app icons in assets/ from one drawing: a holiday and a leave day joined by the
// ribbon.
import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium.js';

const COLORS = {
  background: '#0B3F45',
  band: '#F8F4EC',
  holiday: '#CC3D22',
  leave: '#FFC940',
  ring: '#855A00',
};
const MONOCHROME = { band: 'none', outline: '#FFF', holiday: '#FFF', leave: 'none', ring: '#FFF' };

// Android crops an adaptive icon to a circle of 61 % of its width.
const ICONS = [
  { name: 'icon', size: 1024, scale: 1, colors: COLORS, cornerRadius: 0 },
  { name: 'favicon', size: 96, scale: 1.1, colors: COLORS, cornerRadius: 220 },
  { name: 'adaptive-icon', size: 1024, scale: 0.68, colors: COLORS },
  { name: 'monochrome-icon', size: 1024, scale: 0.66, colors: MONOCHROME },
];

function drawIcon({ size, scale, colors, cornerRadius }) {
  const background = `<rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="${colors.background}"/>`;
  return `<svg width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
    ${cornerRadius === undefined ? '' : background}
    <g transform="scale(${scale})">
      <rect x="-400" y="-215" width="800" height="430" rx="150" fill="${colors.band}" stroke="${colors.outline ?? 'none'}" stroke-width="32"/>
      <rect x="-118" y="-118" width="236" height="236" rx="36" fill="${colors.holiday}" transform="translate(-172) rotate(45)"/>
      <circle cx="180" r="126" fill="${colors.leave}" stroke="${colors.ring}" stroke-width="26"/>
    </g>
  </svg>`;
}

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setContent(drawIcon(icon));
  await page
    .locator('svg')
    .screenshot({ path: `assets/${icon.name}.png`, omitBackground: icon.cornerRadius !== 0 });
}
await browser.close();
