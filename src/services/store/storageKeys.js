import { recordKinds } from '../../../rules/records/index.js';
import { parseShardName } from './shardNames.js';

const FORMAT_VERSION = 1;

const userPrefix = (userId) => `records/v${FORMAT_VERSION}/${userId}/`;
const householdsPrefix = (userId) => `${userPrefix(userId)}households/`;
const householdPrefix = (userId, householdId) => `${householdsPrefix(userId)}${householdId}/`;

/** Private records are kept beside the household's, so that they outlast a removal from it. */
export const createStorageKeys = ({ userId, householdId }) => {
  const sharedShards = `${householdPrefix(userId, householdId)}shards/`;
  const privateShards = `${userPrefix(userId)}shards/`;

  return {
    outbox: `${userPrefix(userId)}outbox`,
    position: `${householdPrefix(userId, householdId)}position`,
    local: (name) => `${householdPrefix(userId, householdId)}local/${name}`,
    shard: (name) => {
      const isPrivate = recordKinds.get(parseShardName(name).kind)?.isPrivate;
      return (isPrivate ? privateShards : sharedShards) + name;
    },
    shardNamesIn: (keys) =>
      [sharedShards, privateShards].flatMap((prefix) =>
        keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
      ),
  };
};

const isPosition = (key) => key.endsWith('/position');

const removeKeys = async (storage, isUnwanted) => {
  const keys = (await storage.getAllKeys()).filter(isUnwanted);
  // Were a wipe cut short, a cursor that outlived its records would keep them from coming back.
  for (const key of keys.filter(isPosition)) await storage.removeItem(key);
  if (keys.length > 0) await storage.multiRemove(keys);
};

export const wipeUser = (storage, userId) =>
  removeKeys(storage, (key) => key.startsWith(userPrefix(userId)));

export const wipeFormerHouseholds = (storage, { userId, householdId }) =>
  removeKeys(
    storage,
    (key) =>
      key.startsWith(householdsPrefix(userId)) &&
      !key.startsWith(householdPrefix(userId, householdId)),
  );
