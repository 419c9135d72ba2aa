export function ProjectFormSheet() {
  return null;
}
