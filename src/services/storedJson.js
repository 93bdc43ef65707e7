import { parseJson } from '../../rules/json.js';

/** For values that can be had again, so that a damaged one counts as missing. */
export const readJson = async (storage, key) => parseJson(await storage.getItem(key));

export const writeJson = (storage, key, value) => storage.setItem(key, JSON.stringify(value));
