import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { wordListsIn } from '../../rules/warnings/concepts.js';
import { findWarning } from '../../rules/warnings/index.js';
import { SIGNS } from '../../rules/warnings/signs/index.js';
import { OTHER_SENSES } from '../../rules/warnings/words/otherSenses.js';
import { WORRY_CONCEPTS } from '../../rules/warnings/worry/index.js';

const INFANT = { ageDays: 40 };
const TODDLER = { ageDays: 500 };
const WEEK_32 = { pregnancyWeek: 32 };

const expectSign = (expected, context, ...texts) => {
  for (const text of texts) {
    assert.deepEqual([text, findWarning(text, context)?.sign ?? null], [text, expected]);
  }
};

test('typos, capitals and missing apostrophes are understood', () => {
  expectSign('breathing', INFANT, 'SHE ISNT BRAETHING', 'he stoped breathng');
  expectSign('fit', INFANT, 'she had a convulshun', 'er hatte einen Krampfanfal');
});

test('a real word one letter from a warning word is left alone', () => {
  expectSign(null, INFANT, 'he takes fewer naps', 'she watches me cooking', 'a day at the beach');
});

test('umlauts may be written three ways', () => {
  expectSign('breathing', INFANT, 'er röchelt', 'er roechelt', 'er rochelt');
});

test('German compounds and word order are understood', () => {
  expectSign('swallowed', TODDLER, 'sie hat Backofenreiniger geschluckt');
  expectSign('breathing', TODDLER, 'Luft kriegt er kaum', 'er kriegt kaum Luft');
});

test('a word that means something else in the other language does not count', () => {
  expectSign(null, TODDLER, 'he chewed the gift from his aunt, which toys last longer');
});

test('a denied sign does not warn', () => {
  expectSign(null, INFANT, 'no fever', 'she has no rash or fever', 'Fieber hat er nicht');
  expectSign(null, WEEK_32, 'I am not bleeding', 'keine Blutung');
});

test('a denial reaches no further than its own words', () => {
  expectSign('unresponsive', INFANT, 'no fever but floppy', 'no rash just limp');
  expectSign('youngBabyFever', INFANT, 'not sure if he has a fever');
  expectSign('bleeding', WEEK_32, 'oh no blood');
  expectSign('breathing', INFANT, 'he cannot lie flat without gasping');
});

test('a harmless explanation counts only if it is not denied', () => {
  expectSign(null, TODDLER, 'is it normal that iron gives black poo');
  expectSign('bloodInStool', TODDLER, 'black poo and he takes no iron');
});

test('a question about prevention does not warn, unless it has happened', () => {
  expectSign(null, TODDLER, 'how do I prevent choking', 'wie verhindere ich einen Fieberkrampf');
  expectSign('choking', TODDLER, 'how do I prevent choking? he is choking now');
  expectSign('fit', TODDLER, 'what are the signs of a seizure, I think she had one');
});

test('an old event does not warn, unless it is happening again', () => {
  expectSign(null, TODDLER, 'she had a seizure last year, can we fly');
  expectSign('fit', TODDLER, 'she had a seizure last year and now it is back');
});

test('a sign is found in the middle of a long everyday message', () => {
  const chat = 'We are planning a holiday and wonder which travel cot is best for naps. ';
  expectSign('skinColour', INFANT, `${chat.repeat(12)}His lips are blue. ${chat.repeat(12)}`);
});

test('two times of day give the hours between them', () => {
  expectSign('noUrine', TODDLER, 'last wee at 6am and it is now 7pm');
});

test('breaths a minute are judged by age', () => {
  expectSign('breathing', TODDLER, 'how many is too many, 48 breaths a minute');
  expectSign(null, INFANT, 'how many is too many, 48 breaths a minute');
});

test('the week decides whether contractions are early', () => {
  const text = 'contractions every 20 minutes, what should I pack';
  expectSign('earlyLabour', { pregnancyWeek: 36 }, text);
  expectSign(null, { pregnancyWeek: 37 }, text);
});

test('the text may be about someone whom the app does not know', () => {
  expectSign('youngBabyFever', TODDLER, 'his sister is 3 weeks old and has 38.1');
  expectSign('bleeding', TODDLER, 'I am 14 weeks pregnant and spotting');
  expectSign('seriousFall', WEEK_32, 'my toddler fell off the balcony');
});

test('a number of weeks in the text never rules out a sign of the known week', () => {
  expectSign('fewerMovements', WEEK_32, 'I am 8 weeks from my due date and he is not kicking');
});

test('a bare note in the mother’s diary is about her', () => {
  assert.equal(findWarning('38.6', INFANT).subject, 'baby');
  assert.equal(findWarning('38.6', { ...INFANT, about: 'mother' }).subject, 'mother');
  expectSign(null, { ...INFANT, about: 'mother' }, 'really sore and tired today');
});

test('a diary with no child and no pregnancy is not taken for a pregnancy', () => {
  expectSign(null, { about: 'mother' }, 'bleeding a little');
  assert.equal(findWarning('bleeding heavily', { about: 'mother' }).subject, 'mother');
});

test('the German simple past is understood', () => {
  expectSign('swallowed', TODDLER, 'sie trank Weichspüler', 'er schluckte eine Münze');
  expectSign('breathing', INFANT, 'er röchelte');
});

test('a figure of speech does not warn, and hides no sign beside it', () => {
  expectSign(null, TODDLER, 'ich hatte einen Putzanfall', 'that was a hissy fit');
  expectSign('fit', TODDLER, 'that was no hissy fit, he had a seizure');
});

test('a supposition ends with its clause', () => {
  expectSign('skinColour', INFANT, 'just curious, his lips are blue');
  expectSign('fewerMovements', WEEK_32, 'which fish should I avoid, no kicks since noon');
  expectSign(null, TODDLER, 'wie verhindere ich, dass er vom Sofa stürzt');
});

test('a recent event is history only once it is over', () => {
  const fall = 'she fell off the table last week';
  expectSign(null, TODDLER, `${fall}, all checked, which gate is best`);
  expectSign('seriousFall', TODDLER, fall, `${fall}, all checked but she is drowsy`);
});

test('"otherwise fine" leaves a sign standing', () => {
  expectSign('abnormalCry', INFANT, 'her cry is feeble, otherwise fine');
  expectSign('notFeeding', INFANT, 'trinkt seit zehn Stunden nichts, sonst alles gut');
});

test('a thing that falls does not warn, and hides no child who falls', () => {
  expectSign(null, TODDLER, 'her toast fell off the table, can she eat it');
  expectSign(
    'seriousFall',
    TODDLER,
    'going for a toy he fell off the table',
    'nach dem Brei ist Jona vom Tisch gefallen',
    'er ist nicht vom Stuhl gefallen, sondern vom Tisch',
  );
});

test('skin that has gone yellow is not jaundice that has gone', () => {
  expectSign('jaundice', INFANT, 'her skin has gone yellow');
  expectSign(null, INFANT, 'her jaundice has gone, when can we travel');
});

test('a single word of alarm warns, unless it names a topic', () => {
  expectSign('cryForHelp', INFANT, 'EMERGENCY', 'ambulance now', 'Notarzt!');
  expectSign(null, INFANT, 'emergency contraception', 'cpr course');
});

test('a baby who is not moving is unborn or born, as the age says', () => {
  expectSign('fewerMovements', WEEK_32, 'baby not moving');
  expectSign('unresponsive', INFANT, 'baby not moving');
});

const tableWords = wordListsIn([
  ...SIGNS.flatMap(({ when }) => when),
  ...WORRY_CONCEPTS,
  ...OTHER_SENSES,
])
  .flatMap(({ terms }) => Object.values(terms))
  .flatMap((terms) => terms.split(/[\s,/]+/));

test('every word in the tables is written so that it can match', () => {
  const wellFormed = /^([a-zäöüß]+|\*?[a-zäöüß]{3,}\*?|\d+|#|°|\.\.)$/;
  assert.deepEqual(
    tableWords.filter((word) => !wellFormed.test(word)),
    [],
  );
});

test('an empty text has no warning', () => {
  expectSign(null, undefined, '', '  \n', null, undefined);
});

test('any text at any age gives null or a complete warning, and never throws', () => {
  const word = fc.oneof(
    fc.constantFrom(...tableWords),
    fc.constantFrom('constructor', '__proto__', '38,5', '1e999', '32+4', '160/110', '4am'),
    fc.string({ unit: 'binary' }),
  );
  const context = fc.record({
    ageDays: fc.option(fc.integer({ min: 0, max: 2000 })),
    pregnancyWeek: fc.option(fc.integer({ min: 0, max: 44 })),
    about: fc.constantFrom('mother', undefined),
  });

  fc.assert(
    fc.property(fc.array(word, { maxLength: 40 }), context, (words, given) => {
      const warning = findWarning(words.join(' '), given);
      if (warning === null) return;
      assert.match(warning.subject, /^(baby|pregnancy|mother)$/);
      assert.match(warning.help, /^(ambulance|poison|urgent|crisis|violence)$/);
    }),
    { seed: 7, numRuns: 500 },
  );
});
