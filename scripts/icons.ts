// Draws the app's icon and splash emblem: a section of core, with dipping beds offset by a fault.
import path from 'node:path';
import { chromium } from '@playwright/test';

import { palette } from '@/assets/theme';

import { chromiumOptions } from './support/chromium';

const SIDE_PX = 1024;
const BEDS = [
  { top: -160, color: palette.sheet },
  { top: -58, color: palette.accent },
  { top: -18, color: palette.text },
  { top: 0, color: palette.secondAccent },
  { top: 36, color: palette.sheet },
];

function beds(throwUnits: number): string {
  const bands = BEDS.map(
    ({ top, color }) => `<rect x="-200" y="${top}" width="400" height="300" fill="${color}"/>`,
  );
  return `<g transform="translate(0 ${throwUnits}) rotate(-20)" stroke="${palette.screen}" stroke-width="5">${bands.join('')}</g>`;
}

/** The core has a radius of 100; `halfSide` sets the margin around it. */
function emblem(halfSide: number): string {
  return `<svg style="display:block" viewBox="${-halfSide} ${-halfSide} ${2 * halfSide} ${2 * halfSide}">
    <clipPath id="core"><circle r="100"/></clipPath>
    <clipPath id="hanging-wall"><path d="M-45 -110 L45 110 H110 V-110 Z"/></clipPath>
    <g clip-path="url(#core)">
      ${beds(-6)}<g clip-path="url(#hanging-wall)">${beds(32)}</g>
      <path d="M-45 -110 L45 110" stroke="${palette.screen}" stroke-width="7"/>
    </g>
    <circle r="100" fill="none" stroke="${palette.text}" stroke-width="8"/>
  </svg>`;
}

async function draw(folder: string): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: SIDE_PX, height: SIDE_PX } });
  await page.setContent(`<body style="margin:0;background:${palette.screen}">${emblem(138)}`);
  await page.screenshot({ path: path.join(folder, 'icon.png') });
  // Android masks an adaptive icon to its middle 61 %.
  await page.setContent(`<body style="margin:0">${emblem(200)}`);
  await page.screenshot({ path: path.join(folder, 'emblem.png'), omitBackground: true });
  await browser.close();
}

void draw(process.argv[2]);
