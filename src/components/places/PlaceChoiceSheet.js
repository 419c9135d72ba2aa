export function PlaceChoiceSheet() {
  return null;
}
