export function LocationPermissionRow() {
  return null;
}
