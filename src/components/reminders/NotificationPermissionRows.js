export function NotificationPermissionRows() {
  return null;
}
