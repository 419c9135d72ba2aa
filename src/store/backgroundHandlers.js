export function createBackgroundHandlers() {
  return {};
}
