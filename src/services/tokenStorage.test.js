import { createTokenStorage } from './tokenStorage';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

let mockKeychain;

// As the native modules: a missing entry is `false`, and a locked keychain rejects.
jest.mock('react-native-keychain/lib/commonjs/NativeKeychainManager', () => ({
  getConstants: () => ({}),
  async setGenericPasswordForOptions({ service, accessible }, username, password) {
    mockKeychain.entries.set(service, { username, password, accessible });
    return { service };
  },
  async getGenericPasswordForOptions({ service }) {
    if (mockKeychain.isLocked) throw new Error('User interaction is not allowed.');
    return mockKeychain.entries.get(service) ?? false;
  },
  resetGenericPasswordForOptions: async ({ service }) => mockKeychain.entries.delete(service),
}));

beforeEach(() => {
  mockKeychain = { entries: new Map(), isLocked: false };
});

test('saved tokens are loaded by a later process', async () => {
  await createTokenStorage().save(TOKENS);

  expect(await createTokenStorage().load()).toEqual(TOKENS);
});

test('cleared tokens load as null', async () => {
  const tokenStorage = createTokenStorage();
  await tokenStorage.save(TOKENS);

  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

test('the tokens can be read in the background, and stay on this phone', async () => {
  await createTokenStorage().save(TOKENS);

  expect([...mockKeychain.entries.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
});

test('a locked keychain is an error, not a missing session', async () => {
  mockKeychain.isLocked = true;

  await expect(createTokenStorage().load()).rejects.toThrow('User interaction');
});
