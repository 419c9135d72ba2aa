import { openTask } from '../openTask';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

/** The app reads the permission when it returns to the foreground. */
function setPermission({ page }, permission) {
  return page.evaluate((value) => {
    const { notifier, lifecycle } = globalThis.preview.services;
    notifier.setPermission(value);
    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
  }, permission);
}

function openSettings({ tap, getByText }) {
  return tap(getByText('Settings'));
}

export default [
  {
    name: 'reminders-denied',
    async prepare(phone) {
      await setPermission(phone, 'denied');
      await openSettings(phone);
    },
  },
  {
    name: 'reminders-exact-alarms',
    async prepare(phone) {
      await phone.page.evaluate(() => {
        globalThis.preview.services.notifier.hasExactAlarmSetting = true;
      });
      await openSettings(phone);
      await phone.getByText('On-time reminders').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reminders-lead-time',
    async prepare(phone) {
      await openSettings(phone);
      await phone.tap(phone.getByText('Remind me'));
    },
  },
  {
    name: 'reminders-read-only',
    account: EXPIRED_ACCOUNT,
    prepare: openSettings,
  },
  {
    name: 'reminders-offer',
    async prepare(phone) {
      await setPermission(phone, 'undetermined');
      await openTask(phone, 'Clear the cupboards');
      await phone.tap(phone.getButton(/^Due/));
      await phone.tap(phone.getButton(/^Tomorrow/));
      await phone.getByText('Want a reminder?').waitFor();
    },
  },
  {
    name: 'reminders-snoozed',
    prepare: ({ page }) =>
      page.waitForFunction(() => {
        const { notifier } = globalThis.preview.services;
        const [reminder] = notifier.listScheduled();
        if (reminder) notifier.respond(reminder, 'snooze');
        return reminder;
      }),
  },
];
