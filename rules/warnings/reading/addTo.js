/** Appends a value to the array that a map holds under a key. */
export const addTo = (map, key, value) => {
  if (map.has(key)) map.get(key).push(value);
  else map.set(key, [value]);
};
