const keyOf = (food) => food.toLowerCase();

const withoutRepeats = (foods) => [...new Map(foods.map((food) => [keyOf(food), food])).values()];

/** "Carrot, pear; carrot" is two foods. */
export const parseFoods = (typed) =>
  withoutRepeats(
    typed
      .split(/[,;\n]/)
      .map((food) => food.trim())
      .filter(Boolean),
  );

/** Every food in the entries, which come oldest first, starting with the most recent. */
export const foodsTried = (events) =>
  withoutRepeats(events.flatMap((event) => event.foods ?? []).reverse());

export const foodsNotIn = (foods, others) => {
  const known = new Set(others.map(keyOf));
  return foods.filter((food) => !known.has(keyOf(food)));
};
