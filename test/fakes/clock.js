/** A clock that runs at the real rate from `startTime`, and can be set. */
export function createFakeClock(startTime = Date.now()) {
  let offset = new Date(startTime).getTime() - Date.now();
  return {
    now: () => Date.now() + offset,
    setTime(time) {
      offset = new Date(time).getTime() - Date.now();
    },
    advance(duration) {
      offset += duration;
    },
  };
}
