/** For values that can be had again, so that a damaged one counts as missing. */
export const readJson = async (storage, key) => {
  const text = await storage.getItem(key);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

export const writeJson = (storage, key, value) => storage.setItem(key, JSON.stringify(value));
