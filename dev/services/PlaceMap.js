export function PreviewPlaceMap() {
  return null;
}
