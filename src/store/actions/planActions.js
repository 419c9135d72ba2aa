export function duplicateProject() {
  return () => null;
}
