import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getMetersPerPoint } from '../../domain/geo';
import { useServices } from '../../hooks/useServices';
import { selectAccessProblem } from '../../store/selectors/placeSelectors';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { LocateFixedIcon, MapPinOffIcon } from '../../ui/icons';
import { radii } from '../../ui/theme';
import { createThemedStyles } from '../../ui/useTheme';
import { LocationBanner } from './LocationBanner';
import { MapFallback } from './MapFallback';
import { PinOverlay } from './PinOverlay';

function Spinner({ color }) {
  return <ActivityIndicator color={color} />;
}

function LocationNotice({ locatingStatus }) {
  const problem = useSelector(selectAccessProblem);
  return (
    <>
      <LocationBanner problem={problem} consequence="the place is inactive" />
      {problem === null && locatingStatus === 'failed' && (
        <Banner icon={MapPinOffIcon} message="Your location can’t be found right now." />
      )}
    </>
  );
}

/** The map under a fixed pin. It extends below the form's rounded corners. `pin` is from `usePin`. */
export function PickerMap({ pin, radiusM }) {
  const styles = useStyles();
  const { PlaceMap } = useServices();
  const [zoom, setZoom] = useState(pin.camera.zoom);
  const { position } = pin;
  const isLocating = pin.locatingStatus === 'locating';
  const isCovered = pin.isMapAvailable === false;

  function handleCameraChange(camera) {
    setZoom(camera.zoom);
    if (camera.isMovedByUser) pin.moveTo(camera);
  }

  return (
    <View style={styles.container}>
      {/* It stays mounted under the fallback, because its tiles can still arrive. */}
      <View aria-hidden={isCovered} style={styles.map}>
        <PlaceMap
          camera={pin.camera}
          bottomInset={radii.sheet}
          onCameraChange={handleCameraChange}
          onAvailabilityChange={pin.setIsMapAvailable}
        />
      </View>
      {isCovered ? (
        <MapFallback
          positionSource={pin.source}
          isLocating={isLocating}
          onLocate={pin.locateDevice}
        >
          <LocationNotice locatingStatus={pin.locatingStatus} />
        </MapFallback>
      ) : (
        <>
          <PinOverlay radius={position && radiusM / getMetersPerPoint({ ...position, zoom })} />
          {position === null && pin.isMapAvailable && (
            <View style={styles.hint}>
              <Badge label="Move the map to set the pin" tone="primary" />
            </View>
          )}
          <IconButton
            icon={isLocating ? Spinner : LocateFixedIcon}
            label="Use current location"
            aria-busy={isLocating}
            isRaised
            onPress={pin.locateDevice}
            style={styles.locateButton}
          />
          <View style={styles.notice}>
            <LocationNotice locatingStatus={pin.locatingStatus} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    // Mapbox rejects a smaller view, which an open keyboard would otherwise cause.
    minHeight: 64,
    marginBottom: -radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  map: { flex: 1 },
  hint: {
    position: 'absolute',
    top: '50%',
    marginTop: 8,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  notice: { position: 'absolute', top: 12, left: 12, right: 12 },
  locateButton: {
    position: 'absolute',
    right: 16,
    bottom: radii.sheet + 16,
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
}));
