import { chooseGeofences } from '../../domain/places';
import { readLocationAccess, setInsidePlaceIds } from '../actions/locationActions';
import { updateDeviceState } from '../actions/storageActions';
import { selectMonitoredPlaces, selectRegisteredGeofences } from '../selectors/placeSelectors';
import { selectInsidePlaceIds } from '../slices/deviceSlice';
import { selectLastPosition } from '../slices/locationSlice';

/** Registers the nearest places that have open tasks. It never requests a fix. */
export function reconcileGeofences() {
  return async (dispatch, getState, { services }) => {
    const hasPlaces = selectMonitoredPlaces(getState()).length > 0;
    // Android's quick settings switch location off without the app leaving the foreground.
    const canRegister = hasPlaces && (await dispatch(readLocationAccess())) === 'always';

    const state = getState();
    const places = selectMonitoredPlaces(state);
    const isMonitored = (placeId) => places.some(({ id }) => id === placeId);
    dispatch(setInsidePlaceIds(selectInsidePlaceIds(state).filter(isMonitored)));

    const registeredGeofences = selectRegisteredGeofences(state);
    const geofences = canRegister
      ? chooseGeofences(places, selectLastPosition(state), registeredGeofences)
      : [];
    if (JSON.stringify(geofences) === JSON.stringify(registeredGeofences)) return;

    await services.location.setGeofences(geofences);
    dispatch(updateDeviceState({ geofences }));
  };
}
