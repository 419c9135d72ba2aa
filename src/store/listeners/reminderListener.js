export function startReminderListener() {}
