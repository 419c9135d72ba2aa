import { isAccessSufficient } from '../../domain/places';
import { applyFix, readLocationAccess, refreshLocation } from '../actions/locationActions';
import { selectIsInUse } from '../selectors/accountSelectors';
import { selectMonitoredPlaces } from '../selectors/placeSelectors';
import { selectFix, selectLocationAccess } from '../slices/locationSlice';
import { whenChanged } from './whenChanged';

/** The places that the open app follows fixes for, or null while it needs no fixes. */
function selectWatchedPlaces(state) {
  if (!selectIsInUse(state) || !isAccessSufficient(selectLocationAccess(state))) return null;
  const places = selectMonitoredPlaces(state);
  return places.length > 0 ? places : null;
}

/** Follows the device's position while the app is open and an open task has a place. */
export function startLocationListener(startListening) {
  let watchedPlaces = null;
  let stopWatching = null;

  startListening({
    predicate: whenChanged(selectIsInUse),
    effect: (_action, { dispatch, getState }) =>
      selectIsInUse(getState()) ? dispatch(readLocationAccess()) : undefined,
  });

  startListening({
    // `whenChanged` would also select from the previous state, which rebuilds the project views.
    predicate: (_action, state) => selectWatchedPlaces(state) !== watchedPlaces,
    effect: async (_action, { dispatch, getState, extra: { services } }) => {
      watchedPlaces = selectWatchedPlaces(getState());
      if (watchedPlaces === null) {
        stopWatching?.();
        stopWatching = null;
        return;
      }

      const isStarting = stopWatching === null;
      stopWatching ??= services.location.watchFixes({
        onFix: (fix) => dispatch(applyFix(fix)),
        onError: () => dispatch(refreshLocation()).catch(services.crashReporter.recordError),
      });
      // A device at rest reports no fixes, so a new or changed place is tested against the last one.
      const isApplied = dispatch(applyFix(selectFix(getState())));
      if (isStarting || !isApplied) await dispatch(refreshLocation());
    },
  });
}
