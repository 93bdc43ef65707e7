import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { addDays, dateAt, startOfDate } from '../../rules/time/index.js';
import { BERLIN, startApiServer } from '../support/apiServer.js';
import { askRequest } from '../support/questions.js';
import { moodRecord } from '../support/syncRecords.js';
import { assertRefused, times } from './helpers.js';

const api = await startApiServer();
after(() => api.close());

const ask = (caller, request = askRequest()) => caller.post('/ask', request);
const askAtOnce = (caller, count) => Promise.all(times(count, () => ask(caller)));
const quotaOf = async (caller) => (await caller.get('/ask/quota')).body.quota;
const answered = (replies) => replies.filter(({ status }) => status === 200).length;

const changeCount = (caller, change) =>
  api.database.query(`UPDATE question_counts SET ${change} WHERE user_id = $1`, [caller.id]);

it("composes an answer from the child's figures, the usual range and a guide", async () => {
  const { owner } = await api.createFamily();

  const { body } = await ask(owner, askRequest('How much did she sleep this week?'));

  assert.match(body.text, /14\sh 40\smin/);
  assert.match(body.text, /14 to 17 hours/);
  assert.deepEqual(body.sourceGuideIds, ['newborn-sleep']);
  assert.equal(body.quota.remaining, 4);
});

it("follows the household's country", async () => {
  const { owner } = await api.createFamily();
  const request = askRequest('How hot should the water be for formula?');

  const inGermany = (await ask(owner, request)).body.text;
  await owner.patch('/households', { country: 'GB' });
  const inBritain = (await ask(owner, request)).body.text;

  assert.match(inGermany, /40 °C/);
  assert.match(inBritain, /70 °C/);
  assert.doesNotMatch(inBritain, /40 °C/);
});

it('refuses any other field, and anything over its size', async () => {
  const { owner } = await api.createFamily();
  const sound = askRequest();
  const faults = [
    { childName: 'Mila' },
    { age: { ...sound.age, birthDate: '2026-01-11' } },
    { question: 'a'.repeat(2001) },
    { question: '  ' },
    { week: { ...sound.week, days: [...sound.week.days, sound.week.days[0]] } },
    { excerpts: times(4, () => sound.excerpts[0]) },
    { excerpts: [{ guideId: 'colds', passages: ['a'.repeat(701)] }] },
  ];

  for (const fault of faults) {
    assertRefused(await ask(owner, { ...sound, ...fault }), 400, 'invalidInput');
  }
  assert.equal((await quotaOf(owner)).remaining, 5);
});

it('answers five of twenty questions sent at once, and counts each parent apart', async () => {
  const { owner, partner } = await api.createFamily();

  const replies = await askAtOnce(owner, 20);

  assert.equal(answered(replies), 5);
  assertRefused(await ask(owner), 429, 'questionLimit');
  assert.equal((await quotaOf(owner)).remaining, 0);
  assert.equal((await quotaOf(partner)).remaining, 5);
});

it("starts again at the household's midnight", async () => {
  const { owner } = await api.createFamily();
  await askAtOnce(owner, 5);
  const tomorrow = addDays(dateAt(Date.now(), BERLIN.timeZone), 1);
  assert.equal((await quotaOf(owner)).resetsAt, startOfDate(tomorrow, BERLIN.timeZone));

  await changeCount(owner, 'day = day - 1, ends_at = now()');

  assert.equal(answered(await askAtOnce(owner, 10)), 5);
});

it('gives no second allowance for a change of time zone or household', async () => {
  const { partner } = await api.createFamily();
  await partner.patch('/households', { timeZone: 'Pacific/Pago_Pago' });
  await askAtOnce(partner, 5);

  await partner.patch('/households', { timeZone: 'Pacific/Kiritimati' });
  assertRefused(await ask(partner), 429, 'questionLimit');

  await partner.delete(`/households/members/${partner.id}`);
  await partner.post('/households', BERLIN);
  assertRefused(await ask(partner), 429, 'questionLimit');
});

it('does not repeat a day for a household that follows midnight westwards', async () => {
  const { owner } = await api.createFamily();
  await askAtOnce(owner, 5);

  await changeCount(owner, 'ends_at = now()');
  await owner.patch('/households', { timeZone: 'Europe/London' });

  assertRefused(await ask(owner), 429, 'questionLimit');
});

it('has no daily limit on Plus, and refuses a flood without offering Plus', async () => {
  const { owner, householdId } = await api.createFamily();
  await api.database.query(`UPDATE households SET plan = 'plus' WHERE id = $1`, [householdId]);

  assert.equal(answered(await askAtOnce(owner, 30)), 30);
  assertRefused(await ask(owner), 429, 'rateLimited');
});

it('does not count a question that it declines', async () => {
  const { owner } = await api.createFamily();

  const { body } = await ask(owner, askRequest('how do I fill in my tax return'));

  assert.equal(body.isDeclined, true);
  assert.equal(body.quota.remaining, 5);
});

it('points to help for a warning sign that a phone let through, even over the limit', async () => {
  const { owner } = await api.createFamily();
  await askAtOnce(owner, 5);

  const { body } = await ask(owner, { ...askRequest(), question: 'baby not breathing properly' });

  assert.deepEqual([body.role, body.help, body.text], ['help', 'ambulance', undefined]);
});

it('syncs the thread to its author alone, and takes no Help exchange', async () => {
  const { owner, partner } = await api.createFamily();
  const message = (role) =>
    moodRecord({ kind: 'askMessage', id: role, role, text: 'Hello', createdAt: Date.now() });

  const { body } = await owner.sync({ changes: [message('user'), message('help')] });

  assert.deepEqual([body.records[0].id, body.rejected[0].id], ['user', 'help']);
  assert.deepEqual((await partner.sync()).body.records, []);
});
