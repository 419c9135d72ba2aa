export function reconcileGeofences() {
  return async () => {};
}
