import { saveChange, saveDeviceState } from '../../sync/persistence';
import { deviceStateChanged } from '../slices/deviceSlice';
import { replicaChanged } from '../slices/replicaSlice';
import { selectAccountId } from '../slices/sessionSlice';

// Both actions write to SQLite first, so a failed write throws and leaves the state unchanged.

/** @param {import('../../sync/replica').ReplicaChange} change */
export function commitChange(change) {
  return (dispatch, getState, { services }) => {
    saveChange(services.database, selectAccountId(getState()), change);
    dispatch(replicaChanged(change));
  };
}

export function updateDeviceState(values) {
  return (dispatch, _getState, { services }) => {
    saveDeviceState(services.database, values);
    dispatch(deviceStateChanged(values));
  };
}
