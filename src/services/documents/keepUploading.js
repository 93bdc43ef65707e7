import { MINUTE, SECOND } from '../../../rules/time/index.js';

const FIRST_PAUSE = 2 * SECOND;
const LONGEST_PAUSE = 2 * MINUTE;

/** Tries again after ever longer pauses, until all is up or the returned function is called. */
export const keepUploading = (library) => {
  let isStopped = false;
  let timer;

  const attempt = async (pause) => {
    const { needsRetry } = await library.uploadPending();
    if (!needsRetry || isStopped) return;
    timer = setTimeout(() => attempt(Math.min(2 * pause, LONGEST_PAUSE)), pause);
  };

  attempt(FIRST_PAUSE);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};
