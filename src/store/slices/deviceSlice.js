import { createSlice } from '@reduxjs/toolkit';

/** State that belongs to this device: stored in SQLite, and never synced. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    accountId: null,
    signInAttempt: null,
    insidePlaceIds: [],
    scheduledNotificationIds: {},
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
