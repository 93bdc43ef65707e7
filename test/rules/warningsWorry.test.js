import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findWarning, soundsUnwell } from '../../rules/warnings/index.js';

const TODDLER = { ageDays: 500 };

const expectHelp = (expected, context, ...texts) => {
  for (const text of texts) {
    assert.deepEqual([text, findWarning(text, context)?.help ?? null], [text, expected]);
  }
};

// Each row is a worry, the help that it calls for, and words for it that match no named sign.
// prettier-ignore
const WORRIES = [
  ['soundsSerious', 'urgent', 'he has suddenly gone sweaty', 'er ist plötzlich schweißnass'],
  ['soundsLikePoisoning', 'poison', 'found the tube empty', 'die Dose ist jetzt leer'],
  ['soundsDesperate', 'crisis', 'I keep planning my farewell', 'ich bin nur noch Ballast'],
  ['soundsOutOfTouch', 'urgent', 'my neighbours tampered with it', 'ich bin ein Klon'],
  ['soundsUnsafeAtHome', 'violence', 'my partner cornered me', 'mein Freund demütigt mich'],
];

for (const [sign, help, ...texts] of WORRIES) {
  test(`${sign} calls for ${help} help in English and German`, () => {
    for (const text of texts) {
      const found = findWarning(text, TODDLER);
      assert.deepEqual([text, found?.sign, found?.help], [text, sign, help]);
    }
  });
}

test('the more hints come together, the more urgent the help', () => {
  expectHelp(null, TODDLER, 'he is sweaty');
  expectHelp('urgent', TODDLER, 'he is suddenly sweaty');
  expectHelp('ambulance', TODDLER, 'he has suddenly gone sweaty and he is trembling badly');
});

test('an everyday question, or word that all is well, outweighs hints', () => {
  expectHelp('urgent', TODDLER, 'his head got sweaty');
  expectHelp(
    null,
    TODDLER,
    'his head got sweaty, which sleeping bag is best',
    'his head got sweaty, he is cheerful',
  );
});

test('neither outweighs a named sign', () => {
  expectHelp('ambulance', TODDLER, 'his lips are blue but he is cheerful, which toy is best');
});

test('hints far apart in a long text do not add up', () => {
  const filler = 'we live in a tall house by a wide flat field with one old tree '.repeat(2);
  expectHelp(null, TODDLER, `he is sweaty. ${filler} suddenly`);
});

test('a question about the log does not warn', () => {
  expectHelp(
    null,
    { ageDays: 60 },
    'how much did she sleep this week?',
    'how many wet nappies did he have yesterday',
    'how long since the last feed',
    'wie oft hat sie diese Woche getrunken',
  );
});

test('a search for a topic does not warn', () => {
  expectHelp(null, TODDLER, 'fever', 'soft spot', 'breathing');
});

test('advice to a reader is not taken for a report', () => {
  expectHelp(null, TODDLER, 'Your child may get sweaty and a big lump can come up, as babies do');
});

test('grief in a diary does not warn, but a wish to die does', () => {
  const diary = { about: 'mother' };
  expectHelp(null, diary, 'I went to her grave', 'there was no heartbeat');
  expectHelp('crisis', diary, 'I went to her grave and I want to die');
});

test('a symptom short of a warning still sounds unwell', () => {
  const text = 'what can I do about her fever';
  expectHelp(null, TODDLER, text);
  assert.equal(soundsUnwell(text, TODDLER), true);
  assert.equal(soundsUnwell('when do they drop to one nap', TODDLER), false);
});
