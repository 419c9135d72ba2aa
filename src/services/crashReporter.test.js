import { inspect } from 'node:util';

import { AxiosError } from 'axios';

import { ApiError, NetworkError } from '../sync/errors';
import { createCrashReporter } from './crashReporter';

let mockCrashlytics;

// As in the library's source: loading fails when unlinked, and a user id must be a string.
jest.mock('@react-native-firebase/crashlytics', () => {
  if (!mockCrashlytics.isLinked) throw new Error('Native module NativeRNFBTurboApp not found.');
  return {
    getCrashlytics() {
      globalThis.ErrorUtils.setGlobalHandler((error) => mockCrashlytics.errors.push(error));
      return mockCrashlytics;
    },
    recordError: (instance, error) => void instance.errors.push(error),
    setUserId(instance, userId) {
      if (typeof userId !== 'string')
        throw new Error('The supplied userId must be a string value.');
      instance.userId = userId;
      return Promise.resolve(null);
    },
  };
});

beforeEach(() => {
  jest.resetModules();
  mockCrashlytics = { isLinked: true, isCrashlyticsCollectionEnabled: true, errors: [] };
  let globalHandler;
  jest.replaceProperty(globalThis, 'ErrorUtils', {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler(handler) {
      globalHandler = handler;
    },
  });
});

afterEach(() => jest.restoreAllMocks());

function createConfiguredReporter() {
  return createCrashReporter({ isCrashReportingConfigured: true });
}

function getReportedError(error) {
  const { recordError } = createConfiguredReporter();
  recordError(error);
  return mockCrashlytics.errors[0];
}

test("a report names an error's type, status and code", () => {
  const error = new ApiError({ method: 'get', url: '/', status: 404, body: { code: 'not_found' } });

  expect(getReportedError(error).message).toBe('ApiError 404 not_found');
});

test('a report keeps the stack frames of Hermes', () => {
  const frames = [
    '    at saveChange (address at index.android.bundle:1:48211)',
    '    at forEach (native)',
  ];
  const error = new TypeError('undefined is not a function');
  error.stack = [String(error), ...frames].join('\n');

  expect(getReportedError(error).stack.split('\n')).toEqual(['TypeError', ...frames]);
});

test.each([
  ['a message', new Error('Cannot store "secret"')],
  ['a message that resembles a frame', new Error('Notes:\n  at secret 10:30:00')],
  ['a thrown string', 'secret'],
  [
    "a request's token",
    new NetworkError(
      new AxiosError('timeout', 'ETIMEDOUT', { headers: { Authorization: 'secret' } }),
    ),
  ],
])('a report leaves out %s', (_description, error) => {
  expect(inspect(getReportedError(error), { depth: null })).not.toContain('secret');
});

test('an uncaught error is redacted too', () => {
  createConfiguredReporter();

  globalThis.ErrorUtils.getGlobalHandler()(new RangeError('secret'), true);

  expect(mockCrashlytics.errors[0].message).toBe('RangeError');
});

test.each([
  ['user-id', 'user-id'],
  [null, ''],
])('the user id %p is set as %p, with nothing to wait for', (userId, expectedUserId) => {
  const { setUserId } = createConfiguredReporter();

  expect(setUserId(userId)).toBeUndefined();
  expect(mockCrashlytics.userId).toBe(expectedUserId);
});

test.each([
  ['is not configured', false, { isLinked: false }],
  ['fails to load', true, { isLinked: false }],
  ['does not collect', true, { isCrashlyticsCollectionEnabled: false }],
])('errors go to the console when Firebase %s', (_description, isConfigured, state) => {
  Object.assign(mockCrashlytics, state);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { recordError, setUserId } = createCrashReporter({
    isCrashReportingConfigured: isConfigured,
  });
  const error = new Error('Disk full');

  setUserId('user-id');
  recordError(error);

  expect(logError).toHaveBeenCalledWith(error);
});
