import { POLL_INTERVAL } from '../../rules/sync/limits.js';
import { HOUR, MINUTE } from '../../rules/time/index.js';
import { activityDuring, countActivity } from './support/activity.js';
import { expect, test } from './support/fixtures.js';

const now = Date.parse('2026-06-10T15:00:00+02:00');
const bottle = { type: 'bottle', amountMl: 90, startAt: now - HOUR };
const runningSleep = { type: 'sleep', startAt: now - 5 * MINUTE };

const isPoll = (request) => request.url().endsWith('/sync') && request.postDataJSON().wait;

/** The phone makes each poll only once it has dealt with the reply to the last. */
const nextPoll = (phone) => phone.waitForRequest(isPoll, { timeout: 3 * POLL_INTERVAL });

/** Its clock shows one moment throughout, since "1 h ago" rightly changes with each minute. */
const openSettledPhone = async ({ seedFamily, openPhone }, records) => {
  const family = await seedFamily({ now, records });
  const phone = await openPhone(family.owner, { beforeStart: countActivity });
  await phone.clock.setFixedTime(now);
  await expect(phone.getByText('Last feed')).toBeVisible();
  await phone.waitForResponse((response) => isPoll(response.request()), {
    timeout: 3 * POLL_INTERVAL,
  });
  return { family, phone };
};

test('an idle poll redraws nothing and writes nothing', async ({ seedFamily, openPhone }) => {
  const { phone } = await openSettledPhone({ seedFamily, openPhone }, [bottle]);

  const activity = await activityDuring(phone, async () => {
    await nextPoll(phone);
    await nextPoll(phone);
  });

  expect(activity.requests).toBeGreaterThan(0);
  expect(activity).toMatchObject({ renders: 0, otherChanges: 0, writes: 0 });
});

test('a running timer redraws only its digits', async ({ seedFamily, openPhone }) => {
  const { phone } = await openSettledPhone({ seedFamily, openPhone }, [bottle, runningSleep]);

  const activity = await activityDuring(phone, async () => {
    await phone.clock.setFixedTime(now + MINUTE / 2);
    await expect(phone.getByRole('timer')).toHaveText('05:30');
  });

  expect(activity).toMatchObject({ renders: 1, digitChanges: 1, otherChanges: 0, writes: 0 });
});

test('nothing polls or ticks in the background, and coming back catches up', async ({
  seedFamily,
  openPhone,
}) => {
  const { family, phone } = await openSettledPhone({ seedFamily, openPhone }, [
    bottle,
    runningSleep,
  ]);
  await phone.toBackground();
  await phone.clock.runFor(POLL_INTERVAL);

  const activity = await activityDuring(phone, async () => {
    await family.addRecords([{ ...bottle, amountMl: 135, startAt: now }], family.partner);
    await phone.clock.setFixedTime(now + MINUTE);
    await phone.clock.runFor(MINUTE);
  });
  expect(activity).toMatchObject({ requests: 0, digitChanges: 0 });

  const onReturn = await activityDuring(phone, async () => {
    await phone.toForeground();
    await expect(phone.getByText('135 ml', { exact: true })).toBeVisible();
  });
  Object.values(onReturn).forEach((count) => expect(count).toBeGreaterThan(0));
});
