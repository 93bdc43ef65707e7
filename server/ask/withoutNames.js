import { createNameFinder, replaceNames } from '../../rules/ask/names.js';
import { guides } from '../../src/data/guides/index.js';

// Far more than any family has, and few enough to read for each question.
const MOST_PEOPLE = 500;

const findNames = createNameFinder(guides);

const readPeople = async (database, household) => {
  const records = await database.rows(
    `SELECT body FROM records WHERE holder_id = $1 AND kind IN ('child', 'emergencyContact') LIMIT $2`,
    [household.id, MOST_PEOPLE],
  );
  const ofKind = (kind) => records.map(({ body }) => body).filter((body) => body.kind === kind);

  return {
    children: ofKind('child'),
    contacts: ofKind('emergencyContact'),
    members: household.members,
  };
};

/** The phone has taken names out already, but may not yet have heard of a new one. */
export const withoutNames = async (database, { household, userId }, question) =>
  replaceNames(question, findNames(question, await readPeople(database, household)), { userId });
