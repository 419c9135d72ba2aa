export function FakePlaceMap() {
  return null;
}
