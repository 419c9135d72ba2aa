export function startLocationListener() {}
