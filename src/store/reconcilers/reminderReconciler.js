export function reconcileReminders() {
  return async () => {};
}
