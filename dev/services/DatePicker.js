export function PreviewDatePicker() {
  return null;
}
