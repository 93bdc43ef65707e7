import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BOTTLE_ML } from '../../rules/records/kinds/care.js';
import { parseAmount, rangeIn, toStored } from '../../rules/units/index.js';

test('amounts read with a comma, a point, spaces or their unit', () => {
  for (const typed of ['3,52', '3.52', ' 3.520 ', '3,52 KG']) {
    assert.equal(parseAmount(typed, 'kg'), 3520);
  }
  assert.equal(parseAmount('52,5', 'cm'), 525);
  assert.equal(parseAmount('4', 'oz'), 118);
  assert.equal(parseAmount('38,5', '°C'), 38.5);
});

test('a temperature can be typed in Fahrenheit', () => {
  for (const typed of ['100.4', '100,4 °F', '100.4f', '38', '38 C', '38°']) {
    assert.equal(parseAmount(typed, '°C'), 38);
  }
});

test('nothing typed is no amount, and anything else is unreadable', () => {
  assert.equal(parseAmount(' ', 'ml'), null);
  for (const typed of ['-5', '1e3', '1.2.3', '4 oz']) assert.equal(parseAmount(typed, 'ml'), NaN);
});

test('both ends of a range as it is shown are allowed', () => {
  const { min, max } = rangeIn(BOTTLE_ML, 'oz');
  assert.ok(toStored(min, 'oz') >= BOTTLE_ML.min);
  assert.ok(toStored(max, 'oz') <= BOTTLE_ML.max);
});
