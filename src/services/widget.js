export function createWidget() {
  return {};
}
