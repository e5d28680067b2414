// Draws the app's icons: a coin rising over two waves.
import { copyFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/theme';

import { chromiumOptions } from './chromium';

const { brand, button, mint, onBrand } = PALETTES.light;

const wave = (y: number) => `M20 ${y} q7.5 -6 15 0 t15 0 t15 0 t15 0`;
const around = (transform: string, shape: string) =>
  `<g transform="${transform}" transform-origin="50 50">${shape}</g>`;

const DEFINITIONS = `
  <linearGradient id="sea" x2="1" y2="1.6">
    <stop stop-color="${button}"/><stop offset=".45" stop-color="${brand}"/><stop offset="1" stop-color="${mint}"/>
  </linearGradient>
  <clipPath id="sky"><path d="${wave(54)} V0 H20Z"/></clipPath>`;
const GLYPH = `
  <g fill="none" stroke="${onBrand}" stroke-width="5.5" stroke-linecap="round">
    <circle cx="50" cy="43" r="18" clip-path="url(#sky)"/>
    <path d="M50 36v10 ${wave(62)} ${wave(74)}"/>
  </g>`;
const tile = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="url(#sea)"/>${GLYPH}`;

const ICONS = {
  icon: [1024, tile(0)],
  'adaptive-icon': [1024, around('scale(.68)', GLYPH)],
  'notification-icon': [96, around('scale(1.4)', GLYPH)],
  glyph: [256, GLYPH],
  favicon: [64, tile(26)],
  splash: [
    512,
    `<circle cx="50" cy="50" r="49" fill="${brand}" opacity=".3"/>${around('rotate(-10) scale(.72)', tile(32))}`,
  ],
} as const;

async function main() {
  const browser = await chromium.launch(chromiumOptions());
  for (const [name, [size, shape]] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${DEFINITIONS}${shape}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
  copyFileSync('assets/favicon.png', 'dev/favicon.png');
}

void main();
