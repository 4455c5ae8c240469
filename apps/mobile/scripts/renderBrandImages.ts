/** Renders every icon and the splash image from assets/brand/logo.svg. */
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { findChromium } from './findChromium';

interface BrandImage {
  fileName: string;
  sizeInPixels: number;
  /** Size of the mark relative to the SVG, where it spans 65% of the width. 0 hides it. */
  markScale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

const BRAND_DIRECTORY = path.join(__dirname, '../assets/brand');

/** An Android launcher shows only the central 72 dp of a 108 dp layer. */
const ADAPTIVE_MARK_SCALE = 0.7;

const BRAND_IMAGES: BrandImage[] = [
  { fileName: 'icon.png', sizeInPixels: 1024, markScale: 1.08, hasBackground: true },
  { fileName: 'adaptive-background.png', sizeInPixels: 432, markScale: 0, hasBackground: true },
  { fileName: 'adaptive-foreground.png', sizeInPixels: 432, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'adaptive-monochrome.png',
    sizeInPixels: 432,
    markScale: ADAPTIVE_MARK_SCALE,
    isMonochrome: true,
  },
  { fileName: 'notification-icon.png', sizeInPixels: 96, markScale: 1.4, isMonochrome: true },
  { fileName: 'splash.png', sizeInPixels: 1024, markScale: 1.3 },
];

function buildStyleSheet({ markScale, hasBackground, isMonochrome }: BrandImage): string {
  return `
    body { margin: 0 }
    svg { display: block }
    #mark { transform: scale(${markScale}); transform-origin: center }
    ${hasBackground ? '' : '#background { display: none }'}
    ${isMonochrome ? '#arcs path { stroke: white }' : ''}`;
}

async function renderBrandImages(): Promise<void> {
  const svg = await readFile(path.join(BRAND_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const image of BRAND_IMAGES) {
      await page.setViewportSize({ width: image.sizeInPixels, height: image.sizeInPixels });
      await page.setContent(`<style>${buildStyleSheet(image)}</style>${svg}`);
      await page.screenshot({
        path: path.join(BRAND_DIRECTORY, image.fileName),
        omitBackground: !image.hasBackground,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderBrandImages();
