export function ReminderLeadRow() {
  return null;
}
