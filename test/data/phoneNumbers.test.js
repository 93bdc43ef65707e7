import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { countries, phoneLinesIn } from '../../src/data/phoneNumbers/index.js';
import texts from '../../src/locales/en/emergency.js';

const linesIn = (country) =>
  Object.entries(phoneLinesIn(country)).flatMap(([purpose, lines]) =>
    lines.map((line) => ({ ...line, country, purpose })),
  );

const everyLine = countries.flatMap(linesIn);

test('every line shown as a row has a label, and a text for its note', () => {
  const rows = everyLine.filter(({ purpose }) => purpose !== 'ambulance');

  for (const { country, purpose, number, name, note } of rows) {
    assert.ok(name ?? texts.emergency.line[purpose], `${country} ${number}`);
    assert.ok(!note || texts.emergency.notes[note], `${country} ${note}`);
  }
});

test('every national number stands in its country’s row of the table of sources', () => {
  const page = readFileSync(new URL('../../docs/health-content.md', import.meta.url), 'utf8');
  const rowOf = (country) => page.split('\n').find((row) => row.startsWith(`| ${country} `));

  const unsourced = everyLine.filter(
    ({ country, number }) => number !== '112' && !rowOf(country)?.includes(`\`${number}\``),
  );

  assert.deepEqual(unsourced, []);
});
