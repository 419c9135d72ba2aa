import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getZoomForScale } from '../../domain/geo';
import { hasPosition, isAccessSufficient } from '../../domain/places';
import { changeLocationAccess, findCurrentPosition } from '../../store/actions/locationActions';
import { selectPlaces } from '../../store/selectors/recordSelectors';
import { selectLocationAccess } from '../../store/slices/locationSlice';

const CIRCLE_RADIUS_POINTS = 92;
const CITY_ZOOM = 11;
const WORLD_CAMERA = { lat: 30, lng: 0, zoom: 1 };

function frameCircle({ lat, lng }, radiusM) {
  return {
    lat,
    lng,
    zoom: getZoomForScale({ lat, meters: radiusM, points: CIRCLE_RADIUS_POINTS }),
  };
}

function getInitialCamera(place, places) {
  if (place && hasPosition(place)) return frameCircle(place, place.radiusM);
  const otherPlace = places.find(hasPosition);
  return otherPlace ? { lat: otherPlace.lat, lng: otherPlace.lng, zoom: CITY_ZOOM } : WORLD_CAMERA;
}

/**
 * The position that the Place picker saves, and the camera that shows it. `source` says where the
 * position is from: `stored`, `map`, `device`, or `suggestion` when the picker located the device
 * unasked. A suggestion counts only while the map shows it; with no position, both are null.
 */
export function usePin(place, radiusM) {
  const dispatch = useDispatch();
  const places = useSelector(selectPlaces);
  const canLocate = isAccessSufficient(useSelector(selectLocationAccess));
  const [pin, setPin] = useState(() =>
    place && hasPosition(place) ? { lat: place.lat, lng: place.lng, source: 'stored' } : null,
  );
  const [camera, setCamera] = useState(() => getInitialCamera(place, places));
  /** Null while the map loads. */
  const [isMapAvailable, setIsMapAvailable] = useState(null);
  const [locatingStatus, setLocatingStatus] = useState('idle');
  const moveCountRef = useRef(0);

  async function moveToDevice(source) {
    const moveCount = moveCountRef.current;
    const position = await dispatch(findCurrentPosition());
    // A fix can take seconds, and must not undo a move that the user made meanwhile.
    if (position !== null && moveCount === moveCountRef.current) {
      moveCountRef.current += 1;
      setPin({ ...position, source });
      setCamera(frameCircle(position, radiusM));
    }
    return position !== null;
  }

  const suggestPosition = useEffectEvent(() => {
    if (!place && pin === null) moveToDevice('suggestion');
  });
  useEffect(() => {
    if (canLocate) suggestPosition();
  }, [canLocate]);

  async function locateDevice() {
    if (!canLocate && !isAccessSufficient(await dispatch(changeLocationAccess()))) return;
    moveCountRef.current += 1;
    setLocatingStatus('locating');
    setLocatingStatus((await moveToDevice('device')) ? 'idle' : 'failed');
  }

  function moveTo({ lat, lng }) {
    moveCountRef.current += 1;
    setPin({ lat, lng, source: 'map' });
    setLocatingStatus('idle');
  }

  function frameRadius(nextRadiusM) {
    if (pin !== null) setCamera(frameCircle(pin, nextRadiusM));
  }

  const isChosen = pin !== null && (pin.source !== 'suggestion' || isMapAvailable === true);
  return {
    position: isChosen ? { lat: pin.lat, lng: pin.lng } : null,
    source: isChosen ? pin.source : null,
    camera,
    isMapAvailable,
    locatingStatus,
    setIsMapAvailable,
    locateDevice,
    moveTo,
    frameRadius,
  };
}
