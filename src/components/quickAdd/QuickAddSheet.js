export function QuickAddSheet() {
  return null;
}
