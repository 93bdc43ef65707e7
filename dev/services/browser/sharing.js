import { printToPdf } from '../../toolsClient.js';
import { phoneState } from '../phoneState.js';
import { toLocalFile } from './files.js';

/** @type {Sharing} */
export const sharing = {
  shareFile: ({ uri, ...file }) => {
    Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
    return phoneState.log('shared', file);
  },
  shareText: (text) => phoneState.log('shared', { text }),
};

/** @type {Printing} */
export const printing = {
  toPdf: async (html, name) => {
    await phoneState.set({ printed: { html, name } });
    return toLocalFile(await printToPdf(html), name);
  },
};
