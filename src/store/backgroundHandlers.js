import { loadApp, reconcileDevice, synchronize } from './actions/appActions';
import { handleGeofenceEvent, refreshLocation } from './actions/locationActions';
import { selectDeviceState } from './slices/deviceSlice';

/**
 * What the system can ask of the app without a view. It may suspend the process as soon as a
 * handler resolves, so each one waits until reminders, geofences and the widget are up to date.
 */
export function createBackgroundHandlers({ dispatch, getState }) {
  return {
    async onRefresh() {
      dispatch(loadApp());
      try {
        await dispatch(synchronize());
        await dispatch(refreshLocation());
      } finally {
        await dispatch(reconcileDevice());
      }
    },

    async onGeofenceEvent(event) {
      dispatch(loadApp());
      await dispatch(handleGeofenceEvent(event));
      await dispatch(reconcileDevice());
    },

    async loadWidgetSnapshot() {
      dispatch(loadApp());
      await dispatch(reconcileDevice());
      return selectDeviceState(getState()).widgetSnapshot;
    },
  };
}
