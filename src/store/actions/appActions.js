import { millisecondsInMinute } from 'date-fns/constants';

import { readTaskIdFromLink } from '../../domain/links';
import { loadDeviceState } from '../../sync/persistence';
import { migrateDatabase } from '../../sync/schema';
import { observeDeviceTime } from '../../sync/serverClock';
import { deviceStateChanged, selectDeviceState } from '../slices/deviceSlice';
import {
  appBackgrounded,
  appForegrounded,
  clockTicked,
  connectivityChanged,
} from '../slices/environmentSlice';
import { taskDetailRequested } from '../slices/navigationSlice';
import { selectReplica } from '../slices/replicaSlice';
import {
  loadFailed,
  selectAccountId,
  selectSessionStatus,
  signedOut,
} from '../slices/sessionSlice';
import { completeSignIn, openAccount } from './sessionActions';
import { commitChange } from './storageActions';

/** Updates the time that screens see, and stores it so that setting the clock back is noticed. */
export function readClock() {
  return (dispatch, getState, { services }) => {
    const now = services.clock.now();
    dispatch(clockTicked({ now, dateFormats: services.locale.getDateFormats() }));
    if (selectAccountId(getState()) === null) return;

    const { syncState } = selectReplica(getState());
    const clock = observeDeviceTime(syncState.clock, now);
    try {
      dispatch(commitChange({ syncState: { ...syncState, clock } }));
    } catch (error) {
      services.crashReporter.recordError(error);
    }
  };
}

function loadStoredState() {
  return (dispatch, getState, { services }) => {
    const { isNew } = migrateDatabase(services.database);
    // The iOS keychain outlives an uninstall.
    if (isNew) services.tokenStorage.clear().catch(services.crashReporter.recordError);

    dispatch(deviceStateChanged(loadDeviceState(services.database)));
    const { accountId } = selectDeviceState(getState());
    dispatch(accountId === null ? signedOut() : openAccount(accountId));
  };
}

/** Every entry point calls this first. It reads the clock, and loads the database if needed. */
export function loadApp() {
  return (dispatch, getState, { services }) => {
    if (['loading', 'loadFailed'].includes(selectSessionStatus(getState()))) {
      try {
        dispatch(loadStoredState());
      } catch (error) {
        services.crashReporter.recordError(error);
        dispatch(loadFailed());
      }
    }
    dispatch(readClock());
  };
}

function openLink(url) {
  return (dispatch) => {
    const taskId = readTaskIdFromLink(url);
    dispatch(taskId === null ? completeSignIn(url) : taskDetailRequested(taskId));
  };
}

/** Calls `onTick` at the start of each minute, and returns a function that stops it. */
function startMinuteTimer(clock, onTick) {
  let timer;
  function scheduleTick() {
    const delay = millisecondsInMinute - (clock.now() % millisecondsInMinute);
    timer = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delay);
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

/** Follows the device while a view is mounted, and returns a function that stops following it. */
export function startApp() {
  return (dispatch, _getState, { services }) => {
    const { clock, connectivity, lifecycle, links } = services;
    dispatch(loadApp());

    const unsubscribeFunctions = [
      connectivity.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
      lifecycle.subscribe((isForeground) => {
        dispatch(readClock());
        dispatch(isForeground ? appForegrounded() : appBackgrounded());
      }),
      links.subscribe((url) => dispatch(openLink(url))),
      startMinuteTimer(clock, () => dispatch(readClock())),
    ];
    return function stopApp() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      dispatch(appBackgrounded());
    };
  };
}

/** Resolves when a sync that started after this call has succeeded or failed. */
export function synchronize() {
  return (_dispatch, _getState, { connection }) => connection.requestSync();
}

/** Resolves when reminders, geofences and the widget match the current state. */
export function reconcileDevice() {
  return (_dispatch, _getState, { requestReconciliation }) => requestReconciliation();
}
