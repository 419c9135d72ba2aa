const INITIAL_DELAY = 1000;
const MAX_DELAY = 60_000;

/** Calls `retry` after a delay that doubles with each failure. Jitter spreads out the devices. */
export function createBackoff(retry) {
  let failureCount = 0;
  let timer;

  return {
    scheduleRetry() {
      const delay = Math.min(INITIAL_DELAY * 2 ** failureCount, MAX_DELAY);
      failureCount += 1;
      clearTimeout(timer);
      timer = setTimeout(retry, delay * (0.75 + Math.random() / 4));
    },
    reset() {
      failureCount = 0;
      clearTimeout(timer);
    },
  };
}
