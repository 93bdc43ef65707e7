/** Everyone whose name the household has given us, as `rules/ask/names.js` takes them. */
export const readPeople = async (database, household) => {
  const records = await database.rows(
    `SELECT body FROM records WHERE holder_id = $1 AND kind IN ('child', 'emergencyContact')`,
    [household.id],
  );
  const ofKind = (kind) => records.map(({ body }) => body).filter((body) => body.kind === kind);

  return {
    children: ofKind('child'),
    contacts: ofKind('emergencyContact'),
    members: household.members,
  };
};
