import { Camera, MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { config } from '../config/env';
import { wrapLongitude } from '../domain/geo';
import { durations } from '../ui/theme';
import { useIsDark } from '../ui/useTheme';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/streets-v12';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const MAX_ZOOM = 19;
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 92;

/** Resolves to whether a map can be mounted: without a token, `MapView` crashes Android. */
async function configureMapbox() {
  if (config.mapboxToken === null) return false;
  await setAccessToken(config.mapboxToken);
  // On Android this call creates a map, so it needs the token too.
  setTelemetryEnabled(false);
  return true;
}

function toCameraStop({ lat, lng, zoom }) {
  return { centerCoordinate: [lng, lat], zoomLevel: zoom };
}

function MapboxView({ camera, bottomInset, onCameraChange, onAvailabilityChange }) {
  const isDark = useIsDark();
  const cameraRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // A fling continues after its gesture ends, so this holds until the app next moves the camera.
  const isMovedByUserRef = useRef(false);
  const [defaultStop] = useState(() => toCameraStop(camera));
  const bottom = bottomInset + ORNAMENT_MARGIN;

  // A command that is sent before the map has loaded can be lost.
  useEffect(() => {
    if (!isLoaded) return;
    isMovedByUserRef.current = false;
    cameraRef.current.setCamera({ ...toCameraStop(camera), animationDuration: durations.medium });
  }, [camera, isLoaded]);

  function handleCameraChanged({ properties: { center, zoom }, gestures }) {
    isMovedByUserRef.current ||= gestures.isGestureActive;
    const [lng, lat] = center;
    onCameraChange({ lat, lng: wrapLongitude(lng), zoom, isMovedByUser: isMovedByUserRef.current });
  }

  function handleLoad() {
    setIsLoaded(true);
    onAvailabilityChange(true);
  }

  // A single missing tile or glyph also reports an error, before or after a successful load.
  function handleError() {
    if (!isLoaded) onAvailabilityChange(false);
  }

  return (
    <MapView
      styleURL={isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
      projection="mercator"
      // A surface view ignores clipping and the screen's transition on Android.
      surfaceView={false}
      scrollEnabled={isLoaded}
      zoomEnabled={isLoaded}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onCameraChanged={handleCameraChanged}
      onDidFinishLoadingMap={handleLoad}
      onMapLoadingError={handleError}
      style={styles.map}
    >
      <Camera ref={cameraRef} defaultSettings={defaultStop} maxZoomLevel={MAX_ZOOM} />
    </MapView>
  );
}

/**
 * @param {object} props
 * @param {{ lat: number, lng: number, zoom: number }} props.camera Each new object moves the map.
 * @param {number} props.bottomInset The height that other views cover.
 * @param {Function} props.onCameraChange Receives `{ lat, lng, zoom, isMovedByUser }`.
 * @param {(isAvailable: boolean) => void} props.onAvailabilityChange Must keep its identity.
 */
export function PlaceMap(props) {
  const { onAvailabilityChange } = props;
  const [isConfigured, setIsConfigured] = useState(false);

  useEffect(() => {
    configureMapbox()
      .catch(() => false)
      .then((canMount) => (canMount ? setIsConfigured(true) : onAvailabilityChange(false)));
  }, [onAvailabilityChange]);

  return isConfigured ? <MapboxView {...props} /> : null;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
