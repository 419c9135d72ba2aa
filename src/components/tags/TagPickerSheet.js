export function TagPickerSheet() {
  return null;
}
