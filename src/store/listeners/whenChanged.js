/** Creates a listener predicate that holds when the result of any of `selectors` has changed. */
export function whenChanged(...selectors) {
  return (_action, currentState, previousState) =>
    selectors.some((select) => select(currentState) !== select(previousState));
}
