/** Renders the app icons and the splash image in assets/ from assets/logo.svg. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from '../e2e/chromium';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The logo's height as a fraction of `sizePx`. */
  logoScale: number;
  css?: string;
}

/** Android guarantees only a centered circle, 66/108 of an adaptive icon's width, to be visible. */
const ADAPTIVE_LOGO_SCALE = 0.5;

/** Android reads only a monochrome icon's alpha. This makes the dark face transparent and the rest black. */
const MONOCHROME_FILTER = `
  <svg width="0" height="0" style="position: absolute">
    <filter id="monochrome" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 5 0 0 -1.2" />
      <feComposite in2="SourceAlpha" operator="in" />
    </filter>
  </svg>`;

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.78, css: 'body { background: #F5F1EB }' },
  { fileName: 'adaptive-icon.png', sizePx: 432, logoScale: ADAPTIVE_LOGO_SCALE },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 432,
    logoScale: ADAPTIVE_LOGO_SCALE,
    css: 'img { filter: url(#monochrome) }',
  },
  { fileName: 'splash-icon.png', sizePx: 640, logoScale: 1 },
];

async function renderIcons(): Promise<void> {
  const logoUrl = `data:image/svg+xml;base64,${readFileSync('assets/logo.svg', 'base64')}`;
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
  try {
    for (const { fileName, sizePx, logoScale, css = '' } of ICON_SPECS) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.setContent(`
        <style>body { display: grid; place-items: center; height: 100vh; margin: 0 } ${css}</style>
        ${MONOCHROME_FILTER}
        <img src="${logoUrl}" height="${Math.round(sizePx * logoScale)}">`);
      await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
