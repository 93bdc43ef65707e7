import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';

import { guides } from '../../src/data/guides/index.js';

const STAGES = ['pregnancy', 'baby', 'mother'];
const HEADINGS = ['## In short', '## What is normal', '## What helps', '## When to ask for help'];
const PHONE_NUMBER = /\s(11[126]|144|911|999|0\d{2,}|\d{6,})\b/;

const SAFETY_GUIDES = [
  'pregnancy-food-drink',
  'pregnancy-supplements-medicines',
  'pregnancy-vaccinations',
  'baby-movements',
  'pregnancy-feelings',
  'signs-of-labour',
  'milk-supply',
  'bottle-feeding',
  'starting-solids',
  'allergens-foods-to-avoid',
  'safe-sleep',
  'crying-colic',
  'nappy-contents',
  'newborn-jaundice',
  'clothing-weather',
  'colds',
  'temperature-medicines',
  'baby-vaccinations',
  'home-safety',
  'out-and-about',
  'siblings-pets',
  'postnatal-bleeding-stitches',
  'caesarean-recovery',
  'postnatal-mood',
];

const countWords = (text) => text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word)).length;

const fullText = ({ body, countryNotes = {} }) => [body, ...Object.values(countryNotes)].join('\n');

const helpSection = ({ body }) => body.split(HEADINGS.at(-1))[1];

const sentencesOf = (guide) =>
  fullText(guide)
    .replace(/^## .*$|^- |\*/gm, '')
    .split(/\n|(?<=[.?!]) /)
    .map((sentence) => sentence.trim().toLowerCase())
    .filter(Boolean);

// Comparing lists of ids makes a failure name every guide at fault.
const assertEveryGuide = (holds) =>
  assert.deepEqual(
    guides.filter((guide) => !holds(guide)).map(({ id }) => id),
    [],
  );

describe('the guide library', () => {
  test('holds 72 guides with distinct ids and titles', () => {
    assert.equal(guides.length, 72);
    assert.equal(new Set(guides.map(({ id }) => id)).size, 72);
    assert.equal(new Set(guides.map(({ title }) => title)).size, 72);
  });

  test('lists every guide file under its stage and id', () => {
    const files = STAGES.flatMap((stage) =>
      readdirSync(new URL(`../../src/data/guides/${stage}`, import.meta.url))
        .filter((file) => file !== 'index.js')
        .map((file) => `${stage}/${file}`),
    );

    assert.deepEqual(guides.map(({ stage, id }) => `${stage}/${id}.js`).sort(), files.sort());
  });

  test('keeps about a third for premium', () => {
    const share = guides.filter(({ premium }) => premium).length / guides.length;

    assert.ok(share >= 0.28 && share <= 0.39, `premium share is ${share}`);
  });

  test('never charges for a guide about safety', () => {
    const free = guides.filter(({ premium }) => premium === false).map(({ id }) => id);

    assert.deepEqual(
      SAFETY_GUIDES.filter((id) => !free.includes(id)),
      [],
    );
  });

  test('shares no sentence between guides', () => {
    const sentences = guides.flatMap((guide) => [...new Set(sentencesOf(guide))]);

    assert.deepEqual(
      sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index),
      [],
    );
  });
});

describe('every guide', () => {
  test('covers an age range on the right side of the birth', () => {
    assertEveryGuide(({ ageFromDays, ageToDays }) => ageFromDays < ageToDays);
    assertEveryGuide(({ stage, ageFromDays, ageToDays }) =>
      stage === 'pregnancy' ? ageToDays <= 0 : ageFromDays >= 0,
    );
  });

  test('is 300 to 500 words long', () => {
    assertEveryGuide(({ body }) => countWords(body) >= 300 && countWords(body) <= 500);
  });

  test('has the same four headings in order', () => {
    assertEveryGuide(({ body }) => body.match(/^#.*$/gm).join() === HEADINGS.join());
  });

  test('ends by saying briefly whom to ask', () => {
    assertEveryGuide((guide) => /midwife|paediatrician|doctor/.test(helpSection(guide)));
    assertEveryGuide((guide) => countWords(helpSection(guide)) <= 100);
  });

  test('leaves phone numbers to the Help card, which knows the country', () => {
    assertEveryGuide((guide) => !PHONE_NUMBER.test(fullText(guide)));
  });

  test('has advice for other countries wherever it has advice for one', () => {
    assertEveryGuide(({ countryNotes }) => !countryNotes || Boolean(countryNotes.other));
  });

  test('has at least 30 distinct keywords for the search', () => {
    assertEveryGuide(({ keywords }) => new Set(keywords).size >= 30);
  });

  test('cites one to four sources with a title and a web address', () => {
    assertEveryGuide(({ sources }) => sources.length >= 1 && sources.length <= 4);
    assertEveryGuide(({ sources }) =>
      sources.every(({ title, url }) => title && /^https?:$/.test(new URL(url).protocol)),
    );
  });
});
