import assert from 'node:assert/strict';
import { it } from 'node:test';

import { babyAged, prepare, steadyLog } from '../support/questions.js';

const sent = (typed, { child = 'Mila', partner = 'Ben', contact = 'Oma' } = {}) => {
  const members = [{ id: 'partner', displayName: partner }];
  const people = { members, contacts: [{ id: 'contact', label: contact }] };
  return prepare(typed, { child: babyAged(200, child), people }).request.question;
};

const REPLACED = [
  ['is mila sleeping enough', 'is my baby sleeping enough'],
  ['MILA’S naps', "my baby's naps"],
  ['milas naps', "my baby's naps"],
  ['naps (Mila,6m)', 'naps (my baby,6m)'],
  ['my daughter Mila naps', 'my daughter naps'],
  ["can Ben give Mila's bottle", "can my partner give my baby's bottle"],
  ['zoe naps', 'my baby naps', { child: 'Zoë' }],
  ['Zoe\u0308 naps', 'my baby naps', { child: 'Zoe' }],
  ['Soeren and soren', 'my baby and my baby', { child: 'Søren' }],
  ['lukasz naps', 'my baby naps', { child: 'Łukasz' }],
  ['София naps', 'my baby naps', { child: 'софия' }],
  ['anna lena naps, Lena too', 'my baby naps, my baby too', { child: 'Anna-Lena' }],
  ['Sean O’Brien asks', 'my partner asks', { partner: "Seán O'Brien" }],
  ['Dr. Müller suggested naps', 'Dr. suggested naps', { contact: 'Dr Mueller' }],
  ['sabine suggested naps', 'someone suggested naps', { contact: 'Midwife Sabine (mobile)' }],
  ['dr green suggested naps', 'dr suggested naps', { contact: 'Dr Green' }],
  ['Will wont nap, will he ever?', 'my baby wont nap, will he ever?', { child: 'Will' }],
  ['When will Will sit?', 'When will my baby sit?', { child: 'Will' }],
  ['does rose need a hat', 'does my baby need a hat', { child: 'Rose' }],
  ['Rose rolled over', 'my baby rolled over', { child: 'Rose' }],
  ['Max and I nap', 'my baby and I nap', { child: 'Max' }],
  ["is may's cot too big", "is my baby's cot too big", { child: 'May' }],
  ['can Olive have olive oil', 'can my baby have olive oil', { child: 'Olive' }],
];

for (const [typed, expected, names] of REPLACED) {
  it(`sends "${typed}" as "${expected}"`, () => assert.equal(sent(typed, names), expected));
}

const UNTOUCHED = [
  ['a similar benefit when bending'],
  ['Will he sit soon? He will try.', { child: 'Will' }],
  ['May I fly in May? I hope so', { child: 'May', partner: 'Hope' }],
  ['what is the max time for a nap', { child: 'Max' }],
  ['when can she have peanuts or peanut butter', { child: 'Peanut' }],
  ['is green poo common', { contact: 'Dr Green' }],
  ['what do I take to the labour ward at night', { contact: 'Labour ward (night)' }],
  ['my midwife says baby can nap with dad', { child: 'Baby', partner: 'Dad', contact: 'Midwife' }],
  ['how long is a nap', { child: '.*(', partner: '' }],
];

for (const [typed, names] of UNTOUCHED) {
  it(`leaves the everyday words of "${typed}"`, () => assert.equal(sent(typed, names), typed));
}

it('sends the figures of the twin that the question names', () => {
  const [ida, emil] = [babyAged(60, 'Ida'), babyAged(60, 'Emil')];
  const household = { child: ida, people: { children: [ida, emil] }, events: steadyLog(emil) };

  assert.equal(prepare('how often did emil feed', household).request.week.totals.feeds, 52);
  assert.equal(prepare('how often did she feed', household).request.week.totals.feeds, 0);
});

it('sends no name, id or date with the question', () => {
  const { request } = prepare('How much did Mila sleep?');

  assert.deepEqual(Object.keys(request), ['question', 'age', 'week', 'excerpts']);
  assert.doesNotMatch(JSON.stringify(request), /Mila|\d{4}-\d\d/);
});

it('finds a warning sign that is told with a name, or in a message too long to send', () => {
  const people = { members: [{ id: 'partner', displayName: 'Ben' }] };
  const long = `${'We had a quiet day at home. '.repeat(100)}Now she is not breathing properly`;

  assert.equal(prepare('Ben hit me', { people }).warning.help, 'violence');
  assert.equal(prepare(long).warning.help, 'ambulance');
  assert.deepEqual(prepare('naps '.repeat(500)), { problem: 'validation.tooLong' });
});
