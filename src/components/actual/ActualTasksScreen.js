export function ActualTasksScreen() {
  return null;
}
