/**
 * Records each `schedule` and `cancel` in `calls`. Nothing is delivered until `deliverUntil`, and
 * the system prompt answers with `promptAnswer`.
 */
export function createFakeNotifier() {
  const pendingById = new Map();
  const deliveredById = new Map();
  let permission = 'granted';
  let responseListener = null;
  let unhandledResponse = null;

  const listScheduled = () =>
    [...pendingById.values()].sort((first, second) => first.at - second.at);

  const notifier = {
    calls: [],
    promptAnswer: 'granted',
    promptCount: 0,
    hasExactAlarmSetting: false,
    exactAlarmSettingsOpenCount: 0,

    permission: async () => permission,
    async requestPermission() {
      if (permission !== 'undetermined') return;
      notifier.promptCount += 1;
      permission = notifier.promptAnswer;
    },
    async openExactAlarmSettings() {
      notifier.exactAlarmSettingsOpenCount += 1;
    },
    async restoreAlarms() {},

    async schedule(taskId, at, details) {
      const id = details?.id ?? `${taskId}/${at}`;
      notifier.calls.push({ method: 'schedule', taskId, at });
      pendingById.set(id, { ...details, id, taskId, at });
      return id;
    },
    async cancel(taskId, retainedIds = []) {
      notifier.calls.push({ method: 'cancel', taskId });
      listScheduled()
        .filter((reminder) => reminder.taskId === taskId && !retainedIds.includes(reminder.id))
        .forEach(({ id }) => pendingById.delete(id));
    },
    listPending: async () => listScheduled(),
    listDelivered: async () => [...deliveredById.values()],
    async dismiss(id) {
      deliveredById.delete(id);
    },

    subscribe(onResponse) {
      const response = unhandledResponse;
      unhandledResponse = null;
      responseListener = onResponse;
      if (response !== null) onResponse(response);
      return () => {
        responseListener = null;
      };
    },

    listScheduled,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    /** Delivers the reminders that are due by `time`, and returns them. */
    deliverUntil(time) {
      const dueReminders = listScheduled().filter(({ at }) => at <= time);
      for (const reminder of dueReminders) {
        pendingById.delete(reminder.id);
        deliveredById.set(reminder.id, reminder);
      }
      return dueReminders;
    },
    /**
     * Acts as the user. Without a subscriber, the response waits for one, as on a cold start.
     * @param {'open'|'complete'|'snooze'} action
     */
    respond(reminder, action) {
      deliveredById.delete(reminder.id);
      if (responseListener === null) unhandledResponse = { action, reminder };
      else responseListener({ action, reminder });
    },
  };
  return notifier;
}
