import assert from 'node:assert/strict';
import { test } from 'node:test';

import { answerTo, babyAged, pregnancyInWeek, prepare } from '../support/questions.js';

const toddler = babyAged(700, 'Emil');
const newborn = babyAged(20, 'Ida');
const bump = pregnancyInWeek(32);

const selecting = (child, ...others) => ({ child, people: { children: [child, ...others] } });

const firstGuideFor = (question, options) => answerTo(question, options).sourceGuideIds[0];

test('a pregnancy’s warning signs count while its big brother is selected', () => {
  for (const text of [
    'baby is moving less today',
    'I have some bleeding',
    'Emil jumped on me and now I am bleeding',
  ]) {
    assert.equal(prepare(text, selecting(toddler, bump)).warning?.subject, 'pregnancy', text);
  }
});

test('a fever counts for the youngest child, unless the question names another', () => {
  const family = selecting(toddler, newborn);
  assert.ok(prepare('the baby has a temperature of 38.2', family).warning);
  assert.ok(prepare('Emil has a temperature of 38.2', family).request);
});

test('an archived pregnancy colours no answer', () => {
  const { request } = prepare('can I eat brie?', selecting(toddler, { ...bump, archived: true }));
  assert.equal(request.age.pregnancyWeek, null);
});

test('a question finds the child or the pregnancy, whichever is selected', () => {
  assert.equal(firstGuideFor('can I eat brie?', selecting(toddler, bump)), 'pregnancy-food-drink');
  assert.equal(
    firstGuideFor('can he eat brie?', selecting(toddler, bump)),
    'allergens-foods-to-avoid',
  );
  assert.equal(prepare('how do I handle tantrums', selecting(bump, toddler)).child, toddler);
  assert.equal(prepare('is he sleeping enough?', selecting(toddler, bump)).child, toddler);
});

test('a topic that is named wins over the age, a measure and the setting', () => {
  assert.equal(firstGuideFor('How do I start solids'), 'starting-solids');
  assert.equal(firstGuideFor('he bit another child at nursery', { child: toddler }), 'tantrums');
  assert.match(
    answerTo('can I have a glass of wine while breastfeeding').text.split('\n')[0],
    /alcohol/,
  );
});

test('“How is my baby doing?” gets the week’s figures', () => {
  assert.match(answerTo('How is my baby doing?').text, /8 feeds a day.*of sleep.*8 nappies/s);
});
