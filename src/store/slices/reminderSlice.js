import { createSlice } from '@reduxjs/toolkit';

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState: {
    /** @type {'granted'|'denied'|'undetermined'|null} Null until it has been read. */
    permission: null,
  },
  reducers: {
    notificationPermissionRead(reminder, { payload: permission }) {
      reminder.permission = permission;
    },
  },
  selectors: {
    selectNotificationPermission: (reminder) => reminder.permission,
  },
});

export const { notificationPermissionRead } = reminderSlice.actions;
export const { selectNotificationPermission } = reminderSlice.selectors;
