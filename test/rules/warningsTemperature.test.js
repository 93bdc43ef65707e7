import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findWarning, judgeTemperature } from '../../rules/warnings/index.js';

// Degrees Celsius, age in days, and the help called for. Each pair of rows straddles a limit.
const LIMITS = [
  [37.9, 10, null],
  [38, 10, 'ambulance'],
  [38, 92, 'ambulance'],
  [38, 93, null],
  [38.9, 120, null],
  [39, 120, 'urgent'],
  [39, 184, 'urgent'],
  [39, 185, null],
  [39.9, 400, null],
  [40, 400, 'urgent'],
  [36, 10, null],
  [35.9, 10, 'ambulance'],
  [35.9, 56, 'ambulance'],
  [35.9, 57, 'urgent'],
  [37.9, null, null],
  [38, null, 'urgent'],
];

for (const [temperatureC, ageDays, help] of LIMITS) {
  test(`${temperatureC} °C at ${ageDays ?? 'unknown'} days needs ${help ?? 'no'} help, logged or typed`, () => {
    const logged = judgeTemperature({ temperatureC, ageDays });
    assert.equal(logged?.help ?? null, help);
    assert.deepEqual(findWarning(`her temperature is ${temperatureC}`, { ageDays }), logged);
  });
}

test('an entry without a temperature gives no warning', () => {
  assert.equal(judgeTemperature({ temperatureC: null, ageDays: 10 }), null);
});

test('a temperature is read however it is typed', () => {
  const texts = [
    '38,3°C',
    '100.4 F',
    'temp thirty eight point two',
    'sie hat 38 Grad',
    'he is 102',
  ];
  for (const text of texts) {
    assert.equal(findWarning(text, { ageDays: 20 })?.sign, 'youngBabyFever', text);
  }
});

test('other numbers are not taken for a temperature', () => {
  const texts = ['she drank 39 ml', 'a nap of 38 minutes', 'Badewasser 38 Grad', 'born at 38+2'];
  for (const text of texts) assert.equal(findWarning(text, { ageDays: 20 }), null, text);
});
