/** For an effect: passes a promise's value on, unless the returned clean-up has run by then. */
export const whileCurrent = (promise, onValue) => {
  let isCurrent = true;
  promise.then((value) => isCurrent && onValue(value));

  return () => {
    isCurrent = false;
  };
};
