import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineGeofenceTask } from './location';

const REFRESH_TASK_NAME = 'background-refresh';

// A lower bound: the system picks the time, and iOS often waits until night.
const REFRESH_INTERVAL_MINUTES = 30;

/** Must run while the entry module loads: the system unregisters a task that it finds undefined. */
export function defineBackgroundTasks(handlers, { crashReporter, widget }) {
  defineTask(REFRESH_TASK_NAME, async () => {
    try {
      await handlers.onRefresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.recordError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES }).catch(
    crashReporter.recordError,
  );

  defineGeofenceTask((event) => handlers.onGeofenceEvent(event).catch(crashReporter.recordError));

  // Only Android asks the app to draw its widget.
  widget.defineDrawTask?.(handlers.loadWidgetSnapshot);
}
