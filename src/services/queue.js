/** Gives a function that runs tasks one at a time. One that fails does not hold up the next. */
export const createQueue = () => {
  let last = Promise.resolve();

  return (task) => {
    const result = last.then(() => task());
    last = Promise.allSettled([result]);
    return result;
  };
};
