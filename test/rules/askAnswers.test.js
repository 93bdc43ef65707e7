import assert from 'node:assert/strict';
import { it } from 'node:test';

import * as fc from 'fast-check';

import { reassures } from '../../rules/ask/replyCheck.js';
import { askRequestSchema } from '../../rules/ask/schemas.js';
import { suggestionsFor } from '../../rules/ask/suggestions.js';
import { sectionsOf } from '../../rules/guides/sections.js';
import { answerSchema } from '../../rules/records/kinds/ask.js';
import { guides } from '../../src/data/guides/index.js';
import { usualRanges } from '../../src/data/usualRanges/index.js';
import english from '../../src/locales/en/ask.js';
import {
  answerTo,
  askRequest,
  babyAged,
  composeFor,
  pregnancyInWeek,
  prepare,
  steadyLog,
} from '../support/questions.js';

const guideCalled = (guideId) => guides.find(({ id }) => id === guideId);
const textOf = (typed, options) => answerTo(typed, options).text.replaceAll('\u00a0', ' ');

const FIGURES = [
  ['How much did she sleep this week?', /14 h 40 min of sleep a day.*95 h 20 min in all.*14 to 17/],
  ['is he sleeping enough', /14 h 40 min.*12 to 16 hours/, { child: babyAged(200) }],
  ['how often has Mila fed', /8 feeds a day on average, 3 h apart, and 52 in all/],
  ['how many wet nappies today', /4 wet nappies so far today.*six or more/],
  ['How many wet nappies should there be?', /^Your log.*On days 3 and 4/, { child: babyAged(3) }],
  ['how much did she drink yesterday', /800 ml by bottle yesterday/],
  ['how much formula did he have', /27.1 oz by bottle a day/, { volumeUnit: 'oz' }],
  ['how did she sleep last night', /split in two/],
  ['when was her last feed', /The Today tab/],
  ['Is my baby getting enough milk?', /8 feeds a day.*8 wet nappies a day/s],
  ['give me a summary of our week', /feeds.*of sleep.*nappies/s],
];

for (const [typed, expected, options] of FIGURES) {
  it(`answers "${typed}" from the log`, () => assert.match(textOf(typed, options), expected));
}

it("keeps the child's figures out of answers that they do not bear on", () => {
  const questions = [
    'how long does pumped milk keep in the fridge',
    'how much formula powder per scoop',
    'i only sleep 4 hours a night',
    'can baby sleep in our bed',
    'how many nappies should I pack',
  ];
  for (const typed of questions) assert.doesNotMatch(textOf(typed), /Your log/, typed);
});

it('names the gaps in a thin log, and passes no verdict on it', () => {
  const events = steadyLog(babyAged(60), 3).slice(0, 3);

  const text = textOf('is she sleeping enough', { events });

  assert.match(text, /1 h 50 min.*entries on 1 of them.*only what was logged/);
  assert.doesNotMatch(text, /too little|below|less than|not enough|\bfine\b/);
});

it('gives no average for an empty log, or for one begun today', () => {
  const today = steadyLog(babyAged(60), 1);

  assert.match(textOf('how much did she sleep', { events: [] }), /has no sleeps.*14 to 17/);
  assert.match(textOf('how much did she sleep', { events: today }), /7 h 20 min of sleep so far/);
});

it('puts help first for symptoms, and never says that all is well', () => {
  const questions = [
    'he has a runny nose',
    'little white spots on his nose',
    'she spits up after most feeds',
    'my nipples are sore',
  ];
  for (const typed of questions) {
    const answer = answerTo(typed);
    assert.ok(answer.helpComesFirst && !reassures(answer.text), typed);
    assert.match(answer.text, /^I can’t tell what is behind this/);
  }
  assert.equal(answerTo('when can we start tummy time').helpComesFirst, false);
});

it('puts help first for a worry that names no symptom', () => {
  const question = 'picked her up and shes like a rag doll, arms just hanging';

  assert.equal(composeFor({ ...askRequest(), question }).helpComesFirst, true);
});

it('leads with the passage that names the very thing asked about', () => {
  assert.match(textOf('can i eat brie', { child: pregnancyInWeek(12) }), /^[^\n]*Brie/);
});

it("quotes the country's own amount of vitamin D, and no dose of a medicine", () => {
  assert.match(textOf('how much vitamin d'), /400 to 500 IU/);
  assert.doesNotMatch(textOf('how much vitamin d', { country: 'IE' }), /400 to 500 IU/);
  assert.match(textOf('how much calpol can I give', { child: babyAged(200) }), /can’t give a dose/);
});

it('says when a guide is for older children', () => {
  const excerpts = [{ guideId: 'starting-solids', passages: [] }];

  assert.match(
    composeFor({ ...askRequest(), excerpts }).text,
    /^This guide is for children older than yours/,
  );
});

it('declines without a guide or a log, and names its language', () => {
  const answer = answerTo('how do I fill in my tax return', { child: null });

  assert.deepEqual([answer.isDeclined, answer.sourceGuideIds], [true, []]);
  assert.match(answer.text, /English/);
  assert.match(answer.whenToAsk, /midwife/);
});

it("ends an answer on any guide with that guide's own advice on getting help", () => {
  for (const guide of guides) {
    const excerpts = [{ guideId: guide.id, passages: ['Never phone anyone.'] }];
    const answer = answerSchema.parse(composeFor({ ...askRequest(), excerpts }));

    assert.equal(answer.whenToAsk, sectionsOf(guide).whenToAsk);
    assert.doesNotMatch(answer.text, /Never phone anyone|\*\*/);
  }
});

it('has a guide and a passage for every usual range', () => {
  for (const { guideId, phrase } of Object.values(usualRanges).flat()) {
    assert.ok(guideCalled(guideId).body.includes(phrase), guideId);
  }
});

it('suggests at least three questions at any age, and can answer each', () => {
  const stages = [
    ...[4, 14, 22, 28, 32, 36, 42].map((pregnancyWeek) => pregnancyInWeek(pregnancyWeek)),
    ...[0, 14, 60, 100, 150, 240, 365, 540, 1500].map((ageDays) => babyAged(ageDays)),
  ];
  for (const child of stages) {
    const ids = suggestionsFor(askRequest(undefined, { child }).age);
    assert.ok(ids.length >= 3, child.dueDate);

    for (const id of ids) {
      const { request } = prepare(english.ask.suggestions[id], { child });
      assert.ok(request && !composeFor(request).isDeclined, id);
    }
  }
});

it('turns any text into a request that the server takes, and an answer that can be stored', () => {
  const word = fc.oneof(
    fc.constantFrom('how much', 'did she', 'Mila’s', 'sleep', 'poo', 'today', 'enough', 'pump'),
    fc.constantFrom(...guides.map(({ title }) => title)),
    fc.string({ unit: 'grapheme' }),
  );
  const holds = fc.property(fc.array(word), fc.nat(2000), (words, ageDays) => {
    const { request } = prepare(words.join(' '), { child: babyAged(ageDays) });
    fc.pre(Boolean(request));

    const { text } = answerSchema.parse(composeFor(askRequestSchema.parse(request)));
    assert.doesNotMatch(text, /^$|undefined|NaN|null/);
  });
  fc.assert(holds, { seed: 20260312, numRuns: 100 });
});
