import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { startCrashReportListener } from './listeners/crashReportListener';
import { startLocationListener } from './listeners/locationListener';
import { startPurchaseListener } from './listeners/purchaseListener';
import { startReconciliationListener } from './listeners/reconciliationListener';
import { startReminderListener } from './listeners/reminderListener';
import { startSyncListener } from './listeners/syncListener';
import { deviceSlice } from './slices/deviceSlice';
import { environmentSlice } from './slices/environmentSlice';
import { locationSlice } from './slices/locationSlice';
import { navigationSlice } from './slices/navigationSlice';
import { noticeSlice } from './slices/noticeSlice';
import { purchaseSlice } from './slices/purchaseSlice';
import { reminderSlice } from './slices/reminderSlice';
import { replicaSlice } from './slices/replicaSlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';

const rootReducer = combineSlices(
  deviceSlice,
  environmentSlice,
  locationSlice,
  navigationSlice,
  noticeSlice,
  purchaseSlice,
  reminderSlice,
  replicaSlice,
  sessionSlice,
  syncSlice,
);

/**
 * Creates the store with its listeners. Screens and background tasks run in one JavaScript runtime
 * and must share one store, because each store assumes that it alone writes the database.
 * Actions receive `{ services, connection, requestReconciliation }` as their third argument.
 */
export function createAppStore(services) {
  const extra = { services };
  const { middleware, startListening } = createListenerMiddleware({
    extra,
    onError: (error) => services.crashReporter.recordError(error),
  });
  const store = configureStore({
    reducer: rootReducer,
    // The two development checks traverse the whole replica after each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  extra.connection = startSyncListener(startListening);
  extra.requestReconciliation = startReconciliationListener(startListening, store, services);
  startCrashReportListener(startListening);
  startLocationListener(startListening);
  startPurchaseListener(startListening);
  startReminderListener(startListening);
  return store;
}
