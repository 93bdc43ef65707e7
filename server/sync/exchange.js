import DataLoader from 'dataloader';

import { POLL_INTERVAL } from '../../rules/sync/limits.js';
import { keepSessionAlive, refusalOfToken } from '../auth/sessions.js';
import { ApiError } from '../http/errors.js';
import { readIdlePages, syncRecords } from './queries.js';

/** Nearly every sync is an idle poll. Those that arrive together share one statement. */
export const createIdlePages = (database) =>
  new DataLoader((tokenHashes) => readIdlePages(database, tokenHashes), {
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
    cache: false,
  });

const findIdlePage = async (idlePages, { tokenHash, householdId, epoch, cursor, changes }) => {
  if (changes.length > 0) return null;

  const page = await idlePages.load(tokenHash);
  const isOwnHousehold = !householdId || householdId === page.householdId;
  return isOwnHousehold && epoch === page.epoch && cursor === page.cursor ? page : null;
};

/** Stores a phone's changes, and resolves to the page of records that follows its cursor. */
export const exchange = async ({ database, feed, idlePages }, sync) => {
  const page = (await findIdlePage(idlePages, sync)) ?? (await syncRecords(database, sync));
  if (!page.sessionExpiresAt) throw await refusalOfToken(database, sync.tokenHash);
  if (!page.householdId) throw new ApiError('notAMember');

  if (sync.changes.length > 0) feed.announceSoon(page.householdId);
  await keepSessionAlive(database, sync.tokenHash, page.sessionExpiresAt);
  return page;
};

/**
 * As `exchange`, but holds back an empty page until there is news, the poll interval has passed or
 * the response has closed. It holds no database connection meanwhile, and checks the caller anew
 * on each waking.
 */
export const waitForNews = async (context, sync, response) => {
  const householdId = sync.householdId ?? (await exchange(context, sync)).householdId;
  // Watching begins before the first read, so that no change can fall between the two.
  const watcher = context.feed.watch(householdId, POLL_INTERVAL);
  response.once('close', watcher.end);

  try {
    const first = await exchange(context, sync);
    if (first.epoch !== sync.epoch || first.cursor !== sync.cursor) return first;

    // A partner's private entry moves the cursor too, but is no news to this phone.
    const isNews = ({ recordsJson, revision, epoch }) =>
      recordsJson !== '' || revision !== first.revision || epoch !== first.epoch;

    let page = first;
    while (!isNews(page) && (await watcher.nextChange())) page = await exchange(context, sync);
    return page;
  } finally {
    watcher.end();
  }
};
