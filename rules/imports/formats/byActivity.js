import { headingKey } from '../columns.js';

/** For a file that mixes activities: reads a row by the word in one column, such as "Solid Food". */
export const byActivity = (column, readers) => {
  const byKey = new Map(Object.entries(readers).map(([name, read]) => [headingKey(name), read]));
  return (cell) => byKey.get(headingKey(cell(column)))?.(cell);
};
