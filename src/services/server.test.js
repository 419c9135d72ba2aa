import { DeviceEventEmitter, NativeModules } from 'react-native';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';

import { NetworkError } from '../sync/errors';
import { createServer } from './server';

// React Native's XMLHttpRequest, WebSocket and AbortController run here, on mocked native modules.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    sendRequest: jest.fn(),
    abortRequest: jest.fn(),
    addListener: (name, listener) =>
      require('react-native').DeviceEventEmitter.addListener(name, listener),
  },
}));

const server = createServer('https://api.thenly.example');

beforeAll(() => {
  const { URL, URLSearchParams } = globalThis;
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  // On the phone, Expo replaces these two afterwards.
  Object.assign(globalThis, { URL, URLSearchParams });
});

beforeEach(() => jest.clearAllMocks());

describe('a request', () => {
  const REQUEST_ID = 1;

  /** Resolves once the native module has the request. */
  function startRequest(signal) {
    // axios looks for XMLHttpRequest when it loads.
    const { createHttpClient } = require('../sync/httpClient');
    return new Promise((resolve) => {
      RCTNetworking.sendRequest.mockImplementation((method, _name, url, headers, ...rest) => {
        const [body, , , timeout, onCreated] = rest;
        onCreated(REQUEST_ID);
        Promise.resolve().then(() => resolve({ method, url, headers, body, timeout, result }));
      });
      const request = { method: 'post', url: '/sync', data: { edits: [] } };
      const result = createHttpClient(server, signal)(request);
    });
  }

  function completeRequest({ status, text, error = null, hasTimedOut = false }) {
    const emit = (name, ...values) => DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);
    if (status) emit('didReceiveNetworkResponse', status, {}, '');
    if (text) emit('didReceiveNetworkData', text);
    emit('didCompleteNetworkResponse', error, hasTimedOut);
  }

  afterEach(() => completeRequest({ status: 204 }));

  test('goes out as JSON with a 15 s timeout', async () => {
    expect(await startRequest()).toMatchObject({
      method: 'POST',
      url: 'https://api.thenly.example/sync',
      headers: { 'content-type': 'application/json' },
      body: '{"edits":[]}',
      timeout: 15_000,
    });
  });

  test('resolves to the parsed body', async () => {
    const { result } = await startRequest();

    completeRequest({ status: 200, text: '{"version":3}' });

    expect(await result).toEqual({ version: 3 });
  });

  test("rejects with the API's status and code", async () => {
    const { result } = await startRequest();

    completeRequest({ status: 403, text: '{"code":"trial_expired"}' });

    await expect(result).rejects.toMatchObject({ status: 403, code: 'trial_expired' });
  });

  test.each([
    ['times out', { error: 'The request timed out.', hasTimedOut: true }],
    ['finds no connection', { error: 'Unable to resolve host' }],
    ['breaks off after its status', { status: 200, text: '{"ver', error: 'Connection reset' }],
  ])('that %s is a network error', async (_description, outcome) => {
    const { result } = await startRequest();

    completeRequest(outcome);

    await expect(result).rejects.toBeInstanceOf(NetworkError);
  });

  test('is cancelled by its signal', async () => {
    const abortController = new AbortController();
    const { result } = await startRequest(abortController.signal);

    abortController.abort();

    await expect(result).rejects.toBeInstanceOf(NetworkError);
    expect(RCTNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });
});

describe('the socket', () => {
  const { WebSocketModule } = NativeModules;

  function openSocket() {
    const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
    const close = server.openSocket({ accessToken: 'token', ...handlers });
    const [url, protocols, , id] = WebSocketModule.connect.mock.lastCall;
    const emit = (name, event) => DeviceEventEmitter.emit(name, { id, ...event });
    return { ...handlers, close, url, protocols, emit };
  }

  test('uses TLS, and keeps the token out of its URL', () => {
    expect(openSocket()).toMatchObject({
      url: 'wss://api.thenly.example/sync/events',
      protocols: ['bearer', 'token'],
    });
  });

  test('parses each signal', () => {
    const { emit, onMessage } = openSocket();

    emit('websocketMessage', { type: 'text', data: '{"version":3}' });

    expect(onMessage).toHaveBeenCalledWith({ version: 3 });
  });

  test.each(['websocketClosed', 'websocketFailed'])('reports %s once', (eventName) => {
    const { emit, onClose } = openSocket();

    emit(eventName);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('that was closed during its handshake is closed again when it opens', () => {
    const { emit, close } = openSocket();
    close();
    WebSocketModule.close.mockClear();

    emit('websocketOpen');

    expect(WebSocketModule.close).toHaveBeenCalledTimes(1);
  });
});
