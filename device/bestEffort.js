/** For a comfort, such as a vibration, whose failure must not disturb what the user is doing. */
export const bestEffort = (promise) => {
  promise.catch(() => {});
};
