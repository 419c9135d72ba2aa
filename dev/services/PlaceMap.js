import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { getMetersPerPoint, wrapLongitude } from '../../src/domain/geo';
import { selectIsOnline } from '../../src/store/slices/environmentSlice';
import { SAMPLE_PLACES } from '../sampleData/sampleProjects';
import { StreetPattern, TILE_SIZE_M } from './StreetPattern';

const [ORIGIN] = SAMPLE_PLACES;
const ORIGIN_IN_TILE = { x: 740, y: 560 };
const METERS_PER_DEGREE = 111_195;
const METERS_PER_DEGREE_EAST = METERS_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
const STREET_ANGLE = -9;
const MAX_LATITUDE = 85;
const MAX_ZOOM = 19;

// Beyond this scale the streets would merge into a flat colour.
const MAX_METERS_PER_POINT = TILE_SIZE_M / 120;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);
const getScale = (view) => Math.min(getMetersPerPoint(view), MAX_METERS_PER_POINT);

function getTransform(view, { width, height }) {
  const east = (view.lng - ORIGIN.lng) * METERS_PER_DEGREE_EAST;
  const south = (ORIGIN.lat - view.lat) * METERS_PER_DEGREE;
  return `translate(${width / 2} ${height / 2}) scale(${1 / getScale(view)})
    translate(${-east} ${-south}) rotate(${STREET_ANGLE})
    translate(${-ORIGIN_IN_TILE.x} ${-ORIGIN_IN_TILE.y})`;
}

/** Stands in for Mapbox: drag to move, and scroll to zoom. It has no tiles while offline. */
export function PreviewPlaceMap({ camera, onCameraChange, onAvailabilityChange }) {
  const isOnline = useSelector(selectIsOnline);
  const [userView, setUserView] = useState(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const elementRef = useRef(null);
  const pointerRef = useRef(null);
  const view = userView?.camera === camera ? userView : camera;

  useEffect(() => onAvailabilityChange(isOnline), [isOnline, onAvailabilityChange]);

  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(() => reportCamera({ ...camera, isMovedByUser: false }), [camera]);

  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => setSize(contentRect));
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, []);

  function moveView(changes) {
    const { lat, lng, zoom } = { ...view, ...changes };
    setUserView({ lat, lng, zoom, camera });
    onCameraChange({ lat, lng, zoom, isMovedByUser: true });
  }

  function handlePointerDown({ currentTarget, pointerId, clientX, clientY }) {
    currentTarget.setPointerCapture(pointerId);
    pointerRef.current = { clientX, clientY, startView: view };
  }

  function handlePointerMove({ currentTarget, pointerId, clientX, clientY }) {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const { startView, ...start } = pointerRef.current;
    const north = (clientY - start.clientY) * getScale(startView);
    const west = (clientX - start.clientX) * getScale(startView);
    moveView({
      lat: clamp(startView.lat + north / METERS_PER_DEGREE, -MAX_LATITUDE, MAX_LATITUDE),
      lng: wrapLongitude(startView.lng - west / METERS_PER_DEGREE_EAST),
    });
  }

  return (
    <div
      ref={elementRef}
      aria-label="Map"
      style={{ position: 'absolute', inset: 0, touchAction: 'none', cursor: 'grab' }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onWheel={({ deltaY }) => moveView({ zoom: clamp(view.zoom - deltaY / 300, 1, MAX_ZOOM) })}
    >
      <StreetPattern transform={getTransform(view, size)} />
    </div>
  );
}
