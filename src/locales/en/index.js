import account from './account.js';
import ask from './ask.js';
import children from './children.js';
import common from './common.js';
import countries from './countries.js';
import discover from './discover.js';
import documents from './documents.js';
import emergency from './emergency.js';
import errors from './errors.js';
import health from './health.js';
import history from './history.js';
import insights from './insights.js';
import log from './log.js';
import medicines from './medicines.js';
import pregnancy from './pregnancy.js';
import reminders from './reminders.js';
import start from './start.js';
import today from './today.js';
import transfer from './transfer.js';

/** One part per area. They are merged deeply, so any of them can add to `errors`. */
export default [
  account,
  ask,
  children,
  common,
  countries,
  discover,
  documents,
  emergency,
  errors,
  health,
  history,
  insights,
  log,
  medicines,
  pregnancy,
  reminders,
  start,
  today,
  transfer,
];
