import { chromium } from '@playwright/test';

import { chromiumOptions } from '../../scripts/chromium.js';

const MARGIN = { top: '0.5in', right: '0.5in', bottom: '0.5in', left: '0.5in' };

/** A web page cannot print to a file, so the installed Chromium does it on the page's behalf. */
export const printPdf = async (html) => {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', margin: MARGIN, printBackground: true });
  } finally {
    await browser.close();
  }
};
