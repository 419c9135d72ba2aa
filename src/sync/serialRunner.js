/**
 * Wraps `run` so that its calls never overlap. Requests that arrive during a run share one later
 * run. The returned promise settles with a run that started after the request.
 */
export function createSerialRunner(run) {
  let latestRun = Promise.resolve();
  let isLatestRunWaiting = false;

  function startRun() {
    isLatestRunWaiting = false;
    return run();
  }

  return function requestRun() {
    if (!isLatestRunWaiting) {
      isLatestRunWaiting = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
