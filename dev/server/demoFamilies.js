import { dateAt } from '../../rules/time/index.js';
import { DEMO_FAMILIES } from '../demo/families.js';
import { demoBaby, demoPregnancy, demoRecords } from '../demo/index.js';
import { downloadRecords, foundHousehold, signInParent, uploadRecords } from './seeding.js';

const signInAll = (server, logins) =>
  Promise.all(logins.map((login) => signInParent(server, login)));

const deleteAccounts = async (server, logins) => {
  for (const parent of await signInAll(server, logins)) {
    await parent.call('POST', '/account/delete');
  }
};

const seedFamily = async (server, { mode, parents: logins }, days) => {
  const now = Date.now();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = dateAt(now, timeZone);

  if (days !== undefined) await deleteAccounts(server, logins);
  const parents = await signInAll(server, logins);
  const [owner] = parents;
  if (!owner.hasHousehold) {
    const founders = parents.filter(({ hasHousehold }) => !hasHousehold);
    await foundHousehold(founders, { country: 'DE', timeZone });
  }

  const newChild = mode === 'baby' ? demoBaby(today, days) : demoPregnancy(today);
  const child = (await downloadRecords(owner)).find(({ id }) => id === newChild.id) ?? newChild;
  const parentIds = parents.map(({ id }) => id);
  await uploadRecords(owner, demoRecords({ child, parentIds, now, timeZone }));
};

/** Brings each demo family's history up to now. Given `days`, starts afresh with a baby of that age. */
export const seedDemoFamilies = (server, days) =>
  Promise.all(DEMO_FAMILIES.map((family) => seedFamily(server, family, days)));
