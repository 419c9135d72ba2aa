import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_ENTRY = { service: 'session' };

export function createTokenStorage() {
  return {
    async load() {
      const credentials = await getGenericPassword(KEYCHAIN_ENTRY);
      return credentials ? JSON.parse(credentials.password) : null;
    },
    async save(tokens) {
      await setGenericPassword('tokens', JSON.stringify(tokens), {
        ...KEYCHAIN_ENTRY,
        // Background refresh runs while the phone is locked. A copy of a rotating refresh token on
        // a restored phone would end the session for both.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async clear() {
      await resetGenericPassword(KEYCHAIN_ENTRY);
    },
  };
}
