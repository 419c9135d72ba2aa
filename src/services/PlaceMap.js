export function PlaceMap() {
  return null;
}
