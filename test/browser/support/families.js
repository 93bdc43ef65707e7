import { randomUUID } from 'node:crypto';

import { demoBaby, demoPregnancy, demoRecords } from '../../../dev/demo/index.js';
import {
  downloadRecords,
  foundHousehold,
  signInParent,
  uploadRecords,
} from '../../../dev/server/seeding.js';
import { dateAt, DAY } from '../../../rules/time/index.js';
import { newEmail } from '../../support/emails.js';

export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

export const seedUser = (server, name) => signInParent(server, { name, email: newEmail() });

const toChild = ({ ageDays, weeksPregnant, ...fields }, today) => {
  const isExpected = weeksPregnant !== undefined || fields.mode === 'pregnancy';
  const usual = isExpected ? demoPregnancy(today, weeksPregnant) : demoBaby(today, ageDays);
  const child = { ...usual, kind: 'child', id: randomUUID(), ...fields };
  return { ...child, dueDate: fields.dueDate ?? child.birthDate ?? usual.dueDate };
};

const grantPlus = (server, householdId) =>
  server.query("UPDATE households SET plan = 'plus', plan_expires_at = $2 WHERE id = $1", [
    householdId,
    new Date(Date.now() + 30 * DAY),
  ]);

/** A new household, made through the real API. docs/development.md lists the options. */
export const seedFamily = async (server, options = {}) => {
  const {
    country = 'DE',
    timeZone = DEFAULT_TIME_ZONE,
    parents: names = ['Anna', 'Ben'],
  } = options;
  const now = new Date(options.now ?? Date.now()).getTime();
  const today = dateAt(now, timeZone);

  const users = await Promise.all(names.map((name) => seedUser(server, name)));
  const [owner, partner] = users.map((user) => ({
    ...user,
    phoneOptions: { now: options.now, timeZone },
  }));
  const household = await foundHousehold(users, { country, timeZone });
  if (options.plan === 'plus') await grantPlus(server, household.id);

  const children = (options.children ?? [{}]).map((fields) => toChild(fields, today));
  const [child] = children;

  const addRecords = async (records, author = owner) => {
    const usual = { kind: 'careEvent', childId: child?.id, authorId: author.id };
    const envelope = { updatedAt: now, deviceId: 'seed', deleted: false };
    const whole = records.map((record) => ({ id: randomUUID(), ...usual, ...envelope, ...record }));
    await uploadRecords(author, whole);
    return whole;
  };

  const parentIds = users.map(({ id }) => id);
  const withHistory = (one, index) =>
    demoRecords({ child: one, parentIds, now, timeZone, seed: index + 1 });
  await addRecords(options.demo ? children.flatMap(withHistory) : children);
  const records = await addRecords(options.records ?? []);

  const storedRecords = async (kind, reader = owner) =>
    (await downloadRecords(reader)).filter((record) => record.kind === kind);

  return {
    owner,
    partner,
    household,
    child,
    children,
    records,
    now,
    today,
    addRecords,
    storedRecords,
  };
};
