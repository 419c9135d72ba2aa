import { createSerialRunner } from '../../sync/serialRunner';
import { reconcileGeofences } from '../reconcilers/geofenceReconciler';
import { reconcileReminders } from '../reconcilers/reminderReconciler';
import { reconcileWidget } from '../reconcilers/widgetReconciler';
import { selectLastSyncedAt } from '../selectors/accountSelectors';
import { selectInsidePlaceIds } from '../slices/deviceSlice';
import { selectIsForeground, selectNow } from '../slices/environmentSlice';
import { replicaChanged, selectReplica } from '../slices/replicaSlice';
import { selectSessionStatus } from '../slices/sessionSlice';
import { whenChanged } from './whenChanged';

// Lets the screen render first, and merges a burst of edits into one run.
const RECONCILIATION_DELAY = 200;

// Geofences come first, because they decide which tasks the widget shows.
const RECONCILERS = [reconcileGeofences, reconcileReminders, reconcileWidget];

const hasInputChanged = whenChanged(
  (state) => selectReplica(state).collections,
  selectLastSyncedAt,
  selectSessionStatus,
  selectInsidePlaceIds,
  selectIsForeground,
  selectNow,
);

// Between the pages of a pull, tasks can lack their links, and each run would derive them again.
function shouldReconcile(action, currentState, previousState) {
  const isPartialPull = replicaChanged.match(action) && action.payload.hasMorePages;
  return !isPartialPull && hasInputChanged(action, currentState, previousState);
}

/**
 * Brings geofences, reminders and the widget in line with the state after every local or synced
 * change. Runs never overlap. Returns a function that requests a run at once.
 */
export function startReconciliationListener(startListening, store, { crashReporter }) {
  const requestReconciliation = createSerialRunner(async () => {
    // Without the stored state, a run would cancel reminders that are still due.
    if (['loading', 'loadFailed'].includes(selectSessionStatus(store.getState()))) return;
    for (const reconcile of RECONCILERS) {
      await store.dispatch(reconcile()).catch(crashReporter.recordError);
    }
  });

  startListening({
    predicate: shouldReconcile,
    effect: async (_action, { cancelActiveListeners, delay, getState }) => {
      cancelActiveListeners();
      // Timers do not run in a suspended app.
      if (selectIsForeground(getState())) await delay(RECONCILIATION_DELAY);
      await requestReconciliation();
    },
  });

  return requestReconciliation;
}
