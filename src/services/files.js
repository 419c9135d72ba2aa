export function createFiles() {
  return {};
}
