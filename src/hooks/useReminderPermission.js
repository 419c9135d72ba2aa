export function useReminderPermission() {
  return async () => {};
}
