import { useEffect } from 'react';
import { View } from 'react-native';

/** A map that loads at once. Tests move it with a `cameraChange` event on the label "Map". */
export function FakePlaceMap({ onAvailabilityChange, ...props }) {
  useEffect(() => onAvailabilityChange(true), [onAvailabilityChange]);
  return <View aria-label="Map" {...props} />;
}

/** A map without a token or without tiles. */
export function UnavailablePlaceMap({ onAvailabilityChange }) {
  useEffect(() => onAvailabilityChange(false), [onAvailabilityChange]);
  return null;
}
