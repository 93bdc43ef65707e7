import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { describeFile, newTemporaryFile } from './files.js';

const A4_POINTS = { width: 595, height: 842 };

// Android takes its margins from the page's `@page` rule, and iOS from this option.
const MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

/** @type {Printing} */
export const printing = {
  toPdf: async (html, name) => {
    const printed = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const named = newTemporaryFile(name);
    await new File(printed.uri).move(named);
    return describeFile(named.uri, { name, mimeType: 'application/pdf' });
  },
};
