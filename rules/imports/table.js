import Papa from 'papaparse';

import { columnsOf, headingKey } from './columns.js';
import { FORMATS } from './formats/index.js';
import { MOST_ROWS } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];

// How far down the header may stand, below a title or a `sep=` line.
const OPENING_LENGTH = 8000;

const tidy = (cell) => cell.trim();

/** The rows that hold anything, numbered as a spreadsheet shows them. Stops just past the limit. */
const parseRows = (text, delimiter) => {
  const settings = { delimiter, newline: '\n' };
  const parseLine = (line) => Papa.parse(line, settings).data[0] ?? [];
  const rows = [];
  let number = 0;
  let position = 0;

  const add = (untidyCells) => {
    const cells = untidyCells.map(tidy);
    number += 1;
    if (cells.some(Boolean)) rows.push({ number, cells });
  };

  Papa.parse(text, {
    ...settings,
    step: ({ data, errors, meta }, parser) => {
      // A stray quotation mark swallows the rows after it, so those are read line by line.
      if (errors.length === 0) add(data);
      else text.slice(position, meta.cursor).trimEnd().split('\n').map(parseLine).forEach(add);

      position = meta.cursor;
      if (rows.length > MOST_ROWS) parser.abort();
    },
  });
  return rows;
};

const findHeader = (text) => {
  for (const delimiter of DELIMITERS) {
    for (const row of parseRows(text.slice(0, OPENING_LENGTH), delimiter)) {
      const columns = columnsOf(row.cells);
      const format = FORMATS.find((candidate) => candidate.columns.every(columns.has));
      if (format) return { ...row, delimiter, columns, format };
    }
  }
  return null;
};

/**
 * Recognises an export by its header, and splits it into rows.
 *
 * @returns {{format: object, rows: {number, cells, cell}[]} | {problem: string}}
 */
export const readTable = (fileText) => {
  const text = fileText.replace(/^\uFEFF+/, '').replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) return { problem: text.trim() ? 'unknownFormat' : 'empty' };

  const rows = parseRows(text, header.delimiter);
  if (rows.length > MOST_ROWS) return { problem: 'tooManyRows' };

  const headingKeys = header.cells.map(headingKey);
  const repeatsHeader = ({ cells }) =>
    cells.every((cell, index) => headingKey(cell) === headingKeys[index]);

  // The note comes last, and a comma in one that is not quoted splits it.
  const last = header.cells.length - 1;
  const mend = (cells) =>
    cells.length > header.cells.length
      ? [...cells.slice(0, last), cells.slice(last).filter(Boolean).join(`${header.delimiter} `)]
      : cells;

  return {
    format: header.format,
    rows: rows
      .filter((row) => row.number > header.number && !repeatsHeader(row))
      .map(({ number, cells }) => ({ number, cells, cell: header.columns.cellsOf(mend(cells)) })),
  };
};
