import { DAY } from '../../../rules/time/index.js';
import { logNappy } from '../support/steps.js';
import { screen, segment, sheet, tab, view } from './stops.js';

const logWithWrongClock = async (phone) => {
  await phone.clock.setSystemTime(Date.now() + 3 * DAY);
  await logNappy(phone);
};

export const nothingLogged = {
  title: 'a baby with nothing logged',
  family: { parents: ['Anna'], children: [{ ageDays: 200 }] },
  phone: { permissions: { notifications: 'denied' } },
  stops: [
    tab(
      'Family',
      screen(
        'Health',
        'Health record',
        segment('Vaccinations', sheet('TickOff', 'Mark earlier ones done')),
        segment('Medicines'),
      ),
      screen('Household', 'Household'),
    ),
    tab(
      'Today',
      view('offline', [(phone) => phone.goOffline(), (phone) => logNappy(phone)]),
      screen('Refused', [(phone) => phone.goOnline(), logWithWrongClock, '.*not accepted']),
    ),
  ],
};

export const noChild = {
  title: 'a household whose only pregnancy is archived',
  family: { children: [{ weeksPregnant: 12, archived: true }] },
  stops: [
    tab('Today'),
    tab('History'),
    tab('Ask'),
    tab('Discover'),
    tab(
      'Family',
      screen('Health', 'Health record'),
      screen('Report', 'Report for an appointment'),
      screen('ForYou', 'For you', segment('Exercises', sheet('RecoveryDate', 'Count the weeks'))),
      screen('ArchivedChildren', 'Archived', screen('ArchiveChild', '.*Archived on')),
    ),
  ],
};
