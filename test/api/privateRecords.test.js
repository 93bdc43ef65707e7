import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { BERLIN, startApiServer } from '../support/apiServer.js';
import { bottleRecord, edited, moodRecord } from '../support/syncRecords.js';
import { isStillOpen, pullEverything, startWaiting, times } from './helpers.js';

const api = await startApiServer();
after(api.close);

const moodsOf = async (user) =>
  (await pullEverything(user)).filter(({ kind }) => kind === 'moodEntry');

it('does not let a partner overwrite a private record, even under another kind', async () => {
  const { owner, partner: mother } = await api.createFamily();
  const mood = moodRecord({ authorId: mother.id });
  await mother.sync({ changes: [mood] });

  await owner.sync({
    changes: [edited(mood, { deleted: true }), edited(bottleRecord({ id: mood.id }))],
  });

  assert.deepEqual(await moodsOf(mother), [mood]);
});

it('does not hand a private record to a partner as the winner of a conflict', async () => {
  const { owner, partner: mother } = await api.createFamily();
  await mother.sync({ changes: [edited(moodRecord({ id: 'same', note: 'Only for me' }))] });
  const older = [moodRecord({ id: 'same', authorId: mother.id }), bottleRecord({ id: 'same' })];

  const { body } = await owner.sync({ changes: older });

  assert.deepEqual([body.records, body.rejected], [older, []]);
});

it('does not let a partner take the id of a private record first', async () => {
  const { owner, partner: mother } = await api.createFamily();
  const mood = moodRecord();
  await owner.sync({
    changes: [edited(mood, { score: 5 }), edited(bottleRecord({ id: mood.id }))],
  });

  await mother.sync({ changes: [mood] });

  assert.deepEqual(await moodsOf(mother), [mood]);
});

it("wakes the author's other phone for a private record, and not the partner's", async () => {
  const { owner, partner: mother, householdId } = await api.createFamily();
  const hers = await startWaiting(await api.signIn(mother.email), householdId);
  const theirs = await startWaiting(owner, householdId);
  const [mood, bottle] = [moodRecord(), bottleRecord()];

  await mother.sync({ changes: [mood] });
  assert.deepEqual((await hers.reply).body.records, [mood]);
  assert.ok(await isStillOpen(theirs.reply));

  await mother.sync({ changes: [bottle] });
  assert.deepEqual((await theirs.reply).body.records, [bottle]);
});

it('takes private records, and no shared ones, into the next household', async () => {
  const [{ partner: mother }, next] = await Promise.all(times(2, api.createFamily));
  const moods = times(2, () => moodRecord());
  await mother.sync({ changes: [...times(20, () => bottleRecord()), ...moods] });

  await mother.delete(`/households/members/${mother.id}`);
  await api.invite(next.owner, mother);

  assert.deepEqual(await pullEverything(mother), moods);
  assert.deepEqual(await pullEverything(next.owner), []);
});

it('keeps private records when the household is deleted', async () => {
  const { owner, partner: mother } = await api.createFamily();
  const mood = moodRecord();
  await mother.sync({ changes: [bottleRecord(), mood] });

  await owner.delete('/households');
  await mother.post('/households', BERLIN);

  assert.deepEqual(await pullEverything(mother), [mood]);
});
