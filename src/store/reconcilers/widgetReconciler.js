export function reconcileWidget() {
  return async () => {};
}
