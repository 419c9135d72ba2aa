/** @typedef {{ lat: number, lng: number }} Position In degrees. */

const EARTH_RADIUS_M = 6_371_008.8;

// Web Mercator as Mapbox defines it: at zoom 0, the equator is 512 points long.
const EQUATOR_LENGTH_M = 40_075_016.686;
const WORLD_WIDTH_POINTS = 512;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance in metres, by the haversine formula. */
export function getDistance(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A map that is dragged across the antimeridian reports longitudes outside ±180°. */
export function wrapLongitude(lng) {
  return lng - 360 * Math.round(lng / 360);
}

export function getMetersPerPoint({ lat, zoom }) {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(lat))) / (WORLD_WIDTH_POINTS * 2 ** zoom);
}

/** The zoom at which `meters` span `points` on screen, at latitude `lat`. */
export function getZoomForScale({ lat, meters, points }) {
  return Math.log2((getMetersPerPoint({ lat, zoom: 0 }) * points) / meters);
}
