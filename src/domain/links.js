const TASK_LINK_PATTERN = /^[\w.+-]+:\/\/task\/([0-9a-f-]{36})$/i;

/** Returns the URL that opens the app on `taskId`. */
export function createTaskLink(scheme, taskId) {
  return `${scheme}://task/${taskId}`;
}

export function readTaskIdFromLink(url) {
  return TASK_LINK_PATTERN.exec(url)?.[1] ?? null;
}
