import { getDistance, getMetersPerPoint, getZoomForScale, wrapLongitude } from './geo';

test('Berlin and Munich are 504 km apart', () => {
  const distance = getDistance({ lat: 52.52, lng: 13.405 }, { lat: 48.1372, lng: 11.5756 });
  expect(Math.round(distance / 1000)).toBe(504);
});

test('a distance is measured across the antimeridian', () => {
  expect(getDistance({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
});

test.each([
  [13.4, 13.4],
  [190, -170],
  [-550, 170],
])('longitude %d wraps to %d', (lng, expectedLng) => {
  expect(wrapLongitude(lng)).toBe(expectedLng);
});

test('a point spans 1.83 m at zoom 15 and latitude 40°, as on Mapbox', () => {
  expect(getMetersPerPoint({ lat: 40, zoom: 15 })).toBeCloseTo(1.83, 2);
});

test('the zoom for a scale gives that scale', () => {
  const zoom = getZoomForScale({ lat: 52.5, meters: 200, points: 100 });
  expect(getMetersPerPoint({ lat: 52.5, zoom })).toBeCloseTo(2);
});
