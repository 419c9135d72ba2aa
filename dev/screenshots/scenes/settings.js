import { createTrialAccount, EXPIRED_ACCOUNT } from '../trialAccounts';

function openSettings({ tap, getByText }) {
  return tap(getByText('Settings'));
}

async function tapRow(phone, label) {
  await openSettings(phone);
  await phone.getByText(/^Thenly /).scrollIntoViewIfNeeded();
  await phone.tap(phone.getButton(label));
}

export default [
  { name: 'settings-trial', account: createTrialAccount(5), prepare: openSettings },
  { name: 'settings-expired', account: EXPIRED_ACCOUNT, prepare: openSettings },
  { name: 'settings-purchased', account: { purchased: true }, prepare: openSettings },
  {
    name: 'settings-nothing-to-restore',
    account: { hasSampleData: false },
    async prepare(phone) {
      await openSettings(phone);
      await phone.tap(phone.getButton('Restore purchase'));
      await phone.getByText(/No purchase to restore/).waitFor();
    },
  },
  { name: 'settings-sign-out', prepare: (phone) => tapRow(phone, 'Sign out') },
  {
    name: 'settings-sign-out-unsynced',
    async prepare(phone) {
      await phone.setOffline(true);
      await phone.tap(phone.getButton('Complete Renew passport'));
      await tapRow(phone, 'Sign out');
      await phone.getByText(/Signing out now/).waitFor();
    },
  },
  {
    name: 'settings-delete-account',
    account: { purchased: true },
    prepare: (phone) => tapRow(phone, 'Delete account'),
  },
  {
    name: 'settings-delete-account-final',
    async prepare(phone) {
      await tapRow(phone, 'Delete account');
      await phone.tap(phone.getButton('Continue'));
      await phone.getByText('This cannot be undone').waitFor();
    },
  },
  {
    name: 'settings-delete-account-offline',
    async prepare(phone) {
      await phone.setOffline(true);
      await tapRow(phone, 'Delete account');
    },
  },
];
