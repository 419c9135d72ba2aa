import { createSlice } from '@reduxjs/toolkit';

/** State that belongs to this device: stored in SQLite, and never synced. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    accountId: null,
    signInAttempt: null,
    insidePlaceIds: [],
    /** @type {import('../../domain/places').Geofence[]} As last registered with the system. */
    geofences: [],
    hasOfferedBackgroundLocation: false,
    /** @type {Record<string, string[]>} By task id. */
    scheduledNotificationIds: {},
    /** @type {{ taskId: string, dueAt: string, at: number }[]} */
    reminderSnoozes: [],
    hasOfferedNotifications: false,
    /** @type {import('../../domain/widgetContent').WidgetSnapshot|null} */
    widgetSnapshot: null,
  },
  reducers: {
    deviceStateChanged: (device, { payload: values }) => ({ ...device, ...values }),
  },
  selectors: {
    selectDeviceState: (device) => device,
    selectInsidePlaceIds: (device) => device.insidePlaceIds,
  },
});

export const { deviceStateChanged } = deviceSlice.actions;
export const { selectDeviceState, selectInsidePlaceIds } = deviceSlice.selectors;
