/**
 * @typedef {object} Printing
 * @property {(html: string, name: string) => Promise<LocalFile>} toPdf A temporary A4 PDF.
 */
