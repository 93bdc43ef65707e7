// Renders every picture in assets/ from the wren's shapes.
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { WREN_SHAPES, WREN_VIEW_BOX } from '../src/constants/wren.js';
import { chromiumOptions } from './chromium.js';

const OUTLINE_PARTS = ['legs', 'tail', 'beak', 'body', 'breast'];
const CUT_OUT_PARTS = ['eye', 'wing'];

const SKY = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#1A1A47"/><stop offset=".55" stop-color="#40378F"/><stop offset="1" stop-color="#D9A3D9"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#sky)"/>`;

const MOON_AND_STARS = `
  <svg viewBox="0 0 100 100" fill="#FFF1DE">
    <path d="M77 10.5a7.5 7.5 0 1 0 7.7 9.8a6.2 6.2 0 0 1-7.7-9.8Z"/>
    <circle cx="59" cy="15" r="1.1"/><circle cx="45" cy="23" r=".8"/>
  </svg>`;

const toPaths = (shapes) =>
  shapes.map((shape) => renderToStaticMarkup(createElement('path', shape))).join('');

const inOneColour = (parts, colour) =>
  parts
    .map((part) => WREN_SHAPES[part])
    .map((shape) => ({ ...shape, [shape.stroke ? 'stroke' : 'fill']: colour }));

const centred = (shapes, percent) => {
  const margin = (100 - percent) / 2;
  const frame = `x="${margin}%" y="${margin}%" width="${percent}%" height="${percent}%"`;
  return `<svg ${frame} viewBox="${WREN_VIEW_BOX}">${toPaths(shapes)}</svg>`;
};

const wren = (percent) => centred(Object.values(WREN_SHAPES), percent);

const silhouette = (percent) => {
  const shapes = [...inOneColour(OUTLINE_PARTS, 'white'), ...inOneColour(CUT_OUT_PARTS, 'black')];
  return `
    <mask id="wren">${centred(shapes, percent)}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#wren)"/>`;
};

// Android may crop an adaptive icon to a circle of 61% of its width.
const PICTURES = [
  { name: 'icon', size: 1024, content: SKY + MOON_AND_STARS + wren(80) },
  { name: 'adaptive-background', size: 432, content: SKY },
  { name: 'adaptive-foreground', size: 1024, content: wren(52) },
  { name: 'adaptive-monochrome', size: 1024, content: silhouette(52) },
  { name: 'notification', size: 96, content: silhouette(100) },
  { name: 'splash', size: 1024, content: wren(100) },
  { name: 'favicon', size: 96, content: wren(100) },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, size, content } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg style="position:fixed;inset:0" width="${size}" height="${size}">${content}</svg>`,
  );
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
