export function createFakeBilling() {
  return {};
}
